import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Checkbox } from '../../components/Checkbox';
import { Touchable, type TouchableProps } from '../../components/Touchable';
import { RADIUS, SPACING } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import type { GalleryEntry } from '../../types/gallery';
import { AttachmentPreview } from './AttachmentPreview';
import { describeSizeAndDate, describeSource } from './entryText';

interface CellProps {
  entry: GalleryEntry;
  /** Undefined outside select mode. */
  isChecked: boolean | undefined;
  onPress: () => void;
}

function CellTouchable({
  entry,
  isChecked,
  ...touchableProps
}: CellProps & Pick<TouchableProps, 'style' | 'children'>): ReactElement {
  return (
    <Touchable
      {...touchableProps}
      aria-label={`${entry.fileName}, ${describeSource(entry)}, ${describeSizeAndDate(entry)}`}
      role={isChecked === undefined ? 'button' : 'checkbox'}
      aria-checked={isChecked}
    />
  );
}

export function PhotoCell(props: CellProps): ReactElement {
  const { entry, isChecked } = props;
  const theme = useTheme();
  return (
    <CellTouchable {...props} style={styles.photoCell}>
      <AttachmentPreview entry={entry} style={styles.photo} />
      {isChecked !== undefined && (
        <View style={[styles.photoCheckbox, { backgroundColor: theme.onPrimary }]}>
          <Checkbox isChecked={isChecked} isRound />
        </View>
      )}
    </CellTouchable>
  );
}

export function DocumentCell(props: CellProps): ReactElement {
  const { entry, isChecked } = props;
  const theme = useTheme();
  const lineCount = useHasLargeText() ? 2 : 1;
  const backgroundColor = isChecked ? theme.tones.blue.fill : theme.card;
  return (
    <CellTouchable
      {...props}
      style={[styles.documentCell, { backgroundColor, borderColor: theme.border }]}
    >
      <AttachmentPreview entry={entry} style={styles.thumbnail} />
      <View style={styles.text}>
        <AppText variant="row" numberOfLines={lineCount} ellipsizeMode="middle">
          {entry.fileName}
        </AppText>
        <AppText variant="caption" numberOfLines={lineCount}>
          {describeSource(entry)}
        </AppText>
        <AppText variant="caption" color="secondary">
          {describeSizeAndDate(entry)}
        </AppText>
      </View>
      {isChecked !== undefined && <Checkbox isChecked={isChecked} isRound />}
    </CellTouchable>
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
  documentCell: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  thumbnail: { width: 52, height: 52, borderRadius: RADIUS.field },
  text: { flex: 1 },
});
