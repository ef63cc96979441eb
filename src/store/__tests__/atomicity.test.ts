import { WRITE_CASES } from './atomicityCases';
import {
  getShownValues,
  getStoredDerivedData,
  getStoredValues,
  recomputeDerivedData,
} from './atomicityRows';
import { checkEachTrial, runFaultMatrix } from './atomicityTrials';

describe.each(Object.entries(WRITE_CASES))('%s', (_name, writeCase) => {
  let matrix;

  beforeAll(async () => {
    matrix = await runFaultMatrix(writeCase);
  });

  test('changes records when no statement fails', () => {
    expect(matrix.after.rows).not.toEqual(matrix.before.rows);
  });

  test('is wholly absent after a fault up to its commit', () => {
    checkEachTrial(matrix.transactionTrials, ({ afterFailure }) => {
      expect(afterFailure.rows).toEqual(matrix.before.rows);
    });
  });

  test('is wholly present at the next launch after any later fault', () => {
    checkEachTrial(matrix.followUpTrials, ({ rowsAfterRelaunch }) => {
      expect(rowsAfterRelaunch).toEqual(matrix.after.rows);
    });
  });

  test('reports a fault up to its commit', () => {
    checkEachTrial(matrix.transactionTrials, ({ isRejected, afterFailure }) => {
      // The daily pick never rejects, and reports its failure as state.
      expect(isRejected || afterFailure.state.today.hasChallengeFailed).toBe(true);
    });
  });

  test('does not reject once it has committed', () => {
    checkEachTrial(matrix.followUpTrials, ({ isRejected }) => {
      expect(isRejected).toBe(false);
    });
  });

  test('keeps derived tables and columns equal to their sources', () => {
    checkEachTrial(matrix.allTrials, ({ afterFailure, afterRecovery }) => {
      for (const { rows } of [afterFailure, afterRecovery]) {
        expect(getStoredDerivedData(rows)).toEqual(recomputeDerivedData(rows));
      }
    });
  });

  test('puts no uncommitted value in the store, even temporarily', () => {
    checkEachTrial(matrix.transactionTrials, ({ emittedStates }) => {
      for (const state of emittedStates) {
        expect(getShownValues(state)).toEqual(getStoredValues(matrix.before.rows, state));
      }
    });
  });

  test('leaves the store equal to the database', () => {
    checkEachTrial(matrix.allTrials, ({ afterFailure, afterRecovery }) => {
      for (const { rows, state } of [afterFailure, afterRecovery]) {
        expect(getShownValues(state)).toEqual(getStoredValues(rows, state));
      }
    });
  });

  test('is stored exactly once after a retry', () => {
    checkEachTrial(matrix.allTrials, ({ afterRecovery }) => {
      expect(afterRecovery.rows).toEqual(matrix.after.rows);
    });
  });

  test('queues each celebration exactly once after a retry', () => {
    checkEachTrial(matrix.allTrials, ({ afterRecovery }) => {
      expect(afterRecovery.state.celebrations).toEqual(matrix.after.state.celebrations);
    });
  });

  test('schedules the same reminder after a retry', () => {
    checkEachTrial(matrix.allTrials, ({ afterRecovery }) => {
      expect(afterRecovery.scheduledTime).toBe(matrix.after.scheduledTime);
    });
  });
});
