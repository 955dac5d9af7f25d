import type { EventRecord } from '../types/eventRecords';
import type { AttachmentResolver, Body, ItemWarning } from '../types/recordParts';
import { containsHtmlTag } from '../utils/htmlToText';
import { listAttachmentWarnings, readAttachments } from './attachmentList';
import { readAttendees, readOrganizer } from './eventPeople';
import { readSchedule } from './eventSchedule';
import { readPlainText } from './plainText';
import { parseBoolean, parseNumber, parseTimestamp, readCategories } from './values';
import type { XmlElement } from './xml/xmlElement';

/** This is not the order that MAPI uses. */
const AVAILABILITIES = ['busy', 'free', 'tentative', 'outOfOffice'] as const;

const MAX_REMINDER_SECONDS = 2 ** 31;

/** Outlook writes an empty HTML document for an event without a description. */
function readDescription(event: XmlElement, descriptionText: string): Body {
  const html = event.getChildText('OPFCalendarEventCopyDescription');
  const hasContent = descriptionText !== '' || /<img\b/i.test(html);
  return hasContent && containsHtmlTag(html)
    ? { format: 'html', content: html }
    : { format: 'text', content: descriptionText };
}

function readReminderSeconds(event: XmlElement): number | null {
  if (!parseBoolean(event.getChildText('OPFCalendarEventGetHasReminder'))) {
    return null;
  }
  const seconds = Math.round(
    parseNumber(event.getChildText('OPFCalendarEventCopyReminderDelta')) ?? 0,
  );
  return Math.abs(seconds) < MAX_REMINDER_SECONDS ? seconds : null;
}

export function parseEvent(event: XmlElement, resolveAttachment: AttachmentResolver): EventRecord {
  const warnings: ItemWarning[] = [];
  const schedule = readSchedule(event, warnings);
  const sourceUid = event.getChildText('OPFCalendarEventCopyUUID').trim();
  const descriptionText = readPlainText(event, 'OPFCalendarEventCopyDescription');
  const description = readDescription(event, descriptionText);
  const attendees = readAttendees(event);
  const attachments = readAttachments(
    event,
    'OPFCalendarEventCopyAttachmentList',
    description,
    resolveAttachment,
  );
  const busyStatus = parseNumber(event.getChildText('OPFCalendarEventCopyFreeBusyStatus'));
  return {
    kind: 'event',
    ...schedule,
    sourceUid,
    summary: event.getChildText('OPFCalendarEventCopySummary').trim(),
    location: event.getChildText('OPFCalendarEventCopyLocation').trim(),
    description,
    descriptionText,
    recurrenceId: parseTimestamp(event.getChildText('OPFCalendarEventCopyRecurrenceId')),
    series: { uid: sourceUid, master: null, overrides: [] },
    organizer: readOrganizer(event, attendees),
    attendees,
    reminderSeconds: readReminderSeconds(event),
    availability: AVAILABILITIES[busyStatus ?? 0] ?? 'busy',
    isPrivate: parseBoolean(event.getChildText('OPFCalendarEventGetIsPrivate')),
    modifiedAt: parseTimestamp(event.getChildText('OPFCalendarEventCopyModDate')),
    categories: readCategories(event, 'OPFCalendarEvent'),
    attachments,
    warnings: [...warnings, ...listAttachmentWarnings(attachments)],
  };
}
