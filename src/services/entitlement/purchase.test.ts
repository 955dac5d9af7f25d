import { SLOW_RESPONSE_MS } from '../../../dev/fakeBilling';
import { createTestContext } from '../../../tests/support/testContext';
import { loadEntitlement } from './entitlementStorage';
import { isUnlocked } from './gate';
import { buyUnlock, loadProduct, restoreUnlock, STORE_TIMEOUT_MS } from './purchase';

let context;
let onTimeout;

beforeEach(async () => {
  context = await createTestContext();
  onTimeout = jest.fn();
  jest.useFakeTimers({ now: 1_000 });
});

afterEach(() => jest.useRealTimers());

describe('buying', () => {
  test('a successful purchase unlocks', async () => {
    expect(await buyUnlock(context, onTimeout)).toBe('unlocked');
    expect(isUnlocked(context)).toBe(true);
  });

  test('a successful purchase is stored with its verification time', async () => {
    await buyUnlock(context, onTimeout);

    expect(await loadEntitlement(context.secureStore)).toMatchObject({
      unlocked: true,
      lastVerifiedAt: 1_000,
    });
  });

  test('a stored purchase finishes its transaction', async () => {
    await buyUnlock(context, onTimeout);

    expect(context.billing.hasUnfinishedTransaction()).toBe(false);
  });

  test('a purchase that cannot be stored unlocks and stays unfinished', async () => {
    context.secureStore.setValue = () => Promise.reject(new Error('The keychain is unavailable'));

    expect(await buyUnlock(context, onTimeout)).toBe('unlocked');
    expect(context.billing.hasUnfinishedTransaction()).toBe(true);
  });

  test.each([
    ['cancelled', 'cancelled'],
    ['pending', 'pending'],
    ['unreachable', 'unavailable'],
  ])('the store outcome %s gives %s and stays locked', async (storeOutcome, expectedOutcome) => {
    context.billing.setOutcome(storeOutcome);

    expect(await buyUnlock(context, onTimeout)).toBe(expectedOutcome);
    expect(isUnlocked(context)).toBe(false);
  });

  test('a slow store reports a timeout after 15 seconds and no sooner', async () => {
    context.billing.setOutcome('slow');
    void buyUnlock(context, onTimeout);

    await jest.advanceTimersByTimeAsync(14_999);
    expect(onTimeout).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    expect(onTimeout).toHaveBeenCalledTimes(1);
  });

  test('an immediate response reports no timeout', async () => {
    await buyUnlock(context, onTimeout);

    await jest.advanceTimersByTimeAsync(STORE_TIMEOUT_MS);

    expect(onTimeout).not.toHaveBeenCalled();
  });

  test('a success after the timeout still unlocks', async () => {
    context.billing.setOutcome('slow');
    void buyUnlock(context, onTimeout);

    await jest.advanceTimersByTimeAsync(SLOW_RESPONSE_MS);

    expect(isUnlocked(context)).toBe(true);
  });

  test('a second tap joins the open purchase', async () => {
    const buy = jest.spyOn(context.billing, 'buy');

    await Promise.all([buyUnlock(context, onTimeout), buyUnlock(context, onTimeout)]);

    expect(buy).toHaveBeenCalledTimes(1);
  });

  test('a purchase can be repeated after a failure', async () => {
    context.billing.setOutcome('unreachable');
    await buyUnlock(context, onTimeout);
    context.billing.setOutcome('success');

    expect(await buyUnlock(context, onTimeout)).toBe('unlocked');
  });
});

describe('restoring', () => {
  test('an earlier purchase unlocks', async () => {
    context.billing.setOwnership('owned');

    expect(await restoreUnlock(context, onTimeout)).toBe('unlocked');
    expect(isUnlocked(context)).toBe(true);
  });

  test.each(['notOwned', 'revoked'])('there is nothing to restore when %s', async (ownership) => {
    context.billing.setOwnership(ownership);

    expect(await restoreUnlock(context, onTimeout)).toBe('nothingToRestore');
  });

  test('an unreachable store leaves the entitlement unchanged', async () => {
    await buyUnlock(context, onTimeout);
    context.billing.setOutcome('unreachable');

    expect(await restoreUnlock(context, onTimeout)).toBe('unavailable');
    expect(isUnlocked(context)).toBe(true);
  });

  test('a slow store reports a timeout and then still unlocks', async () => {
    context.billing.setOwnership('owned');
    context.billing.setOutcome('slow');
    void restoreUnlock(context, onTimeout);

    await jest.advanceTimersByTimeAsync(SLOW_RESPONSE_MS);

    expect(onTimeout).toHaveBeenCalledTimes(1);
    expect(isUnlocked(context)).toBe(true);
  });
});

test('the price request fails after the timeout', async () => {
  context.billing.setOutcome('slow');
  const result = loadProduct(context).catch((error) => error);

  await jest.advanceTimersByTimeAsync(STORE_TIMEOUT_MS);

  expect(await result).toMatchObject({ code: 'storeUnavailable' });
});
