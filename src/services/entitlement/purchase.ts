import type { Billing, Product } from '../../types/billing';
import { withTimeout } from '../../utils/withTimeout';
import type { ServiceContext } from '../serviceContext';
import { applyOwnership } from './entitlementSync';

export const STORE_TIMEOUT_MS = 15_000;

export type StoreOutcome =
  'unlocked' | 'pending' | 'cancelled' | 'nothingToRestore' | 'unavailable';

/** The purchases that the store has not answered yet, so that a second tap starts no second one. */
const openPurchases = new WeakMap<Billing, Promise<StoreOutcome>>();

/** Rejects when the store is unreachable or does not answer in time. */
export function loadProduct(context: ServiceContext): Promise<Product> {
  return withTimeout(context.billing.getProduct(), STORE_TIMEOUT_MS, 'storeUnavailable');
}

async function requestPurchase(context: ServiceContext): Promise<StoreOutcome> {
  const result = await context.billing.buy();
  if (result !== 'owned') {
    return result;
  }
  await applyOwnership(context, result);
  return 'unlocked';
}

async function requestRestore(context: ServiceContext): Promise<StoreOutcome> {
  const ownership = await context.billing.restore();
  await applyOwnership(context, ownership);
  return ownership === 'owned' ? 'unlocked' : 'nothingToRestore';
}

/** The timeout only reports the delay: the user may be typing a password in the store's sheet. */
async function waitForOutcome(
  request: Promise<StoreOutcome>,
  onTimeout: () => void,
): Promise<StoreOutcome> {
  const timer = setTimeout(onTimeout, STORE_TIMEOUT_MS);
  const outcome = await request.catch((): StoreOutcome => 'unavailable');
  clearTimeout(timer);
  return outcome;
}

/** Resolves when the store answers, which can be after `onTimeout`. Never rejects. */
export function buyUnlock(context: ServiceContext, onTimeout: () => void): Promise<StoreOutcome> {
  const { billing } = context;
  const purchase =
    openPurchases.get(billing) ??
    requestPurchase(context).finally(() => openPurchases.delete(billing));
  openPurchases.set(billing, purchase);
  return waitForOutcome(purchase, onTimeout);
}

/** Resolves when the store answers, which can be after `onTimeout`. Never rejects. */
export function restoreUnlock(
  context: ServiceContext,
  onTimeout: () => void,
): Promise<StoreOutcome> {
  return waitForOutcome(requestRestore(context), onTimeout);
}
