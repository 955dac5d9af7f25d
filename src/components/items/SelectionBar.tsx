import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '../../constants/itemKinds';
import { SPACING } from '../../constants/layout';
import type { PressHandler } from '../../hooks/useAsyncPress';
import { formatNumber } from '../../utils/format';
import { Button } from '../Button';

interface SelectionBarProps {
  /** Both counts are null while all rows are selected and not yet counted. */
  selectedCount: number | null;
  totalCount: number | null;
  /** Selects everything or nothing. */
  onReset: (isAllSelected: boolean) => void;
  /** `selectedCount` is appended to its label. */
  action: { icon: IconName; label: string; onPress: PressHandler };
}

/** The footer of a list in select mode. */
export function SelectionBar({
  selectedCount,
  totalCount,
  onReset,
  action,
}: SelectionBarProps): ReactElement {
  const isAllSelected = selectedCount === totalCount;
  return (
    <View style={styles.bar}>
      <Button
        variant="text"
        label={isAllSelected ? 'Select none' : 'Select all'}
        onPress={() => onReset(!isAllSelected)}
        style={styles.selectAll}
      />
      <Button
        {...action}
        label={selectedCount ? `${action.label} ${formatNumber(selectedCount)}` : action.label}
        isDisabled={selectedCount === 0}
        style={styles.action}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: SPACING.md },
  selectAll: { flex: 2 },
  action: { flex: 3 },
});
