import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { KIND_STYLES, type IconName } from '../../constants/itemKinds';
import { SPACING } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import type { ListEntry, SearchTerm } from '../../types/query';
import { formatDate } from '../../utils/format';
import { AppText } from '../AppText';
import { Checkbox } from '../Checkbox';
import { Icon } from '../Icon';
import { Touchable, type TouchableProps } from '../Touchable';
import { HighlightedText } from './HighlightedText';
import { RowLeading } from './RowLeading';
import { getDisplayDate, getRowText, type RowLayout } from './rowText';

export interface ItemRowProps extends Pick<
  TouchableProps,
  'onPress' | 'onLongPress' | 'accessibilityActions' | 'onAccessibilityAction'
> {
  entry: ListEntry;
  layout?: RowLayout;
  /** The search terms to highlight. */
  terms?: SearchTerm[];
  /** The item's folder or archive, for a list that mixes several. */
  location?: string;
  /** Makes the row a checkbox. Absent outside select mode. */
  isChecked?: boolean;
  /** Marks the item in the reading pane, or the one that the user came from. */
  isCurrent?: boolean;
}

interface Marker {
  icon: IconName;
  tone: 'amber' | 'neutral';
  label: string;
}

function listMarkers({ item, event }: ListEntry): Marker[] {
  const markers: (Marker | false | undefined)[] = [
    item.isFlagged && { icon: 'flag', tone: 'amber', label: 'flagged' },
    event?.isRecurring && { icon: 'repeat', tone: 'neutral', label: 'repeats' },
    item.hasAttachments && { icon: 'attach', tone: 'neutral', label: 'has attachments' },
  ];
  return markers.filter((marker) => typeof marker === 'object');
}

export function ItemRow({
  entry,
  layout = 'standard',
  terms = [],
  location,
  isChecked,
  isCurrent = false,
  ...touchableProps
}: ItemRowProps): ReactElement {
  const theme = useTheme();
  const hasLargeText = useHasLargeText();
  const { title, subtitle, preview, date, avatarName } = getRowText(entry, layout);
  const { kind, isRead } = entry.item;
  const isUnread = kind === 'mail' && !isRead;
  const hasSubject = kind === 'mail' && layout !== 'conversation';
  const markers = listMarkers(entry);
  const displayDate = getDisplayDate(entry);
  const lineCount = hasLargeText ? 2 : 1;
  const isDateStacked = hasLargeText && date !== '';
  const label = [
    isUnread && 'Unread',
    title,
    subtitle,
    kind !== 'mail' && KIND_STYLES[kind].noun,
    displayDate && formatDate(displayDate),
    ...markers.map((marker) => marker.label),
    location && `in ${location}`,
    preview,
  ];

  return (
    <Touchable
      {...touchableProps}
      role={isChecked === undefined ? 'button' : 'checkbox'}
      aria-checked={isChecked}
      aria-label={label.filter(Boolean).join(', ')}
      style={[
        styles.row,
        {
          backgroundColor: isChecked || isCurrent ? theme.tones.blue.fill : theme.card,
          borderColor: theme.border,
        },
      ]}
    >
      {isUnread && <View style={[styles.unreadDot, { backgroundColor: theme.accent }]} />}
      {isChecked === undefined ? (
        <RowLeading entry={entry} avatarName={avatarName} />
      ) : (
        <View style={styles.checkbox}>
          <Checkbox isChecked={isChecked} isRound />
        </View>
      )}
      <View style={styles.text}>
        <View style={!isDateStacked && styles.line}>
          <AppText
            variant="row"
            numberOfLines={lineCount}
            style={[!isDateStacked && styles.fill, isUnread && styles.unreadTitle]}
          >
            <HighlightedText text={title} terms={terms} />
          </AppText>
          <View style={styles.markers}>
            {markers.map(({ icon, tone }) => (
              <Icon key={icon} name={icon} tone={tone} size={15} />
            ))}
            <AppText variant="caption" color="secondary">
              {date}
            </AppText>
          </View>
        </View>
        {subtitle !== '' && (
          <AppText
            variant={hasSubject ? 'body' : 'caption'}
            color={layout === 'conversation' ? 'secondary' : 'primary'}
            numberOfLines={lineCount}
            style={isUnread && hasSubject && styles.unreadSubject}
          >
            <HighlightedText text={subtitle} terms={terms} />
          </AppText>
        )}
        {preview !== '' && (
          <AppText
            variant={layout === 'conversation' ? 'body' : 'caption'}
            color={layout === 'conversation' ? 'primary' : 'secondary'}
            numberOfLines={layout === 'conversation' ? 3 : lineCount}
            style={layout === 'conversation' && styles.message}
          >
            <HighlightedText text={preview} terms={terms} />
          </AppText>
        )}
        {Boolean(location) && (
          <View style={[styles.markers, styles.location]}>
            <Icon name="folder-outline" size={12} />
            <AppText variant="caption" color="secondary" numberOfLines={1} style={styles.fill}>
              {location}
            </AppText>
          </View>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  unreadDot: { position: 'absolute', left: 4, top: 26, width: 8, height: 8, borderRadius: 4 },
  checkbox: { width: 40, height: 40, alignItems: 'center', justifyContent: 'center' },
  text: { flex: 1, minHeight: 40, justifyContent: 'center' },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  fill: { flex: 1 },
  markers: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  message: { marginVertical: SPACING.xs },
  location: { marginTop: 2 },
  unreadTitle: { fontWeight: '700' },
  unreadSubject: { fontWeight: '600' },
});
