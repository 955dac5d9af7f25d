import { addMonths } from 'date-fns/addMonths';
import { parseISO } from 'date-fns/parseISO';
import { setDay } from 'date-fns/setDay';
import { useCalendars } from 'expo-localization';
import { createContext, useContext, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Calendar, type CalendarProps, type DateData } from 'react-native-calendars';
import { SPACING } from '../../constants/layout';
import { formatMonth, formatPattern } from '../../utils/format';
import { AppText } from '../AppText';
import { StepSwipe } from '../gestures/StepSwipe';
import { PeriodHeader } from './PeriodHeader';

/** The calendar only lays out the weeks; the cells bring the app's theme and their own spacing. */
const CALENDAR_THEME = {
  calendarBackground: 'transparent',
  weekVerticalMargin: 0,
} satisfies CalendarProps['theme'];

type DayRenderer = (day: Date) => ReactElement | null;

// The calendar takes a component type for its days, which must stay the same between renders.
const DayRendererContext = createContext<DayRenderer>(() => null);

function CalendarDay({ date }: { date?: DateData }): ReactElement {
  const renderDay = useContext(DayRendererContext);
  return <View style={styles.day}>{date && renderDay(parseISO(date.dateString))}</View>;
}

function WeekdayNames({ firstDay }: { firstDay: number }): ReactElement {
  const days = Array.from({ length: 7 }, (_, index) => setDay(0, firstDay + index));
  return (
    <View aria-hidden style={styles.weekdays}>
      {days.map((day, index) => (
        <AppText
          key={index}
          variant="badge"
          color="secondary"
          align="center"
          maxFontSizeMultiplier={1.3}
          style={styles.weekday}
        >
          {formatPattern(day, 'EEE')}
        </AppText>
      ))}
    </View>
  );
}

interface MonthGridProps {
  /** Any time in the month. */
  month: Date;
  onMonthChange: (month: Date) => void;
  onTitlePress: () => void;
  renderDay: DayRenderer;
}

export function MonthGrid({
  month,
  onMonthChange,
  onTitlePress,
  renderDay,
}: MonthGridProps): ReactElement {
  // The system counts weekdays from 1, and the calendar from 0.
  const firstDay = (useCalendars()[0].firstWeekday ?? 1) - 1;
  const stepMonth = (step: number): void => onMonthChange(addMonths(month, step));
  return (
    <View>
      <PeriodHeader
        title={formatMonth(month)}
        periodName="month"
        onStep={stepMonth}
        onTitlePress={onTitlePress}
      />
      <StepSwipe onStep={stepMonth}>
        <DayRendererContext.Provider value={renderDay}>
          <Calendar
            initialDate={formatPattern(month, 'yyyy-MM-01')}
            firstDay={firstDay}
            hideExtraDays
            customHeader={WeekdayNames}
            dayComponent={CalendarDay}
            theme={CALENDAR_THEME}
            style={styles.calendar}
          />
        </DayRendererContext.Provider>
      </StepSwipe>
    </View>
  );
}

const styles = StyleSheet.create({
  calendar: { paddingLeft: 0, paddingRight: 0 },
  day: { alignSelf: 'stretch' },
  weekdays: { flexDirection: 'row', paddingVertical: SPACING.xs },
  weekday: { flex: 1 },
});
