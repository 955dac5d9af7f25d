import type { TimeZone, Weekday, WeekOrdinal } from '../types/eventRecords';
import { buildCustomZoneId, buildFixedZoneId, parseOffset, type ZoneRule } from './customZones';
import { WEEKDAY_CODES } from './localDays';
import { getTimeZone } from './timeZones';
import { findIanaName, findZoneName } from './zoneNames';

const MAX_CACHED_DEFINITION_COUNT = 100;

/** Outlook's definitions have about 600 characters, and its labels fewer than 100. */
const MAX_DEFINITION_LENGTH = 20_000;
const MAX_NAME_LENGTH = 200;

/** Every event repeats its zone's definition, so each distinct text is read once. */
const zoneIdsByText = new Map<string, string | null>();

function readProperty(text: string, name: string): string {
  const value = new RegExp(`^[ \\t]*${name}:(.*)`, 'm').exec(text)?.[1] ?? '';
  return value.slice(0, MAX_NAME_LENGTH).trim();
}

/** The last observance of a kind holds the current rule. */
function readObservance(definition: string, kind: 'STANDARD' | 'DAYLIGHT'): string {
  const start = definition.lastIndexOf(`BEGIN:${kind}`);
  return start < 0 ? '' : definition.slice(start, definition.indexOf(`END:${kind}`, start));
}

function readOffset(observance: string): number | null {
  const text = readProperty(observance, 'TZOFFSETTO');
  return /^[+-][01]\d[0-5]\d/.test(text) ? parseOffset(text) : null;
}

function readRule(observance: string): ZoneRule | null {
  const offset = readOffset(observance);
  const rule = readProperty(observance, 'RRULE');
  const month = /BYMONTH=(1[0-2]|[1-9])\b/.exec(rule);
  const day = /BYDAY=\+?(-1|[1-5])(SU|MO|TU|WE|TH|FR|SA)/.exec(rule);
  const time = /T([0-2]\d)([0-5]\d)/.exec(readProperty(observance, 'DTSTART'));
  if (offset === null || !month || !day || !time) {
    return null;
  }
  return {
    offset,
    month: Number(month[1]),
    ordinal: (day[1] === '5' ? -1 : Number(day[1])) as WeekOrdinal,
    weekday: WEEKDAY_CODES.findIndex((code) => code === day[2]) as Weekday,
    minuteOfDay: Number(time[1]) * 60 + Number(time[2]),
  };
}

function buildEmbeddedZoneId(definition: string): string | null {
  const standardObservance = readObservance(definition, 'STANDARD');
  const standard = readRule(standardObservance);
  const daylight = readRule(readObservance(definition, 'DAYLIGHT'));
  if (standard && daylight && standard.month !== daylight.month) {
    return buildCustomZoneId(standard, daylight);
  }
  const offset = readOffset(standardObservance);
  return offset === null ? null : buildFixedZoneId(offset);
}

function findDefinitionZoneId(foldedDefinition: string): string | null {
  const definition = foldedDefinition.replace(/\n[ \t]/g, '');
  return (
    findIanaName(readProperty(definition, 'X-ENTOURAGE-CFTIMEZONE')) ??
    findZoneName(readProperty(definition, 'TZID')) ??
    buildEmbeddedZoneId(definition)
  );
}

function findCachedZoneId(text: string, findId: (text: string) => string | null): string | null {
  let id = zoneIdsByText.get(text);
  if (id === undefined) {
    if (zoneIdsByText.size >= MAX_CACHED_DEFINITION_COUNT) {
      zoneIdsByText.clear();
    }
    id = findId(text);
    zoneIdsByText.set(text, id);
  }
  return id;
}

/**
 * `definition` is Outlook's VTIMEZONE with LF line endings. It holds only the current rules, so a
 * zone name, which gives the rules of every year, is preferred. `label` is the localized name.
 */
export function resolveTimeZone(definition: string, label: string): TimeZone | null {
  const id =
    findCachedZoneId(definition.slice(0, MAX_DEFINITION_LENGTH), findDefinitionZoneId) ??
    findCachedZoneId(label.slice(0, MAX_NAME_LENGTH), findZoneName);
  return id === null ? null : getTimeZone(id);
}
