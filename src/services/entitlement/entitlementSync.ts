import type { Ownership } from '../../types/billing';
import type { ServiceContext } from '../serviceContext';
import { PRO_PRODUCT_ID, saveEntitlement } from './entitlementStorage';

/**
 * Applies what the store has verified. Only a revocation locks: `notOwned` is also the answer of a
 * device that is signed out or has not synchronized yet.
 */
export async function applyOwnership(context: ServiceContext, ownership: Ownership): Promise<void> {
  if (ownership === 'notOwned') {
    return;
  }
  const entitlement = {
    productId: PRO_PRODUCT_ID,
    unlocked: ownership === 'owned',
    lastVerifiedAt: Date.now(),
  };
  context.store.setState({ entitlement });
  try {
    await saveEntitlement(context.secureStore, entitlement);
    await context.billing.finishTransactions();
  } catch {
    // The transaction stays unfinished, so the store delivers it again at the next launch.
  }
}

/** Follows the store's record from launch. Returns the function that stops it. */
export function startEntitlementSync(context: ServiceContext): () => void {
  const { billing } = context;
  const unsubscribe = billing.addOwnershipListener(
    (ownership) => void applyOwnership(context, ownership),
  );
  billing.getOwnership().then(
    (ownership) => applyOwnership(context, ownership),
    () => {
      // Without an answer from the store, the last verified entitlement is trusted.
    },
  );
  return unsubscribe;
}
