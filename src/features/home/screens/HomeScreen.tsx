import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScreenLayout } from '../../../components/ui';
import { usePalette } from '../../../theme';
import { PlanCard } from '../../plan';
import { ChallengeCard } from '../components/ChallengeCard';
import { ContinueLessonCard } from '../components/ContinueLessonCard';
import { LevelBand } from '../components/LevelBand';
import { RecentBadges } from '../components/RecentBadges';

export function HomeScreen() {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const statusBarBackground = (
    <View style={{ height: insets.top, backgroundColor: palette.brand.tint }} />
  );
  return (
    <ScreenLayout topBar={statusBarBackground}>
      <LevelBand />
      <ChallengeCard />
      <ContinueLessonCard />
      <PlanCard />
      <RecentBadges />
    </ScreenLayout>
  );
}
