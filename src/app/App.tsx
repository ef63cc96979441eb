import { useEffect } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import { QueryFallback, ToastProvider } from '../components/ui';
import { DeviceContext } from '../device/deviceContext';
import type { Device } from '../device/types';
import type { DatabaseFile } from '../storage/connection';
import { AppFrame } from './AppFrame';
import { LoadedApp } from './LoadedApp';
import { RecoveryStack } from './RecoveryStack';
import { useStartup } from './useStartup';

interface AppProps {
  device: Device;
  databaseFile: DatabaseFile;
  /** Called once the first screen or the start-up error is rendered, to hide the splash screen. */
  onStartupSettled?(): void;
}

export function App({ device, databaseFile, onStartupSettled }: AppProps) {
  const { startup, retryStartup } = useStartup(device, databaseFile);

  useEffect(() => {
    if (startup.status !== 'loading') onStartupSettled?.();
  }, [startup.status, onStartupSettled]);

  return (
    <DeviceContext value={device}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ToastProvider>
          {startup.status === 'ready' && (
            <Provider store={startup.store}>
              <LoadedApp />
            </Provider>
          )}
          {startup.status === 'failed' && (
            <AppFrame appearance="system">
              <RecoveryStack
                error={startup.error}
                databaseFile={databaseFile}
                onRetry={retryStartup}
              />
            </AppFrame>
          )}
          {startup.status === 'retrying' && (
            <AppFrame appearance="system">
              <QueryFallback query={{ hasFailed: false, reloadData: retryStartup }} />
            </AppFrame>
          )}
        </ToastProvider>
      </SafeAreaProvider>
    </DeviceContext>
  );
}
