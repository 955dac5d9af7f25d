import type { Database } from '../types/database';
import type { Person } from '../types/query';

export interface NewPerson extends Omit<Person, 'itemCount'> {
  /** The folded tokens of the name and address, each preceded by a space. */
  searchText: string;
}

/** Counts one item for each of `people`, whose keys must be distinct, and returns their IDs. */
export function upsertPeople(database: Database, archiveId: number, people: NewPerson[]): number[] {
  return database
    .getAllRows<{ id: number }>(
      `INSERT INTO people (archive_id, key, name, address, search_text, item_count)
       SELECT ?, value ->> 'key', value ->> 'name', value ->> 'address', value ->> 'searchText', 1
       FROM json_each(?) WHERE true
       ON CONFLICT DO UPDATE SET item_count = item_count + 1,
         name = iif(name = '', excluded.name, name),
         search_text = iif(name = '', excluded.search_text, search_text)
       RETURNING id`,
      [archiveId, JSON.stringify(people)],
    )
    .map((row) => row.id);
}

export function listPersonIds(database: Database, archiveId: number, keys: string[]): number[] {
  return database
    .getAllRows<{ id: number }>(
      'SELECT id FROM people WHERE archive_id = ? AND key IN (SELECT value FROM json_each(?))',
      [archiveId, JSON.stringify(keys)],
    )
    .map((row) => row.id);
}

/** Returns the most frequent people whose `searchText` in any archive has all `fragments`. */
export function listPeopleByText(
  database: Database,
  archiveIds: number[],
  fragments: string[],
  limit: number,
): Person[] {
  const conditions = fragments.map(() => 'AND instr(search_text, ?)').join(' ');
  return database.getAllRows<Person>(
    `SELECT key, max(name) AS name, address, sum(item_count) AS itemCount FROM people
     WHERE archive_id IN (SELECT value FROM json_each(?))
     GROUP BY key HAVING max(true ${conditions}) ORDER BY itemCount DESC, key LIMIT ?`,
    [JSON.stringify(archiveIds), ...fragments, limit],
  );
}

/** Deletes up to `limit` people of the archive and returns how many it deleted. */
export function deletePeople(database: Database, archiveId: number, limit: number): number {
  return database.runStatement(
    'DELETE FROM people WHERE id IN (SELECT id FROM people WHERE archive_id = ? LIMIT ?)',
    [archiveId, limit],
  ).changeCount;
}
