import { useEffect, useRef, useState, type ComponentType, type ReactElement } from 'react';
import { View } from 'react-native';
import type { ItemDragViewProps } from '../../../modules/item-drag';
import type { DragSourceProps } from '../../contexts/viewAdapters';

/** Longer than a tap, and well before the system lifts a view after about half a second. */
export const FILE_PREPARATION_DELAY_MS = 120;

/**
 * UIKit asks for the dragged file's type synchronously, so the file is written while the row
 * is pressed. If it is not ready by the lift, the native view refuses the drag.
 */
export function createNativeDragSource(
  ItemDragView: ComponentType<ItemDragViewProps>,
): ComponentType<DragSourceProps> {
  return function NativeDragSource({
    children,
    createFile,
    onDragRefused,
  }: DragSourceProps): ReactElement {
    const [filePath, setFilePath] = useState('');
    const activeTimer = useRef<ReturnType<typeof setTimeout>>(undefined);

    useEffect(() => () => clearTimeout(activeTimer.current), []);

    /** A list reuses this view for other rows, so a file is valid for one touch only. */
    function discardFile(): void {
      clearTimeout(activeTimer.current);
      activeTimer.current = undefined;
      setFilePath('');
    }

    function prepareFile(): void {
      discardFile();
      const timer = setTimeout(async () => {
        // After a failure the drag is refused, and "Export item" reports the cause.
        const file = await createFile().catch(() => null);
        if (file !== null && activeTimer.current === timer) {
          setFilePath(file.path);
        }
      }, FILE_PREPARATION_DELAY_MS);
      activeTimer.current = timer;
    }

    return (
      <View onTouchStart={prepareFile} onTouchEnd={discardFile} onTouchCancel={discardFile}>
        <ItemDragView filePath={filePath} onDragRefused={() => onDragRefused()}>
          {children}
        </ItemDragView>
      </View>
    );
  };
}
