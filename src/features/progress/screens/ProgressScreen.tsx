import { ScreenLayout } from '../../../components/ui';

export function ProgressScreen() {
  return <ScreenLayout title="Progress">{null}</ScreenLayout>;
}
