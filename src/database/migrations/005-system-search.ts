// A row means that the system index may hold entries of the archive. It is written before the first
// entry and deleted after the last one is removed, so an interrupted removal is repeated.
export const CREATE_SYSTEM_SEARCH = `
  CREATE TABLE system_search_progress (
    archive_id INTEGER PRIMARY KEY,
    last_item_id INTEGER NOT NULL DEFAULT 0,
    is_complete INTEGER NOT NULL DEFAULT 0
  );
`;
