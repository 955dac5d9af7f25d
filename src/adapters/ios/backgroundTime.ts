import type { BackgroundTimeModule } from '../../../modules/background-time';
import type { BackgroundTime } from '../../types/platform';

export function createBackgroundTime(nativeModule: BackgroundTimeModule): BackgroundTime {
  let requestCount = 0;
  return {
    beginRequest() {
      const requestId = ++requestCount;
      void nativeModule.beginRequest(requestId);
      return () => void nativeModule.endRequest(requestId);
    },
  };
}
