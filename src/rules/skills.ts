import { findChallenge } from '../content/challenges';
import { findLesson } from '../content/lessons';
import { listTracks } from '../content/tracks';
import type { Track } from '../content/types';
import { sumBy } from '../lib/sums';
import type {
  DoneChallenge,
  EntryTechnique,
  LessonResult,
} from '../storage/reports/activityQueries';

/** More replies and answers than a single quiz or scenario produces. */
export const MIN_VERDICT_SAMPLE_SIZE = 8;
const STRONG_SUCCESS_RATE = 0.75;
const DEVELOPING_SUCCESS_RATE = 0.5;

const PREDICTION_LESSON_ID = 'test-the-worry';

export type SkillVerdict = 'strong' | 'developing' | 'weak';

type ResultCounts = Omit<LessonResult, 'lessonId'>;

export interface PracticeResults {
  replies: readonly LessonResult[];
  answers: readonly LessonResult[];
}

interface RealWorldUses {
  techniques: readonly EntryTechnique[];
  challenges: readonly DoneChallenge[];
}

export interface SkillAssessment {
  track: Track;
  replies: ResultCounts;
  answers: ResultCounts;
  combined: ResultCounts;
  /** Null below `MIN_VERDICT_SAMPLE_SIZE` replies and answers. */
  verdict: SkillVerdict | null;
}

export interface Skill extends SkillAssessment {
  realUseCount: number;
}

function isInTrack(lessonId: string, track: Track): boolean {
  return findLesson(lessonId)?.trackId === track.id;
}

function sumTrackResults(results: readonly LessonResult[], track: Track): ResultCounts {
  const trackResults = results.filter(({ lessonId }) => isInTrack(lessonId, track));
  return {
    totalCount: sumBy(trackResults, ({ totalCount }) => totalCount),
    successCount: sumBy(trackResults, ({ successCount }) => successCount),
  };
}

function getSuccessRate({ successCount, totalCount }: ResultCounts): number {
  return successCount / totalCount;
}

function getVerdict(counts: ResultCounts): SkillVerdict | null {
  if (counts.totalCount < MIN_VERDICT_SAMPLE_SIZE) return null;
  if (getSuccessRate(counts) >= STRONG_SUCCESS_RATE) return 'strong';
  return getSuccessRate(counts) >= DEVELOPING_SUCCESS_RATE ? 'developing' : 'weak';
}

function assessTrack(track: Track, { replies, answers }: PracticeResults): SkillAssessment {
  const combined = sumTrackResults([...replies, ...answers], track);
  return {
    track,
    replies: sumTrackResults(replies, track),
    answers: sumTrackResults(answers, track),
    combined,
    verdict: getVerdict(combined),
  };
}

/** The challenge's own lesson and, if a prediction was checked, the lesson that teaches that. */
function listChallengeLessonIds({ challengeId, predictionCount }: DoneChallenge): string[] {
  const lessonIds = [
    findChallenge(challengeId)?.lessonId,
    predictionCount > 0 ? PREDICTION_LESSON_ID : undefined,
  ];
  return [...new Set(lessonIds)].filter((lessonId) => lessonId !== undefined);
}

/**
 * One lesson id for each real-world use. A challenge's lesson is skipped when an entry of the same
 * date lists it, because reflecting on a challenge creates such an entry.
 */
function listUsedLessonIds({ techniques, challenges }: RealWorldUses): string[] {
  const challengeLessonIds = challenges.flatMap((challenge) =>
    listChallengeLessonIds(challenge).filter(
      (lessonId) =>
        !techniques.some((entry) => entry.date === challenge.date && entry.lessonId === lessonId),
    ),
  );
  return [...techniques.map(({ lessonId }) => lessonId), ...challengeLessonIds];
}

/** One skill for each track, in course order. Content that this version lacks is not counted. */
export function listSkills(activity: PracticeResults & RealWorldUses): Skill[] {
  const usedLessonIds = listUsedLessonIds(activity);
  return listTracks().map((track) => ({
    ...assessTrack(track, activity),
    realUseCount: usedLessonIds.filter((lessonId) => isInTrack(lessonId, track)).length,
  }));
}

/** The track with the lowest success rate, ignoring tracks that are strong or have no verdict. */
export function findWeakestSkill(results: PracticeResults): SkillAssessment | undefined {
  return listTracks()
    .map((track) => assessTrack(track, results))
    .filter(({ verdict }) => verdict === 'weak' || verdict === 'developing')
    .sort((first, second) => getSuccessRate(first.combined) - getSuccessRate(second.combined))[0];
}

export function hasSkillActivity({ combined, realUseCount }: Skill): boolean {
  return combined.totalCount + realUseCount > 0;
}
