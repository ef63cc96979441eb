import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useRef } from 'react';

import { useDevice } from '../device/deviceContext';
import { RestoreFlow } from '../features/backup';
import type { DatabaseFile } from '../storage/connection';
import type { ProgressListener } from '../storage/learnerData';
import { openSqliteRepository } from '../storage/sqliteRepository';
import { createStore } from '../store/createStore';
import { restoreData } from '../store/thunks/backup';
import type { LearnerData } from '../types/records';
import { StartupErrorScreen } from './StartupErrorScreen';

const Stack = createNativeStackNavigator<{ StartupError: undefined; Restore: undefined }>();

interface RecoveryStackProps {
  error: unknown;
  /** No connection to it may be open. */
  databaseFile: DatabaseFile;
  onRetry(): void;
}

/** The screens shown instead of the app when its database cannot be used. */
export function RecoveryStack({ error, databaseFile, onRetry }: RecoveryStackProps) {
  const device = useDevice();
  const isOldDatabaseDeleted = useRef(false);

  async function eraseDatabase() {
    await databaseFile.deleteFile();
    onRetry();
  }

  async function restoreToNewDatabase(data: LearnerData, onProgress: ProgressListener) {
    if (!isOldDatabaseDeleted.current) await databaseFile.deleteFile();
    isOldDatabaseDeleted.current = true;
    const repository = await openSqliteRepository(databaseFile);
    const outcome = await createStore({ repository, device })
      .dispatch(restoreData(data, onProgress))
      .finally(repository.closeConnection);
    onRetry();
    return outcome;
  }

  // After a restore that failed to write, `error` describes a database that no longer exists.
  function retryIfErrorIsStale() {
    if (isOldDatabaseDeleted.current) onRetry();
  }

  return (
    <NavigationContainer documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="StartupError" listeners={{ focus: retryIfErrorIsStale }}>
          {({ navigation }) => (
            <StartupErrorScreen
              error={error}
              onRetry={onRetry}
              onOpenRestore={() => navigation.navigate('Restore')}
              onErase={eraseDatabase}
            />
          )}
        </Stack.Screen>
        <Stack.Screen name="Restore">
          {() => <RestoreFlow hasStoredData onRestore={restoreToNewDatabase} />}
        </Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
