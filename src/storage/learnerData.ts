import type { LearnerData } from '../types/records';
import type { BulkOperations } from './recordTable';
import type { Tables } from './tables';

type ListName = Exclude<keyof LearnerData, 'profile' | 'milestones'>;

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
export async function readLearnerData(tables: Tables): Promise<LearnerData | null> {
  const profile = await tables.profile.findProfile();
  const [milestones] = await tables.milestones.listAll();
  if (!profile || !milestones) return null;

  const lists: Record<string, unknown[]> = {};
  for (const name of LIST_NAMES) lists[name] = await tables[name].listAll();
  return { profile, milestones, ...(lists as Pick<LearnerData, (typeof LIST_NAMES)[number]>) };
}

/** Must run inside a transaction. */
export async function deleteLearnerData(tables: Tables): Promise<void> {
  for (const name of [...LIST_NAMES].reverse()) await tables[name].deleteAll();
  await tables.milestones.deleteAll();
  await tables.profile.deleteAll();
}

/** Must run inside a transaction. */
export async function replaceLearnerData(tables: Tables, data: LearnerData): Promise<void> {
  await deleteLearnerData(tables);
  await tables.profile.saveProfile(data.profile);
  await tables.milestones.saveMilestones(data.milestones);
  for (const name of LIST_NAMES) {
    const table: BulkOperations<unknown> = tables[name];
    await table.insertMany(data[name]);
  }
}
