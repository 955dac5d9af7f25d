// job_items is the work list of an unfinished job. Its key follows the order of the items table, so
// that planning only appends; a key by date would rewrite a database page for nearly every row.
// job_message_ids is scratch space for counting one folder's distinct Message-IDs.
export const CREATE_JOBS = `
  CREATE TABLE jobs (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    archive_id INTEGER NOT NULL,
    is_archive_deleted INTEGER NOT NULL DEFAULT 0,
    is_deleted INTEGER NOT NULL DEFAULT 0,
    definition TEXT NOT NULL,
    state TEXT NOT NULL,
    error_code TEXT,
    error_message TEXT,
    total INTEGER NOT NULL DEFAULT 0,
    output_path TEXT NOT NULL DEFAULT '',
    counters TEXT NOT NULL,
    checkpoint TEXT NOT NULL,
    restart_count INTEGER NOT NULL DEFAULT 0,
    interrupted_item_id INTEGER,
    started_at INTEGER NOT NULL,
    finished_at INTEGER
  );

  CREATE TABLE job_folders (
    job_id INTEGER NOT NULL,
    folder_id INTEGER NOT NULL,
    folder_index INTEGER NOT NULL,
    kind TEXT NOT NULL,
    display_path TEXT NOT NULL,
    archive_count INTEGER NOT NULL,
    selected_count INTEGER NOT NULL,
    processed INTEGER NOT NULL DEFAULT 0,
    skipped INTEGER NOT NULL DEFAULT 0,
    repeated_message_id_count INTEGER NOT NULL DEFAULT 0,
    PRIMARY KEY (job_id, folder_id)
  ) WITHOUT ROWID;

  CREATE TABLE job_items (
    job_id INTEGER NOT NULL,
    folder_id INTEGER NOT NULL,
    item_id INTEGER NOT NULL,
    PRIMARY KEY (job_id, folder_id, item_id)
  ) WITHOUT ROWID;

  CREATE TABLE job_crashed_items (
    job_id INTEGER NOT NULL,
    item_id INTEGER NOT NULL,
    PRIMARY KEY (job_id, item_id)
  ) WITHOUT ROWID;

  CREATE TABLE job_message_ids (
    job_id INTEGER NOT NULL,
    message_id NOT NULL,
    PRIMARY KEY (job_id, message_id)
  ) WITHOUT ROWID;

  CREATE TABLE job_log (
    id INTEGER PRIMARY KEY,
    job_id INTEGER NOT NULL,
    severity TEXT NOT NULL,
    item_id INTEGER NOT NULL,
    folder_id INTEGER NOT NULL,
    entry TEXT NOT NULL
  );
  CREATE INDEX job_log_by_job ON job_log (job_id, severity);
`;
