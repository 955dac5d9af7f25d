import { startEntitlementSync } from './entitlement/entitlementSync';
import type { ServiceContext } from './serviceContext';
import { startSystemSearchSync } from './systemSearch/systemSearchSync';

/** Subscribes to the app's move to the background and returns the unsubscribe function. */
export type BackgroundSubscriber = (listener: () => void) => () => void;

/** Cleans up after the previous run and starts the background work. Returns the stop function. */
export async function startServices(
  context: ServiceContext,
  addBackgroundListener: BackgroundSubscriber,
): Promise<() => void> {
  const stopFunctions = [startEntitlementSync(context), startSystemSearchSync(context)];
  return () => stopFunctions.forEach((stop) => stop());
}
