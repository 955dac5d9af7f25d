// AUTOINCREMENT keeps a stale ID, such as one held by Spotlight, from naming a later row.
// There are no cascading foreign keys: deletion runs in batches so that it can yield.
export const CREATE_ARCHIVES = `
  CREATE TABLE archives (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    display_name TEXT NOT NULL,
    source_size INTEGER NOT NULL,
    storage_path TEXT NOT NULL,
    outlook_version TEXT NOT NULL DEFAULT 'unknown',
    imported_at INTEGER NOT NULL,
    state TEXT NOT NULL,
    error_code TEXT,
    mail_count INTEGER NOT NULL DEFAULT 0,
    event_count INTEGER NOT NULL DEFAULT 0,
    contact_count INTEGER NOT NULL DEFAULT 0,
    note_count INTEGER NOT NULL DEFAULT 0,
    task_count INTEGER NOT NULL DEFAULT 0,
    group_count INTEGER NOT NULL DEFAULT 0,
    preview_only_count INTEGER NOT NULL DEFAULT 0,
    is_incomplete INTEGER NOT NULL DEFAULT 0,
    overview TEXT,
    is_deleted INTEGER NOT NULL DEFAULT 0
  );

  CREATE TABLE folders (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    archive_id INTEGER NOT NULL,
    parent_id INTEGER,
    account_name TEXT NOT NULL,
    name TEXT NOT NULL,
    kind TEXT NOT NULL,
    item_count INTEGER NOT NULL DEFAULT 0
  );
  CREATE INDEX folders_by_archive ON folders (archive_id);

  CREATE TABLE items (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    archive_id INTEGER NOT NULL,
    folder_id INTEGER NOT NULL,
    kind TEXT NOT NULL,
    ordinal INTEGER NOT NULL,
    source_path TEXT NOT NULL,
    source_offset INTEGER NOT NULL,
    source_length INTEGER NOT NULL,
    repeated_body_offset INTEGER,
    repeated_body_length INTEGER,
    attachment_bytes INTEGER NOT NULL,
    subject TEXT NOT NULL,
    date_utc INTEGER,
    sort_name TEXT,
    sender TEXT,
    recipients TEXT NOT NULL,
    body_text_snippet TEXT NOT NULL,
    message_id TEXT,
    has_attachments INTEGER NOT NULL,
    is_read INTEGER NOT NULL,
    is_flagged INTEGER NOT NULL,
    error_code TEXT
  );
  CREATE INDEX items_by_archive ON items (archive_id);

  CREATE TABLE event_details (
    item_id INTEGER PRIMARY KEY,
    folder_id INTEGER NOT NULL,
    start_utc INTEGER NOT NULL,
    end_utc INTEGER NOT NULL,
    series_end_utc INTEGER,
    tzid TEXT NOT NULL,
    all_day INTEGER NOT NULL,
    rrule TEXT,
    recurrence TEXT,
    exceptions TEXT NOT NULL,
    location TEXT NOT NULL,
    source_uid TEXT NOT NULL,
    uid TEXT NOT NULL,
    recurrence_id INTEGER,
    master_item_id INTEGER
  );
  CREATE INDEX event_details_by_start ON event_details (folder_id, start_utc);
  CREATE INDEX event_details_by_end ON event_details (folder_id, series_end_utc, start_utc);
  CREATE INDEX event_details_by_uid ON event_details (folder_id, uid);
  CREATE INDEX event_details_by_series ON event_details (folder_id, source_uid, start_utc)
    WHERE rrule IS NOT NULL AND recurrence_id IS NULL;
  CREATE INDEX event_details_by_master ON event_details (master_item_id)
    WHERE master_item_id IS NOT NULL;

  CREATE TABLE contact_details (
    item_id INTEGER PRIMARY KEY,
    given TEXT NOT NULL,
    family TEXT NOT NULL,
    emails TEXT NOT NULL,
    phones TEXT NOT NULL,
    company TEXT NOT NULL,
    addresses TEXT NOT NULL
  );

  CREATE TABLE attachments (
    id INTEGER PRIMARY KEY,
    archive_id INTEGER NOT NULL,
    item_id INTEGER NOT NULL,
    attachment_index INTEGER NOT NULL,
    item_date_utc INTEGER,
    file_name TEXT NOT NULL,
    mime_type TEXT NOT NULL,
    size INTEGER NOT NULL,
    source_path TEXT NOT NULL,
    source_offset INTEGER,
    is_inline INTEGER NOT NULL,
    state TEXT NOT NULL CHECK (state IN ('intact', 'damaged', 'missing', 'embedded'))
  );
  CREATE INDEX attachments_by_item ON attachments (item_id);

  CREATE TABLE unrecognized_entries (
    id INTEGER PRIMARY KEY,
    archive_id INTEGER NOT NULL,
    name TEXT NOT NULL
  );

  -- The ZIP directory of the running import, which can be too large for memory.
  CREATE TABLE staged_entries (
    id INTEGER PRIMARY KEY,
    archive_id INTEGER NOT NULL,
    role TEXT NOT NULL,
    sort_key TEXT NOT NULL,
    name TEXT NOT NULL,
    method INTEGER NOT NULL,
    crc INTEGER NOT NULL,
    header_offset INTEGER NOT NULL,
    compressed_size INTEGER NOT NULL,
    size INTEGER NOT NULL,
    modified_at INTEGER NOT NULL,
    stored_offset INTEGER,
    stored_length INTEGER,
    is_damaged INTEGER NOT NULL DEFAULT 0
  );
  CREATE INDEX staged_entries_by_key ON staged_entries (archive_id, role, sort_key, header_offset);
`;
