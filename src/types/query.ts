import type { ItemKind } from './model';
import type { DateRange } from './time';

export type ItemFlag = 'unread' | 'flagged' | 'attachments';

/** A set of items. Every field that is present narrows it. */
export interface ItemQuery {
  /** Absent means every archive. */
  archiveId?: number;
  folderIds?: number[];
  kinds?: ItemKind[];
  flag?: ItemFlag;
  dateRange?: DateRange;
  /** Search text as the user typed it. */
  text?: string;
  /** Addresses, or names that have no address. An item matches when it involves any of them. */
  people?: string[];
}

/** "Select all" is a query, so that it covers rows that are not loaded. */
export type ItemSelection =
  | { type: 'items'; itemIds: number[] }
  | { type: 'query'; query: ItemQuery; excludedItemIds: number[] };
