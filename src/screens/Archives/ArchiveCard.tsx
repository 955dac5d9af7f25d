import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { Touchable } from '../../components/Touchable';
import { KIND_STYLES } from '../../constants/itemKinds';
import { SPACING } from '../../constants/layout';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import { getIndexProgress } from '../../services/search/indexing';
import { ITEM_KINDS, type Archive } from '../../types/model';
import { formatBytes, formatCount, formatDate, formatNumber } from '../../utils/format';
import { describeIndexState, IndexStatus } from './IndexStatus';

const INCOMPLETE_TEXT = 'Incomplete: items may be missing';

const ACCESSIBILITY_ACTIONS = [
  { name: 'rename', label: 'Rename' },
  { name: 'delete', label: 'Delete' },
];

interface ArchiveCardProps {
  archive: Archive;
  onPress: () => void;
  onLongPress: () => void;
  onRename: () => void;
  onDelete: () => void;
}

export function ArchiveCard({
  archive,
  onPress,
  onLongPress,
  onRename,
  onDelete,
}: ArchiveCardProps): ReactElement {
  const indexProgress = useServiceQuery(getIndexProgress, [archive.id], ['archives', 'index']);
  const caption = `${formatBytes(archive.sourceSize)} · Added ${formatDate(archive.importedAt)}`;
  const label = [
    archive.displayName,
    caption,
    ...ITEM_KINDS.map((kind) => formatCount(archive.counts[kind], KIND_STYLES[kind].noun)),
    ...(archive.isIncomplete ? [INCOMPLETE_TEXT] : []),
    describeIndexState(indexProgress),
  ].join(', ');
  return (
    <Touchable
      aria-label={label}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        nativeEvent.actionName === 'delete' ? onDelete() : onRename()
      }
      onPress={onPress}
      onLongPress={onLongPress}
      style={styles.card}
    >
      <View style={styles.heading}>
        <IconTile icon="archive" size={44} />
        <View style={styles.flexible}>
          <AppText variant="strong" numberOfLines={2}>
            {archive.displayName}
          </AppText>
          <AppText variant="caption" color="secondary">
            {caption}
          </AppText>
        </View>
        <View style={styles.chevron}>
          <Icon name="chevron-forward" size={18} />
        </View>
      </View>
      <View style={styles.counts}>
        {ITEM_KINDS.map((kind) => (
          <View key={kind} style={styles.iconLine}>
            <Icon
              name={KIND_STYLES[kind].icon}
              tone={archive.counts[kind] > 0 ? KIND_STYLES[kind].tone : 'neutral'}
              size={15}
            />
            <AppText variant="label">{formatNumber(archive.counts[kind])}</AppText>
          </View>
        ))}
      </View>
      {archive.isIncomplete && (
        <View style={styles.iconLine}>
          <Icon name="warning" tone="amber" size={15} />
          <AppText variant="caption" color="amber" style={styles.flexible}>
            {INCOMPLETE_TEXT}
          </AppText>
        </View>
      )}
      <IndexStatus progress={indexProgress} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  // The caption needs this width to fit one line at 320 points.
  chevron: { marginLeft: -SPACING.md, marginRight: -SPACING.xs },
  flexible: { flex: 1 },
  counts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.lg, paddingTop: SPACING.xs },
  iconLine: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
