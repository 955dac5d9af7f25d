import type { Weekday, WeekOrdinal, ZoneTransition } from '../types/eventRecords';
import { DAY_MS, findOrdinalDay, MINUTE_MS } from './localDays';
import { formatOffset } from './wallTime';

/** A yearly change to `offset`, at `minuteOfDay` on the clock that is in force before it. */
export interface ZoneRule {
  offset: number;
  month: number;
  ordinal: WeekOrdinal;
  weekday: Weekday;
  minuteOfDay: number;
}

const FIRST_YEAR = 1900;
const LAST_YEAR = 2499;

const FIXED_ID_PATTERN = /^UTC([+-]\d{4})$/;
const RULE_ID_PATTERN = /UTC([+-]\d{4})\.(\d+)\.(-?\d)\.(\d)\.(\d+)/g;

/** Reads `+HHmm`. */
export function parseOffset(text: string): number {
  const magnitude = Number(text.slice(1, 3)) * 60 + Number(text.slice(3, 5));
  return text.startsWith('-') ? -magnitude : magnitude;
}

/** IANA has a name for each whole hour, with the sign reversed. */
export function buildFixedZoneId(offset: number): string {
  const hours = offset / 60;
  if (hours === 0) {
    return 'UTC';
  }
  return Number.isInteger(hours) && hours >= -12 && hours <= 14
    ? `Etc/GMT${hours > 0 ? '-' : '+'}${Math.abs(hours)}`
    : `UTC${formatOffset(offset, '')}`;
}

/** The ID encodes the rules, so that the zone can be rebuilt from a stored ID alone. */
export function buildCustomZoneId(standard: ZoneRule, daylight: ZoneRule): string {
  const ruleIds = [standard, daylight].map(({ offset, month, ordinal, weekday, minuteOfDay }) =>
    [`UTC${formatOffset(offset, '')}`, month, ordinal, weekday, minuteOfDay].join('.'),
  );
  return `Custom/${ruleIds.join('_')}`;
}

function buildTransition(year: number, rule: ZoneRule, offsetBefore: number): ZoneTransition {
  const day = findOrdinalDay(year, rule.month, [rule.weekday], rule.ordinal);
  return {
    instant: day * DAY_MS + (rule.minuteOfDay - offsetBefore) * MINUTE_MS,
    offsetBefore,
    offsetAfter: rule.offset,
  };
}

/** The inverse of the two ID builders, for an `id` that is not an IANA name. */
export function expandCustomZoneId(id: string): {
  initialOffset: number;
  transitions: ZoneTransition[];
} {
  const [first, second] = Array.from(
    id.matchAll(RULE_ID_PATTERN),
    ([, offset = '', month, ordinal, weekday, minuteOfDay]): ZoneRule => ({
      offset: parseOffset(offset),
      month: Number(month),
      ordinal: Number(ordinal) as WeekOrdinal,
      weekday: Number(weekday) as Weekday,
      minuteOfDay: Number(minuteOfDay),
    }),
  ).sort((left, right) => left.month - right.month);
  if (!first || !second) {
    return { initialOffset: parseOffset(FIXED_ID_PATTERN.exec(id)?.[1] ?? ''), transitions: [] };
  }
  const transitions: ZoneTransition[] = [];
  for (let year = FIRST_YEAR; year <= LAST_YEAR; year += 1) {
    transitions.push(
      buildTransition(year, first, second.offset),
      buildTransition(year, second, first.offset),
    );
  }
  return { initialOffset: second.offset, transitions };
}
