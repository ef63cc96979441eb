import { ScreenLayout } from '../../../components/ui';

export function QuizScreen() {
  return (
    <ScreenLayout title="Quiz" exitButton="back">
      {null}
    </ScreenLayout>
  );
}
