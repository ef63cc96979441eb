import { findChallenge, listChallenges } from '../../content/challenges';
import { addDays } from '../../lib/dates';
import { NO_REPEAT_DAY_COUNT, pickDailyChallenge } from '../../rules/dailyChallenge';
import type { Tables } from '../../storage/tables';
import type { Goal } from '../../types/enums';
import type { ChallengeDay } from '../../types/records';
import type { LocalDate } from '../../types/time';
import { deriveProgress } from '../achievements';
import type { Thunk } from '../createStore';
import { progressLoaded } from '../slices/progressSlice';
import { dataChanged } from '../slices/revisionSlice';
import { challengeDayFailed, challengeDayLoaded, clockRead } from '../slices/todaySlice';

/** A restored day can name a challenge that this version lacks, which cannot be attempted. */
function isUsableDay(day: ChallengeDay): boolean {
  return day.done || findChallenge(day.challengeId) !== undefined;
}

async function storeDailyPick(tables: Tables, date: LocalDate, goal: Goal): Promise<ChallengeDay> {
  const nearbyDays = await tables.challengeDays.listByDateRange(
    addDays(date, -NO_REPEAT_DAY_COUNT),
    addDays(date, NO_REPEAT_DAY_COUNT),
  );
  const storedDay = nearbyDays.find((day) => day.date === date);
  if (storedDay && isUsableDay(storedDay)) return storedDay;

  const excludedIds = nearbyDays.map((day) => day.challengeId);
  const challengeDay: ChallengeDay = {
    date,
    done: false,
    note: null,
    doneAt: null,
    isGentler: goal === 'anxiety',
    expectedComfort: null,
    fear: null,
    actualComfort: null,
    ...storedDay,
    challengeId: pickDailyChallenge(date, listChallenges(), excludedIds).id,
  };
  await tables.challengeDays.saveDay(challengeDay);
  return challengeDay;
}

/**
 * Loads today's challenge into the store, picking and storing it on the first call of a date.
 * Never rejects: a full disk must not stop the app from opening, so failure is kept as state.
 */
export function loadTodayChallenge(): Thunk {
  return async (dispatch, getState, { repository }) => {
    const { profile, today } = getState();
    if (!profile || today.challengeDay) return;

    try {
      const storedDay = await repository.runQuery((tables) =>
        tables.challengeDays.findByDate(today.date),
      );
      const challengeDay =
        storedDay && isUsableDay(storedDay)
          ? storedDay
          : await repository.runTransaction((tables) =>
              storeDailyPick(tables, today.date, profile.goal),
            );
      dispatch(challengeDayLoaded(challengeDay));
    } catch {
      dispatch(challengeDayFailed());
    }
  };
}

/** Reads the clock and, if the date has changed, reloads the streak and the challenge. */
export function refreshToday(): Thunk {
  return async (dispatch, getState, { repository, device }) => {
    const now = device.clock.getNow();
    if (now.localDate === getState().today.date) {
      dispatch(clockRead(now));
    } else {
      const totals = await repository.runQuery((tables) =>
        tables.progressReports.getTotals(now.localDate),
      );
      dispatch(clockRead(now));
      dispatch(progressLoaded(deriveProgress(totals, now.localDate)));
      dispatch(dataChanged());
    }
    await dispatch(loadTodayChallenge());
  };
}
