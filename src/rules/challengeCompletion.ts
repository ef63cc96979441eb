import type { FieldErrors } from '../lib/form';
import { trimToNull } from '../lib/text';
import type { Comfort } from '../types/enums';
import type { ChallengeDay } from '../types/records';
import { MAX_TEXT_LENGTH, validateTextLength } from './textLimits';

/** What the learner may record about a challenge. No field is required. */
export interface ChallengeFormValues {
  isGentler: boolean;
  expectedComfort: Comfort | null;
  fear: string;
  actualComfort: Comfort | null;
  note: string;
}

export type ChallengeErrors = FieldErrors<ChallengeFormValues>;

export type PredictionOutcome = 'better' | 'same' | 'worse';

export function getChallengeFormValues(day: ChallengeDay): ChallengeFormValues {
  const { isGentler, expectedComfort, fear, actualComfort, note } = day;
  return { isGentler, expectedComfort, fear: fear ?? '', actualComfort, note: note ?? '' };
}

export function validateChallengeForm({ fear, note }: ChallengeFormValues): ChallengeErrors {
  return {
    fear: validateTextLength(fear, MAX_TEXT_LENGTH),
    note: validateTextLength(note, MAX_TEXT_LENGTH),
  };
}

/** A text that is too long cannot be stored, so that field keeps its value from `day`. */
export function applyChallengeForm(day: ChallengeDay, values: ChallengeFormValues): ChallengeDay {
  const errors = validateChallengeForm(values);
  return {
    ...day,
    ...values,
    fear: errors.fear ? day.fear : trimToNull(values.fear),
    note: errors.note ? day.note : trimToNull(values.note),
  };
}

/** Null unless both the expected and the actual comfort were recorded. */
export function getPredictionOutcome({
  expectedComfort,
  actualComfort,
}: Pick<ChallengeDay, 'expectedComfort' | 'actualComfort'>): PredictionOutcome | null {
  if (expectedComfort === null || actualComfort === null) return null;
  if (actualComfort === expectedComfort) return 'same';
  return actualComfort > expectedComfort ? 'better' : 'worse';
}
