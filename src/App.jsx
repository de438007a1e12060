import { useEffect, useState } from 'react';
import { StatusBar } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import { ConfigContext } from './hooks/useConfig';
import { ServicesContext } from './hooks/useServices';
import { LanguageProvider } from './i18n/LanguageProvider';
import { AppShell } from './navigation/AppShell';
import { createStore } from './store/createStore';

/** @param {{services: import('./services/types').Services, config: object}} props */
export function App({ services, config }) {
  const [store, setStore] = useState(null);

  // Android can mount the app again in the same process, and only one store may drain the outbox.
  useEffect(() => {
    const newStore = createStore({ services, config });
    setStore(newStore);
    return newStore.stopSagas;
  }, [services, config]);

  if (store === null) {
    return null;
  }
  return (
    <ServicesContext value={services}>
      <ConfigContext value={config}>
        <StoreProvider store={store}>
          <LanguageProvider>
            <SafeAreaProvider>
              <StatusBar barStyle="light-content" />
              <AppShell />
            </SafeAreaProvider>
          </LanguageProvider>
        </StoreProvider>
      </ConfigContext>
    </ServicesContext>
  );
}
