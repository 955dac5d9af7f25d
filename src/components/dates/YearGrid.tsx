import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DateRange } from '../../types/time';
import { getRangePosition, GridCell } from './GridCell';
import { PeriodHeader } from './PeriodHeader';

const COLUMN_COUNT = 5;
const MIN_ROW_COUNT = 2;
const MAX_ROW_COUNT = 5;
const DEFAULT_YEAR_COUNT = 20;

/** One event in the far future must not move the first page away from the rest. */
const MAX_FUTURE_YEAR_COUNT = 2;

interface YearGridProps {
  /** The dates of the archive. The first page shows them, and other years are dimmed. */
  span: DateRange | null;
  /** The first and the last selected year. */
  selection: [number, number] | null;
  onSelect: (year: number) => void;
}

function getSpanYears(span: DateRange | null): [number, number] {
  const currentYear = new Date().getFullYear();
  const lastYear = span?.end == null ? currentYear : new Date(span.end - 1).getFullYear();
  const firstYear =
    span?.start == null ? lastYear - DEFAULT_YEAR_COUNT + 1 : new Date(span.start).getFullYear();
  return [firstYear, lastYear];
}

export function YearGrid({ span, selection, onSelect }: YearGridProps): ReactElement {
  const [firstYear, lastYear] = getSpanYears(span);
  const anchorYear = Math.min(lastYear, new Date().getFullYear() + MAX_FUTURE_YEAR_COUNT);
  const rowCount = Math.ceil((anchorYear - firstYear + 1) / COLUMN_COUNT);
  const pageSize = Math.min(Math.max(rowCount, MIN_ROW_COUNT), MAX_ROW_COUNT) * COLUMN_COUNT;
  const [pageIndex, setPageIndex] = useState(() =>
    Math.ceil(((selection?.[1] ?? anchorYear) - anchorYear) / pageSize),
  );
  const pageEnd = anchorYear + pageIndex * pageSize;
  const years = Array.from({ length: pageSize }, (_, index) => pageEnd - pageSize + 1 + index);
  return (
    <View>
      <PeriodHeader
        title={`${years[0]}–${pageEnd}`}
        periodName="years"
        onStep={(step) => setPageIndex(pageIndex + step)}
      />
      <View style={styles.grid}>
        {years.map((year) => (
          <GridCell
            key={year}
            text={String(year)}
            label={String(year)}
            position={getRangePosition(year, selection?.[0] ?? null, selection?.[1] ?? null)}
            color={year >= firstYear && year <= lastYear ? 'primary' : 'secondary'}
            onPress={() => onSelect(year)}
            style={styles.cell}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { width: `${100 / COLUMN_COUNT}%` },
});
