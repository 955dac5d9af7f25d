import { useState } from 'react';
import { playSelectionHaptic } from '../../hooks/feedback';
import type { AttachmentKey } from '../../types/gallery';

export interface AttachmentSelection {
  /** Null outside select mode. */
  keys: AttachmentKey[] | null;
  /** Returns undefined outside select mode. */
  isSelected: (key: AttachmentKey) => boolean | undefined;
  toggleKey: (key: AttachmentKey) => void;
  setKeys: (keys: AttachmentKey[] | null) => void;
}

function formatKey({ itemId, attachmentIndex }: AttachmentKey): string {
  return `${itemId}/${attachmentIndex}`;
}

export function useAttachmentSelection(): AttachmentSelection {
  const [selection, setSelection] = useState<ReadonlyMap<string, AttachmentKey> | null>(null);
  return {
    keys: selection && [...selection.values()],
    isSelected: (key) => selection?.has(formatKey(key)),
    toggleKey({ itemId, attachmentIndex }) {
      const key = { itemId, attachmentIndex };
      const nextSelection = new Map(selection);
      if (!nextSelection.delete(formatKey(key))) {
        nextSelection.set(formatKey(key), key);
      }
      playSelectionHaptic();
      setSelection(nextSelection);
    },
    setKeys: (keys) => setSelection(keys && new Map(keys.map((key) => [formatKey(key), key]))),
  };
}
