import { registerRootComponent } from 'expo';

import { App } from '../src/app/App';
import { browserDevice } from './browserDevice';
import { selectDatabaseFile } from './samples/selectDatabaseFile';
import { showStatusMessage } from './statusMessage';
import { acquireTabLock } from './tabLock';

async function startApp(): Promise<void> {
  await acquireTabLock(() =>
    showStatusMessage('Thaw is open in another tab. Close that tab to carry on here.'),
  );
  const databaseFile = await selectDatabaseFile();
  registerRootComponent(() => <App device={browserDevice} databaseFile={databaseFile} />);
}

startApp().catch((error: unknown) => showStatusMessage(String(error)));
