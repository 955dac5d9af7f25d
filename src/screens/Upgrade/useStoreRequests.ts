import { useCallback, useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { useServiceContext } from '../../contexts/AppContext';
import {
  buyUnlock,
  loadProduct,
  restoreUnlock,
  type StoreOutcome,
} from '../../services/entitlement/purchase';

export type StoreStatus =
  StoreOutcome | 'idle' | 'buying' | 'restoring' | 'timedOut' | 'confirming';

interface StoreRequests {
  /** Null until the store has answered. */
  displayPrice: string | null;
  status: StoreStatus;
  startPurchase: () => void;
  startRestore: () => void;
}

/** The app is inactive while the store's own sheet is open, and the delay is then the user's. */
function getTimeoutStatus(): StoreStatus {
  return AppState.currentState === 'inactive' ? 'confirming' : 'timedOut';
}

export function useStoreRequests(): StoreRequests {
  const context = useServiceContext();
  const [displayPrice, setDisplayPrice] = useState<string | null>(null);
  const [status, setStatus] = useState<StoreStatus>('idle');
  const requestCount = useRef(0);

  const loadPrice = useCallback(() => {
    loadProduct(context).then(
      (product) => setDisplayPrice(product.displayPrice),
      () => setStatus((current) => (current === 'idle' ? 'unavailable' : current)),
    );
  }, [context]);

  useEffect(loadPrice, [loadPrice]);

  function startRequest(request: typeof buyUnlock, activeStatus: StoreStatus): void {
    const requestNumber = ++requestCount.current;
    // The late answer to an earlier request must not end the spinner of this one.
    const reportStatus = (nextStatus: StoreStatus): void => {
      if (requestNumber === requestCount.current) {
        setStatus(nextStatus);
      }
    };
    setStatus(activeStatus);
    void request(context, () => reportStatus(getTimeoutStatus())).then(reportStatus);
    if (displayPrice === null) {
      loadPrice();
    }
  }

  return {
    displayPrice,
    status,
    startPurchase: () => startRequest(buyUnlock, 'buying'),
    startRestore: () => startRequest(restoreUnlock, 'restoring'),
  };
}
