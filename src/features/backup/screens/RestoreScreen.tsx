import { useStoreDispatch, useStoreSelector } from '../../../store/hooks';
import { loadDataSummary, restoreData } from '../../../store/thunks/backup';
import { useStoredQuery } from '../../../store/useStoredQuery';
import { RestoreFlow } from '../components/RestoreFlow';

export function RestoreScreen() {
  const dispatch = useStoreDispatch();
  const hasProfile = useStoreSelector((state) => state.profile !== null);
  // Unreadable data is a reason to restore, so a failed query only hides the comparison.
  const { data: storedSummary } = useStoredQuery(loadDataSummary);
  return (
    <RestoreFlow
      hasStoredData={hasProfile}
      storedSummary={storedSummary}
      onRestore={(data, onProgress) => dispatch(restoreData(data, onProgress))}
    />
  );
}
