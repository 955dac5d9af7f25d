import { useRef, useState } from 'react';
import { showErrorToast } from './feedback';

export type PressHandler = () => unknown;

/**
 * Wraps a press handler. While a promise that it returned is pending, `isPending` is true and more
 * presses are ignored. A failure is shown as a toast.
 */
export function useAsyncPress(onPress: PressHandler | undefined): {
  handlePress: () => Promise<void>;
  isPending: boolean;
} {
  const [isPending, setIsPending] = useState(false);
  const isPendingRef = useRef(false);

  async function waitForResult(result: Promise<unknown>): Promise<void> {
    isPendingRef.current = true;
    setIsPending(true);
    try {
      await result;
    } finally {
      isPendingRef.current = false;
      setIsPending(false);
    }
  }

  async function handlePress(): Promise<void> {
    if (isPendingRef.current) {
      return;
    }
    try {
      const result = onPress?.();
      if (result instanceof Promise) {
        await waitForResult(result);
      }
    } catch (error) {
      showErrorToast(error);
    }
  }

  return { handlePress, isPending };
}
