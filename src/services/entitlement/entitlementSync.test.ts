import { createTestContext } from '../../../tests/support/testContext';
import { loadEntitlement } from './entitlementStorage';
import { startEntitlementSync } from './entitlementSync';
import { isUnlocked } from './gate';

async function launch(context) {
  const stop = startEntitlementSync(context);
  await new Promise((resolve) => setTimeout(resolve, 0));
  return stop;
}

test('a purchase that the store knows unlocks at launch', async () => {
  const context = await createTestContext();
  context.billing.setOwnership('owned');

  await launch(context);

  expect(isUnlocked(context)).toBe(true);
});

test('an approval unlocks while the app runs', async () => {
  const context = await createTestContext();
  await launch(context);

  context.billing.approvePurchase();

  expect(isUnlocked(context)).toBe(true);
});

test('a refund locks while the app runs', async () => {
  const context = await createTestContext({ unlocked: true });
  await launch(context);

  context.billing.refundPurchase();

  expect(isUnlocked(context)).toBe(false);
});

test('a refund while the app was closed is stored at launch', async () => {
  const context = await createTestContext({ unlocked: true });
  context.billing.setOwnership('revoked');

  await launch(context);

  expect(await loadEntitlement(context.secureStore)).toMatchObject({ unlocked: false });
});

test('an error from the store never locks', async () => {
  const context = await createTestContext({ unlocked: true });
  context.billing.getOwnership = () => Promise.reject(new Error('The network is offline'));

  await launch(context);

  expect(isUnlocked(context)).toBe(true);
});

test('a store without a record of the purchase never locks', async () => {
  const context = await createTestContext({ unlocked: true });

  await launch(context);

  expect(isUnlocked(context)).toBe(true);
});

test('a stopped sync ignores the store', async () => {
  const context = await createTestContext();
  const stop = await launch(context);

  stop();
  context.billing.approvePurchase();

  expect(isUnlocked(context)).toBe(false);
});
