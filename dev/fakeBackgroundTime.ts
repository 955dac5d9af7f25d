import type { BackgroundTime } from '../src/types/platform';

export interface FakeBackgroundTime extends BackgroundTime {
  /** Counts the requests that have begun and not ended. */
  getOpenRequestCount(): number;
}

export function createFakeBackgroundTime(): FakeBackgroundTime {
  const openRequests = new Set<symbol>();
  return {
    beginRequest() {
      const request = Symbol('background request');
      openRequests.add(request);
      return () => void openRequests.delete(request);
    },
    getOpenRequestCount: () => openRequests.size,
  };
}
