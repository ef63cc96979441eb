import { ScreenLayout } from '../../../components/ui';

export function PracticeScreen() {
  return <ScreenLayout title="Practice">{null}</ScreenLayout>;
}
