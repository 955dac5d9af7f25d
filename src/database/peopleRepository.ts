import type { Database } from '../types/database';
import type { Person } from '../types/query';

interface NewPerson extends Omit<Person, 'itemCount'> {
  /** The folded tokens of the name and address, each preceded by a space. */
  searchText: string;
}

/** Returns the ID of the person with this key. A known person without a name gets this one. */
export function upsertPerson(database: Database, archiveId: number, person: NewPerson): number {
  return database.getFirstRow<{ id: number }>(
    `INSERT INTO people (archive_id, key, name, address, search_text, item_count)
     VALUES (?, ?, ?, ?, ?, 0)
     ON CONFLICT DO UPDATE SET name = iif(name = '', excluded.name, name),
       search_text = iif(name = '', excluded.search_text, search_text)
     RETURNING id`,
    [archiveId, person.key, person.name, person.address, person.searchText],
  )!.id;
}

/** Counts one item for each time that an ID is in `personIds`. */
export function addItemCounts(database: Database, personIds: number[]): void {
  database.runStatement(
    `UPDATE people SET item_count = item_count + added.count
     FROM (SELECT value AS id, count(*) AS count FROM json_each(?) GROUP BY value) AS added
     WHERE people.id = added.id`,
    [JSON.stringify(personIds)],
  );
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
