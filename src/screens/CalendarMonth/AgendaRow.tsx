import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DayNumber } from '../../calendar/localDays';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { SPACING } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';
import { getItemTitle } from '../../formats/description/itemTitle';
import type { AgendaEntry } from '../../services/calendar/calendarQueries';
import { formatTime } from '../../utils/format';

interface AgendaRowProps {
  entry: AgendaEntry;
  day: DayNumber;
  /** Shown when the agenda mixes calendars. */
  calendarName: string | undefined;
  /** Marks the event in the reading pane. */
  isCurrent: boolean;
  onPress: () => void;
}

/** Returns the one or two lines that say which part of `day` the entry takes. */
function listTimeLines({ times, firstDay, lastDay }: AgendaEntry, day: DayNumber): string[] {
  if (times.allDayDates || (day > firstDay && day < lastDay)) {
    return firstDay === lastDay
      ? ['All day']
      : ['All day', `${day - firstDay + 1} of ${lastDay - firstDay + 1}`];
  }
  if (day > firstDay) {
    return ['Until', formatTime(times.end)];
  }
  if (day < lastDay) {
    return ['From', formatTime(times.start)];
  }
  return times.end > times.start
    ? [formatTime(times.start), formatTime(times.end)]
    : [formatTime(times.start)];
}

export function AgendaRow({
  entry,
  day,
  calendarName,
  isCurrent,
  onPress,
}: AgendaRowProps): ReactElement {
  const theme = useTheme();
  const { subject, location, isInSeries } = entry.event;
  const title = getItemTitle('event', subject);
  const caption = [location, calendarName].filter(Boolean).join(' · ');
  const timeLines = listTimeLines(entry, day);
  return (
    <Touchable
      aria-label={[title, ...timeLines, caption, isInSeries && 'repeats']
        .filter(Boolean)
        .join(', ')}
      onPress={onPress}
      style={[
        styles.row,
        {
          backgroundColor: isCurrent ? theme.tones.blue.fill : theme.card,
          borderColor: theme.border,
        },
      ]}
    >
      <View style={styles.times}>
        <AppText variant="label">{timeLines[0]}</AppText>
        {timeLines.length > 1 && (
          <AppText variant="caption" color="secondary">
            {timeLines[1]}
          </AppText>
        )}
      </View>
      <View style={[styles.bar, { backgroundColor: theme.tones.amber.icon }]} />
      <View style={styles.text}>
        <AppText variant="row" numberOfLines={2}>
          {title}
        </AppText>
        {caption !== '' && (
          <AppText variant="caption" color="secondary" numberOfLines={1}>
            {caption}
          </AppText>
        )}
      </View>
      {isInSeries && <Icon name="repeat" size={18} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm + 2,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  times: { minWidth: 68 },
  bar: { width: 4, alignSelf: 'stretch', borderRadius: 2 },
  text: { flex: 1 },
});
