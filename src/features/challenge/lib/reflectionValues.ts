import { findChallenge } from '../../../content/challenges';
import { countCharacters } from '../../../lib/text';
import { MAX_TEXT_LENGTH } from '../../../rules/textLimits';
import type { ChallengeDay, JournalFormValues } from '../../../types/records';
import { getTaskText } from './taskText';

/** The task followed by the note, or the note alone if both would exceed the journal's limit. */
function composeWentWell(day: ChallengeDay): string {
  const taskSentence = `I took on the daily challenge: ${getTaskText(day)}`;
  if (day.note === null) return taskSentence;
  const text = `${taskSentence}\n${day.note}`;
  return countCharacters(text) <= MAX_TEXT_LENGTH ? text : day.note;
}

/** The journal editor's initial values for a reflection on `day`. */
export function createReflectionValues(day: ChallengeDay): Partial<JournalFormValues> {
  const challenge = findChallenge(day.challengeId);
  return {
    date: day.date,
    wentWell: composeWentWell(day),
    comfort: day.actualComfort,
    techniqueLessonIds: challenge ? [challenge.lessonId] : [],
  };
}
