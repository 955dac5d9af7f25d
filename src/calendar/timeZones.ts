import moment from 'moment-timezone';
import type { TimeZone, ZoneTransition } from '../types/eventRecords';
import { findFirstIndex } from './binarySearch';
import { expandCustomZoneId } from './customZones';

/** Bounds the memory of an archive that defines a different zone in every event. */
const MAX_CACHED_ZONE_COUNT = 100;

const zonesById = new Map<string, TimeZone>();

function createTimeZone(
  id: string,
  initialOffset: number,
  transitions: readonly ZoneTransition[],
): TimeZone {
  // Consecutive lookups are nearly always between the same two transitions.
  let cachedStart = 0;
  let cachedEnd = 0;
  let cachedOffset = initialOffset;
  return {
    id,
    transitions,
    getOffsetMinutes(instant) {
      if (instant < cachedStart || instant >= cachedEnd) {
        const nextIndex = findFirstIndex(
          transitions.length,
          (index) => transitions[index]!.instant > instant,
        );
        const previous = transitions[nextIndex - 1];
        cachedStart = previous?.instant ?? -Infinity;
        cachedEnd = transitions[nextIndex]?.instant ?? Infinity;
        cachedOffset = previous?.offsetAfter ?? initialOffset;
      }
      return cachedOffset;
    },
  };
}

// The rules are bundled because the time zone support of `Intl` is unreliable on Hermes.
function loadTimeZone(id: string): TimeZone {
  const zone = moment.tz.zone(id);
  if (!zone) {
    const { initialOffset, transitions } = expandCustomZoneId(id);
    return createTimeZone(id, initialOffset, transitions);
  }
  // Moment counts minutes west of UTC. Subtracting from zero avoids a negative zero.
  const offsets = zone.offsets.map((minutesWest) => 0 - Math.round(minutesWest));
  const transitions = zone.untils
    .slice(0, -1)
    .map((instant, index) => ({
      instant,
      offsetBefore: offsets[index]!,
      offsetAfter: offsets[index + 1]!,
    }))
    .filter(({ offsetBefore, offsetAfter }) => offsetBefore !== offsetAfter);
  return createTimeZone(id, offsets[0]!, transitions);
}

export const UTC = createTimeZone('UTC', 0, []);

/** Returns the IANA name of the device's zone, as it is now. */
export function getDeviceZoneId(): string {
  const ignoresCache = true;
  return moment.tz.guess(ignoresCache);
}

/** `id` is the `id` of a TimeZone: an IANA name, or an ID built by customZones. */
export function getTimeZone(id: string): TimeZone {
  let timeZone = id === UTC.id ? UTC : zonesById.get(id);
  if (!timeZone) {
    if (zonesById.size >= MAX_CACHED_ZONE_COUNT) {
      zonesById.clear();
    }
    timeZone = loadTimeZone(id);
    zonesById.set(id, timeZone);
  }
  return timeZone;
}
