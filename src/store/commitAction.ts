import type { Tables } from '../storage/tables';
import type { XpSource } from '../types/enums';
import type { ClockReading } from '../types/time';
import { updateAchievements } from './achievements';
import type { Thunk } from './createStore';
import { celebrationsQueued } from './slices/celebrationsSlice';
import { progressLoaded } from './slices/progressSlice';
import { dataChanged } from './slices/revisionSlice';

export interface ActionContext {
  tables: Tables;
  /** The action's only clock reading. */
  now: ClockReading;
  /**
   * Stores an XP event and resolves to the amount stored. Resolves to 0 without writing when
   * `amount` is 0 or an event for `source` and `refId` exists, so a repeated action pays once.
   */
  awardXp(source: XpSource, refId: string, amount: number): Promise<number>;
}

/**
 * Runs one learner action. Its records, XP event, milestones and badges commit in one transaction,
 * and the store changes only after the commit. Rejects, with nothing changed, if any write fails.
 */
export function commitAction<Result>(
  operation: (context: ActionContext) => Promise<Result>,
): Thunk<Result> {
  return async (dispatch, _getState, { repository, device }) => {
    const now = device.clock.getNow();

    const { result, progress, celebrations } = await repository.runTransaction(async (tables) => {
      async function awardXp(source: XpSource, refId: string, amount: number): Promise<number> {
        if (amount === 0 || (await tables.xpEvents.findByReference(source, refId))) return 0;
        await tables.xpEvents.insertEvent({
          id: device.createId(),
          source,
          refId,
          amount,
          at: now.timestamp,
          localDate: now.localDate,
        });
        return amount;
      }

      const operationResult = await operation({ tables, now, awardXp });
      return { result: operationResult, ...(await updateAchievements(tables, now)) };
    });

    dispatch(progressLoaded(progress));
    if (celebrations.length > 0) dispatch(celebrationsQueued(celebrations));
    dispatch(dataChanged());
    return result;
  };
}
