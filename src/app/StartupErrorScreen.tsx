import { EmptyView, ScreenLayout } from '../components/ui';
import { NewerDatabaseError } from '../storage/migrations';

interface StartupErrorScreenProps {
  error: unknown;
  onRetry(): void;
}

export function StartupErrorScreen({ error, onRetry }: StartupErrorScreenProps) {
  const isNewer = error instanceof NewerDatabaseError;
  return (
    <ScreenLayout>
      <EmptyView
        icon="alert-circle"
        title={isNewer ? 'Your data is from a newer Thaw' : "Thaw couldn't open your data"}
        message="Nothing has been changed or deleted."
        action={{ label: 'Try again', onPress: onRetry }}
      />
    </ScreenLayout>
  );
}
