import { ScreenLayout } from '../../../components/ui';

export function GameScreen() {
  return (
    <ScreenLayout title="Game" exitButton="back">
      {null}
    </ScreenLayout>
  );
}
