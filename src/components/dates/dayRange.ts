import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import type { DateRange } from '../../types/time';

/** Whole days in the device's zone. Both bounds are inclusive, and null is unlimited. */
export interface DayRange {
  first: Date | null;
  last: Date | null;
}

export function convertToDayRange(range: DateRange | null): DayRange {
  return {
    first: range?.start == null ? null : startOfDay(range.start),
    last: range?.end == null ? null : startOfDay(range.end - 1),
  };
}

export function convertToDateRange({ first, last }: DayRange): DateRange | null {
  if (first === null && last === null) {
    return null;
  }
  return { start: first && first.getTime(), end: last && startOfDay(addDays(last, 1)).getTime() };
}

export function buildYearRange(oneYear: number, otherYear: number): DayRange {
  return {
    first: new Date(Math.min(oneYear, otherYear), 0, 1),
    last: new Date(Math.max(oneYear, otherYear), 11, 31),
  };
}

/** Returns the first and last year when the range consists of whole years. */
export function findWholeYears({ first, last }: DayRange): [number, number] | null {
  const startsYear = first?.getMonth() === 0 && first.getDate() === 1;
  const endsYear = last?.getMonth() === 11 && last.getDate() === 31;
  return startsYear && endsYear ? [first.getFullYear(), last.getFullYear()] : null;
}
