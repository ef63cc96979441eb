import type { Lesson, ScenarioSummary } from '../../content/types';
import type { ActivityKind } from '../../storage/reports/activityQueries';
import type { SettingComfort } from '../../storage/reports/insightReports';
import type { Goal, Setting } from '../../types/enums';
import type { LocalDate } from '../../types/time';
import type { PracticeResults, SkillAssessment } from '../skills';

export interface PlanInput extends PracticeResults {
  today: LocalDate;
  goal: Goal;
  /** Oldest completion first. */
  completedLessonIds: readonly string[];
  dueCardCount: number;
  settings: readonly SettingComfort[];
  finishedScenarioIds: readonly string[];
  /** The scenarios that were finished today. */
  todayScenarioIds: readonly string[];
  todayActivityKinds: readonly ActivityKind[];
  hasPrepList: boolean;
}

export type ScenarioReason =
  | { kind: 'latest_lesson'; lesson: Lesson }
  | { kind: 'weakest_skill'; skill: SkillAssessment }
  | { kind: 'hardest_setting'; setting: Setting }
  | { kind: 'goal'; goal: Goal }
  | { kind: 'unfinished' };

export interface ScenarioSuggestion {
  kind: 'scenario';
  scenario: ScenarioSummary;
  reason: ScenarioReason;
}

/** A short activity other than a scenario. Its kind determines its reason. */
export type ExerciseSuggestion =
  | { kind: 'review'; questionCount: number }
  | { kind: 'topics'; goal: 'preparation' | 'networking' }
  | { kind: 'quiz'; lessonCount: number }
  | { kind: 'game' };

export type Suggestion = ScenarioSuggestion | ExerciseSuggestion;
