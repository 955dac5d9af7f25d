import type { Database } from '../types/database';
import type { ErrorCode } from '../types/errors';
import type { Archive, ArchiveOverview, ArchiveState } from '../types/model';

/** Selects the archives whose items may be shown. The table must be named `archives`. */
export const READY_ARCHIVE_CONDITION = "archives.state = 'ready' AND archives.is_deleted = 0";

const ARCHIVE_COLUMNS = `id, display_name, source_size, storage_path, outlook_version, imported_at,
  state, error_code, mail_count, event_count, contact_count, note_count, task_count, group_count,
  preview_only_count, is_incomplete`;

interface ArchiveRow {
  id: number;
  display_name: string;
  source_size: number;
  storage_path: string;
  outlook_version: Archive['outlookVersion'];
  imported_at: number;
  state: ArchiveState;
  error_code: ErrorCode | null;
  mail_count: number;
  event_count: number;
  contact_count: number;
  note_count: number;
  task_count: number;
  group_count: number;
  preview_only_count: number;
  is_incomplete: number;
}

/** The result of a complete scan of an archive. */
export type ScanResult = Pick<
  Archive,
  'outlookVersion' | 'counts' | 'taskCount' | 'groupCount' | 'previewOnlyCount' | 'isIncomplete'
> & { overview: ArchiveOverview };

function mapArchiveRow(row: ArchiveRow): Archive {
  return {
    id: row.id,
    displayName: row.display_name,
    sourceSize: row.source_size,
    storagePath: row.storage_path,
    outlookVersion: row.outlook_version,
    importedAt: row.imported_at,
    state: row.state,
    errorCode: row.error_code,
    counts: {
      mail: row.mail_count,
      event: row.event_count,
      contact: row.contact_count,
      note: row.note_count,
    },
    taskCount: row.task_count,
    groupCount: row.group_count,
    previewOnlyCount: row.preview_only_count,
    isIncomplete: row.is_incomplete === 1,
  };
}

function selectArchives(database: Database, condition: string, parameters: number[]): Archive[] {
  const sql = `SELECT ${ARCHIVE_COLUMNS} FROM archives WHERE ${condition} ORDER BY id DESC`;
  return database.getAllRows<ArchiveRow>(sql, parameters).map(mapArchiveRow);
}

/** Returns null unless the archive is ready and not being deleted. */
export function getArchive(database: Database, archiveId: number): Archive | null {
  return selectArchives(database, `id = ? AND ${READY_ARCHIVE_CONDITION}`, [archiveId])[0] ?? null;
}

/** Returns the ready archives, newest first. */
export function listArchives(database: Database): Archive[] {
  return selectArchives(database, READY_ARCHIVE_CONDITION, []);
}

/** Returns the imports that were killed and that the user has not dismissed. */
export function listInterruptedArchives(database: Database): Archive[] {
  return selectArchives(database, "error_code = 'importInterrupted' AND is_deleted = 0", []);
}

/** Returns every row, whatever its state. */
export function listAllArchives(database: Database): Archive[] {
  return selectArchives(database, '1', []);
}

/** Returns the archives whose deletion has begun and not finished. */
export function listDeletedArchives(database: Database): Archive[] {
  return selectArchives(database, 'is_deleted = 1', []);
}

export function getArchiveOverview(database: Database, archiveId: number): ArchiveOverview | null {
  const row = database.getFirstRow<{ overview: string }>(
    `SELECT overview FROM archives WHERE id = ? AND ${READY_ARCHIVE_CONDITION}`,
    [archiveId],
  );
  return row && (JSON.parse(row.overview) as ArchiveOverview);
}

/** Inserts an archive in the state `importing` and returns its ID. */
export function insertArchive(
  database: Database,
  archive: Pick<Archive, 'displayName' | 'sourceSize' | 'importedAt'>,
): number {
  return database.runStatement(
    `INSERT INTO archives (display_name, source_size, storage_path, imported_at, state)
     VALUES (?, ?, '', ?, 'importing')`,
    [archive.displayName, archive.sourceSize, archive.importedAt],
  ).lastInsertRowId;
}

export function markArchiveReady(
  database: Database,
  archiveId: number,
  storagePath: string,
  result: ScanResult,
): void {
  database.runStatement(
    `UPDATE archives SET state = 'ready', storage_path = ?, outlook_version = ?, mail_count = ?,
       event_count = ?, contact_count = ?, note_count = ?, task_count = ?, group_count = ?,
       preview_only_count = ?, is_incomplete = ?, overview = ?
     WHERE id = ?`,
    [
      storagePath,
      result.outlookVersion,
      result.counts.mail,
      result.counts.event,
      result.counts.contact,
      result.counts.note,
      result.taskCount,
      result.groupCount,
      result.previewOnlyCount,
      Number(result.isIncomplete),
      JSON.stringify(result.overview),
      archiveId,
    ],
  );
}

/** Ends an import in the state `cancelled` or `failed`. */
export function markImportEnded(database: Database, archiveId: number, code: ErrorCode): void {
  const state: ArchiveState = code === 'cancelled' ? 'cancelled' : 'failed';
  database.runStatement('UPDATE archives SET state = ?, error_code = ? WHERE id = ?', [
    state,
    code,
    archiveId,
  ]);
}

/** Hides the archive at once. If the process is killed, the next launch resumes the deletion. */
export function markArchiveDeleted(database: Database, archiveId: number): void {
  database.runStatement('UPDATE archives SET is_deleted = 1 WHERE id = ?', [archiveId]);
}

export function updateArchiveName(database: Database, archiveId: number, name: string): void {
  database.runStatement('UPDATE archives SET display_name = ? WHERE id = ?', [name, archiveId]);
}

export function deleteArchiveRow(database: Database, archiveId: number): void {
  database.runStatement('DELETE FROM archives WHERE id = ?', [archiveId]);
}

export function insertUnrecognizedEntry(database: Database, archiveId: number, name: string): void {
  database.runStatement('INSERT INTO unrecognized_entries (archive_id, name) VALUES (?, ?)', [
    archiveId,
    name,
  ]);
}

/** Returns the names of the first `limit` ZIP entries that are no known part of an archive. */
export function listUnrecognizedEntries(
  database: Database,
  archiveId: number,
  limit: number,
): string[] {
  return database
    .getAllRows<{ name: string }>(
      'SELECT name FROM unrecognized_entries WHERE archive_id = ? ORDER BY id LIMIT ?',
      [archiveId, limit],
    )
    .map((row) => row.name);
}
