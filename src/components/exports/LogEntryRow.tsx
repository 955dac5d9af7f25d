import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { KIND_STYLES } from '../../constants/itemKinds';
import { SPACING } from '../../constants/layout';
import { getEntryReason, getEntryTitle } from '../../services/export/jobMessages';
import type { StoredJobLogEntry } from '../../types/job';
import { formatDateTime } from '../../utils/format';
import { AppText } from '../AppText';
import { IconTile } from '../IconTile';

/** Names a skipped item or a warning by subject, date and folder, and gives the reason. */
export function LogEntryRow({ entry, folderPath }: Omit<StoredJobLogEntry, 'id'>): ReactElement {
  const { icon, tone } = KIND_STYLES[entry.itemKind];
  const origin = entry.date === null ? folderPath : `${formatDateTime(entry.date)} · ${folderPath}`;
  return (
    <View accessible style={styles.row}>
      <IconTile icon={icon} tone={tone} size={32} />
      <View style={styles.text}>
        <AppText variant="row" numberOfLines={2}>
          {getEntryTitle(entry)}
        </AppText>
        <AppText variant="caption" color="secondary">
          {origin}
        </AppText>
        <AppText variant="caption" color={entry.severity === 'skipped' ? 'red' : 'amber'}>
          {getEntryReason(entry)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  text: { flex: 1, gap: 2 },
});
