import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { listShownTopics, openGenerator, starTopics, toggleStar } from './support';

async function pressRepeatedly(app, name, pressCount) {
  for (let index = 0; index < pressCount; index += 1) await app.pressButton(name);
}

describe('drawing', () => {
  test('selecting an event type draws topics for it', async () => {
    const app = await openGenerator();
    await app.pressRole('radio', 'Neighbour');
    const topics = listShownTopics().filter(({ eventTypes }) => eventTypes.includes('neighbour'));
    expect(topics).toHaveLength(5);
  });

  test('selecting the current event type keeps the draw', async () => {
    const app = await openGenerator();
    const topics = listShownTopics();
    await app.pressRole('radio', 'General');
    expect(listShownTopics()).toEqual(topics);
  });

  test.each([
    ['Fewer topics', 3],
    ['More topics', 10],
  ])('"%s" stops at %i', async (buttonName, expectedCount) => {
    const app = await openGenerator();
    await pressRepeatedly(app, buttonName, 6);
    expect(listShownTopics()).toHaveLength(expectedCount);
    expect(screen.getByRole('button', { name: buttonName })).toBeDisabled();
  });

  test('raising the count keeps the topics on screen', async () => {
    const app = await openGenerator();
    const topics = listShownTopics();
    await app.pressButton('More topics');
    expect(listShownTopics().slice(0, -1)).toEqual(topics);
  });

  test('reshuffles repeat no topic while unseen ones remain', async () => {
    const app = await openGenerator();
    const shownTopics = listShownTopics();
    for (let index = 0; index < 5; index += 1) {
      await app.pressButton('Reshuffle');
      shownTopics.push(...listShownTopics());
    }
    expect(new Set(shownTopics).size).toBe(30);
  });

  test('a reshuffle is announced', async () => {
    const app = await openGenerator();
    await app.pressButton('Reshuffle');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Topics reshuffled',
    );
  });

  test('pressing a topic reveals its follow-up and share-back', async () => {
    const app = await openGenerator();
    const [topic] = listShownTopics();
    expect(screen.queryByText(topic.followUp)).toBeNull();
    await app.pressButton(`${topic.text}: ${topic.starter}`);
    expect(screen.getByText(topic.followUp)).toBeOnTheScreen();
    expect(screen.getByText(topic.shareBack)).toBeOnTheScreen();
  });

  test('reshuffled topics start collapsed', async () => {
    const app = await openGenerator();
    const [topic] = listShownTopics();
    await app.pressButton(`${topic.text}: ${topic.starter}`);
    await app.pressButton('Reshuffle');
    expect(screen.queryByRole('button', { expanded: true })).toBeNull();
  });
});

describe('stars', () => {
  test.each([
    ['a reshuffle', 'button', 'Reshuffle'],
    ['a change of event type', 'radio', 'Work'],
    ['a lower count', 'button', 'Fewer topics'],
  ])('a star stays visible after %s', async (_description, role, name) => {
    const app = await openGenerator();
    const topic = listShownTopics().at(-1);
    await toggleStar(app, topic);
    await app.pressRole(role, name);
    expect(listShownTopics({ checked: true })).toEqual([topic]);
  });

  test('a starred topic that returns to the draw is shown once', async () => {
    const app = await openGenerator();
    const topics = listShownTopics();
    await toggleStar(app, topics.at(-1));
    await app.pressButton('Fewer topics');
    await app.pressButton('More topics');
    expect(listShownTopics()).toEqual(topics);
  });

  test('a star from an earlier draw can be removed', async () => {
    const app = await openGenerator();
    const [firstTopic, secondTopic] = await starTopics(app, 2);
    await app.pressButton('Reshuffle');
    await toggleStar(app, firstTopic);
    expect(listShownTopics({ checked: true })).toEqual([secondTopic]);
    expect(screen.getByRole('button', { name: 'Save 1 to a prep list' })).toBeOnTheScreen();
  });

  test('stars survive a visit to the prep lists', async () => {
    const app = await openGenerator();
    const topics = await starTopics(app, 2);
    await app.pressButton('Open prep lists');
    await app.pressButton('Find topics');
    expect(listShownTopics({ checked: true })).toEqual(topics);
  });
});

describe('leaving', () => {
  test('without stars, going back asks nothing', async () => {
    const app = await openGenerator();
    await app.pressButton('Go back');
    expect(screen.getByText('Topic generator')).toBeOnTheScreen();
  });

  test('staying keeps the unsaved stars', async () => {
    const app = await openGenerator();
    const topics = await starTopics(app, 2);
    await app.pressButton('Go back');
    await app.pressButton('Stay here');
    expect(listShownTopics({ checked: true })).toEqual(topics);
  });

  test('discarding the stars closes the generator', async () => {
    const app = await openGenerator();
    await starTopics(app, 1);
    await app.pressButton('Go back');
    await app.pressButton('Discard stars');
    expect(screen.getByText('Topic generator')).toBeOnTheScreen();
  });
});
