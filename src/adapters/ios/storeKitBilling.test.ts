import fs from 'node:fs';
import { waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { createEventSource } from '../../../tests/support/expoMocks/device';
import { PRO_PRODUCT_ID } from '../../services/entitlement/entitlementStorage';
import { createStoreKitBilling } from './storeKitBilling';

function createNativeModule(ownership) {
  return {
    ...createEventSource(),
    getOwnership: async () => ownership,
    syncWithStore: () => Promise.reject(new Error('The network is offline')),
  };
}

test('restore succeeds offline when the device holds the purchase', async () => {
  expect(await createStoreKitBilling(createNativeModule('owned')).restore()).toBe('owned');
});

test('restore fails offline instead of claiming that nothing was bought', async () => {
  await expect(createStoreKitBilling(createNativeModule('notOwned')).restore()).rejects.toThrow(
    'offline',
  );
});

test('a transaction update reports the ownership', async () => {
  const nativeModule = createNativeModule('owned');
  const listener = jest.fn();
  createStoreKitBilling(nativeModule).addOwnershipListener(listener);

  nativeModule.sendEvent();

  await waitFor(() => expect(listener).toHaveBeenCalledWith('owned'));
});

test('a return to the foreground reports a refund', async () => {
  const listener = jest.fn();
  createStoreKitBilling(createNativeModule('revoked')).addOwnershipListener(listener);
  const [, notifyAppState] = AppState.addEventListener.mock.lastCall;

  notifyAppState('active');

  await waitFor(() => expect(listener).toHaveBeenCalledWith('revoked'));
});

test('the StoreKit configuration sells the product that the app asks for', () => {
  const configuration = JSON.parse(
    fs.readFileSync('modules/store-billing/Mailtrunk.storekit', 'utf8'),
  );

  expect(configuration.products).toMatchObject([
    { productID: PRO_PRODUCT_ID, type: 'NonConsumable' },
  ]);
});
