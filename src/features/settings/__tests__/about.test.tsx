import { screen } from '@testing-library/react-native';

import appConfig from '../../../../app.config';
import { renderSettings } from '../../../../test/actions/renderSettings';
import { listSources } from '../../../content/sources';

async function renderAbout() {
  const app = await renderSettings();
  await app.pressButton(/About Thaw/);
  return app;
}

test.each([
  ['the version', `Version ${appConfig.version}`],
  ['where data is kept', 'It all stays on this phone'],
  ['that Thaw is not therapy', 'Practice, not therapy'],
  ['who wrote the content', /written by an AI language model/],
])('About states %s', async (_description, expectedText) => {
  await renderAbout();
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('a source opens with its finding and its limits', async () => {
  const [source] = listSources();
  const app = await renderAbout();
  await app.pressButton(/The 55 sources/);
  await app.user.press(screen.getByText(source.title));
  expect(screen.getByText(source.finding)).toBeOnTheScreen();
  expect(screen.getByText(source.limits)).toBeOnTheScreen();
});
