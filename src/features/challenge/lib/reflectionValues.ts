import { findChallenge } from '../../../content/challenges';
import { countCharacters } from '../../../lib/text';
import { NEUTRAL_COMFORT } from '../../../rules/insights';
import { MAX_TEXT_LENGTH } from '../../../rules/textLimits';
import type { ChallengeDay, JournalFormValues } from '../../../types/records';
import { getTaskText } from './taskText';

/** The task followed by the note, or the note alone if both would exceed the journal's limit. */
function composeWentWell(day: ChallengeDay, note: string | null): string {
  const taskSentence = `I took on the daily challenge: ${getTaskText(day)}`;
  if (note === null) return taskSentence;
  const text = `${taskSentence}\n${note}`;
  return countCharacters(text) <= MAX_TEXT_LENGTH ? text : note;
}

/** True when it felt uneasy, or less comfortable than expected. */
function wasDifficult({ actualComfort, expectedComfort }: ChallengeDay): boolean {
  return actualComfort !== null && actualComfort < Math.max(NEUTRAL_COMFORT, expectedComfort ?? 0);
}

/** The journal editor's initial values for a reflection on `day`. */
export function createReflectionValues(day: ChallengeDay): Partial<JournalFormValues> {
  const challenge = findChallenge(day.challengeId);
  const isDifficult = wasDifficult(day);
  return {
    date: day.date,
    wentWell: composeWentWell(day, isDifficult ? null : day.note),
    improve: isDifficult ? (day.note ?? '') : '',
    comfort: day.actualComfort,
    // A gentler version may stop short of the technique, so it is left for the learner to tick.
    techniqueLessonIds: challenge && !day.isGentler ? [challenge.lessonId] : [],
  };
}
