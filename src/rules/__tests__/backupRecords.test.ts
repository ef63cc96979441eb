import { editExport } from '../../../test/actions/backupActions';
import { LEARNER_V1 } from '../../../test/fixtures/learnerV1';
import { parseBackup } from '../backup/parseBackup';

const LIST_NAMES = Object.keys(LEARNER_V1).filter((name) => Array.isArray(LEARNER_V1[name]));

function getRefusalMessage(editData) {
  return parseBackup(editExport((file) => editData(file.data))).refusal?.message;
}

/** Applies `changes` to the last record of a section. An undefined value removes the field. */
function getMessageForChanges(sectionName, changes) {
  return getRefusalMessage((data) => Object.assign([data[sectionName]].flat().at(-1), changes));
}

test('a refusal names the record, its date, the field and the rule', () => {
  expect(getMessageForChanges('journalEntries', { comfort: 9 })).toBe(
    'Reflection 2 (7 January 2027): the comfort rating must be a whole number from 1 to 5.',
  );
});

test.each([
  ['profile', { displayName: 'a'.repeat(31) }, 'Your profile: the name must be 30 characters'],
  ['profile', { goal: 'fame' }, "the goal isn't one that Thaw knows"],
  ['profile', { reminderTime: '24:00' }, 'the reminder time must be a real time'],
  ['profile', { reminderTime: null }, 'Your profile: it has a reminder with no time'],
  ['profile', { hapticsEnabled: 1 }, 'must be true or false'],
  ['milestones', { highestLevel: 0 }, 'the highest level must be a number from 1'],
  ['attempts', { score: 13 }, 'has a score above the highest possible'],
  ['attempts', { status: 'finished' }, 'must have a finish time'],
  ['attemptTurns', { attemptId: 'other' }, "belongs to an attempt that isn't in the file"],
  ['attemptTurns', { turnIndex: 2 }, "follows a reply that isn't in the file"],
  ['attemptTurns', { points: 13 }, 'must be a number from 0 to 12'],
  ['quizResults', { correct: 12 }, 'has more right answers than questions'],
  ['quizAnswers', { resultId: 'other' }, "belongs to a quiz that isn't in the file"],
  ['reviewCards', { stability: 0 }, 'the memory strength must be a number from 0.001'],
  ['challengeDays', { doneAt: null }, 'must have a finish time'],
  ['journalEntries', { date: '2027-02-29' }, 'the date must be a real date'],
  ['journalEntries', { date: '07/01/2027' }, 'the date must be a real date'],
  ['journalEntries', { createdAt: '2027-04-31T09:00:00.000Z' }, 'must be a real date and time'],
  ['journalEntries', { createdAt: '2027-04-01T09:00:00' }, 'must be a real date and time'],
  ['journalEntries', { wentWell: '' }, 'must say what went well or what to improve'],
  ['journalEntries', { improve: 'a'.repeat(2001) }, 'must be 2,000 characters or fewer'],
  ['journalEntries', { who: 'a\0b' }, "has a character that Thaw can't store"],
  ['journalEntries', { techniqueLessonIds: [7] }, 'the set of techniques must be text'],
  ['journalEntries', { who: undefined }, 'the "who" text is missing'],
  ['journalEntries', { mood: 'calm' }, `it has a part called "mood" that Thaw doesn't know`],
  ['journalDrafts', { setting: 'moon' }, "the setting isn't one that Thaw knows"],
  ['prepLists', { name: '' }, 'the name is empty'],
  ['prepLists', { topicIds: ['a', 'a'] }, 'the set of topics has the same item twice'],
  ['xpEvents', { amount: 2.5 }, 'the amount must be a whole number'],
  ['xpEvents', { amount: 1e18 }, 'the amount must be a number from 1 to 1,000,000'],
  ['xpEvents', { source: 'quiz', refId: 'quiz-1' }, 'it is in the file twice'],
])('invalid record %#, in %s, is refused', (sectionName, changes, expectedText) => {
  expect(getMessageForChanges(sectionName, changes)).toContain(expectedText);
});

test.each([
  ['2,000 emoji in an entry', 'journalEntries', { improve: '🙂'.repeat(2000) }],
  ['29 February in a leap year', 'journalEntries', { date: '2024-02-29' }],
  ['a draft over the length limit', 'journalDrafts', { wentWell: 'a'.repeat(2001) }],
  ['XP for a deleted entry', 'xpEvents', { refId: 'deleted-entry' }],
])('%s is accepted', (_description, sectionName, changes) => {
  expect(getMessageForChanges(sectionName, changes)).toBeUndefined();
});

test.each(LIST_NAMES)('a duplicate record in %s is refused', (listName) => {
  expect(getRefusalMessage((data) => data[listName].push(data[listName][0]))).toContain(
    'it is in the file twice',
  );
});

test('two unfinished attempts at one scenario are refused', () => {
  expect(
    getRefusalMessage(({ attempts }) => attempts.push({ ...attempts[1], id: 'attempt-3' })),
  ).toBe(
    'Scenario attempt 3 (5 January 2027): it is a second unfinished attempt at the same scenario.',
  );
});

test('a missing list is refused instead of restored as empty', () => {
  expect(getRefusalMessage((data) => delete data.journalEntries)).toBe(
    'The list of reflections is missing.',
  );
});

test('an unknown list is refused instead of dropped', () => {
  expect(getRefusalMessage((data) => Object.assign(data, { photos: [] }))).toBe(
    `The file has a part called "photos" that Thaw doesn't know.`,
  );
});
