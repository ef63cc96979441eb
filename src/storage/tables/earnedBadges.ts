import type { EarnedBadge } from '../../types/records';
import type { SqlConnection } from '../connection';
import { createRecordTable } from '../recordTable';

export function createEarnedBadgesTable(connection: SqlConnection) {
  const table = createRecordTable<EarnedBadge>(connection, {
    name: 'earned_badges',
    primaryKey: 'badgeId',
    columns: { badgeId: 'plain', earnedAt: 'plain' },
  });

  return table.bulkOperations;
}
