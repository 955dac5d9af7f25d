import type { Database } from '../types/database';

export function addInterruption(database: Database, archiveId: number, itemId: number): void {
  database.runStatement(
    `INSERT INTO search_interruptions VALUES (?, ?, 1)
     ON CONFLICT DO UPDATE SET interruption_count = interruption_count + 1`,
    [itemId, archiveId],
  );
}

export function listInterruptedItemIds(database: Database, minInterruptionCount: number): number[] {
  const sql = 'SELECT item_id AS id FROM search_interruptions WHERE interruption_count >= ?';
  return database.getAllRows<{ id: number }>(sql, [minInterruptionCount]).map(({ id }) => id);
}
