import { isSameDay } from 'date-fns/isSameDay';
import { isSameYear } from 'date-fns/isSameYear';
import type { DateRange } from '../../types/time';
import { formatDate, formatDayAndMonth } from '../../utils/format';
import { convertToDayRange, findWholeYears } from './dayRange';

/** Returns text such as "Any time", "2015–2018" or "Since 3 Mar 2020". */
export function describeDateRange(range: DateRange | null | undefined): string {
  const days = convertToDayRange(range ?? null);
  const { first, last } = days;
  if (first === null) {
    return last === null ? 'Any time' : `Until ${formatDate(last)}`;
  }
  if (last === null) {
    return `Since ${formatDate(first)}`;
  }
  const years = findWholeYears(days);
  if (years) {
    return [...new Set(years)].join('–');
  }
  if (isSameDay(first, last)) {
    return formatDate(first);
  }
  return `${(isSameYear(first, last) ? formatDayAndMonth : formatDate)(first)} – ${formatDate(last)}`;
}
