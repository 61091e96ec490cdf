import {IsRestoringProvider, QueryClientProvider} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {I18nextProvider} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  initialWindowMetrics,
  SafeAreaProvider,
  SafeAreaView,
} from 'react-native-safe-area-context';
import {removeStoredQueries, reportStorageError} from './api/queryPersistence';
import type {Services} from './api/services';
import ErrorBoundary from './components/ErrorBoundary';
import ToastHost from './components/ToastHost';
import type {Device} from './device/Device';
import {DeviceContext} from './device/DeviceContext';
import {useIsStarting} from './hooks/useIsStarting';
import {ServicesContext} from './hooks/useServices';
import {useStartup} from './hooks/useStartup';
import {i18n} from './locales';
import RootNavigator from './navigation/RootNavigator';
import CrashScreen from './screens/system/CrashScreen';
import StartupScreen from './screens/system/StartupScreen';

interface AppProps {
  device: Device;
  apiUrl: string;
}

function StartedApp({services}: {services: Services}): ReactElement {
  // No query fetches until the cached first screen is drawn.
  const isStarting = useIsStarting();
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={services.queryClient}>
        <IsRestoringProvider value={isStarting}>
          <RootNavigator isStarting={isStarting} />
        </IsRestoringProvider>
        {!isStarting && <ToastHost />}
      </QueryClientProvider>
    </ServicesContext>
  );
}

function AppContent({device, apiUrl}: AppProps): ReactElement {
  const services = useStartup(device, apiUrl);
  return services ? <StartedApp services={services} /> : <StartupScreen />;
}

/** A stored response may be what crashed the app. Offline it is kept, being the only copy at hand. */
async function prepareRestart(device: Device): Promise<void> {
  if (device.network.isOnline()) {
    await removeStoredQueries(device.keyValueStore).catch(reportStorageError);
  }
}

export default function App({device, apiUrl}: AppProps): ReactElement {
  return (
    <DeviceContext value={device}>
      <I18nextProvider i18n={i18n}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          {/* In landscape, the notch and Android's buttons are at the sides. */}
          <SafeAreaView edges={['left', 'right']} style={styles.app}>
            <ErrorBoundary
              renderFallback={reset => (
                <CrashScreen
                  onRestart={() => void prepareRestart(device).then(reset)}
                />
              )}>
              <AppContent device={device} apiUrl={apiUrl} />
            </ErrorBoundary>
          </SafeAreaView>
        </SafeAreaProvider>
      </I18nextProvider>
    </DeviceContext>
  );
}

const styles = StyleSheet.create({
  app: {flex: 1},
});
