import type { ReactNode } from 'react';
import { create } from 'zustand';

/** The open overlays by ID, in the order in which they opened. */
export const useOverlayStore = create<{ overlays: ReadonlyMap<string, ReactNode> }>(() => ({
  overlays: new Map(),
}));

export function setOverlay(id: string, node: ReactNode): void {
  useOverlayStore.setState(({ overlays }) => ({ overlays: new Map(overlays).set(id, node) }));
}

export function removeOverlay(id: string): void {
  useOverlayStore.setState(({ overlays }) => ({
    overlays: new Map([...overlays].filter(([overlayId]) => overlayId !== id)),
  }));
}
