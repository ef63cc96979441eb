import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { RestoreScreen } from '../features/backup';
import { ChallengeHistoryScreen, ChallengeScreen } from '../features/challenge';
import { GameScreen } from '../features/game';
import { JournalEditorScreen } from '../features/journal';
import { LessonScreen } from '../features/learn';
import { OnboardingScreen } from '../features/onboarding';
import { QuizScreen } from '../features/quiz';
import {
  ScenarioDebriefScreen,
  ScenarioPlayerScreen,
  TurnRetryScreen,
} from '../features/scenarios';
import { AboutScreen, SettingsScreen, SourcesScreen } from '../features/settings';
import { PocketCardScreen, PrepListsScreen, TopicsScreen } from '../features/topics';
import { useStoreSelector } from '../store/hooks';
import type { RootRoutes } from '../types/routes';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<RootRoutes>();

/** With Metro's inline requires, `getComponent` defers each screen's code until it is opened. */
export function RootStack() {
  const hasProfile = useStoreSelector((state) => state.profile !== null);
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {hasProfile ? (
        <>
          <Stack.Screen name="Tabs" getComponent={() => Tabs} />
          <Stack.Screen name="Lesson" getComponent={() => LessonScreen} />
          <Stack.Screen name="ScenarioPlayer" getComponent={() => ScenarioPlayerScreen} />
          <Stack.Screen name="ScenarioDebrief" getComponent={() => ScenarioDebriefScreen} />
          <Stack.Screen name="TurnRetry" getComponent={() => TurnRetryScreen} />
          <Stack.Screen name="Quiz" getComponent={() => QuizScreen} />
          {/* A full-screen back swipe would compete with swiping a card to the right. */}
          <Stack.Screen
            name="Game"
            getComponent={() => GameScreen}
            options={{ fullScreenGestureEnabled: false }}
          />
          <Stack.Screen name="Topics" getComponent={() => TopicsScreen} />
          <Stack.Screen name="PrepLists" getComponent={() => PrepListsScreen} />
          <Stack.Screen name="PocketCard" getComponent={() => PocketCardScreen} />
          <Stack.Screen name="Challenge" getComponent={() => ChallengeScreen} />
          <Stack.Screen name="ChallengeHistory" getComponent={() => ChallengeHistoryScreen} />
          <Stack.Screen name="JournalEditor" getComponent={() => JournalEditorScreen} />
          <Stack.Screen name="Settings" getComponent={() => SettingsScreen} />
          <Stack.Screen name="About" getComponent={() => AboutScreen} />
          <Stack.Screen name="Sources" getComponent={() => SourcesScreen} />
        </>
      ) : (
        <Stack.Screen name="Onboarding" getComponent={() => OnboardingScreen} />
      )}
      <Stack.Screen name="Restore" getComponent={() => RestoreScreen} />
    </Stack.Navigator>
  );
}
