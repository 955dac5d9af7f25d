import { useState, type ReactElement } from 'react';
import { useServiceContext } from '../../contexts/AppContext';
import type { ItemSelector, SelectionState } from '../../hooks/useItemSelection';
import { listMatchingKinds } from '../../services/browse/itemQueries';
import type { ServiceContext } from '../../services/serviceContext';
import { ITEM_KINDS, type ItemKind } from '../../types/model';
import type { ItemSelection } from '../../types/query';
import { ExportSelectionSheet } from '../exports/ExportSelectionSheet';
import { SelectionBar } from './SelectionBar';

interface ItemSelectionBarProps {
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

async function buildExportedSelection(
  context: ServiceContext,
  { query, isAllSelected, toggledItems }: SelectionState,
): Promise<ExportedSelection> {
  const itemIds = [...toggledItems.keys()];
  if (isAllSelected) {
    const kinds = await listMatchingKinds(context, query);
    return { selection: { type: 'query', query, excludedItemIds: itemIds }, kinds };
  }
  const selectedKinds = new Set([...toggledItems.values()].map(({ kind }) => kind));
  const kinds = ITEM_KINDS.filter((kind) => selectedKinds.has(kind));
  return { selection: { type: 'items', itemIds }, kinds };
}

/** Exports the selected items of a list. */
export function ItemSelectionBar({
  archiveId,
  selector: { state, resetSelection, endSelection },
  totalCount,
}: ItemSelectionBarProps): ReactElement | null {
  const context = useServiceContext();
  const [exported, setExported] = useState<ExportedSelection | null>(null);
  if (!state) {
    return null;
  }
  return (
    <>
      <SelectionBar
        selectedCount={countSelectedItems(state, totalCount)}
        totalCount={totalCount}
        onReset={resetSelection}
        action={{
          icon: 'share-outline',
          label: 'Export',
          onPress: async () => setExported(await buildExportedSelection(context, state)),
        }}
      />
      <ExportSelectionSheet
        archiveId={archiveId}
        selection={exported?.selection ?? null}
        kinds={exported?.kinds ?? []}
        onClose={() => setExported(null)}
        onStart={endSelection}
      />
    </>
  );
}
