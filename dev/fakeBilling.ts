import { PRO_PRODUCT_ID } from '../src/services/entitlement/entitlementStorage';
import type { Billing, Ownership } from '../src/types/billing';
import { AppError } from '../src/types/errors';

export const FAKE_STORE_OUTCOMES = [
  'success',
  'cancelled',
  'unreachable',
  'slow',
  'pending',
] as const;

/** How the store answers the next calls. `slow` succeeds after `SLOW_RESPONSE_MS`. */
export type FakeStoreOutcome = (typeof FAKE_STORE_OUTCOMES)[number];

export const SLOW_RESPONSE_MS = 20_000;

export interface FakeBilling extends Billing {
  getOutcome(): FakeStoreOutcome;
  setOutcome(outcome: FakeStoreOutcome): void;
  /** Changes the store's record without an event, like a change while the app is closed. */
  setOwnership(ownership: Ownership): void;
  /** Delivers an Ask to Buy approval or a purchase from another device. */
  approvePurchase(): void;
  /** Revokes the purchase, which locks the app again. */
  refundPurchase(): void;
  hasUnfinishedTransaction(): boolean;
}

export function createFakeBilling(): FakeBilling {
  const listeners = new Set<(ownership: Ownership) => void>();
  let outcome: FakeStoreOutcome = 'success';
  let ownership: Ownership = 'notOwned';
  let hasUnfinishedTransaction = false;

  async function simulateStoreResponse(): Promise<void> {
    if (outcome === 'unreachable') {
      throw new AppError('storeUnavailable', 'The fake store outcome is "unreachable"');
    }
    if (outcome === 'slow') {
      await new Promise((resolve) => setTimeout(resolve, SLOW_RESPONSE_MS));
    }
  }

  function deliverTransaction(nextOwnership: Ownership): void {
    ownership = nextOwnership;
    hasUnfinishedTransaction = true;
    listeners.forEach((listener) => listener(nextOwnership));
  }

  return {
    isSupported: true,
    async getProduct() {
      await simulateStoreResponse();
      return { productId: PRO_PRODUCT_ID, displayPrice: '$19.99' };
    },
    async buy() {
      await simulateStoreResponse();
      if (outcome === 'cancelled' || outcome === 'pending') {
        return outcome;
      }
      ownership = 'owned';
      hasUnfinishedTransaction = true;
      return 'owned';
    },
    async restore() {
      await simulateStoreResponse();
      return ownership;
    },
    getOwnership: async () => ownership,
    async finishTransactions() {
      hasUnfinishedTransaction = false;
    },
    addOwnershipListener(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    getOutcome: () => outcome,
    setOutcome: (nextOutcome) => void (outcome = nextOutcome),
    setOwnership: (nextOwnership) => void (ownership = nextOwnership),
    approvePurchase: () => deliverTransaction('owned'),
    refundPurchase: () => deliverTransaction('revoked'),
    hasUnfinishedTransaction: () => hasUnfinishedTransaction,
  };
}
