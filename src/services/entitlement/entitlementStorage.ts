import type { Entitlement } from '../../types/billing';
import type { KeyValueStore } from '../../types/platform';

export const PRO_PRODUCT_ID = 'app.mailtrunk.pro';

const ENTITLEMENT_KEY = 'entitlement';

export async function loadEntitlement(secureStore: KeyValueStore): Promise<Entitlement> {
  const json = await secureStore.getValue(ENTITLEMENT_KEY);
  if (json === null) {
    return { productId: PRO_PRODUCT_ID, unlocked: false, lastVerifiedAt: null };
  }
  return JSON.parse(json) as Entitlement;
}

export async function saveEntitlement(
  secureStore: KeyValueStore,
  entitlement: Entitlement,
): Promise<void> {
  await secureStore.setValue(ENTITLEMENT_KEY, JSON.stringify(entitlement));
}
