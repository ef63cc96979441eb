import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { InputMethod, Setting } from './enums';
import type { JournalFormValues } from './records';

export type LearnRoutes = {
  Learn: undefined;
  Track: { trackId: string };
};

export type PracticeRoutes = {
  Practice: undefined;
  ScenarioList: { inputMethod?: InputMethod } | undefined;
  QuickHelp: undefined;
};

export type JournalRoutes = {
  Journal: undefined;
  Insights: undefined;
};

export type TabRoutes = {
  HomeTab: undefined;
  LearnTab: NavigatorScreenParams<LearnRoutes> | undefined;
  PracticeTab: NavigatorScreenParams<PracticeRoutes> | undefined;
  JournalTab: NavigatorScreenParams<JournalRoutes> | undefined;
  ProgressTab: undefined;
};

/** Every route here except `Tabs` covers the tab bar. */
export type RootRoutes = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  /** Completing the lesson opens its track, unless `shouldReturnToCaller` is set. */
  Lesson: { lessonId: string; shouldReturnToCaller?: boolean };
  ScenarioPlayer: { scenarioId: string; inputMethod?: InputMethod };
  ScenarioDebrief: { attemptId: string };
  TurnRetry: { attemptId: string; turnIndex: number };
  Quiz: undefined;
  Game: undefined;
  Topics: { eventType?: Setting } | undefined;
  PrepLists: undefined;
  PocketCard: { prepListId: string };
  Challenge: undefined;
  ChallengeHistory: undefined;
  /** Without `entryId` it creates an entry, starting from `initialValues`. */
  JournalEditor: { entryId?: string; initialValues?: Partial<JournalFormValues> } | undefined;
  Settings: undefined;
  About: undefined;
  Sources: undefined;
  Restore: undefined;
};

export type RootScreenProps<Name extends keyof RootRoutes> = NativeStackScreenProps<
  RootRoutes,
  Name
>;

/** Props of a screen in a tab's stack. Use `useNavigation()` to open a root route from it. */
export type LearnScreenProps<Name extends keyof LearnRoutes> = NativeStackScreenProps<
  LearnRoutes,
  Name
>;
export type PracticeScreenProps<Name extends keyof PracticeRoutes> = NativeStackScreenProps<
  PracticeRoutes,
  Name
>;
export type JournalScreenProps<Name extends keyof JournalRoutes> = NativeStackScreenProps<
  JournalRoutes,
  Name
>;
