import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import type { DateRange } from '../../types/time';
import { Button } from '../Button';
import { Pill, PillBar } from '../Pill';
import { SegmentedControl } from '../SegmentedControl';
import { Sheet } from '../Sheet';
import { listDatePresets } from './datePresets';
import { convertToDateRange, convertToDayRange, findWholeYears } from './dayRange';
import { DayRangePicker } from './DayRangePicker';
import { describeDateRange } from './describeDateRange';
import { YearRangePicker } from './YearRangePicker';

const UNITS = [
  { value: 'years', label: 'Whole years' },
  { value: 'days', label: 'Exact days' },
] as const;

/** In a shorter window, the month takes the space of the title and the presets. */
const MIN_TALL_WINDOW_HEIGHT = 720;

interface DateRangeSheetProps {
  isVisible: boolean;
  /** Null means any time. */
  value: DateRange | null;
  onChange: (value: DateRange | null) => void;
  onClose: () => void;
  /** The dates that the archive holds, which decide the presets and the years that are shown. */
  span?: DateRange | null;
}

function isSameRange(left: DateRange | null, right: DateRange | null): boolean {
  return left?.start === right?.start && left?.end === right?.end;
}

function OpenDateRangeSheet({
  value,
  onChange,
  onClose,
  span = null,
}: DateRangeSheetProps): ReactElement {
  const [presets] = useState(() => listDatePresets(Date.now(), span));
  const [days, setDays] = useState(() => convertToDayRange(value));
  const isPreset = presets.some((preset) => isSameRange(preset.range, value));
  const [unit, setUnit] = useState<'years' | 'days'>(
    isPreset || findWholeYears(days) ? 'years' : 'days',
  );
  const range = convertToDateRange(days);
  const isCompact = useWindowDimensions().height < MIN_TALL_WINDOW_HEIGHT && unit === 'days';
  const Picker = unit === 'years' ? YearRangePicker : DayRangePicker;

  function applyRange(nextRange: DateRange | null): void {
    onChange(nextRange);
    onClose();
  }

  return (
    <Sheet
      isVisible
      title="Dates"
      isTitleHidden={isCompact}
      onClose={onClose}
      footer={
        <Button
          label={range ? `Apply: ${describeDateRange(range)}` : 'Done'}
          onPress={() => applyRange(range)}
        />
      }
    >
      {!isCompact && (
        <View role="radiogroup" aria-label="Presets" style={styles.presets}>
          <PillBar>
            {presets.map((preset) => (
              <Pill
                key={preset.label}
                label={preset.label}
                isSelected={isSameRange(preset.range, range)}
                onPress={() => applyRange(preset.range)}
              />
            ))}
          </PillBar>
        </View>
      )}
      <SegmentedControl label="Choose by" options={UNITS} value={unit} onChange={setUnit} />
      <Picker range={days} span={span} onChange={setDays} />
    </Sheet>
  );
}

/** A preset applies at once. Years and days are a draft, which closing the sheet discards. */
export function DateRangeSheet(props: DateRangeSheetProps): ReactElement | null {
  return props.isVisible ? <OpenDateRangeSheet {...props} /> : null;
}

const styles = StyleSheet.create({
  presets: { marginHorizontal: -SPACING.lg, marginBottom: -SPACING.xs },
});
