import { create } from 'zustand';

interface PendingActionState {
  /** The locked action that opened Upgrade, to run after the purchase. */
  pendingAction: (() => void) | null;
}

const pendingActionStore = create<PendingActionState>(() => ({ pendingAction: null }));

export function setPendingAction(pendingAction: (() => void) | null): void {
  pendingActionStore.setState({ pendingAction });
}

/** Returns the pending action and clears it. */
export function takePendingAction(): (() => void) | null {
  const { pendingAction } = pendingActionStore.getState();
  setPendingAction(null);
  return pendingAction;
}
