import type { Database } from '../types/database';
import type { AddressCount, AddressCounter } from '../types/exporter';
import { runInTransaction } from './transaction';

/** Bounds the memory of pending additions and the time of one flush. */
const MAX_PENDING_ADDRESSES = 1000;
const PAGE_SIZE = 500;

const SELECT_COUNTS = `
  SELECT address, display_name AS displayName, item_count AS count
  FROM address_counts WHERE job_id = ?`;

interface BufferedAddressCounter extends AddressCounter {
  isFlushDue(): boolean;
  /** Stores the pending additions. Call it in the checkpoint's transaction, so none counts twice. */
  flush(): void;
}

/** A substring can keep its whole record in memory, which a copy does not. */
function cloneString(text: string): string {
  return text.split('').join('');
}

/** Two range queries, because the index orders its columns in opposite directions. */
function listNextPage(
  database: Database,
  jobId: number,
  last: AddressCount | null,
): AddressCount[] {
  const tiedRows = last
    ? database.getAllRows<AddressCount>(
        `${SELECT_COUNTS} AND item_count = ? AND address > ? ORDER BY address LIMIT ?`,
        [jobId, last.count, last.address, PAGE_SIZE],
      )
    : [];
  if (tiedRows.length > 0) {
    return tiedRows;
  }
  return database.getAllRows<AddressCount>(
    `${SELECT_COUNTS} AND item_count < ? ORDER BY item_count DESC, address LIMIT ?`,
    [jobId, last?.count ?? Number.MAX_SAFE_INTEGER, PAGE_SIZE],
  );
}

/** The first display name that is not empty is kept. */
export function createAddressCounter(database: Database, jobId: number): BufferedAddressCounter {
  const pendingCounts = new Map<string, AddressCount>();

  function flush(): void {
    if (pendingCounts.size === 0) {
      return;
    }
    runInTransaction(database, () => {
      for (const { address, displayName, count } of pendingCounts.values()) {
        database.runStatement(
          `INSERT INTO address_counts (job_id, address, display_name, item_count)
           VALUES (?, ?, ?, ?)
           ON CONFLICT DO UPDATE SET
             item_count = item_count + excluded.item_count,
             display_name = iif(display_name = '', excluded.display_name, display_name)`,
          [jobId, address, displayName, count],
        );
      }
    });
    pendingCounts.clear();
  }

  return {
    addAddress(address, displayName) {
      let pending = pendingCounts.get(address);
      if (!pending) {
        pending = { address: cloneString(address), displayName: '', count: 0 };
        pendingCounts.set(pending.address, pending);
      }
      pending.count++;
      pending.displayName ||= cloneString(displayName);
    },
    *listAddresses() {
      flush();
      let page = listNextPage(database, jobId, null);
      while (page.length > 0) {
        yield* page;
        page = listNextPage(database, jobId, page.at(-1)!);
      }
    },
    isFlushDue: () => pendingCounts.size >= MAX_PENDING_ADDRESSES,
    flush,
  };
}

/** Deletes up to `limit` rows and returns their number. */
export function deleteAddressCounts(database: Database, jobId: number, limit: number): number {
  return database.runStatement(
    `DELETE FROM address_counts WHERE job_id = ? AND address IN
       (SELECT address FROM address_counts WHERE job_id = ? LIMIT ?)`,
    [jobId, jobId, limit],
  ).changeCount;
}
