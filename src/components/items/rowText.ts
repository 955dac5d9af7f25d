import { isSameDay } from 'date-fns/isSameDay';
import { parseISO } from 'date-fns/parseISO';
import { recoverLocalDate } from '../../calendar/wallTime';
import { KIND_STYLES } from '../../constants/itemKinds';
import type { Item } from '../../types/model';
import type { ListEntry } from '../../types/query';
import { formatDate, formatDayAndMonth, formatTime } from '../../utils/format';

/** `outgoing` names a mail's recipients first, and `conversation` omits the common subject. */
export type RowLayout = 'standard' | 'outgoing' | 'conversation';

/** The lines of a row. An empty one is not shown. */
export interface RowText {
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
  const { item, snippet } = entry;
  const displayDate = getDisplayDate(entry);
  const title = item.subject || `Untitled ${KIND_STYLES[item.kind].noun}`;
  const text = {
    title,
    subtitle: '',
    preview: snippet || (item.errorCode ? 'This item is damaged in the archive.' : ''),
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

function getMailText(item: Item, layout: RowLayout): Partial<RowText> {
  const sender = item.sender || (item.errorCode ? 'Damaged email' : 'No sender');
  const subject = item.subject || (item.errorCode ? '' : 'No subject');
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
