import { act } from '@testing-library/react-native';

let openScopeCount = 0;

/** An asynchronous `act()` that animation frames join. */
export async function runInActScope(work) {
  openScopeCount += 1;
  try {
    await act(work);
  } finally {
    openScopeCount -= 1;
  }
}

/**
 * Runs `work` in the open scope, or in its own. A second `act()` would close the scope of one that
 * is still flushing, and every update until that one returns would then be reported as unwrapped.
 */
export function joinActScope(work) {
  if (openScopeCount > 0) {
    work();
  } else {
    act(() => void work());
  }
}
