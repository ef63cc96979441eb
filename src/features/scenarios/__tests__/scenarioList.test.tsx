import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../../test/renderApp';
import { buildAttemptRecords } from '../../../../test/scenarioFixtures';
import { listScenarioSummaries, loadScenario } from '../../../content/scenarios';

const scenario = loadScenario(listScenarioSummaries()[0].id);
const getRow = () => screen.getByRole('button', { name: new RegExp(scenario.title) });
const listSubtitles = () => screen.getAllByText(/^\w+ · \w+$/).map(({ props }) => props.children);

async function openList(data = {}) {
  const app = await renderApp({ data });
  await app.openTab('Practice');
  await app.pressButton('Scenarios');
  return app;
}

async function setFilter(app, filterLabel, choiceLabel) {
  await app.pressButton(new RegExp(`^${filterLabel}:`));
  await app.pressRole('radio', choiceLabel);
}

test('the difficulty filter lists only that difficulty', async () => {
  const app = await openList();
  await setFilter(app, 'Difficulty', 'Advanced');
  expect(listSubtitles().filter((subtitle) => !subtitle.startsWith('Advanced'))).toEqual([]);
});

test('the difficulty and setting filters combine', async () => {
  const app = await openList();
  await setFilter(app, 'Difficulty', 'Advanced');
  await setFilter(app, 'Setting', 'Party');
  expect(new Set(listSubtitles())).toEqual(new Set(['Advanced · Party']));
});

test('clearing a filter lists every scenario again', async () => {
  const app = await openList();
  await setFilter(app, 'Setting', 'Party');
  await setFilter(app, 'Setting', 'Any setting');
  expect(screen.getByText(`${listScenarioSummaries().length} scenarios`)).toBeOnTheScreen();
});

test('a row shows a best score of 0', async () => {
  await openList(buildAttemptRecords(scenario, ['weak', 'weak', 'weak', 'weak']));
  expect(getRow()).toHaveTextContent(/Best 0/);
});

test('an unfinished attempt is marked in progress and sets no best score', async () => {
  await openList(buildAttemptRecords(scenario, ['good']));
  expect(getRow()).toHaveTextContent(/In progress/);
  expect(getRow()).not.toHaveTextContent(/Best/);
});

test('a failed read offers a retry', async () => {
  const app = await renderApp();
  await app.openTab('Practice');
  app.database.failNextRead();
  await app.pressButton('Scenarios');
  await app.pressButton('Try again');
  expect(getRow()).toBeOnTheScreen();
});
