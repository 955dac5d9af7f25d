import { formatBasicTime, formatBasicUtcTime } from '../../calendar/basicFormat';
import { formatOffset } from '../../calendar/wallTime';
import type { TimeZone } from '../../types/eventRecords';
import { formatContentLines } from '../contentLines';
import { getOnset, groupObservances, type Observance } from './observances';

/** A VTIMEZONE precedes its events, so it covers every year that an archive can use. */
export const ZONE_RULES_START = Date.UTC(1970, 0);
const ZONE_RULES_END = Date.UTC(2100, 0);

/** A rule that is in force in the last year has no end. */
const LAST_YEAR_START = Date.UTC(2099, 0);

const componentsByZone = new WeakMap<TimeZone, string>();

function buildOffsetLines(offsetBefore: number, offsetAfter: number): string[] {
  return [
    `TZOFFSETFROM:${formatOffset(offsetBefore, '')}`,
    `TZOFFSETTO:${formatOffset(offsetAfter, '')}`,
  ];
}

function buildOnsetLines({ transitions, yearlyRule }: Observance): string[] {
  if (yearlyRule !== null) {
    const lastInstant = transitions.at(-1)!.instant;
    const until = lastInstant >= LAST_YEAR_START ? '' : `;UNTIL=${formatBasicUtcTime(lastInstant)}`;
    return [`RRULE:FREQ=YEARLY${until};${yearlyRule}`];
  }
  // Some readers ignore DTSTART beside RDATE, and all values of an RDATE but the first.
  return transitions.length === 1
    ? []
    : transitions.map((transition) => `RDATE:${formatBasicTime(getOnset(transition))}`);
}

function buildObservanceLines(observance: Observance): string[] {
  const name = observance.isDaylight ? 'DAYLIGHT' : 'STANDARD';
  const first = observance.transitions[0]!;
  return [
    `BEGIN:${name}`,
    `DTSTART:${formatBasicTime(getOnset(first))}`,
    ...buildOffsetLines(first.offsetBefore, first.offsetAfter),
    ...buildOnsetLines(observance),
    `END:${name}`,
  ];
}

function buildComponent(timeZone: TimeZone): string {
  const initialOffset = timeZone.getOffsetMinutes(ZONE_RULES_START);
  const transitions = timeZone.transitions.filter(
    ({ instant }) => instant > ZONE_RULES_START && instant < ZONE_RULES_END,
  );
  return formatContentLines([
    'BEGIN:VTIMEZONE',
    `TZID:${timeZone.id}`,
    'BEGIN:STANDARD',
    'DTSTART:16010101T000000',
    ...buildOffsetLines(initialOffset, initialOffset),
    'END:STANDARD',
    ...groupObservances(transitions).flatMap(buildObservanceLines),
    'END:VTIMEZONE',
  ]);
}

export function formatTimeZoneComponent(timeZone: TimeZone): string {
  let component = componentsByZone.get(timeZone);
  if (component === undefined) {
    component = buildComponent(timeZone);
    componentsByZone.set(timeZone, component);
  }
  return component;
}
