import {
  createNavigationContainerRef,
  NavigationContainer,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render } from '@testing-library/react-native';
import { Provider as StoreProvider } from 'react-redux';

import { ServicesContext } from '../../src/hooks/useServices';
import { LanguageProvider } from '../../src/i18n/LanguageProvider';
import { ScannerProvider } from '../../src/scanner/ScannerProvider';
import { FakeCamera } from '../services/FakeCamera';
import { advanceTime } from './renderApp';

const Stack = createNativeStackNavigator();

/**
 * Renders `element` as the screen "Main" inside the scanner, on the store of a `TestDevice`.
 * Returns a navigation object that can open the empty screen "Other".
 */
export async function renderScanner(device, element) {
  const navigation = createNavigationContainerRef();
  device.services.camera ??= new FakeCamera();

  function Providers({ children }) {
    return (
      <ServicesContext value={device.services}>
        <StoreProvider store={device.store}>
          <LanguageProvider>
            <NavigationContainer ref={navigation}>
              <ScannerProvider>
                <Stack.Navigator screenOptions={{ headerShown: false }}>
                  <Stack.Screen name="Main">{() => children}</Stack.Screen>
                  <Stack.Screen name="Other">{() => null}</Stack.Screen>
                </Stack.Navigator>
              </ScannerProvider>
            </NavigationContainer>
          </LanguageProvider>
        </StoreProvider>
      </ServicesContext>
    );
  }

  render(element, { wrapper: Providers });
  await advanceTime(0);
  return navigation;
}
