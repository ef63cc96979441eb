import { useNavigation } from '@react-navigation/native';

import { ScreenLayout } from '../../../components/ui';
import type { PracticeScreenProps } from '../../../types/routes';
import { PracticeTile } from '../components/PracticeTile';
import { QuickHelpBanner } from '../components/QuickHelpBanner';
import { RehearsalCard } from '../components/RehearsalCard';
import { TileSection } from '../components/TileSection';

export function PracticeScreen({ navigation }: PracticeScreenProps<'Practice'>) {
  const rootNavigation = useNavigation();
  return (
    <ScreenLayout title="Practice">
      <QuickHelpBanner onPress={() => navigation.navigate('QuickHelp')} />
      <RehearsalCard
        onOpenScenarios={(inputMethod) => navigation.navigate('ScenarioList', { inputMethod })}
      />
      <TileSection title="Quizzes & games">
        <PracticeTile
          icon="bulb"
          tone="accent"
          title="Quiz"
          subtitle="Five questions"
          onPress={() => rootNavigation.navigate('Quiz')}
        />
        <PracticeTile
          icon="swap-horizontal"
          tone="good"
          title="Open or Closed"
          subtitle="A 60-second game"
          onPress={() => rootNavigation.navigate('Game')}
        />
      </TileSection>
      <TileSection title="Before an event">
        <PracticeTile
          icon="shuffle"
          tone="okay"
          title="Topic generator"
          subtitle="Things to talk about"
          onPress={() => rootNavigation.navigate('Topics')}
        />
        <PracticeTile
          icon="bookmarks"
          tone="brand"
          title="Prep lists"
          subtitle="Your pocket cards"
          onPress={() => rootNavigation.navigate('PrepLists')}
        />
      </TileSection>
    </ScreenLayout>
  );
}
