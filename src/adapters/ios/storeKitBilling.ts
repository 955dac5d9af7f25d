import { AppState } from 'react-native';
import type { StoreBillingModule } from '../../../modules/store-billing';
import { PRO_PRODUCT_ID } from '../../services/entitlement/entitlementStorage';
import type { Billing, Ownership } from '../../types/billing';

export function createStoreKitBilling(nativeModule: StoreBillingModule): Billing {
  const getOwnership = (): Promise<Ownership> => nativeModule.getOwnership(PRO_PRODUCT_ID);

  /** The device's record can hold the purchase although the store is unreachable. */
  async function restore(): Promise<Ownership> {
    try {
      await nativeModule.syncWithStore();
    } catch (error) {
      if ((await getOwnership()) !== 'owned') {
        throw error;
      }
    }
    return getOwnership();
  }

  function addOwnershipListener(listener: (ownership: Ownership) => void): () => void {
    const reportOwnership = (): void => void getOwnership().then(listener);
    const subscriptions = [
      nativeModule.addListener('onTransactionUpdate', reportOwnership),
      // A refund that happens while the app is suspended is not always delivered as an update.
      AppState.addEventListener('change', (state) => {
        if (state === 'active') {
          reportOwnership();
        }
      }),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }

  return {
    isSupported: true,
    getProduct: async () => ({
      productId: PRO_PRODUCT_ID,
      displayPrice: await nativeModule.getDisplayPrice(PRO_PRODUCT_ID),
    }),
    buy: () => nativeModule.purchaseProduct(PRO_PRODUCT_ID),
    restore,
    getOwnership,
    finishTransactions: () => nativeModule.finishTransactions(PRO_PRODUCT_ID),
    addOwnershipListener,
  };
}
