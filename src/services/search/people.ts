import { listPeopleByText } from '../../database/peopleRepository';
import type { Person } from '../../types/query';
import { listQueriedArchives } from '../browse/itemScan';
import { assertUnlocked } from '../entitlement/gate';
import type { ServiceContext } from '../serviceContext';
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
  const archiveIds = listQueriedArchives(context.database, archiveId).map(({ id }) => id);
  return listPeopleByText(context.database, archiveIds, fragments, MAX_SUGGESTION_COUNT);
}
