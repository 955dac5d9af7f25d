import { useEffect, type ComponentProps, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { getCodeMessage } from '../../services/errorMessages';
import { useStoreRequests, type StoreStatus } from './useStoreRequests';

const STORE_UNAVAILABLE = getCodeMessage('storeUnavailable');

const STATUS_NOTICES: Partial<Record<StoreStatus, ComponentProps<typeof Notice>>> = {
  unavailable: {
    severity: 'error',
    title: STORE_UNAVAILABLE.title,
    detail: STORE_UNAVAILABLE.advice,
  },
  timedOut: {
    severity: 'error',
    title: STORE_UNAVAILABLE.title,
    detail: 'If you have already paid, Pro unlocks as soon as the store answers.',
  },
  confirming: {
    severity: 'info',
    title: 'Waiting for the App Store',
    detail: 'Pro unlocks as soon as you have confirmed.',
  },
  pending: {
    severity: 'info',
    title: 'Waiting for approval',
    detail: 'Pro unlocks by itself once the purchase is approved.',
  },
  nothingToRestore: {
    severity: 'warning',
    title: 'No purchase to restore',
    detail: 'Check that you are signed in with the Apple Account that bought Pro.',
  },
};

export function PurchaseActions(): ReactElement {
  const { displayPrice, status, startPurchase, startRestore } = useStoreRequests();
  const notice = STATUS_NOTICES[status];

  useEffect(() => {
    if (notice) {
      AccessibilityInfo.announceForAccessibility(notice.title);
    }
  }, [notice]);

  return (
    <>
      {notice && <Notice {...notice} />}
      <Button
        label={displayPrice === null ? 'Buy Mailtrunk Pro' : `Buy for ${displayPrice}`}
        isLoading={status === 'buying'}
        isDisabled={status === 'restoring'}
        onPress={startPurchase}
      />
      <Button
        variant="text"
        label="Restore purchase"
        isLoading={status === 'restoring'}
        isDisabled={status === 'buying'}
        onPress={startRestore}
      />
    </>
  );
}
