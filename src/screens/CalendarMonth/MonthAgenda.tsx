import { FlashList } from '@shopify/flash-list';
import { isSameMonth } from 'date-fns/isSameMonth';
import { setDate } from 'date-fns/setDate';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { buildDayNumber } from '../../calendar/localDays';
import { AppText } from '../../components/AppText';
import { MonthGrid } from '../../components/dates/MonthGrid';
import { MonthPicker } from '../../components/dates/MonthPicker';
import { Screen } from '../../components/Screen';
import { Sheet } from '../../components/Sheet';
import { SPACING } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import { useAppNavigation } from '../../navigation/routes';
import {
  type CalendarScope,
  getCalendarMonth,
  getCalendarSpan,
  listCalendars,
  sortAgenda,
} from '../../services/calendar/calendarQueries';
import { formatCount, formatPattern } from '../../utils/format';
import { AgendaRow } from './AgendaRow';
import { CalendarDayCell } from './CalendarDayCell';
import { EmptyAgenda } from './EmptyAgenda';

interface MonthAgendaProps {
  scope: CalendarScope;
  initialDate: Date;
}

export function MonthAgenda({ scope, initialDate }: MonthAgendaProps): ReactElement {
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  const navigation = useAppNavigation();
  const [selection, setSelection] = useState({ date: initialDate, isChosen: true });
  const [isPickingMonth, setIsPickingMonth] = useState(false);
  const [year, month] = [selection.date.getFullYear(), selection.date.getMonth() + 1];
  const calendars = useServiceQuery(listCalendars, [scope]).filter(
    ({ itemCount }) => itemCount > 0,
  );
  const span = useServiceQuery(getCalendarSpan, [scope]);
  const { days, occurrenceCount } = useServiceQuery(getCalendarMonth, [scope, year, month]);

  // Until a day is chosen, a month shows its first day that has events.
  const firstBusyIndex = Math.max(
    days.findIndex((entries) => entries.length > 0),
    0,
  );
  const date = selection.isChosen ? selection.date : setDate(selection.date, firstBusyIndex + 1);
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

  const header = (
    <>
      <View style={styles.month}>
        <MonthGrid
          month={date}
          onMonthChange={selectMonth}
          onTitlePress={() => setIsPickingMonth(true)}
          renderDay={renderDay}
        />
      </View>
      <AppText
        role="heading"
        variant="badge"
        color="neutral"
        style={[styles.dayHeading, { backgroundColor: theme.controlFill }]}
      >
        {formatPattern(date, 'EEEE, PP')}
      </AppText>
    </>
  );

  return (
    <Screen
      title={calendars.length === 1 ? calendars[0]!.name : 'All calendars'}
      subtitle={`${occurrenceCount === 0 ? 'No events' : formatCount(occurrenceCount, 'event')} in ${formatPattern(date, 'LLLL')}`}
      isScrollable={false}
    >
      <FlashList
        data={sortAgenda(days[date.getDate() - 1]!)}
        keyExtractor={({ event, times }) => `${event.itemId}/${times.start}`}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingBottom: insets.bottom }}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <EmptyAgenda
            scope={scope}
            date={date}
            isMonthEmpty={occurrenceCount === 0}
            onSelectDate={selectDate}
          />
        }
        renderItem={({ item: entry }) => (
          <AgendaRow
            entry={entry}
            day={buildDayNumber(year, month, date.getDate())}
            calendarName={
              calendars.length > 1
                ? calendars.find(({ id }) => id === entry.event.folderId)?.name
                : undefined
            }
            onPress={() =>
              navigation.navigate('ItemViewer', {
                itemId: entry.event.itemId,
                occurrenceStart: entry.times.start,
              })
            }
          />
        )}
      />
      <Sheet
        isVisible={isPickingMonth}
        title="Go to month"
        onClose={() => setIsPickingMonth(false)}
      >
        <MonthPicker month={date} span={span} onSelect={selectMonth} />
      </Sheet>
    </Screen>
  );
}

const styles = StyleSheet.create({
  month: { paddingHorizontal: SPACING.sm, paddingBottom: SPACING.sm },
  dayHeading: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
