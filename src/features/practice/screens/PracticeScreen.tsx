import { useNavigation } from '@react-navigation/native';

import { Overline, Row, ScreenLayout } from '../../../components/ui';
import type { PracticeScreenProps } from '../../../types/routes';
import { PracticeTile } from '../components/PracticeTile';
import { QuickHelpBanner } from '../components/QuickHelpBanner';
import { RehearsalCard } from '../components/RehearsalCard';

export function PracticeScreen({ navigation }: PracticeScreenProps<'Practice'>) {
  const rootNavigation = useNavigation();
  return (
    <ScreenLayout title="Practice">
      <QuickHelpBanner onPress={() => navigation.navigate('QuickHelp')} />
      <RehearsalCard
        onOpenScenarios={(inputMethod) => navigation.navigate('ScenarioList', { inputMethod })}
      />
      <Overline>Quizzes & games</Overline>
      <Row canWrap gap="smd" align="stretch">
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
      </Row>
      <Overline>Before an event</Overline>
      <Row canWrap gap="smd" align="stretch">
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
      </Row>
    </ScreenLayout>
  );
}
