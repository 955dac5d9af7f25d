import { getPersonKey } from '../../services/search/personKey';
import type { ItemKind } from '../../types/model';
import type { ItemQuery } from '../../types/query';
import type { Mailbox } from '../../types/recordParts';
import type { DateRange } from '../../types/time';

/** What the pills of Search hold. Null and empty values do not narrow the results. */
export interface SearchFilters {
  archiveId?: number;
  kind: ItemKind | null;
  folderIds: number[] | null;
  dateRange: DateRange | null;
  people: Mailbox[];
}

export const NO_FILTERS: SearchFilters = {
  kind: null,
  folderIds: null,
  dateRange: null,
  people: [],
};

export function hasFilters({ kind, folderIds, dateRange, people }: SearchFilters): boolean {
  return kind !== null || folderIds !== null || dateRange !== null || people.length > 0;
}

export function buildItemQuery(filters: SearchFilters, text: string): ItemQuery {
  return {
    archiveId: filters.archiveId,
    kinds: filters.kind ? [filters.kind] : undefined,
    folderIds: filters.folderIds ?? undefined,
    dateRange: filters.dateRange ?? undefined,
    people: filters.people.map(getPersonKey),
    text,
  };
}

export function hasPerson(people: Mailbox[], person: Mailbox): boolean {
  return people.some((other) => getPersonKey(other) === getPersonKey(person));
}

/** Adds `person`, or removes them if they are present. */
export function togglePerson(people: Mailbox[], person: Mailbox): Mailbox[] {
  return hasPerson(people, person)
    ? people.filter((other) => getPersonKey(other) !== getPersonKey(person))
    : [...people, person];
}
