import { fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { SLOW_RESPONSE_MS } from '../../../dev/fakeBilling';
import { runInActScope } from '../../../tests/setup/actScope';
import { renderApp } from '../../../tests/support/renderApp';
import { createTestContext } from '../../../tests/support/testContext';
import { UNSUPPORTED_CAPABILITIES } from '../../adapters/unsupportedCapabilities';
import { startEntitlementSync } from '../../services/entitlement/entitlementSync';
import { STORE_TIMEOUT_MS } from '../../services/entitlement/purchase';
import { setPendingAction, takePendingAction } from '../../stores/pendingActionStore';

const UNAVAILABLE = 'Store unavailable, try again';

let context;
let lockedAction;

beforeEach(async () => {
  context = await createTestContext();
  lockedAction = jest.fn();
  setPendingAction(lockedAction);
  AppState.currentState = 'active';
  jest.useFakeTimers();
});

afterEach(() => jest.useRealTimers());

const openUpgrade = () => renderApp(context, { name: 'Upgrade' });
const pressButton = (name) =>
  runInActScope(async () => fireEvent.press(screen.getByRole('button', { name })));
const advanceTime = (durationMs) => runInActScope(() => jest.advanceTimersByTimeAsync(durationMs));

async function buyWithOutcome(outcome) {
  await openUpgrade();
  context.billing.setOutcome(outcome);
  await pressButton(/^Buy/);
}

test('the Buy button shows the price from the store', async () => {
  context.billing.getProduct = async () => ({ displayPrice: '¥3,000' });

  await openUpgrade();

  expect(screen.getByRole('button', { name: 'Buy for ¥3,000' })).toBeOnTheScreen();
});

test('a purchase continues the locked action once', async () => {
  await buyWithOutcome('success');

  expect(lockedAction).toHaveBeenCalledTimes(1);
});

test('a purchase closes the screen', async () => {
  await buyWithOutcome('success');
  await advanceTime(1000);

  expect(screen.queryByText('Restore purchase')).toBeNull();
});

test('closing the screen abandons the locked action', async () => {
  await openUpgrade();

  await pressButton('Close');

  expect(takePendingAction()).toBeNull();
});

test('a cancelled purchase shows no error', async () => {
  await buyWithOutcome('cancelled');

  expect(screen.queryByText(UNAVAILABLE)).toBeNull();
  expect(screen.queryByLabelText('Working')).toBeNull();
});

test('an unreachable store says to try again', async () => {
  await buyWithOutcome('unreachable');

  expect(screen.getByText(UNAVAILABLE)).toBeOnTheScreen();
});

test('a price that cannot be loaded shows an error, and Buy still works later', async () => {
  context.billing.setOutcome('unreachable');
  await openUpgrade();
  expect(screen.getByText(UNAVAILABLE)).toBeOnTheScreen();

  context.billing.setOutcome('success');
  await pressButton('Buy Mailtrunk Pro');

  expect(lockedAction).toHaveBeenCalled();
});

test('a slow store shows a spinner until the timeout', async () => {
  await buyWithOutcome('slow');
  expect(screen.getByLabelText('Working')).toBeOnTheScreen();

  await advanceTime(STORE_TIMEOUT_MS);

  expect(screen.queryByLabelText('Working')).toBeNull();
  expect(screen.getByText(UNAVAILABLE)).toBeOnTheScreen();
});

test('the timeout shows no error while the system sheet is open', async () => {
  await buyWithOutcome('slow');
  AppState.currentState = 'inactive';

  await advanceTime(STORE_TIMEOUT_MS);

  expect(screen.getByText('Waiting for the App Store')).toBeOnTheScreen();
});

test('a success after the timeout continues the locked action', async () => {
  await buyWithOutcome('slow');

  await advanceTime(SLOW_RESPONSE_MS);

  expect(lockedAction).toHaveBeenCalled();
});

test('a pending purchase waits for approval and then continues', async () => {
  startEntitlementSync(context);
  await buyWithOutcome('pending');
  expect(screen.getByText('Waiting for approval')).toBeOnTheScreen();

  await runInActScope(async () => context.billing.approvePurchase());

  expect(lockedAction).toHaveBeenCalled();
});

test('a restored purchase continues the locked action', async () => {
  context.billing.setOwnership('owned');
  await openUpgrade();

  await pressButton('Restore purchase');

  expect(lockedAction).toHaveBeenCalled();
});

test('Restore says when there is nothing to restore', async () => {
  await openUpgrade();

  await pressButton('Restore purchase');

  expect(screen.getByText('No purchase to restore')).toBeOnTheScreen();
});

test('an owner is not offered the purchase again', async () => {
  context = await createTestContext({ unlocked: true });

  await openUpgrade();

  expect(screen.getByText('Everything is unlocked. Thank you.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Buy/ })).toBeNull();
});

test('a platform without the store says where Pro is sold', async () => {
  context.billing = UNSUPPORTED_CAPABILITIES.billing;

  await openUpgrade();

  expect(screen.getByText('Pro is for iPhone and iPad')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Buy/ })).toBeNull();
});
