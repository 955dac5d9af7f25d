import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Separator } from '../../components/Card';
import { Checkbox } from '../../components/Checkbox';
import { Row } from '../../components/Row';
import { Touchable } from '../../components/Touchable';
import { RADIUS, SPACING } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';
import type { GalleryEntry } from '../../types/gallery';
import { formatBytes, formatDate } from '../../utils/format';
import { AttachmentPreview } from './AttachmentPreview';

interface CellProps {
  entry: GalleryEntry;
  /** Undefined outside select mode. */
  isChecked: boolean | undefined;
  onPress: () => void;
}

export function describeEntry({ size, itemDate }: GalleryEntry): string {
  return itemDate === null ? formatBytes(size) : `${formatBytes(size)} · ${formatDate(itemDate)}`;
}

export function PhotoCell({ entry, isChecked, onPress }: CellProps): ReactElement {
  const theme = useTheme();
  return (
    <Touchable
      aria-label={`${entry.fileName}, ${describeEntry(entry)}`}
      role={isChecked === undefined ? 'button' : 'checkbox'}
      aria-checked={isChecked}
      onPress={onPress}
      style={styles.photoCell}
    >
      <AttachmentPreview entry={entry} style={styles.photo} />
      {isChecked !== undefined && (
        <View style={[styles.photoCheckbox, { backgroundColor: theme.onPrimary }]}>
          <Checkbox isChecked={isChecked} isRound />
        </View>
      )}
    </Touchable>
  );
}

export function DocumentCell({ entry, isChecked, onPress }: CellProps): ReactElement {
  return (
    <View style={{ backgroundColor: useTheme().card }}>
      <Row
        title={entry.fileName}
        titleLineCount={1}
        caption={describeEntry(entry)}
        leading={<AttachmentPreview entry={entry} style={styles.thumbnail} />}
        trailing={isChecked === undefined ? undefined : <Checkbox isChecked={isChecked} isRound />}
        role={isChecked === undefined ? 'button' : 'checkbox'}
        aria-checked={isChecked}
        onPress={onPress}
      />
      <Separator />
    </View>
  );
}

const styles = StyleSheet.create({
  photoCell: { padding: 1 },
  photo: { aspectRatio: 1 },
  photoCheckbox: {
    position: 'absolute',
    right: SPACING.sm,
    bottom: SPACING.sm,
    padding: 1,
    borderRadius: RADIUS.pill,
  },
  thumbnail: { width: 44, height: 44, borderRadius: RADIUS.field },
});
