import { isSameMonth } from 'date-fns/isSameMonth';
import { setDate } from 'date-fns/setDate';
import { useMemo, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { MonthGrid } from '../../components/dates/MonthGrid';
import { MonthPicker } from '../../components/dates/MonthPicker';
import { SplitView } from '../../components/reader/SplitView';
import { useReadingPane } from '../../components/reader/useReadingPane';
import { Screen } from '../../components/Screen';
import { Sheet } from '../../components/Sheet';
import { SPACING } from '../../constants/layout';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import {
  type CalendarScope,
  getCalendarMonth,
  getCalendarSpan,
  listCalendars,
  sortAgenda,
} from '../../services/calendar/calendarQueries';
import { formatCount, formatPattern } from '../../utils/format';
import { CalendarDayCell } from './CalendarDayCell';
import { DayAgenda } from './DayAgenda';
import { EmptyAgenda } from './EmptyAgenda';

interface MonthAgendaProps {
  scope: CalendarScope;
  initialDate: Date;
}

export function MonthAgenda({ scope, initialDate }: MonthAgendaProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const [selection, setSelection] = useState({ date: initialDate, isChosen: true });
  const [isPickingMonth, setIsPickingMonth] = useState(false);
  const [year, month] = [selection.date.getFullYear(), selection.date.getMonth() + 1];
  const calendars = useServiceQuery(listCalendars, [scope]).filter(
    ({ itemCount }) => itemCount > 0,
  );
  const span = useServiceQuery(getCalendarSpan, [scope]);
  const { days, occurrenceCount } = useServiceQuery(getCalendarMonth, [scope, year, month]);

  // Until a day is chosen, a month shows its first day that has events.
  const firstEventDayIndex = Math.max(
    days.findIndex((entries) => entries.length > 0),
    0,
  );
  const date = selection.isChosen
    ? selection.date
    : setDate(selection.date, firstEventDayIndex + 1);
  const dayEntries = days[date.getDate() - 1]!;
  const entries = useMemo(() => sortAgenda(dayEntries), [dayEntries]);
  const listedItems = useMemo(
    () =>
      entries.map(({ event, times }) => ({ itemId: event.itemId, occurrenceStart: times.start })),
    [entries],
  );
  const pane = useReadingPane(listedItems);
  const isSideBySide = width > height && !pane.isVisible;
  const selectDate = (nextDate: Date): void => setSelection({ date: nextDate, isChosen: true });

  function selectMonth(nextMonth: Date): void {
    setSelection({ date: nextMonth, isChosen: false });
    setIsPickingMonth(false);
  }

  function renderDay(day: Date): ReactElement {
    return (
      <CalendarDayCell
        day={day}
        eventCount={isSameMonth(day, date) ? days[day.getDate() - 1]!.length : 0}
        isSelected={day.getDate() === date.getDate()}
        onPress={() => selectDate(day)}
      />
    );
  }

  const monthGrid = (
    <View style={styles.month}>
      <MonthGrid
        month={date}
        onMonthChange={selectMonth}
        onTitlePress={() => setIsPickingMonth(true)}
        renderDay={renderDay}
      />
    </View>
  );

  return (
    <SplitView pane={pane}>
      <Screen
        title={calendars.length === 1 ? calendars[0]!.name : 'All calendars'}
        subtitle={`${occurrenceCount === 0 ? 'No events' : formatCount(occurrenceCount, 'event')} in ${formatPattern(date, 'LLLL')}`}
        isScrollable={false}
      >
        <View style={styles.columns}>
          {isSideBySide && <ScrollView style={styles.column}>{monthGrid}</ScrollView>}
          <View style={styles.column}>
            <DayAgenda
              date={date}
              entries={entries}
              calendars={calendars}
              pane={pane}
              header={!isSideBySide && monthGrid}
              emptyState={
                <EmptyAgenda
                  scope={scope}
                  date={date}
                  isMonthEmpty={occurrenceCount === 0}
                  onSelectDate={selectDate}
                />
              }
            />
          </View>
        </View>
        <Sheet
          isVisible={isPickingMonth}
          title="Go to month"
          onClose={() => setIsPickingMonth(false)}
        >
          <MonthPicker month={date} span={span} onSelect={selectMonth} />
        </Sheet>
      </Screen>
    </SplitView>
  );
}

const styles = StyleSheet.create({
  month: { paddingHorizontal: SPACING.sm, paddingBottom: SPACING.sm },
  columns: { flex: 1, flexDirection: 'row' },
  column: { flex: 1 },
});
