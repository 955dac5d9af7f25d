import { startOfDay } from 'date-fns/startOfDay';
import { subMonths } from 'date-fns/subMonths';
import type { DateRange, Timestamp } from '../../types/time';

interface DatePreset {
  label: string;
  range: DateRange | null;
}

const RECENT_PERIODS = [
  { label: 'Past month', monthCount: 1 },
  { label: 'Past year', monthCount: 12 },
  { label: 'Past 5 years', monthCount: 60 },
  { label: 'Past 10 years', monthCount: 120 },
];

/** Omits the presets that would select none or all of an archive whose dates are `span`. */
export function listDatePresets(now: Timestamp, span: DateRange | null): DatePreset[] {
  const presets = RECENT_PERIODS.map(({ label, monthCount }) => ({
    label,
    range: { start: startOfDay(subMonths(now, monthCount)).getTime(), end: null },
  })).filter(
    ({ range }) =>
      range.start > (span?.start ?? -Infinity) && range.start < (span?.end ?? Infinity),
  );
  return [{ label: 'Any time', range: null }, ...presets];
}
