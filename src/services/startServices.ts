import { recoverArchives } from './archives/recoverArchives';
import { startEntitlementSync } from './entitlement/entitlementSync';
import { startBackgroundHandling } from './export/backgroundHandling';
import { recoverJobs } from './export/recoverJobs';
import { startIndexing } from './search/indexing';
import type { ServiceContext } from './serviceContext';
import { startSystemSearchSync } from './systemSearch/systemSearchSync';

/** Subscribes to the app's move to the background and returns the unsubscribe function. */
export type BackgroundSubscriber = (listener: () => void) => () => void;

/** Cleans up after the previous run and starts the background work. Returns the stop function. */
export async function startServices(
  context: ServiceContext,
  addBackgroundListener: BackgroundSubscriber,
): Promise<() => void> {
  const { fileSystem } = context;
  await fileSystem.deleteDirectory(fileSystem.directories.temporary);
  fileSystem.createDirectory(fileSystem.directories.temporary);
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
