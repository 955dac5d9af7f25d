import { useCallback, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useAppNavigation } from '../../navigation/routes';
import type { ViewerParams } from './ItemViewer';

/** No phone reaches both, even in landscape. */
const MIN_WINDOW_WIDTH = 900;
const MIN_WINDOW_HEIGHT = 600;

export interface ReadingPane {
  isVisible: boolean;
  /** Undefined while the pane is hidden or the list is empty. */
  shownItem: ViewerParams | undefined;
  /** Shows a listed item in the pane or, without one, on its own screen. */
  showItem: (itemId: number) => void;
}

/** Shows the first of the memoized `listedItems` unless the selected item is among them. */
export function useReadingPane(listedItems: ViewerParams[], initialItemId?: number): ReadingPane {
  const navigation = useAppNavigation();
  const { width, height } = useWindowDimensions();
  const [selectedItemId, setSelectedItemId] = useState(initialItemId);
  const isVisible = width >= MIN_WINDOW_WIDTH && height >= MIN_WINDOW_HEIGHT;
  const selectedItem = listedItems.find(({ itemId }) => itemId === selectedItemId);

  const showItem = useCallback(
    (itemId: number) => {
      setSelectedItemId(itemId);
      if (!isVisible) {
        const params = listedItems.find((item) => item.itemId === itemId);
        navigation.push('ItemViewer', { ...params, itemId });
      }
    },
    [isVisible, listedItems, navigation],
  );

  return {
    isVisible,
    shownItem: isVisible ? (selectedItem ?? listedItems[0]) : undefined,
    showItem,
  };
}
