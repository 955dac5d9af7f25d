import { recoverArchives } from './archives/recoverArchives';
import { startEntitlementSync } from './entitlement/entitlementSync';
import { startBackgroundHandling, type BackgroundSubscriber } from './export/backgroundHandling';
import { recoverJobs } from './export/recoverJobs';
import { startIndexing } from './search/indexing';
import type { ServiceContext } from './serviceContext';
import { startSystemSearchSync } from './systemSearch/systemSearchSync';
import { deleteAllTemporaryFiles } from './temporaryDirectory';

/** Cleans up after the previous run and starts the background work. Returns the stop function. */
export async function startServices(
  context: ServiceContext,
  addBackgroundListener: BackgroundSubscriber,
): Promise<() => void> {
  await deleteAllTemporaryFiles(context);
  await recoverArchives(context);
  recoverJobs(context);
  const stopFunctions = [
    startEntitlementSync(context),
    startIndexing(context),
    startSystemSearchSync(context),
    startBackgroundHandling(context, addBackgroundListener),
  ];
  return () => stopFunctions.forEach((stop) => stop());
}
