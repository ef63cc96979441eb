import { systemClock } from '../../src/device/clock/systemClock';
import type { DatabaseFile } from '../../src/storage/connection';
import { replaceLearnerData } from '../../src/storage/learnerData';
import { openSqliteRepository } from '../../src/storage/sqliteRepository';
import { updateAchievements } from '../../src/store/achievements';
import { generateSampleLearner } from './generateSampleLearner';
import type { SampleName } from './samplePlans';

export async function seedSample(
  databaseFile: DatabaseFile,
  name: SampleName,
  seed?: number,
): Promise<void> {
  const now = systemClock.getNow();
  const data = generateSampleLearner(name, now.localDate, seed);
  const repository = await openSqliteRepository(databaseFile);
  await repository.runTransaction(async (tables) => {
    await replaceLearnerData(tables, data);
    await updateAchievements(tables, now);
  });
  await repository.closeConnection();
}
