import { findLesson, getLesson } from '../../content/lessons';
import { listScenarioSummaries } from '../../content/scenarios';
import type { ScenarioSummary } from '../../content/types';
import { DIFFICULTIES, type Goal } from '../../types/enums';
import { findLowestSetting } from '../insights';
import { findWeakestSkill } from '../skills';
import { rotateByDate } from './rotation';
import type { PlanInput, ScenarioReason, ScenarioSuggestion } from './types';

/** A reason, with every scenario of which it is true, easiest first. */
interface Candidate {
  reason: ScenarioReason;
  scenarios: ScenarioSummary[];
}

function practisesTrack({ lessonIds }: ScenarioSummary, trackId: string): boolean {
  return lessonIds.some((lessonId) => getLesson(lessonId).trackId === trackId);
}

const GOAL_FILTERS: Record<Goal, (scenario: ScenarioSummary) => boolean> = {
  anxiety: ({ difficulty }) => difficulty === 'beginner',
  networking: ({ setting }) => setting === 'conference' || setting === 'work',
  general: ({ setting }) => setting === 'general' || setting === 'neighbour',
  friends: (scenario) => scenario.setting === 'party' || practisesTrack(scenario, 'making-friends'),
  preparation: (scenario) => practisesTrack(scenario, 'ready-to-talk'),
};

function listUnfinished(scenarios: readonly ScenarioSummary[], input: PlanInput) {
  return scenarios.filter(({ id }) => !input.finishedScenarioIds.includes(id));
}

/** The scenarios at most one difficulty above the hardest that the learner has finished. */
function listEligibleScenarios({ finishedScenarioIds }: PlanInput): ScenarioSummary[] {
  const getRank = ({ difficulty }: ScenarioSummary) => DIFFICULTIES.indexOf(difficulty);
  const finished = listScenarioSummaries().filter(({ id }) => finishedScenarioIds.includes(id));
  const maxRank = Math.max(0, ...finished.map((scenario) => getRank(scenario) + 1));
  return listScenarioSummaries().filter((scenario) => getRank(scenario) <= maxRank);
}

/** Null once a matching scenario has been finished today, because the reason has been acted on. */
function createCandidate(
  reason: ScenarioReason,
  isMatch: (scenario: ScenarioSummary) => boolean,
  input: PlanInput,
): Candidate | null {
  const scenarios = listEligibleScenarios(input).filter(isMatch);
  return scenarios.some(({ id }) => input.todayScenarioIds.includes(id))
    ? null
    : { reason, scenarios };
}

function findLessonCandidate(input: PlanInput): Candidate | null {
  const lesson = findLesson(input.completedLessonIds.at(-1) ?? '');
  if (!lesson) return null;
  const isMatch = ({ lessonIds }: ScenarioSummary) => lessonIds.includes(lesson.id);
  const candidate = createCandidate({ kind: 'latest_lesson', lesson }, isMatch, input);
  return candidate && listUnfinished(candidate.scenarios, input).length > 0 ? candidate : null;
}

function findSkillCandidate(input: PlanInput): Candidate | null {
  const skill = findWeakestSkill(input);
  if (!skill) return null;
  const isMatch = (scenario: ScenarioSummary) => practisesTrack(scenario, skill.track.id);
  return createCandidate({ kind: 'weakest_skill', skill }, isMatch, input);
}

function findSettingCandidate(input: PlanInput): Candidate | null {
  const lowest = findLowestSetting(input.settings);
  if (lowest?.verdict !== 'hardest') return null;
  const isMatch = ({ setting }: ScenarioSummary) => setting === lowest.setting;
  return createCandidate({ kind: 'hardest_setting', setting: lowest.setting }, isMatch, input);
}

/** The goal's scenarios, unless they are all finished while others are not. */
function getDefaultCandidate(input: PlanInput): Candidate {
  const isGoalMatch = GOAL_FILTERS[input.goal];
  const unfinished = listUnfinished(listEligibleScenarios(input), input);
  if (unfinished.length > 0 && !unfinished.some(isGoalMatch)) {
    return { reason: { kind: 'unfinished' }, scenarios: unfinished };
  }
  const scenarios = listEligibleScenarios(input).filter(isGoalMatch);
  return { reason: { kind: 'goal', goal: input.goal }, scenarios };
}

/** The easiest unfinished scenarios or, when all are finished, those not finished today. */
function listPreferredScenarios({ scenarios }: Candidate, input: PlanInput): ScenarioSummary[] {
  const unfinished = listUnfinished(scenarios, input);
  const [easiest] = unfinished;
  if (easiest) return unfinished.filter(({ difficulty }) => difficulty === easiest.difficulty);
  return scenarios.filter(({ id }) => !input.todayScenarioIds.includes(id));
}

/** Candidates of equal priority alternate by day, and each advances one scenario per cycle. */
function rotateCandidates(tier: (Candidate | null)[], input: PlanInput): ScenarioSuggestion[] {
  const candidates = tier.filter((candidate) => candidate !== null);
  return rotateByDate(candidates, input.today).flatMap((candidate) => {
    const scenarios = listPreferredScenarios(candidate, input);
    const [scenario] = rotateByDate(scenarios, input.today, candidates.length);
    return scenario ? [{ kind: 'scenario', scenario, reason: candidate.reason }] : [];
  });
}

/** Distinct scenarios, highest priority first. */
export function listScenarioSuggestions(input: PlanInput): ScenarioSuggestion[] {
  const lessonCandidate = findLessonCandidate(input);
  const weaknessTier = [findSkillCandidate(input), findSettingCandidate(input)];
  const tiers = input.todayActivityKinds.includes('lesson')
    ? [[lessonCandidate], weaknessTier, [getDefaultCandidate(input)]]
    : [weaknessTier, [lessonCandidate, getDefaultCandidate(input)]];

  const suggestions = tiers.flatMap((tier) => rotateCandidates(tier, input));
  const scenarioIds = suggestions.map(({ scenario }) => scenario.id);
  return suggestions.filter(({ scenario }, index) => scenarioIds.indexOf(scenario.id) === index);
}
