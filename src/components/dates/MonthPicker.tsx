import { isSameMonth } from 'date-fns/isSameMonth';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import type { DateRange } from '../../types/time';
import { formatMonth, formatPattern } from '../../utils/format';
import { Separator } from '../Card';
import { GridCell } from './GridCell';
import { YearGrid } from './YearGrid';

interface MonthPickerProps {
  /** Any time in the current month. */
  month: Date;
  span: DateRange | null;
  onSelect: (month: Date) => void;
}

/** Reaches any month of the archive in two taps: a year, then a month. */
export function MonthPicker({ month, span, onSelect }: MonthPickerProps): ReactElement {
  const [year, setYear] = useState(month.getFullYear());
  const months = Array.from({ length: 12 }, (_, index) => new Date(year, index));
  return (
    <View style={styles.picker}>
      <YearGrid span={span} selection={[year, year]} onSelect={setYear} />
      <Separator />
      <View style={styles.grid}>
        {months.map((candidate, index) => (
          <GridCell
            key={index}
            text={formatPattern(candidate, 'LLL')}
            label={formatMonth(candidate)}
            position={isSameMonth(candidate, month) ? 'only' : 'outside'}
            onPress={() => onSelect(candidate)}
            style={styles.cell}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: SPACING.sm },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { width: '25%', paddingHorizontal: SPACING.xs },
});
