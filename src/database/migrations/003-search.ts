// SQLite orders numbers before text, so one ascending key gives the order of every list: dated
// items newest first, then items without a date, then contacts by name. The two list indexes hold
// every filtered column, so that a filter that matches little scans no table row.
export const CREATE_SEARCH = `
  ALTER TABLE items ADD COLUMN sort_key
    GENERATED ALWAYS AS (coalesce(sort_name, -date_utc, ${Number.MAX_SAFE_INTEGER})) VIRTUAL;
  CREATE INDEX items_in_folder_order ON items
    (folder_id, sort_key, id, archive_id, kind, date_utc, is_read, is_flagged, has_attachments);
  CREATE INDEX items_in_archive_order ON items
    (archive_id, sort_key, id, folder_id, kind, date_utc, is_read, is_flagged, has_attachments);

  CREATE TABLE completed_search_indexes (archive_id INTEGER PRIMARY KEY);

  CREATE TABLE search_partitions (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    archive_id INTEGER NOT NULL,
    first_item_id INTEGER NOT NULL,
    last_item_id INTEGER NOT NULL,
    item_count INTEGER NOT NULL DEFAULT 0,
    text_length INTEGER NOT NULL DEFAULT 0,
    has_passages INTEGER NOT NULL
  );
  CREATE INDEX search_partitions_by_archive ON search_partitions (archive_id);

  -- The filtered columns of items, keyed by FTS5 rowid, so that filtering matches is sequential.
  CREATE TABLE search_entries (
    id INTEGER PRIMARY KEY,
    item_id INTEGER NOT NULL,
    sort_key NOT NULL,
    folder_id INTEGER NOT NULL,
    kind TEXT NOT NULL,
    date_utc INTEGER,
    is_read INTEGER NOT NULL,
    is_flagged INTEGER NOT NULL,
    has_attachments INTEGER NOT NULL
  );

  -- The items that were being indexed when the process was killed.
  CREATE TABLE search_interruptions (
    item_id INTEGER PRIMARY KEY,
    archive_id INTEGER NOT NULL,
    interruption_count INTEGER NOT NULL
  );

  CREATE TABLE people (
    id INTEGER PRIMARY KEY,
    archive_id INTEGER NOT NULL,
    key TEXT NOT NULL,
    name TEXT NOT NULL,
    address TEXT NOT NULL,
    search_text TEXT NOT NULL,
    item_count INTEGER NOT NULL,
    UNIQUE (archive_id, key)
  );

  CREATE TABLE thread_keys (
    archive_id INTEGER NOT NULL,
    key TEXT NOT NULL,
    thread_id INTEGER NOT NULL,
    PRIMARY KEY (archive_id, key)
  ) WITHOUT ROWID;
  CREATE INDEX thread_keys_by_thread ON thread_keys (thread_id);

  CREATE TABLE thread_members (
    item_id INTEGER PRIMARY KEY,
    archive_id INTEGER NOT NULL,
    thread_id INTEGER NOT NULL
  );
  CREATE INDEX thread_members_by_thread ON thread_members (archive_id, thread_id);
`;
