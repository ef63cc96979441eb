import { renderApp } from '../renderApp';

/** Renders the app and opens Settings. Takes the options of `renderApp`. */
export async function renderSettings(options = {}) {
  const app = await renderApp(options);
  await app.pressButton('Settings');
  return app;
}
