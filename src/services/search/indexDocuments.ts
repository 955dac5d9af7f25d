import { upsertPeople, type NewPerson } from '../../database/peopleRepository';
import { appendDocuments } from '../../database/searchPartitionRepository';
import { addMailToThread } from '../../database/threadRepository';
import { runInTransaction } from '../../database/transaction';
import type { Database } from '../../types/database';
import type { Mailbox } from '../../types/recordParts';
import { getPersonKey } from './personKey';
import type { SearchableContent } from './searchableContent';
import { BOUNDARY_TOKEN, foldText, getPersonToken, splitIntoWords } from './tokens';

/** One item, folded and ready to be written. */
export interface IndexDocument {
  itemId: number;
  text: string;
  people: NewPerson[];
  threadKeys: string[];
}

export function createIndexDocument(itemId: number, content: SearchableContent): IndexDocument {
  const { subject, fields, participants, threadKeys = [] } = content;
  const text = [subject, ...fields].map(foldText).join(` ${BOUNDARY_TOKEN} `);
  return { itemId, text, people: listDistinctPeople(participants), threadKeys };
}

function listDistinctPeople(mailboxes: Mailbox[]): NewPerson[] {
  const people = new Map<string, NewPerson>();
  for (const mailbox of mailboxes) {
    const key = getPersonKey(mailbox);
    if (key && !people.has(key)) {
      const { address } = mailbox;
      const name = mailbox.name === address ? '' : mailbox.name;
      const searchText = ` ${splitIntoWords(`${name} ${address}`).join(' ')}`;
      people.set(key, { key, name, address, searchText });
    }
  }
  return [...people.values()];
}

/** Writes `documents` and the position to resume from in one transaction. */
export function writeIndexDocuments(
  database: Database,
  archiveId: number,
  documents: IndexDocument[],
): void {
  runInTransaction(database, () => {
    const rows = documents.map(({ itemId, text, people, threadKeys }) => {
      if (threadKeys.length > 0) {
        addMailToThread(database, archiveId, itemId, threadKeys);
      }
      const personTokens = upsertPeople(database, archiveId, people).map(getPersonToken);
      return { itemId, text: `${text} ${personTokens.join(' ')}` };
    });
    appendDocuments(database, archiveId, rows);
  });
}
