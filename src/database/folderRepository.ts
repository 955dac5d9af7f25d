import type { Database } from '../types/database';
import type { Folder } from '../types/model';

const FOLDER_COLUMNS = `id, archive_id AS archiveId, parent_id AS parentId,
  account_name AS accountName, name, kind, item_count AS itemCount`;

/** Returns the folders by account and name. The order is the same on every import. */
export function listFolders(database: Database, archiveId: number): Folder[] {
  return database.getAllRows<Folder>(
    `SELECT ${FOLDER_COLUMNS} FROM folders WHERE archive_id = ?
     ORDER BY account_name, name COLLATE NOCASE, name, id`,
    [archiveId],
  );
}

export function getFolder(database: Database, folderId: number): Folder | null {
  return database.getFirstRow<Folder>(`SELECT ${FOLDER_COLUMNS} FROM folders WHERE id = ?`, [
    folderId,
  ]);
}

export function insertFolder(database: Database, folder: Omit<Folder, 'id' | 'itemCount'>): number {
  return database.runStatement(
    'INSERT INTO folders (archive_id, parent_id, account_name, name, kind) VALUES (?, ?, ?, ?, ?)',
    [folder.archiveId, folder.parentId, folder.accountName, folder.name, folder.kind],
  ).lastInsertRowId;
}

export function updateFolderItemCount(database: Database, folderId: number, count: number): void {
  database.runStatement('UPDATE folders SET item_count = ? WHERE id = ?', [count, folderId]);
}
