import type { Archive } from '../../types/model';

type OutlookVersion = Archive['outlookVersion'];

const OUTLOOK_2011_PATTERN = /\/__message_attachment__\d+\.xml$|^Local\/Calendars\/$/;
const OUTLOOK_2016_PATTERN = /\/message_\d+\.xml$|\/com\.microsoft\.__Attachments\/$/;

/**
 * Returns the version that `entryName` suggests, given the `version` that earlier names suggested.
 * No archive states its version, so the result is for display only.
 */
export function refineOutlookVersion(version: OutlookVersion, entryName: string): OutlookVersion {
  if (version === '2011' || OUTLOOK_2011_PATTERN.test(entryName)) {
    return '2011';
  }
  return version === '2016plus' || OUTLOOK_2016_PATTERN.test(entryName) ? '2016plus' : 'unknown';
}
