import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { KIND_STYLES } from '../../constants/itemKinds';
import { RADIUS } from '../../constants/layout';
import { DISPLAY_FONT } from '../../constants/typography';
import { useTheme } from '../../contexts/ThemeContext';
import type { ListEntry } from '../../types/query';
import { formatPattern } from '../../utils/format';
import { AppText } from '../AppText';
import { Avatar } from '../Avatar';
import { IconTile } from '../IconTile';
import { getDisplayDate } from './rowText';

interface RowLeadingProps {
  entry: ListEntry;
  avatarName: string;
}

/** An avatar for a mail or contact, a date tile for an event, and an icon for the rest. */
export function RowLeading({ entry, avatarName }: RowLeadingProps): ReactElement {
  const { tones } = useTheme();
  const { kind, errorCode } = entry.item;
  const { icon, tone } = KIND_STYLES[kind];
  const eventDate = kind === 'event' && getDisplayDate(entry);

  if (errorCode) {
    return <IconTile icon="warning" tone="red" />;
  }
  if (eventDate) {
    return (
      <View style={[styles.leaf, { backgroundColor: tones[tone].fill }]}>
        <AppText variant="badge" color={tone} allowFontScaling={false} style={styles.weekday}>
          {formatPattern(eventDate, 'EEE')}
        </AppText>
        <AppText allowFontScaling={false} style={styles.day}>
          {eventDate.getDate()}
        </AppText>
      </View>
    );
  }
  return kind === 'mail' || kind === 'contact' ? (
    <Avatar name={avatarName} />
  ) : (
    <IconTile icon={icon} tone={tone} />
  );
}

const styles = StyleSheet.create({
  leaf: {
    width: 40,
    height: 40,
    borderRadius: RADIUS.field,
    alignItems: 'center',
    justifyContent: 'center',
  },
  weekday: { fontSize: 10, lineHeight: 12, textTransform: 'uppercase' },
  day: { fontFamily: DISPLAY_FONT, fontSize: 17, lineHeight: 19 },
});
