/** The rules that span records: the database's unique keys and foreign keys. */
import type { ListName } from '../../storage/learnerData';
import type { LearnerData } from '../../types/records';
import type { Violation } from './violations';

type ListItem<Name extends ListName> = LearnerData[Name][number];

function joinKey(...parts: (string | number)[]): string {
  // The schema rejects NUL, so different parts never give the same key.
  return parts.join('\0');
}

function findViolation<Name extends ListName>(
  data: LearnerData,
  listName: Name,
  isViolating: (record: ListItem<Name>) => boolean,
  message: string,
): Violation | undefined {
  const records: ListItem<Name>[] = data[listName];
  const index = records.findIndex(isViolating);
  if (index === -1) return undefined;
  return { record: { section: listName, index, value: records[index] }, message };
}

/** A record for which `getKey` returns null is exempt. */
function findDuplicate<Name extends ListName>(
  data: LearnerData,
  listName: Name,
  getKey: (record: ListItem<Name>) => string | null,
  message = 'is in the file twice',
): Violation | undefined {
  const seenKeys = new Set<string>();

  function isDuplicate(record: ListItem<Name>): boolean {
    const key = getKey(record);
    if (key === null) return false;
    if (seenKeys.has(key)) return true;
    seenKeys.add(key);
    return false;
  }

  return findViolation(data, listName, isDuplicate, message);
}

function findUniqueKeyViolation(data: LearnerData): Violation | undefined {
  return (
    findDuplicate(data, 'lessonProgress', (progress) => progress.lessonId) ??
    findDuplicate(data, 'attempts', (attempt) => attempt.id) ??
    findDuplicate(
      data,
      'attempts',
      (attempt) => (attempt.status === 'in_progress' ? attempt.scenarioId : null),
      'is a second unfinished attempt at the same scenario',
    ) ??
    findDuplicate(data, 'attemptTurns', (turn) => joinKey(turn.attemptId, turn.turnIndex)) ??
    findDuplicate(data, 'quizResults', (result) => result.id) ??
    findDuplicate(data, 'quizAnswers', (answer) => joinKey(answer.resultId, answer.questionId)) ??
    findDuplicate(data, 'reviewCards', (card) => card.questionId) ??
    findDuplicate(data, 'challengeDays', (day) => day.date) ??
    findDuplicate(data, 'journalEntries', (entry) => entry.id) ??
    findDuplicate(data, 'journalDrafts', (draft) => draft.entryId) ??
    findDuplicate(data, 'prepLists', (list) => list.id) ??
    findDuplicate(data, 'xpEvents', (event) => event.id) ??
    findDuplicate(data, 'xpEvents', (event) => joinKey(event.source, event.refId)) ??
    findDuplicate(data, 'earnedBadges', (badge) => badge.badgeId)
  );
}

/** Content ids are not checked, and neither is `refId`: an XP event outlives a deleted entry. */
function findReferenceViolation(data: LearnerData): Violation | undefined {
  const attemptIds = new Set(data.attempts.map(({ id }) => id));
  const resultIds = new Set(data.quizResults.map(({ id }) => id));
  const turnKeys = new Set(
    data.attemptTurns.map((turn) => joinKey(turn.attemptId, turn.turnIndex)),
  );
  return (
    findViolation(
      data,
      'attemptTurns',
      (turn) => !attemptIds.has(turn.attemptId),
      "belongs to an attempt that isn't in the file",
    ) ??
    findViolation(
      data,
      'attemptTurns',
      (turn) => turn.turnIndex > 0 && !turnKeys.has(joinKey(turn.attemptId, turn.turnIndex - 1)),
      "follows a reply that isn't in the file",
    ) ??
    findViolation(
      data,
      'quizAnswers',
      (answer) => !resultIds.has(answer.resultId),
      "belongs to a quiz that isn't in the file",
    )
  );
}

export function findIntegrityViolation(data: LearnerData): Violation | undefined {
  return findUniqueKeyViolation(data) ?? findReferenceViolation(data);
}
