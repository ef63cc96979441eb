import { EmptyView, ScreenLayout } from '../components/ui';

export function RenderErrorScreen({ onRestart }: { onRestart(): void }) {
  return (
    <ScreenLayout>
      <EmptyView
        icon="alert-circle"
        title="Something went wrong"
        message="Everything you saved is still on this phone."
        action={{ label: 'Back to Home', onPress: onRestart }}
      />
    </ScreenLayout>
  );
}
