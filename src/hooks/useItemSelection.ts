import { useCallback, useState } from 'react';
import type { Item } from '../types/model';
import type { ItemQuery } from '../types/query';
import { playSelectionHaptic } from './feedback';
import { useBackAction } from './useBackAction';

export interface SelectionState {
  query: ItemQuery;
  isAllSelected: boolean;
  /** The selected items or, when `isAllSelected`, the excluded ones. */
  toggledItems: ReadonlyMap<number, Item>;
}

export interface ItemSelector {
  /** Null outside select mode. */
  state: SelectionState | null;
  /** Enters select mode with everything or nothing selected. */
  resetSelection: (isAllSelected: boolean) => void;
  toggleItem: (item: Item) => void;
  endSelection: () => void;
}

export function isItemSelected(state: SelectionState, itemId: number): boolean {
  return state.isAllSelected !== state.toggledItems.has(itemId);
}

/** Select mode for the list of the memoized `query`. It ends when the query changes. */
export function useItemSelection(query: ItemQuery | null): ItemSelector {
  const [storedState, setState] = useState<SelectionState | null>(null);
  const state = storedState?.query === query ? storedState : null;

  const endSelection = useCallback(() => setState(null), []);
  useBackAction(state && endSelection);

  const toggleItem = useCallback((item: Item) => {
    playSelectionHaptic();
    setState((current) => {
      const toggledItems = new Map(current?.toggledItems);
      if (!toggledItems.delete(item.id)) {
        toggledItems.set(item.id, item);
      }
      return current && { ...current, toggledItems };
    });
  }, []);

  return {
    state,
    resetSelection: (isAllSelected) =>
      setState(query && { query, isAllSelected, toggledItems: new Map() }),
    toggleItem,
    endSelection,
  };
}
