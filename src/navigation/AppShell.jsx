import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useSelector } from 'react-redux';

import { ToastHost } from '../components/ToastHost';
import { useSystemStatus } from '../hooks/useSystemStatus';
import { ScannerProvider } from '../scanner/ScannerProvider';
import { LaunchScreen } from '../screens/Launch/LaunchScreen';
import { SessionExpiredPrompt } from '../screens/SignIn/SessionExpiredPrompt';
import { selectIsStartupFinished } from '../store/startup/selectors';
import { useColors } from '../theme';
import { NotificationBridge } from './NotificationBridge';
import { RootNavigator } from './RootNavigator';

/** The navigator, and everything that stays mounted across screens. */
export function AppShell() {
  const { background } = useColors();
  const isStartupFinished = useSelector(selectIsStartupFinished);
  const theme = {
    ...DefaultTheme,
    colors: { ...DefaultTheme.colors, background },
  };
  useSystemStatus();

  if (!isStartupFinished) {
    return <LaunchScreen />;
  }
  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <ScannerProvider>
        <RootNavigator />
        <SessionExpiredPrompt />
      </ScannerProvider>
      <NotificationBridge />
      <ToastHost />
    </NavigationContainer>
  );
}
