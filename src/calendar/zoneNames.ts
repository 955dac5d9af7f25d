import moment from 'moment-timezone';
import { findIana, findIanaAliases } from 'windows-iana';

const CITY_NAME_PATTERN =
  /^(Africa|America|Antarctica|Arctic|Asia|Atlantic|Australia|Europe|Indian|Pacific)\//;
const OFFSET_PREFIX_PATTERN = /^\((UTC|GMT)[^)]*\)\s*/;

/** "Pacific Time (US & Canada)" is the display name of the key "Pacific Standard Time". */
const REGION_TIME_PATTERN = /^(\w+) Time\b/;

/** CLDR's territory code for a Windows zone's principal city. */
const DEFAULT_TERRITORY = '001';

/** Replaces a legacy alias such as `US/Mountain` with the name of its city. */
export function findIanaName(name: string): string | null {
  const knownName = moment.tz.zone(name)?.name;
  if (!knownName) {
    return null;
  }
  if (CITY_NAME_PATTERN.test(knownName)) {
    return knownName;
  }
  const canonicalName: string = findIanaAliases(knownName)[0] ?? knownName;
  return canonicalName === 'Etc/UTC' || canonicalName === 'Etc/GMT' ? 'UTC' : canonicalName;
}

function findWindowsKeyName(key: string): string | null {
  return findIanaName(findIana(key, DEFAULT_TERRITORY)[0] ?? '');
}

function findCityName(city: string): string | null {
  const suffix = `/${city.trim().replaceAll(' ', '_')}`;
  return findIanaName(moment.tz.names().find((name) => name.endsWith(suffix)) ?? '');
}

/** Accepts an IANA name, a Windows key, or an English display name such as "Osaka, Tokyo". */
export function findZoneName(label: string): string | null {
  const name = label.replace(OFFSET_PREFIX_PATTERN, '').replaceAll('\\', '').trim();
  const region = REGION_TIME_PATTERN.exec(name)?.[1] ?? '';
  return (
    findIanaName(name) ??
    findWindowsKeyName(name) ??
    findWindowsKeyName(`${region} Standard Time`) ??
    name.split(',').map(findCityName).find(Boolean) ??
    null
  );
}
