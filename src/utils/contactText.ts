import { format } from 'date-fns/format';
import type { ContactDate, LabelledValue, PostalAddress } from '../types/contactRecords';

/** Apple's placeholder for a missing year, because vCard 3.0 has no date without one. */
export const UNKNOWN_YEAR = 1604;

const LEAP_YEAR = 2000;

/** Returns "9 May 1980" or "May 9, 1980", without the year when it is unknown. */
export function formatContactDate(
  { year, month, day }: ContactDate,
  isMonthFirst: boolean = false,
): string {
  const monthAndDay = format(
    new Date(LEAP_YEAR, month - 1, day),
    isMonthFirst ? 'MMMM d' : 'd MMMM',
  );
  return year === null ? monthAndDay : `${monthAndDay}${isMonthFirst ? ',' : ''} ${year}`;
}

/** Returns the street, the locality and the country on separate lines. */
export function formatPostalAddress(address: PostalAddress): string {
  const locality = [address.city, address.region, address.postalCode].filter(Boolean).join(' ');
  return [address.street, locality, address.country].filter(Boolean).join('\n');
}

/** Returns `YYYY-MM-DD`, with `UNKNOWN_YEAR` when the year is unknown. */
export function formatIsoContactDate({ year, month, day }: ContactDate): string {
  return new Date(Date.UTC(year ?? UNKNOWN_YEAR, month - 1, day)).toISOString().slice(0, 10);
}

/** Returns one `Label: value` line for each. */
export function formatLabelledValues(values: readonly LabelledValue[]): string {
  return values.map(({ label, value }) => `${label}: ${value}`).join('\n');
}
