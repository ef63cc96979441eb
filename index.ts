import { registerRootComponent } from 'expo';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from './src/app/App';
import { expoDevice } from './src/device/expoDevice';
import { createExpoDatabaseFile } from './src/storage/expoDatabaseFile';

void preventAutoHideAsync();

const databaseFile = createExpoDatabaseFile();

registerRootComponent(() =>
  createElement(App, { device: expoDevice, databaseFile, onStartupSettled: hide }),
);
