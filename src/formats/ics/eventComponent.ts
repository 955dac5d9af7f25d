import type { Attendee, EventRecord } from '../../types/eventRecords';
import type { Mailbox } from '../../types/recordParts';
import type { Timestamp } from '../../types/time';
import { isInternetAddress } from '../../utils/mailbox';
import { buildCategoriesProperty, buildTextProperty, quoteParameter } from '../contentLines';
import { buildAlarmComponent, buildIdentityProperties } from './commonProperties';
import type { AttachmentEntry } from './eventAttachments';
import { buildEventDescription, type EventPeople } from './eventDescription';

const ROLE_PARAMETERS: Record<Attendee['role'], string> = {
  required: 'ROLE=REQ-PARTICIPANT',
  optional: 'ROLE=OPT-PARTICIPANT',
  resource: 'CUTYPE=RESOURCE;ROLE=NON-PARTICIPANT',
};

const BUSY_STATUSES: Record<EventRecord['availability'], string> = {
  busy: 'BUSY',
  free: 'FREE',
  tentative: 'TENTATIVE',
  outOfOffice: 'OOF',
};

export interface EventOptions {
  keepsInvitees: boolean;
  exportedAt: Timestamp;
  attachmentsByEvent: ReadonlyMap<EventRecord, AttachmentEntry[]>;
}

/** SCHEDULE-AGENT asks a CalDAV server not to send invitations (RFC 6638, section 7.1). */
function buildPersonProperty(nameAndRole: string, { name, address }: Mailbox): string {
  const commonName = name ? `;CN=${quoteParameter(name)}` : '';
  const uri = `mailto:${address.replace(/[%?#&/]/g, encodeURIComponent)}`;
  return `${nameAndRole}${commonName};SCHEDULE-AGENT=CLIENT:${uri}`;
}

/** Splits the people into properties and those that only the description can name. */
function splitPeople(
  { organizer, attendees }: EventPeople,
  keepsInvitees: boolean,
): { properties: string[]; describedPeople: EventPeople } {
  const isInvitee = (person: Mailbox): boolean =>
    keepsInvitees && isInternetAddress(person.address);
  const hasOrganizerProperty = organizer !== null && isInvitee(organizer);
  return {
    properties: [
      ...(hasOrganizerProperty ? [buildPersonProperty('ORGANIZER', organizer)] : []),
      ...attendees
        .filter(isInvitee)
        .map((attendee) =>
          buildPersonProperty(`ATTENDEE;${ROLE_PARAMETERS[attendee.role]}`, attendee),
        ),
    ],
    describedPeople: {
      organizer: hasOrganizerProperty ? null : organizer,
      attendees: attendees.filter((attendee) => !isInvitee(attendee)),
    },
  };
}

function buildTrigger(secondsBefore: number): string {
  const seconds = Math.abs(secondsBefore);
  const duration = seconds % 60 === 0 ? `${seconds / 60}M` : `${seconds}S`;
  return `TRIGGER:${secondsBefore > 0 ? '-' : ''}PT${duration}`;
}

export function buildEventComponent(
  event: EventRecord,
  uid: string,
  scheduleProperties: string[],
  options: EventOptions,
): string[] {
  const { properties, describedPeople } = splitPeople(event, options.keepsInvitees);
  const attachments = options.attachmentsByEvent.get(event) ?? [];
  const description = buildEventDescription(
    event,
    describedPeople,
    attachments.map(({ descriptionLine }) => descriptionLine),
  );
  return [
    'BEGIN:VEVENT',
    ...buildIdentityProperties(uid, event.modifiedAt, options.exportedAt),
    ...scheduleProperties,
    ...buildTextProperty('SUMMARY', event.summary),
    ...buildTextProperty('LOCATION', event.location),
    ...buildTextProperty('DESCRIPTION', description),
    ...buildCategoriesProperty(event.categories),
    ...(event.isPrivate ? ['CLASS:PRIVATE'] : []),
    `TRANSP:${event.availability === 'free' ? 'TRANSPARENT' : 'OPAQUE'}`,
    `X-MICROSOFT-CDO-BUSYSTATUS:${BUSY_STATUSES[event.availability]}`,
    ...properties,
    ...attachments.flatMap(({ property }) => property ?? []),
    ...(event.reminderSeconds === null
      ? []
      : buildAlarmComponent(buildTrigger(event.reminderSeconds))),
    'END:VEVENT',
  ];
}
