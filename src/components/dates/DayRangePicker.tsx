import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';
import type { DateRange } from '../../types/time';
import { formatDate, formatPattern } from '../../utils/format';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';
import type { DayRange } from './dayRange';
import { getRangePosition, GridCell } from './GridCell';
import { MonthGrid } from './MonthGrid';
import { MonthPicker } from './MonthPicker';

/** The tallest month, so that the arrows keep their position from one month to the next. */
const CALENDAR_HEIGHT = 332;

type Bound = keyof DayRange;

const BOUND_TEXTS: Record<Bound, { label: string; emptyText: string }> = {
  first: { label: 'From', emptyText: 'Earliest' },
  last: { label: 'To', emptyText: 'Latest' },
};

/** Drops the other bound when `day` would put the two in the wrong order. */
function setBound({ first, last }: DayRange, bound: Bound, day: Date): DayRange {
  return bound === 'first'
    ? { first: day, last: last && last >= day ? last : null }
    : { first: first && first <= day ? first : null, last: day };
}

interface BoundFieldProps {
  bound: Bound;
  day: Date | null;
  isActive: boolean;
  onPress: () => void;
}

function BoundField({ bound, day, isActive, onPress }: BoundFieldProps): ReactElement {
  const theme = useTheme();
  const { label, emptyText } = BOUND_TEXTS[bound];
  const text = day ? formatDate(day) : emptyText;
  return (
    <Touchable
      role="radio"
      aria-label={`${label}, ${text}`}
      aria-checked={isActive}
      onPress={onPress}
      style={[styles.field, { borderColor: isActive ? theme.accent : theme.border }]}
    >
      <AppText variant="badge" color={isActive ? 'blue' : 'secondary'}>
        {label}
      </AppText>
      <AppText variant="row" maxFontSizeMultiplier={1.4} color={day ? 'primary' : 'secondary'}>
        {text}
      </AppText>
    </Touchable>
  );
}

interface DayRangePickerProps {
  range: DayRange;
  span: DateRange | null;
  onChange: (range: DayRange) => void;
}

export function DayRangePicker({ range, span, onChange }: DayRangePickerProps): ReactElement {
  const [activeBound, setActiveBound] = useState<Bound>('first');
  const [month, setMonth] = useState(
    () => range.first ?? range.last ?? new Date(Math.min((span?.end ?? Infinity) - 1, Date.now())),
  );
  const [isPickingMonth, setIsPickingMonth] = useState(false);

  function showMonth(nextMonth: Date): void {
    setMonth(nextMonth);
    setIsPickingMonth(false);
  }

  function selectDay(day: Date): void {
    const bound = range.first && day < range.first ? 'first' : activeBound;
    onChange(setBound(range, bound, day));
    setActiveBound('last');
  }

  function renderDay(day: Date): ReactElement {
    return (
      <GridCell
        isRound
        text={String(day.getDate())}
        label={formatPattern(day, 'EEEE, PP')}
        position={getRangePosition(
          day.getTime(),
          range.first?.getTime() ?? null,
          range.last?.getTime() ?? null,
        )}
        onPress={() => selectDay(day)}
      />
    );
  }

  return (
    <>
      <View role="radiogroup" aria-label="Date to choose" style={styles.fields}>
        {(['first', 'last'] as const).map((bound) => (
          <BoundField
            key={bound}
            bound={bound}
            day={range[bound]}
            isActive={bound === activeBound}
            onPress={() => {
              setActiveBound(bound);
              showMonth(range[bound] ?? month);
            }}
          />
        ))}
      </View>
      <View style={styles.calendar}>
        {isPickingMonth ? (
          <MonthPicker month={month} span={span} onSelect={showMonth} />
        ) : (
          <MonthGrid
            month={month}
            onMonthChange={setMonth}
            onTitlePress={() => setIsPickingMonth(true)}
            renderDay={renderDay}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', gap: SPACING.sm },
  field: {
    flex: 1,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderWidth: 1.5,
    borderRadius: RADIUS.field,
  },
  calendar: { minHeight: CALENDAR_HEIGHT },
});
