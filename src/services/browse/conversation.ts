import { listEntries } from '../../database/itemQueryRepository';
import { getItem } from '../../database/itemRepository';
import { countThreadMembers, listThreadItemIds } from '../../database/threadRepository';
import { AppError } from '../../types/errors';
import type { ListEntry } from '../../types/query';
import { assertUnlocked } from '../entitlement/gate';
import type { ServiceContext } from '../serviceContext';

interface Conversation {
  archiveId: number;
  /** The subject of the oldest mail. */
  subject: string;
  /** Oldest first. Mails that the search index has not reached are absent. */
  entries: ListEntry[];
}

/** Returns the length of `getConversation(context, itemId).entries` without loading them. */
export function countConversationMails(context: ServiceContext, itemId: number): number {
  assertUnlocked(context);
  return Math.max(1, countThreadMembers(context.database, itemId));
}

/** Returns the whole thread of the mail `itemId`, across the folders of its archive. */
export function getConversation(context: ServiceContext, itemId: number): Conversation {
  assertUnlocked(context);
  const { database } = context;
  const item = getItem(database, itemId);
  if (!item) {
    throw new AppError('itemNotFound', `itemId ${itemId} does not exist`);
  }
  const entries = listEntries(database, [itemId, ...listThreadItemIds(database, itemId)]).reverse();
  return { archiveId: item.archiveId, subject: (entries[0]?.item ?? item).subject, entries };
}
