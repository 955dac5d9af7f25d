import { memo, type ReactElement } from 'react';
import { useServiceContext } from '../../contexts/AppContext';
import { exportItemToTemporaryFile } from '../../services/export/exportItem';
import type { Item } from '../../types/model';
import { Draggable } from '../drag/Draggable';
import { ItemRow, type ItemRowProps } from './ItemRow';

const EXPORT_ACTIONS = [{ name: 'export', label: 'Export item' }];

interface InteractiveItemRowProps extends Omit<ItemRowProps, 'onPress' | 'onLongPress'> {
  onItemPress: (item: Item) => void;
  onExport: (item: Item) => void;
}

/** Outside select mode, a long press drags the item or, where that fails, offers its export. */
export const InteractiveItemRow = memo(function InteractiveItemRow({
  onItemPress,
  onExport,
  ...rowProps
}: InteractiveItemRowProps): ReactElement {
  const context = useServiceContext();
  const { item } = rowProps.entry;
  if (rowProps.isChecked !== undefined) {
    return <ItemRow {...rowProps} onPress={() => onItemPress(item)} />;
  }
  return (
    <Draggable
      createFile={() => exportItemToTemporaryFile(context, item.id, 'native')}
      onFallback={() => onExport(item)}
    >
      {(onLongPress) => (
        <ItemRow
          {...rowProps}
          onPress={() => onItemPress(item)}
          onLongPress={onLongPress}
          accessibilityActions={EXPORT_ACTIONS}
          onAccessibilityAction={() => onExport(item)}
        />
      )}
    </Draggable>
  );
});
