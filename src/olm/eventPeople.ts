import { toByteArray } from 'base64-js';
import type { Attendee } from '../types/eventRecords';
import type { Mailbox } from '../types/recordParts';
import { parseNumber } from './values';
import type { XmlElement } from './xml/xmlElement';

const ATTENDEE_ROLES = ['required', 'optional', 'resource'] as const;

const ADDRESS_LENGTH_OFFSET = 28;
const LENGTH_FIELD_SIZE = 4;
const MAX_ORGANIZER_INFO_LENGTH = 4096;
const BASE64_PATTERN = /^[A-Za-z\d+/]+={0,2}$/;

/** Reads the little-endian length at `offset`, and returns the end of the bytes that follow it. */
function findFieldEnd(view: DataView, offset: number): number {
  const start = offset + LENGTH_FIELD_SIZE;
  return start <= view.byteLength ? start + view.getUint32(offset, true) : Infinity;
}

/** The value holds a length and the address, then a length and the name in UTF-16LE. */
function decodeOrganizerName(base64: string): string {
  if (
    base64.length > MAX_ORGANIZER_INFO_LENGTH ||
    base64.length % 4 !== 0 ||
    !BASE64_PATTERN.test(base64)
  ) {
    return '';
  }
  const view = new DataView(toByteArray(base64).buffer);
  const addressEnd = findFieldEnd(view, ADDRESS_LENGTH_OFFSET);
  const nameEnd = findFieldEnd(view, addressEnd);
  if (nameEnd > view.byteLength) {
    return '';
  }
  let name = '';
  for (let offset = addressEnd + LENGTH_FIELD_SIZE; offset + 1 < nameEnd; offset += 2) {
    name += String.fromCharCode(view.getUint16(offset, true));
  }
  return name.replace(/[\0-\x1f]/g, ' ').trim();
}

export function readAttendees(event: XmlElement): Attendee[] {
  return event
    .getListItems('OPFCalendarEventCopyAttendeeList')
    .map((attendee) => ({
      name: attendee.getAttribute('OPFCalendarAttendeeName').trim(),
      address: attendee.getAttribute('OPFCalendarAttendeeAddress').trim(),
      role:
        ATTENDEE_ROLES[parseNumber(attendee.getAttribute('OPFCalendarAttendeeType')) ?? 0] ??
        'required',
    }))
    .filter(({ name, address }) => name !== '' || address !== '');
}

/** The organizer is a bare address, so the name comes from Exchange's data or from `attendees`. */
export function readOrganizer(event: XmlElement, attendees: readonly Attendee[]): Mailbox | null {
  const address = event.getChildText('OPFCalendarEventCopyOrganizer').trim();
  const key = address.toLowerCase();
  const name =
    decodeOrganizerName(event.getChildText('OPFCalendarEventExchangeOrganizerInfo').trim()) ||
    (key && attendees.find((attendee) => attendee.address.toLowerCase() === key)?.name) ||
    '';
  return name || address ? { name, address } : null;
}
