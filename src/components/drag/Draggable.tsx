import type { ReactNode } from 'react';
import { useViewAdapters } from '../../contexts/AppContext';
import type { DragFile } from '../../contexts/viewAdapters';

interface DraggableProps {
  /** Writes the file to drag. */
  createFile: () => Promise<DragFile>;
  /** Called where there is no drag, when the system refuses it, or when no app accepts the file. */
  onFallback: () => void;
  /** Renders the row, which passes `onLongPress` to its pressable. */
  children: (onLongPress: () => void) => ReactNode;
}

/** A pressable that has a long-press handler does not report the end of a drag as a tap. */
function ignoreLongPress(): void {}

export function Draggable({ createFile, onFallback, children }: DraggableProps): ReactNode {
  const { DragSource } = useViewAdapters();
  if (DragSource === null) {
    return children(onFallback);
  }
  return (
    <DragSource createFile={createFile} onDragRefused={onFallback}>
      {children(ignoreLongPress)}
    </DragSource>
  );
}
