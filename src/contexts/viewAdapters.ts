import type { ComponentType, ReactNode } from 'react';
import type { ServiceAdapters } from '../types/adapters';

export interface HtmlViewProps {
  /** A sanitized document with its Content-Security-Policy. */
  html: string;
  accessibilityLabel: string;
  /** Receives every link that the user taps. The view itself never navigates. */
  onLinkPress: (url: string) => void;
  /** Reports the vertical scroll offset of the document, in points. */
  onScroll: (offsetY: number) => void;
}

export interface DragFile {
  path: string;
  mimeType: string;
}

export interface DragSourceProps {
  children: ReactNode;
  /** Writes the file to drag. Called when a drag starts. */
  createFile: () => Promise<DragFile>;
  /** Called when the system refuses the drag, or no app accepts the file. */
  onDragRefused: () => void;
}

/** The platform's components. */
export interface ViewAdapters {
  /** Fills its parent and scrolls by itself, with scripts disabled. */
  HtmlView: ComponentType<HtmlViewProps>;
  /** Null where the system has no drag between apps. */
  DragSource: ComponentType<DragSourceProps> | null;
}

/** What an entry point passes to `App`. */
export interface Adapters extends ServiceAdapters, ViewAdapters {}
