import type { Item, ItemKind } from './model';
import type { DateRange, Timestamp } from './time';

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

/** An item with what its row shows besides the item's own fields. */
export interface ListEntry {
  item: Item;
  /** The item's preview or, in search results, the text around the first match. */
  snippet: string;
  event: {
    endUtc: Timestamp;
    isAllDay: boolean;
    isRecurring: boolean;
    location: string;
  } | null;
}

/** Dated items come first, newest first, then items without a date, then contacts by name. */
export interface ItemPage {
  entries: ListEntry[];
  /** The `afterItemId` of the next page; null on the last page. */
  nextCursor: number | null;
}

/** One identity of a person: an address, or a name that has no address. */
export interface Person {
  /** The value for `ItemQuery.people`. */
  key: string;
  name: string;
  address: string;
  itemCount: number;
}

export interface IndexProgress {
  indexedCount: number;
  totalCount: number;
  isComplete: boolean;
  /** False for an incomplete index means that an error, such as a full disk, stopped it. */
  isRunning: boolean;
}

/** Tokens that must be adjacent and in order. */
export interface SearchTerm {
  tokens: string[];
  /** True when the last token also matches longer tokens that start with it. */
  isPrefix: boolean;
}
