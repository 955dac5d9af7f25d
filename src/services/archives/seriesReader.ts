import { getEventLink, listOverrideItems } from '../../database/eventRepository';
import { getItem } from '../../database/itemRepository';
import type { Database } from '../../types/database';
import { AppError } from '../../types/errors';
import type { EventRecord } from '../../types/eventRecords';
import type { Item } from '../../types/model';

/** Without a cache, reading every member of a series would parse the series once per member. */
const MAX_CACHED_BYTES = 8 * 1024 * 1024;

interface ParsedSeries {
  membersByItemId: Map<number, EventRecord>;
  sourceBytes: number;
}

/** Reads events together with the other records of their series. */
export class SeriesReader {
  /** By the master's item ID, least recently used first. */
  private readonly cache = new Map<number, ParsedSeries>();
  private cachedBytes = 0;

  constructor(
    private readonly database: Database,
    private readonly parseEvent: (item: Item) => Promise<EventRecord>,
  ) {}

  async readEvent(item: Item): Promise<EventRecord> {
    const link = getEventLink(this.database, item.id);
    const master = link?.masterItemId ? getItem(this.database, link.masterItemId) : item;
    if (!link || !master) {
      throw new AppError('itemNotFound', `No event has itemId ${item.id}`);
    }
    const series = this.cache.get(master.id) ?? (await this.parseSeries(master, link.uid));
    if (series.membersByItemId.size > 1) {
      this.cacheSeries(master.id, series);
    }
    return series.membersByItemId.get(item.id)!;
  }

  private async parseSeries(masterItem: Item, uid: string): Promise<ParsedSeries> {
    const master = await this.parseEvent(masterItem);
    // An override without a master is an event of its own.
    master.recurrenceId = null;
    master.series = { uid, master: null, overrides: [] };
    const series = {
      membersByItemId: new Map([[masterItem.id, master]]),
      sourceBytes: masterItem.sourceRange.length,
    };
    for (const item of master.recurrence ? listOverrideItems(this.database, masterItem.id) : []) {
      const override = await this.parseEvent(item);
      override.series = { uid, master, overrides: [] };
      master.series.overrides.push(override);
      series.membersByItemId.set(item.id, override);
      series.sourceBytes += item.sourceRange.length;
    }
    return series;
  }

  private cacheSeries(masterItemId: number, series: ParsedSeries): void {
    if (!this.cache.delete(masterItemId)) {
      this.cachedBytes += series.sourceBytes;
    }
    for (const [oldestId, oldest] of this.cache) {
      if (this.cachedBytes <= MAX_CACHED_BYTES) {
        break;
      }
      this.cache.delete(oldestId);
      this.cachedBytes -= oldest.sourceBytes;
    }
    this.cache.set(masterItemId, series);
  }
}
