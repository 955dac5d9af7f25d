import { decodeHTMLAttribute } from 'entities/decode';
import type { Attendee, EventRecord } from '../../types/eventRecords';
import type { Mailbox } from '../../types/recordParts';
import { formatMailbox } from '../../utils/mailbox';

const WEB_ADDRESS_PATTERN = /https?:\/\/[^\s<>"]+/g;
const LINK_PATTERN = /href="(https?:[^"]+)"/g;

const ROLE_HEADINGS: [Attendee['role'], string][] = [
  ['required', 'Attendees'],
  ['optional', 'Optional attendees'],
  ['resource', 'Resources'],
];

export interface EventPeople {
  organizer: Mailbox | null;
  attendees: Attendee[];
}

/** The plain text keeps a link's words, such as "Join the meeting", but not always its address. */
function listHiddenLinks({ description, descriptionText }: EventRecord): string[] {
  if (description.format === 'text') {
    return [];
  }
  const visibleLinks = new Set(descriptionText.match(WEB_ADDRESS_PATTERN));
  const links = Array.from(description.content.matchAll(LINK_PATTERN), ([, link = '']) =>
    decodeHTMLAttribute(link),
  );
  return [...new Set(links)].filter((link) => !visibleLinks.has(link));
}

function formatSection(heading: string, lines: string[]): string {
  return lines.length === 0 ? '' : `${heading}:\n${lines.join('\n')}`;
}

function listPeopleSections({ organizer, attendees }: EventPeople): string[] {
  return [
    organizer ? `Organizer: ${formatMailbox(organizer)}` : '',
    ...ROLE_HEADINGS.map(([role, heading]) =>
      formatSection(
        heading,
        attendees.filter((attendee) => attendee.role === role).map(formatMailbox),
      ),
    ),
  ];
}

/** Returns the event's text, followed by what has no property of its own. */
export function buildEventDescription(
  event: EventRecord,
  people: EventPeople,
  attachmentLines: string[],
): string {
  return [
    event.descriptionText,
    formatSection('Links', listHiddenLinks(event)),
    ...listPeopleSections(people),
    formatSection('Attachments', attachmentLines),
  ]
    .filter(Boolean)
    .join('\n\n');
}
