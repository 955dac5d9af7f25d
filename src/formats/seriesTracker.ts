import type { EventRecord } from '../types/eventRecords';

/**
 * A series is written whole, with its modified occurrences, at the first of its records that a job
 * reaches. This remembers which series of the current folder have been written.
 */
export class SeriesTracker {
  private readonly writtenUids: Set<string>;

  constructor(writtenUids: readonly string[] = []) {
    this.writtenUids = new Set(writtenUids);
  }

  /** Returns the series that `event` belongs to, or null when it has been written. */
  findPendingMaster(event: EventRecord): EventRecord | null {
    const master = event.series.master ?? event;
    return this.writtenUids.has(master.series.uid) ? null : master;
  }

  markWritten(master: EventRecord): void {
    // No other record leads to an event without overrides.
    if (master.series.overrides.length > 0) {
      this.writtenUids.add(master.series.uid);
    }
  }

  listWrittenUids(): string[] {
    return [...this.writtenUids];
  }

  clear(): void {
    this.writtenUids.clear();
  }
}
