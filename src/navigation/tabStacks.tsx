import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { InsightsScreen } from '../features/insights';
import { JournalScreen } from '../features/journal';
import { LearnScreen, TrackScreen } from '../features/learn';
import { PracticeScreen, QuickHelpScreen } from '../features/practice';
import { ScenarioListScreen } from '../features/scenarios';
import type { JournalRoutes, LearnRoutes, PracticeRoutes } from '../types/routes';

const Learn = createNativeStackNavigator<LearnRoutes>();
const Practice = createNativeStackNavigator<PracticeRoutes>();
const Journal = createNativeStackNavigator<JournalRoutes>();

const SCREEN_OPTIONS = { headerShown: false };

export function LearnStack() {
  return (
    <Learn.Navigator screenOptions={SCREEN_OPTIONS}>
      <Learn.Screen name="Learn" getComponent={() => LearnScreen} />
      <Learn.Screen name="Track" getComponent={() => TrackScreen} />
    </Learn.Navigator>
  );
}

export function PracticeStack() {
  return (
    <Practice.Navigator screenOptions={SCREEN_OPTIONS}>
      <Practice.Screen name="Practice" getComponent={() => PracticeScreen} />
      <Practice.Screen name="ScenarioList" getComponent={() => ScenarioListScreen} />
      <Practice.Screen name="QuickHelp" getComponent={() => QuickHelpScreen} />
    </Practice.Navigator>
  );
}

export function JournalStack() {
  return (
    <Journal.Navigator screenOptions={SCREEN_OPTIONS}>
      <Journal.Screen name="Journal" getComponent={() => JournalScreen} />
      <Journal.Screen name="Insights" getComponent={() => InsightsScreen} />
    </Journal.Navigator>
  );
}
