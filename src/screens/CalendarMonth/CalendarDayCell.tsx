import { isToday } from 'date-fns/isToday';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GridCell } from '../../components/dates/GridCell';
import { useTheme } from '../../contexts/ThemeContext';
import { formatCount, formatPattern } from '../../utils/format';

const DOT_SIZE = 4;
const MAX_DOT_COUNT = 3;

interface CalendarDayCellProps {
  day: Date;
  eventCount: number;
  isSelected: boolean;
  onPress: () => void;
}

export function CalendarDayCell({
  day,
  eventCount,
  isSelected,
  onPress,
}: CalendarDayCellProps): ReactElement {
  const theme = useTheme();
  const dotStyle = [
    styles.dot,
    { backgroundColor: isSelected ? theme.onPrimary : theme.tones.amber.icon },
  ];
  const plainColor = eventCount > 0 ? 'primary' : 'secondary';
  return (
    <GridCell
      isRound
      text={String(day.getDate())}
      label={`${formatPattern(day, 'EEEE, PP')}, ${eventCount === 0 ? 'no events' : formatCount(eventCount, 'event')}`}
      position={isSelected ? 'only' : 'outside'}
      color={isToday(day) ? 'blue' : plainColor}
      onPress={onPress}
    >
      <View style={styles.dots}>
        {Array.from({ length: Math.min(eventCount, MAX_DOT_COUNT) }, (_, index) => (
          <View key={index} style={dotStyle} />
        ))}
      </View>
    </GridCell>
  );
}

const styles = StyleSheet.create({
  dots: { position: 'absolute', bottom: 7, alignSelf: 'center', flexDirection: 'row', gap: 2 },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: DOT_SIZE / 2 },
});
