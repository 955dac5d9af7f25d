import { createTestContext } from '../../../tests/support/testContext';
import { waitForMacrotask } from '../../../tests/support/waitUntil';
import { loadEntitlement } from './entitlementStorage';
import { startEntitlementSync } from './entitlementSync';
import { isUnlocked } from './gate';

async function launchSync(context) {
  const stop = startEntitlementSync(context);
  await waitForMacrotask();
  return stop;
}

test('a purchase that the store reports unlocks at launch', async () => {
  const context = await createTestContext();
  context.billing.setOwnership('owned');

  await launchSync(context);

  expect(isUnlocked(context)).toBe(true);
});

test('an approval unlocks while the app runs', async () => {
  const context = await createTestContext();
  await launchSync(context);

  context.billing.approvePurchase();

  expect(isUnlocked(context)).toBe(true);
});

test('a refund locks while the app runs', async () => {
  const context = await createTestContext({ unlocked: true });
  await launchSync(context);

  context.billing.refundPurchase();

  expect(isUnlocked(context)).toBe(false);
});

test('a refund while the app was closed is stored at launch', async () => {
  const context = await createTestContext({ unlocked: true });
  context.billing.setOwnership('revoked');

  await launchSync(context);

  expect(await loadEntitlement(context.secureStore)).toMatchObject({ unlocked: false });
});

test('an error from the store never locks', async () => {
  const context = await createTestContext({ unlocked: true });
  context.billing.getOwnership = () => Promise.reject(new Error('The network is offline'));

  await launchSync(context);

  expect(isUnlocked(context)).toBe(true);
});

test('a store without a record of the purchase never locks', async () => {
  const context = await createTestContext({ unlocked: true });

  await launchSync(context);

  expect(isUnlocked(context)).toBe(true);
});

test('a stopped sync ignores the store', async () => {
  const context = await createTestContext();
  const stop = await launchSync(context);

  stop();
  context.billing.approvePurchase();

  expect(isUnlocked(context)).toBe(false);
});
