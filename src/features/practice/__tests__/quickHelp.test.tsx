import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { buildLessonProgress } from '../../../../test/records';
import { renderApp } from '../../../../test/renderApp';
import { getLesson, listLessons } from '../../../content/lessons';
import { listQuickHelpEntries } from '../../../content/quickHelp';

const entries = listQuickHelpEntries();
const lastEntry = entries.at(-1);
const lesson = getLesson(lastEntry.lessonId);

async function openQuickHelp(data = {}) {
  const app = await renderApp({ data });
  await app.openTab('Practice');
  await app.pressButton(/^Quick help/);
  return app;
}

test('a new learner reaches all 15 lines in two taps from Home', async () => {
  await openQuickHelp();
  const shownLines = entries
    .flatMap(({ lines }) => lines)
    .filter((line) => screen.queryByText(line));
  expect(shownLines).toHaveLength(15);
});

test('selecting a situation moves it to the top', async () => {
  const app = await openQuickHelp();
  await app.pressRole('radio', lastEntry.title);
  const [, firstCardHeading] = screen.getAllByRole('heading');
  expect(firstCardHeading).toHaveTextContent(lastEntry.title);
});

test('selecting a situation announces its lines', async () => {
  const app = await openQuickHelp();
  await app.pressRole('radio', entries[1].title);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    expect.stringContaining(entries[1].lines[0]),
  );
});

test('a locked lesson shows its idea', async () => {
  const app = await openQuickHelp();
  await app.pressButton(new RegExp(lesson.title));
  expect(screen.getByText(lesson.tryToday)).toBeOnTheScreen();
});

test('an unlocked lesson opens', async () => {
  const lessonProgress = buildLessonProgress(listLessons().map(({ id }) => id));
  const app = await openQuickHelp({ lessonProgress });
  await app.pressButton(new RegExp(lesson.title));
  expect(screen.getByText(lesson.cards[0].title)).toBeOnTheScreen();
});
