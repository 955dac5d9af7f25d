import ICAL from 'ical.js';
import { exportFixture } from './fixtures';

/** ical.js resolves each TZID with the VTIMEZONE of the same file. */
export function parseCalendar(text) {
  return new ICAL.Component(ICAL.parse(text));
}

export function parseCards(text) {
  const parsed = ICAL.parse(text);
  const cards = parsed[0] === 'vcard' ? [parsed] : parsed;
  return cards.map((card) => new ICAL.Component(card));
}

/** Returns a date as `YYYY-MM-DD`, and a time in UTC as `YYYY-MM-DDTHH:mm:ss`. */
export function formatTime(time) {
  return time.isDate
    ? time.toString()
    : new Date(time.toUnixTime() * 1000).toISOString().slice(0, 19);
}

/** Returns the starts of a VEVENT's occurrences, with its exceptions applied. */
export function expandStarts(component, maxCount = 1000) {
  const uid = component.getFirstPropertyValue('uid');
  const exceptions = component.parent
    .getAllSubcomponents('vevent')
    .filter(
      (other) => other.hasProperty('recurrence-id') && other.getFirstPropertyValue('uid') === uid,
    );
  const event = new ICAL.Event(component, { exceptions });
  const iterator = event.iterator();
  const starts = [];
  for (let time; starts.length < maxCount && (time = iterator.next());) {
    starts.push(formatTime(event.getOccurrenceDetails(time).startDate));
  }
  return starts;
}

/** Exports `events` as ICS and reads the default calendar's file back. */
export async function exportCalendar(events, request = {}) {
  const result = await exportFixture({ events }, ['ics'], request);
  const text = result.readText('Calendars/Calendar.ics');
  const calendar = parseCalendar(text);
  return { ...result, text, calendar, events: calendar.getAllSubcomponents('vevent') };
}

/** Returns the unfolded content lines of `text`. */
export function listLines(text) {
  return text.replaceAll('\r\n ', '').split('\r\n');
}
