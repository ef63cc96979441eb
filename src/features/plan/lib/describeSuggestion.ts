import type { ListItemProps } from '../../../components/ui';
import { SETTING_PLURAL_LABELS } from '../../../content/labels';
import { formatCount } from '../../../lib/text';
import type { ScenarioReason, Suggestion } from '../../../rules/plan';
import type { Goal } from '../../../types/enums';

const GOAL_SCENARIO_REASONS: Record<Goal, string> = {
  anxiety: 'An easy chat, with nobody watching',
  networking: 'A rehearsal for your goal: networking',
  friends: 'A rehearsal for your goal: new friends',
  preparation: 'A rehearsal for your goal: preparation',
  general: 'A rehearsal for everyday talk',
};

function describeScenarioReason(reason: ScenarioReason): string {
  switch (reason.kind) {
    case 'latest_lesson':
      return `Practises your latest lesson, “${reason.lesson.title}”`;
    case 'weakest_skill': {
      const { track, combined } = reason.skill;
      return `Room to grow in ${track.title}: ${combined.successCount} of ${combined.totalCount} went well`;
    }
    case 'hardest_setting':
      return `${SETTING_PLURAL_LABELS[reason.setting]} feel hardest in your journal`;
    case 'goal':
      return GOAL_SCENARIO_REASONS[reason.goal];
    case 'unfinished':
      return 'A scenario you have yet to finish';
  }
}

/** The row for a suggestion. Its subtitle states the reason. */
export function describeSuggestion(suggestion: Suggestion): ListItemProps {
  switch (suggestion.kind) {
    case 'scenario':
      return {
        icon: 'chatbubbles',
        tone: 'good',
        title: suggestion.scenario.title,
        subtitle: describeScenarioReason(suggestion.reason),
      };
    case 'review':
      return {
        icon: 'refresh',
        tone: 'accent',
        title: `Review ${formatCount(suggestion.questionCount, 'question')}`,
        subtitle: `Due now, before ${suggestion.questionCount === 1 ? 'it fades' : 'they fade'}`,
      };
    case 'quiz':
      return {
        icon: 'bulb',
        tone: 'accent',
        title: 'Take a quiz',
        subtitle: `On the ${suggestion.lessonCount === 1 ? 'lesson' : 'lessons'} you have finished`,
      };
    case 'topics':
      return {
        icon: 'shuffle',
        tone: 'okay',
        title: 'Prepare some topics',
        subtitle: `For your goal: ${suggestion.goal}`,
      };
    case 'game':
      return {
        icon: 'swap-horizontal',
        tone: 'accent',
        title: 'Play Open or Closed',
        subtitle: 'A one-minute warm-up',
      };
  }
}
