export const CREATE_ADDRESS_COUNTS = `
  CREATE TABLE address_counts (
    job_id INTEGER NOT NULL,
    address TEXT NOT NULL,
    display_name TEXT NOT NULL,
    item_count INTEGER NOT NULL,
    PRIMARY KEY (job_id, address)
  ) WITHOUT ROWID;

  CREATE INDEX address_counts_by_frequency ON address_counts (job_id, item_count DESC, address);
`;
