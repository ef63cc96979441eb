import { screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';

import { renderApp } from '../../../../test/renderApp';
import { listTopics } from '../../../content/topics';

export const SAVED_TOPICS = listTopics().slice(0, 3);

export function buildPrepList(fields = {}) {
  return {
    id: randomUUID(),
    name: 'Expo',
    topicIds: SAVED_TOPICS.map(({ id }) => id),
    createdAt: '2027-01-01T12:00:00.000Z',
    eventType: 'conference',
    notes: '',
    ...fields,
  };
}

export async function openGenerator() {
  const app = await renderApp();
  await app.openTab('Practice');
  await app.pressButton(/^Topic generator/);
  return app;
}

export async function navigateToPrepLists(app) {
  await app.openTab('Practice');
  await app.pressButton(/^Prep lists/);
}

export async function openPrepLists(data = {}) {
  const app = await renderApp({ data: { prepLists: [buildPrepList()], ...data } });
  await navigateToPrepLists(app);
  return app;
}

/** In display order. `state` filters by the star's state, such as `{ checked: true }`. */
export function listShownTopics(state = {}) {
  return screen
    .queryAllByRole('checkbox', state)
    .map(({ props }) =>
      listTopics().find(({ text }) => props.accessibilityLabel === `Star ${text}`),
    );
}

export function toggleStar(app, topic) {
  return app.pressRole('checkbox', `Star ${topic.text}`);
}

/** Stars the first `count` unstarred topics and returns them. */
export async function starTopics(app, count) {
  const topics = listShownTopics({ checked: false }).slice(0, count);
  for (const topic of topics) await toggleStar(app, topic);
  return topics;
}

export async function submitText(app, label, text) {
  await app.fillInput(label, text);
  await app.pressButton('Save');
}
