import { useNavigation } from '@react-navigation/native';
import { useDeferredValue } from 'react';

import { QueryFallback, ScreenLayout } from '../../../components/ui';
import { loadProgressDetails } from '../../../store/thunks/progress';
import { useStoredQuery } from '../../../store/useStoredQuery';
import { BadgesCard } from '../components/BadgesCard';
import { CompletionCard } from '../components/CompletionCard';
import { DailyXpCard } from '../components/DailyXpCard';
import { SkillsCard } from '../components/SkillsCard';
import { TotalTiles } from '../components/TotalTiles';

export function ProgressScreen() {
  const navigation = useNavigation();
  const query = useStoredQuery(loadProgressDetails);
  const details = query.data;
  // The skills start below the viewport, so they render after the visible cards have painted.
  const skills = useDeferredValue(details?.skills);

  return (
    <ScreenLayout
      title="Progress"
      action={{
        icon: 'settings-outline',
        label: 'Settings',
        onPress: () => navigation.navigate('Settings'),
      }}
    >
      <TotalTiles />
      {details ? (
        <>
          <DailyXpCard days={details.dailyXp} />
          <CompletionCard
            lessonCount={details.completedLessonCount}
            scenarioCount={details.finishedScenarioCount}
          />
          <BadgesCard badges={details.badges} />
          {skills && <SkillsCard skills={skills} />}
        </>
      ) : (
        <QueryFallback query={query} />
      )}
    </ScreenLayout>
  );
}
