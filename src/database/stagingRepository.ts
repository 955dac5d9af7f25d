import type { Database } from '../types/database';
import type { ByteRange } from '../types/fileSystem';
import type { EntryRole, ZipEntry } from '../types/zipEntry';

const PAGE_SIZE = 200;

const ENTRY_COLUMNS = `id, sort_key AS sortKey, name, method, crc, header_offset AS headerOffset,
  compressed_size AS compressedSize, size, modified_at AS modifiedAt`;
const PAYLOAD_COLUMNS = `${ENTRY_COLUMNS}, stored_offset AS storedOffset,
  stored_length AS storedLength, is_damaged AS isDamaged`;

interface StagedEntry extends ZipEntry {
  id: number;
  sortKey: string;
}

/** The stored range is null until a record refers to the payload. */
export interface StagedPayload extends StagedEntry {
  storedOffset: number | null;
  storedLength: number | null;
  isDamaged: 0 | 1;
}

export function insertStagedEntry(
  database: Database,
  archiveId: number,
  role: EntryRole,
  sortKey: string,
  entry: ZipEntry,
): void {
  database.runStatement(
    `INSERT INTO staged_entries (archive_id, role, sort_key, name, method, crc, header_offset,
       compressed_size, size, modified_at)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      archiveId,
      role,
      sortKey,
      entry.name,
      entry.method,
      entry.crc,
      entry.headerOffset,
      entry.compressedSize,
      entry.size,
      entry.modifiedAt,
    ],
  );
}

function* listPagedRows<Row extends StagedEntry>(
  database: Database,
  columns: string,
  archiveId: number,
  role: EntryRole,
): Iterable<Row> {
  const sql = `SELECT ${columns} FROM staged_entries
    WHERE archive_id = ? AND role = ? AND (sort_key, header_offset, id) > (?, ?, ?)
    ORDER BY sort_key, header_offset, id LIMIT ${PAGE_SIZE}`;
  let page = database.getAllRows<Row>(sql, [archiveId, role, '', -1, 0]);
  while (page.length > 0) {
    yield* page;
    const { sortKey, headerOffset, id } = page[page.length - 1]!;
    page = database.getAllRows<Row>(sql, [archiveId, role, sortKey, headerOffset, id]);
  }
}

/** Yields the entries of one role in the order of their sort keys. */
export function listStagedEntries(
  database: Database,
  archiveId: number,
  role: EntryRole,
): Iterable<StagedEntry> {
  return listPagedRows(database, ENTRY_COLUMNS, archiveId, role);
}

export function listStagedPayloads(database: Database, archiveId: number): Iterable<StagedPayload> {
  return listPagedRows(database, PAYLOAD_COLUMNS, archiveId, 'payload');
}

/**
 * Returns the payload with `sortKey` that is nearest before `headerOffset`, or else nearest after.
 * Names repeat when messages share a Message-ID, and Outlook writes a payload before its message.
 */
export function findStagedPayload(
  database: Database,
  archiveId: number,
  sortKey: string,
  headerOffset: number,
): StagedPayload | null {
  const select = `SELECT ${PAYLOAD_COLUMNS} FROM staged_entries
    WHERE archive_id = ? AND role = 'payload' AND sort_key = ?`;
  const parameters = [archiveId, sortKey, headerOffset];
  return (
    database.getFirstRow<StagedPayload>(
      `${select} AND header_offset <= ? ORDER BY header_offset DESC LIMIT 1`,
      parameters,
    ) ??
    database.getFirstRow<StagedPayload>(
      `${select} AND header_offset > ? ORDER BY header_offset LIMIT 1`,
      parameters,
    )
  );
}

export function markPayloadStored(
  database: Database,
  payloadId: number,
  range: ByteRange,
  isDamaged: boolean,
): void {
  database.runStatement(
    'UPDATE staged_entries SET stored_offset = ?, stored_length = ?, is_damaged = ? WHERE id = ?',
    [range.offset, range.length, Number(isDamaged), payloadId],
  );
}
