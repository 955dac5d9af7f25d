import fs from 'node:fs';
import path from 'node:path';
import { getItem } from '../../src/database/itemRepository';
import { listFolders } from '../../src/services/archives/archiveQueries';
import { openArchiveReader } from '../../src/services/archives/archiveReader';
import { concatenateBytes } from '../../src/utils/bytes';
import { getFolderPath } from '../../src/utils/folderTree';

/** A task that never yields and is never cancelled. */
export const IDLE_TASK = { yieldIfDue: async () => {} };

const ARCHIVE_TABLES = [
  'archives',
  'folders',
  'items',
  'attachments',
  'event_details',
  'contact_details',
  'unrecognized_entries',
  'staged_entries',
  'search_partitions',
  'search_entries',
  'search_interruptions',
  'people',
  'thread_keys',
  'thread_members',
];

export function listItems(context, archiveId) {
  return context.database
    .getAllRows('SELECT id FROM items WHERE archive_id = ? ORDER BY ordinal', [archiveId])
    .map(({ id }) => getItem(context.database, id));
}

/** Returns `{ item, record, attachmentBytes }` for each item that the import could read. */
export async function readAllItems(context, archiveId) {
  const reader = openArchiveReader(context, archiveId, IDLE_TASK);
  const readBytes = ({ content }) =>
    content.type === 'missing' ? null : concatenateBytes([...reader.readAttachment(content)]);
  const results = [];
  try {
    for (const item of listItems(context, archiveId)) {
      if (item.errorCode === null || item.errorCode === 'checksumMismatch') {
        const { record } = await reader.readItem(item);
        results.push({ item, record, attachmentBytes: (record.attachments ?? []).map(readBytes) });
      }
    }
  } finally {
    reader.close();
  }
  return results;
}

/** Returns lines such as `mail ada@example.com/Inbox/Clients: 2`, sorted. */
export function describeFolders(context, archiveId) {
  const folders = listFolders(context, archiveId);
  return folders
    .map(({ id, kind, accountName, itemCount }) => {
      const names = [accountName, ...getFolderPath(folders, id)].filter(Boolean);
      return `${kind} ${names.join('/')}: ${itemCount}`;
    })
    .sort();
}

/** Returns the relative paths of the app's files, without the database. */
export function listAppFiles({ rootDirectory }) {
  return fs
    .readdirSync(rootDirectory, { recursive: true })
    .filter((name) => !/\.db(-wal|-shm)?$/.test(name))
    .filter((name) => fs.statSync(path.join(rootDirectory, name)).isFile())
    .sort();
}

/** Returns the relative paths, the database's included, with `text` in their name or content. */
export function listFilesContaining({ rootDirectory }, text) {
  return fs.readdirSync(rootDirectory, { recursive: true }).filter((name) => {
    const filePath = path.join(rootDirectory, name);
    return (
      name.includes(text) ||
      (fs.statSync(filePath).isFile() && fs.readFileSync(filePath).includes(text))
    );
  });
}

/** Returns the files, and the names of the tables with rows, that an archive can leave behind. */
export function listStoredData(context) {
  const hasRows = (table) => context.database.getFirstRow(`SELECT 1 FROM ${table}`) !== null;
  return [...listAppFiles(context), ...ARCHIVE_TABLES.filter(hasRows)];
}

/** Resolves when no task is left, including those that the running ones start. */
export async function waitUntilIdle({ tasks }) {
  while (tasks.hasTask({})) {
    await tasks.waitForTasks({});
  }
}
