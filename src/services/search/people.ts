import { listPeopleByKey, listPeopleByText } from '../../database/peopleRepository';
import type { Person } from '../../types/query';
import { listQueriedArchives } from '../browse/itemScan';
import { assertUnlocked } from '../entitlement/gate';
import type { ServiceContext } from '../serviceContext';
import { normalizePersonKey } from './personKey';
import { splitIntoWords } from './tokens';

const MAX_SUGGESTION_COUNT = 30;
const MAX_WORD_COUNT = 8;

/**
 * Returns the people whose name or address has a word starting with each word of `text`, most
 * frequent first. An absent `archiveId` means every archive.
 */
export function findPeople(context: ServiceContext, text: string, archiveId?: number): Person[] {
  assertUnlocked(context);
  const fragments = splitIntoWords(text)
    .slice(0, MAX_WORD_COUNT)
    .map((word) => ` ${word}`);
  const archiveIds = listArchiveIds(context, archiveId);
  return listPeopleByText(context.database, archiveIds, fragments, MAX_SUGGESTION_COUNT);
}

/** Returns one person for each of `keys`. One whom the index does not know is named by the key. */
export function getPeople(context: ServiceContext, keys: string[], archiveId?: number): Person[] {
  assertUnlocked(context);
  const archiveIds = listArchiveIds(context, archiveId);
  return keys.map((key) => {
    const [person] = listPeopleByKey(context.database, archiveIds, [normalizePersonKey(key)]);
    return { name: key, address: '', itemCount: 0, ...person, key };
  });
}

function listArchiveIds(context: ServiceContext, archiveId?: number): number[] {
  return listQueriedArchives(context.database, archiveId).map(({ id }) => id);
}
