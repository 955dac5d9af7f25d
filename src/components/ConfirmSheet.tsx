import type { ReactElement } from 'react';
import type { PressHandler } from '../hooks/useAsyncPress';
import { Button } from './Button';
import { Sheet, type SheetProps } from './Sheet';

interface ConfirmSheetProps extends Pick<SheetProps, 'isVisible' | 'onClose' | 'title'> {
  /** Describes what is removed and what is kept. */
  message: string;
  confirmLabel: string;
  /** The sheet shows a spinner until a returned promise resolves, and then closes. */
  onConfirm: PressHandler;
}

/** Asks before a destructive action. */
export function ConfirmSheet({
  confirmLabel,
  onConfirm,
  ...sheetProps
}: ConfirmSheetProps): ReactElement {
  async function confirmAndClose(): Promise<void> {
    await onConfirm();
    sheetProps.onClose();
  }

  return (
    <Sheet
      {...sheetProps}
      footer={
        <>
          <Button variant="destructive" label={confirmLabel} onPress={confirmAndClose} />
          <Button variant="text" label="Cancel" onPress={sheetProps.onClose} />
        </>
      }
    />
  );
}
