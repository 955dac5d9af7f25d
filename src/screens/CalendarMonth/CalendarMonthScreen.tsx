import { useState, type ReactElement } from 'react';
import { Screen } from '../../components/Screen';
import { StateView } from '../../components/StateView';
import { convertDayToDate } from '../../formats/description/timeText';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import type { ScreenProps } from '../../navigation/routes';
import { findNearestEventDay } from '../../services/calendar/calendarQueries';
import { MonthAgenda } from './MonthAgenda';

/** Opens at the event closest to today, because an archive often ends years ago. */
export function CalendarMonthScreen({
  route,
  navigation,
}: ScreenProps<'CalendarMonth'>): ReactElement {
  const [openedAt] = useState(Date.now);
  const initialDay = useServiceQuery(findNearestEventDay, [route.params, openedAt]);
  if (initialDay === null) {
    return (
      <Screen title="Calendar" isScrollable={false}>
        <StateView
          icon="calendar"
          tone="amber"
          title="No events here"
          message="No event could be read. Export from Outlook again, with Calendar selected."
          action={{ label: 'Go back', onPress: () => navigation.goBack() }}
        />
      </Screen>
    );
  }
  return <MonthAgenda scope={route.params} initialDate={convertDayToDate(initialDay)} />;
}
