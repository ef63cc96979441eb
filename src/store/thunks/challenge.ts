import { hasErrors } from '../../lib/form';
import {
  applyChallengeForm,
  validateChallengeForm,
  type ChallengeErrors,
  type ChallengeFormValues,
} from '../../rules/challengeCompletion';
import { CHALLENGE_XP } from '../../rules/xp';
import type { Tables } from '../../storage/tables';
import type { PageRequest } from '../../types/paging';
import type { ChallengeDay } from '../../types/records';
import type { LocalDate } from '../../types/time';
import { commitAction, type ActionContext } from '../commitAction';
import type { Thunk } from '../createStore';
import { dataChanged } from '../slices/revisionSlice';
import { challengeDayLoaded } from '../slices/todaySlice';
import { refreshToday } from './today';

/** `day` is the record as it is stored after the action. */
export type CompletionResult = { day: ChallengeDay } & (
  | { status: 'done'; earnedXp: number }
  | { status: 'expired' }
  | { status: 'invalid'; errors: ChallengeErrors }
);

async function getStoredDay(tables: Tables, date: LocalDate): Promise<ChallengeDay> {
  const day = await tables.challengeDays.findByDate(date);
  if (!day) throw new Error(`No challenge is stored for date "${date}"`);
  return day;
}

/** Leaves a day that is done unchanged. Resolves to false if a text was too long to store. */
export function saveChallengeForm(date: LocalDate, values: ChallengeFormValues): Thunk<boolean> {
  return async (dispatch, _getState, { repository }) => {
    const day = await repository.runTransaction(async (tables) => {
      const storedDay = await getStoredDay(tables, date);
      if (storedDay.done) return storedDay;
      const updatedDay = applyChallengeForm(storedDay, values);
      await tables.challengeDays.saveDay(updatedDay);
      return updatedDay;
    });
    dispatch(challengeDayLoaded(day));
    dispatch(dataChanged());
    return !hasErrors(validateChallengeForm(values));
  };
}

async function storeCompletion(
  { tables, now, awardXp }: ActionContext,
  date: LocalDate,
  values: ChallengeFormValues,
): Promise<CompletionResult> {
  const storedDay = await getStoredDay(tables, date);
  if (storedDay.done) return { status: 'done', day: storedDay, earnedXp: 0 };
  const errors = validateChallengeForm(values);
  if (hasErrors(errors)) return { status: 'invalid', day: storedDay, errors };

  const isToday = date === now.localDate;
  const doneAt = isToday ? now.timestamp : null;
  const day = { ...applyChallengeForm(storedDay, values), done: isToday, doneAt };
  await tables.challengeDays.saveDay(day);
  if (!isToday) return { status: 'expired', day };
  return { status: 'done', day, earnedXp: await awardXp('challenge', date, CHALLENGE_XP) };
}

/**
 * Stores `values`, and marks the day done only if the clock still shows `date`.
 * The store's date is not consulted, because it can lag behind the clock.
 */
export function completeChallenge(
  date: LocalDate,
  values: ChallengeFormValues,
): Thunk<CompletionResult> {
  return async (dispatch) => {
    const result = await dispatch(
      commitAction((context) => storeCompletion(context, date, values)),
    );
    dispatch(challengeDayLoaded(result.day));
    // The action is committed; a failed refresh is repeated by the next poll of the clock.
    await Promise.allSettled([dispatch(refreshToday())]);
    return result;
  };
}

export function loadChallengeHistoryPage(
  request: PageRequest<ChallengeDay>,
): Thunk<ChallengeDay[]> {
  return (_dispatch, getState, { repository }) =>
    repository.runQuery((tables) =>
      tables.challengeDays.listHistoryPage(getState().today.date, request),
    );
}
