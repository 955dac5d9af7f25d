import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import { useServiceContext } from '../../contexts/AppContext';
import type { ItemSelector, SelectionState } from '../../hooks/useItemSelection';
import { listMatchingKinds } from '../../services/browse/itemQueries';
import { ITEM_KINDS, type ItemKind } from '../../types/model';
import type { ItemSelection } from '../../types/query';
import { formatNumber } from '../../utils/format';
import { Button } from '../Button';
import { ExportSelectionSheet } from '../exports/ExportSelectionSheet';

interface SelectionBarProps {
  archiveId: number;
  selector: ItemSelector;
  /** The number of items in the list; null until they are counted. */
  totalCount: number | null;
}

interface ExportedSelection {
  selection: ItemSelection;
  kinds: ItemKind[];
}

function countSelectedItems(state: SelectionState, totalCount: number | null): number | null {
  if (!state.isAllSelected) {
    return state.toggledItems.size;
  }
  return totalCount === null ? null : totalCount - state.toggledItems.size;
}

/** The footer of a list in select mode. */
export function SelectionBar({
  archiveId,
  selector: { state, resetSelection, endSelection },
  totalCount,
}: SelectionBarProps): ReactElement | null {
  const context = useServiceContext();
  const [exported, setExported] = useState<ExportedSelection | null>(null);
  if (!state) {
    return null;
  }
  const selectedCount = countSelectedItems(state, totalCount);
  const isEverythingSelected = selectedCount === totalCount;

  async function describeSelection({
    query,
    isAllSelected,
    toggledItems,
  }: SelectionState): Promise<ExportedSelection> {
    const itemIds = [...toggledItems.keys()];
    if (isAllSelected) {
      const kinds = await listMatchingKinds(context, query);
      return { selection: { type: 'query', query, excludedItemIds: itemIds }, kinds };
    }
    const selectedKinds = new Set([...toggledItems.values()].map(({ kind }) => kind));
    const kinds = ITEM_KINDS.filter((kind) => selectedKinds.has(kind));
    return { selection: { type: 'items', itemIds }, kinds };
  }

  return (
    <View style={styles.bar}>
      <Button
        variant="text"
        label={isEverythingSelected ? 'Select none' : 'Select all'}
        onPress={() => resetSelection(!isEverythingSelected)}
        style={styles.selectAll}
      />
      <Button
        icon="share-outline"
        label={selectedCount ? `Export ${formatNumber(selectedCount)}` : 'Export'}
        isDisabled={selectedCount === 0}
        onPress={async () => setExported(await describeSelection(state))}
        style={styles.export}
      />
      <ExportSelectionSheet
        archiveId={archiveId}
        selection={exported?.selection ?? null}
        kinds={exported?.kinds ?? []}
        onClose={() => setExported(null)}
        onStart={endSelection}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: SPACING.md },
  selectAll: { flex: 2 },
  export: { flex: 3 },
});
