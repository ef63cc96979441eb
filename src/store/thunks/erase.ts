import { deleteLearnerData } from '../../storage/learnerData';
import type { Thunk } from '../createStore';
import { replaceLearner } from './learner';

/**
 * Deletes the copies of records that export files and the write-ahead log hold. Runs at every
 * launch, which also completes a purge that failed or was interrupted. Never rejects.
 */
export function deleteResidualData(): Thunk {
  return async (_dispatch, _getState, { repository, device }) => {
    await Promise.allSettled([device.files.deleteExportFiles(), repository.checkpointLog()]);
  };
}

export function eraseAllData(): Thunk {
  return async (dispatch) => {
    await dispatch(replaceLearner(deleteLearnerData));
    await dispatch(deleteResidualData());
  };
}
