import type { ListEntry } from '../../types/query';
import { formatMonth } from '../../utils/format';
import { getDisplayDate } from './rowText';

export type ListRow =
  { type: 'header'; key: string; title: string } | { type: 'entry'; key: string; entry: ListEntry };

export type HeaderStyle = 'monthOrInitial' | 'monthOrKind' | 'none';

/** A long list is grouped again for every appended page, and formatting a date is slow. */
const monthTitles = new WeakMap<ListEntry, string>();

function getMonthTitle(entry: ListEntry): string {
  let title = monthTitles.get(entry);
  if (title === undefined) {
    const date = getDisplayDate(entry);
    title = date ? formatMonth(date) : 'No date';
    monthTitles.set(entry, title);
  }
  return title;
}

/** Scripts without case have too many initials for a header each, and share one with digits. */
function getInitial(name: string): string {
  const initial = name.normalize('NFKD').charAt(0);
  return initial.toUpperCase() === initial.toLowerCase() ? '#' : initial.toUpperCase();
}

function getHeaderTitle(entry: ListEntry, headerStyle: HeaderStyle): string {
  if (entry.item.kind !== 'contact') {
    return getMonthTitle(entry);
  }
  return headerStyle === 'monthOrInitial' ? getInitial(entry.item.subject) : 'Contacts';
}

/** Returns `entries` with a header before each month, and before the contacts or their initials. */
export function buildListRows(entries: ListEntry[], headerStyle: HeaderStyle): ListRow[] {
  const rows: ListRow[] = [];
  let previousTitle: string | null = null;
  for (const entry of entries) {
    const title = headerStyle === 'none' ? null : getHeaderTitle(entry, headerStyle);
    if (title !== null && title !== previousTitle) {
      rows.push({ type: 'header', key: `header-${entry.item.id}`, title });
    }
    rows.push({ type: 'entry', key: `item-${entry.item.id}`, entry });
    previousTitle = title;
  }
  return rows;
}
