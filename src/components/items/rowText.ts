import { isSameDay } from 'date-fns/isSameDay';
import { parseISO } from 'date-fns/parseISO';
import { recoverLocalDate } from '../../calendar/wallTime';
import { getItemTitle } from '../../formats/description/itemTitle';
import type { Item } from '../../types/model';
import type { ListEntry } from '../../types/query';
import { formatDate, formatDayAndMonth, formatTime } from '../../utils/format';
import { SNIPPET_LENGTH } from '../../utils/htmlToText';

/** `outgoing` names a mail's recipients first, and `conversation` omits the common subject. */
export type RowLayout = 'standard' | 'outgoing' | 'conversation';

/** The lines of a row. An empty one is not shown. */
interface RowText {
  title: string;
  subtitle: string;
  preview: string;
  date: string;
  /** The name that the avatar is drawn from. */
  avatarName: string;
}

const MAX_RECIPIENT_COUNT = 5;

/** An all-day event keeps its calendar date in every time zone. */
export function getDisplayDate({ item, event }: ListEntry): Date | null {
  if (item.dateUtc === null) {
    return null;
  }
  return event?.isAllDay ? parseISO(recoverLocalDate(item.dateUtc, null)) : new Date(item.dateUtc);
}

export function getRowText(entry: ListEntry, layout: RowLayout): RowText {
  const { item } = entry;
  const displayDate = getDisplayDate(entry);
  const title = getItemTitle(item.kind, item.subject);
  const text = {
    title,
    subtitle: '',
    preview: getPreview(entry),
    date: displayDate ? formatDayAndMonth(displayDate) : '',
    avatarName: title,
  };
  switch (item.kind) {
    case 'mail':
      return { ...text, ...getMailText(item, layout) };
    case 'event':
      return { ...text, subtitle: describeEvent(entry), date: '' };
    default:
      return text;
  }
}

function getPreview({ item, snippet }: ListEntry): string {
  if (snippet === '' && item.errorCode) {
    return 'This item is damaged in the archive.';
  }
  return snippet.length >= SNIPPET_LENGTH ? `${snippet.trimEnd()}…` : snippet;
}

function getMailText(item: Item, layout: RowLayout): Partial<RowText> {
  const sender = item.sender || (item.errorCode ? 'Damaged email' : 'No sender');
  const subject = item.errorCode ? item.subject : getItemTitle('mail', item.subject);
  const [firstRecipient] = item.recipients;
  const recipients = `To: ${item.recipients.slice(0, MAX_RECIPIENT_COUNT).join(', ')}`;
  const bySender = { title: sender, subtitle: subject, avatarName: item.sender ?? '' };
  if (layout === 'conversation') {
    const { dateUtc } = item;
    const details = [dateUtc !== null && formatTime(dateUtc), firstRecipient && recipients];
    return {
      ...bySender,
      subtitle: details.filter(Boolean).join(' · '),
      date: dateUtc === null ? '' : formatDate(dateUtc),
    };
  }
  return firstRecipient && (layout === 'outgoing' || !item.sender)
    ? { title: recipients, subtitle: subject, avatarName: firstRecipient }
    : bySender;
}

function describeEvent({ item: { dateUtc: start }, event }: ListEntry): string {
  if (!event || start === null) {
    return '';
  }
  const time = event.isAllDay ? 'All day' : describeTimeSpan(start, event.endUtc);
  return [time, event.location].filter(Boolean).join(' · ');
}

function describeTimeSpan(start: number, end: number): string {
  const endsOnSameDay = isSameDay(start, end);
  const endDay = endsOnSameDay ? '' : `${formatDayAndMonth(end)}, `;
  return `${formatTime(start)} – ${endDay}${formatTime(end)}`;
}
