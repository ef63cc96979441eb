import { sumBy } from '../lib/sums';
import type { LearnerData } from '../types/records';
import type { BulkOperations } from './recordTable';
import type { Tables } from './tables';

export type ListName = Exclude<keyof LearnerData, 'profile' | 'milestones'>;

/** Receives the completed fraction of a long operation, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

const RECORDS_PER_PROGRESS_STEP = 1000;

/** Parents precede their children, as the foreign keys require on insert. */
const LIST_NAMES = [
  'lessonProgress',
  'attempts',
  'attemptTurns',
  'quizResults',
  'quizAnswers',
  'reviewCards',
  'challengeDays',
  'journalEntries',
  'journalDrafts',
  'prepLists',
  'xpEvents',
  'earnedBadges',
] as const satisfies ListName[];

/** Reads every record. Resolves to null before onboarding. */
export async function readLearnerData(
  tables: Tables,
  onProgress?: ProgressListener,
): Promise<LearnerData | null> {
  const profile = await tables.profile.findProfile();
  const [milestones] = await tables.milestones.listAll();
  if (!profile || !milestones) return null;

  const lists: Record<string, unknown[]> = {};
  for (const [index, name] of LIST_NAMES.entries()) {
    lists[name] = await tables[name].listAll();
    onProgress?.((index + 1) / LIST_NAMES.length);
  }
  return { profile, milestones, ...(lists as Pick<LearnerData, (typeof LIST_NAMES)[number]>) };
}

/** Must run inside a transaction. */
export async function deleteLearnerData(tables: Tables): Promise<void> {
  for (const name of [...LIST_NAMES].reverse()) await tables[name].deleteAll();
  await tables.milestones.deleteAll();
  await tables.profile.deleteAll();
}

/** Must run inside a transaction. */
export async function replaceLearnerData(
  tables: Tables,
  data: LearnerData,
  onProgress?: ProgressListener,
): Promise<void> {
  await deleteLearnerData(tables);
  await tables.profile.saveProfile(data.profile);
  await tables.milestones.saveMilestones(data.milestones);

  const totalCount = sumBy(LIST_NAMES, (name) => data[name].length);
  let insertedCount = 0;
  for (const name of LIST_NAMES) {
    const table: BulkOperations<unknown> = tables[name];
    for (let offset = 0; offset < data[name].length; offset += RECORDS_PER_PROGRESS_STEP) {
      const records = data[name].slice(offset, offset + RECORDS_PER_PROGRESS_STEP);
      await table.insertMany(records);
      insertedCount += records.length;
      onProgress?.(insertedCount / totalCount);
    }
  }
}
