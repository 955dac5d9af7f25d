import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { SPACING } from '../../constants/layout';
import { convertDayToDate } from '../../formats/description/timeText';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import { type CalendarScope, findNearestEventDay } from '../../services/calendar/calendarQueries';
import { formatMonth } from '../../utils/format';

interface EmptyAgendaProps {
  scope: CalendarScope;
  date: Date;
  isMonthEmpty: boolean;
  onSelectDate: (date: Date) => void;
}

export function EmptyAgenda({
  scope,
  date,
  isMonthEmpty,
  onSelectDate,
}: EmptyAgendaProps): ReactElement {
  const nearestDay = useServiceQuery(findNearestEventDay, [scope, date.getTime()]);
  const nearestDate = isMonthEmpty && nearestDay !== null ? convertDayToDate(nearestDay) : null;
  return (
    <View style={styles.content}>
      <AppText color="secondary" align="center">
        {isMonthEmpty ? 'No events this month.' : 'No events on this day.'}
      </AppText>
      {nearestDate && (
        <Button
          variant="text"
          label={`Go to ${formatMonth(nearestDate)}`}
          onPress={() => onSelectDate(nearestDate)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', gap: SPACING.xs, padding: SPACING.xl },
});
