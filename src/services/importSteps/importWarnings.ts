import type { Job, JobFolder } from '../../types/job';
import { formatCount, formatNumber } from '../../utils/format';
import type { UserMessage } from '../errorMessages';
import type { ImportDestination } from './importGuides';

const ICLOUD_MAX_EVENTS = 50_000;
const ICLOUD_MAX_CALENDARS = 100;
const ICLOUD_MAX_CONTACTS = 50_000;

type JobSummaryFields = Pick<Job, 'writtenCounts' | 'options'>;

function createLimitWarnings(count: number, limit: number, noun: string): UserMessage[] {
  if (count <= limit) {
    return [];
  }
  return [
    {
      title: `iCloud holds up to ${formatCount(limit, noun)}, and this export has ${formatNumber(count)}`,
      advice: 'Import into “On My Mac”, or convert fewer folders or dates.',
    },
  ];
}

function listMailWarnings(folders: JobFolder[]): UserMessage[] {
  const repeatCount = folders.reduce((sum, folder) => sum + folder.repeatedMessageIdCount, 0);
  if (repeatCount === 0) {
    return [];
  }
  return [
    {
      title: `Apple Mail may show ${formatCount(repeatCount, 'fewer email')}`,
      advice: 'It keeps one copy of an email that is in a folder twice. The files have them all.',
    },
  ];
}

function listCalendarWarnings(job: JobSummaryFields, folders: JobFolder[]): UserMessage[] {
  const calendarCount = folders.filter(
    ({ kind, processed }) => kind === 'calendar' && processed > 0,
  ).length;
  const inviteeWarning = {
    title: 'Importing may invite everyone again',
    advice: 'You kept attendees as invitees. Convert without that option to be safe.',
  };
  return [
    ...createLimitWarnings(job.writtenCounts.event, ICLOUD_MAX_EVENTS, 'event'),
    ...createLimitWarnings(calendarCount, ICLOUD_MAX_CALENDARS, 'calendar'),
    ...(job.options.keepsInvitees ? [inviteeWarning] : []),
  ];
}

/** Returns the known limits of `destination` that the job's output passes. */
export function listImportWarnings(
  destination: ImportDestination,
  job: JobSummaryFields,
  folders: JobFolder[],
): UserMessage[] {
  switch (destination) {
    case 'appleMail':
      return listMailWarnings(folders);
    case 'calendar':
      return listCalendarWarnings(job, folders);
    case 'contacts':
      return createLimitWarnings(job.writtenCounts.contact, ICLOUD_MAX_CONTACTS, 'contact');
    default:
      return [];
  }
}
