import type { Milestones } from '../../types/records';
import type { SqlConnection } from '../connection';
import { createRecordTable } from '../recordTable';

export function createMilestonesTable(connection: SqlConnection) {
  const table = createRecordTable<Milestones>(connection, {
    name: 'milestones',
    primaryKey: 'id',
    columns: { longestStreak: 'plain', highestLevel: 'plain' },
  });

  return {
    ...table.bulkOperations,
    saveMilestones: table.upsertOne,
  };
}
