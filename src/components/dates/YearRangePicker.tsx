import { useState, type ReactElement } from 'react';
import type { DateRange } from '../../types/time';
import { AppText } from '../AppText';
import { buildYearRange, findWholeYears, type DayRange } from './dayRange';
import { YearGrid } from './YearGrid';

interface YearRangePickerProps {
  range: DayRange;
  span: DateRange | null;
  onChange: (range: DayRange) => void;
}

/** One tap selects a year, and a second extends the selection to another. */
export function YearRangePicker({ range, span, onChange }: YearRangePickerProps): ReactElement {
  const [anchorYear, setAnchorYear] = useState<number | null>(null);

  function selectYear(year: number): void {
    onChange(buildYearRange(anchorYear ?? year, year));
    setAnchorYear(anchorYear === null ? year : null);
  }

  return (
    <>
      <YearGrid span={span} selection={findWholeYears(range)} onSelect={selectYear} />
      <AppText variant="caption" color="secondary" align="center">
        {anchorYear === null
          ? 'Tap a year, or the first and last of several.'
          : 'Tap another year to include more.'}
      </AppText>
    </>
  );
}
