import { useRef, type ComponentType, type ReactElement } from 'react';
import { View } from 'react-native';
import type { DragFile, DragSourceProps } from '../src/contexts/viewAdapters';

const LIFT_DELAY_MS = 500;

interface FakeDragSource {
  DragSource: ComponentType<DragSourceProps>;
  /** The files that another app has accepted. */
  droppedFiles: DragFile[];
  setAcceptsDrop(acceptsDrop: boolean): void;
}

/** Treats a held touch as a whole drag. No app accepts the drop until `setAcceptsDrop(true)`. */
export function createFakeDragSource(): FakeDragSource {
  const droppedFiles: DragFile[] = [];
  let acceptsDrop = false;

  function DragSource({ children, createFile, onDragRefused }: DragSourceProps): ReactElement {
    const liftTimer = useRef<ReturnType<typeof setTimeout>>(undefined);
    const dropFile = (file: DragFile): void =>
      acceptsDrop ? void droppedFiles.push(file) : onDragRefused();
    const startLift = (): void => {
      liftTimer.current = setTimeout(
        () => createFile().then(dropFile, onDragRefused),
        LIFT_DELAY_MS,
      );
    };
    const cancelLift = (): void => clearTimeout(liftTimer.current);
    return (
      <View onTouchStart={startLift} onTouchEnd={cancelLift} onTouchCancel={cancelLift}>
        {children}
      </View>
    );
  }

  return { DragSource, droppedFiles, setAcceptsDrop: (value) => void (acceptsDrop = value) };
}
