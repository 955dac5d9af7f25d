import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FOLDER_STYLES, KIND_STYLES } from '../../constants/itemKinds';
import { MIN_TOUCH_SIZE, SPACING } from '../../constants/layout';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { formatCount, formatNumber } from '../../utils/format';
import { AppText } from '../AppText';
import { Checkbox } from '../Checkbox';
import { Icon } from '../Icon';
import { CardSegment } from '../layout/CardSegment';
import { Touchable } from '../Touchable';
import { getFolderIcon } from './folderAppearance';
import type { FolderRowData } from './folderListRows';

const INDENT_WIDTH = 20;
/** Deeper levels share one indent, so that their names keep room on a narrow phone. */
const MAX_INDENT_LEVEL = 4;

interface FolderRowProps {
  row: FolderRowData;
  /** Makes the row a checkbox. */
  isChecked?: boolean | 'mixed';
  /** Absent for a folder that cannot be opened. */
  onPress?: () => void;
  onToggleExpanded: () => void;
}

export function FolderRow({
  row,
  isChecked,
  onPress,
  onToggleExpanded,
}: FolderRowProps): ReactElement {
  const hasLargeText = useHasLargeText();
  const { node, depth, isExpanded, isFirst, isLast } = row;
  const { folder, children } = node;
  const { tone, noun } = KIND_STYLES[FOLDER_STYLES[folder.kind].itemKind];
  // A collapsed folder's count includes its subfolders, so the visible counts sum to the total.
  const itemCount = isExpanded ? folder.itemCount : node.totalItemCount;
  const label = `${folder.name}, ${formatCount(itemCount, noun)}`;
  const contentStyle = [
    styles.content,
    { paddingLeft: SPACING.lg + Math.min(depth, MAX_INDENT_LEVEL) * INDENT_WIDTH },
    children.length === 0 && !hasLargeText && styles.withoutDisclosure,
  ];
  const content = (
    <>
      {isChecked !== undefined && <Checkbox isChecked={isChecked} />}
      <Icon name={getFolderIcon(folder)} tone={node.totalItemCount === 0 ? 'neutral' : tone} />
      <View style={[styles.text, !hasLargeText && styles.sideBySide]}>
        <AppText variant="row" numberOfLines={2} style={!hasLargeText && styles.name}>
          {folder.name}
        </AppText>
        <AppText color="secondary" style={styles.count}>
          {formatNumber(itemCount)}
        </AppText>
      </View>
    </>
  );
  return (
    <CardSegment isFirst={isFirst} isLast={isLast} style={styles.row}>
      {onPress ? (
        <Touchable
          role={isChecked === undefined ? 'button' : 'checkbox'}
          aria-label={label}
          aria-checked={isChecked}
          onPress={onPress}
          style={contentStyle}
        >
          {content}
        </Touchable>
      ) : (
        <View accessible style={contentStyle}>
          {content}
        </View>
      )}
      {children.length > 0 && (
        <Touchable
          aria-label={`Subfolders of ${folder.name}`}
          aria-expanded={isExpanded}
          onPress={onToggleExpanded}
          style={styles.disclosure}
        >
          <Icon name={isExpanded ? 'chevron-down' : 'chevron-forward'} size={18} tone="blue" />
        </Touchable>
      )}
    </CardSegment>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  content: {
    flex: 1,
    minHeight: 46,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  withoutDisclosure: { paddingRight: MIN_TOUCH_SIZE },
  text: { flex: 1 },
  sideBySide: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  name: { flex: 1 },
  count: { fontVariant: ['tabular-nums'] },
  disclosure: { width: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
});
