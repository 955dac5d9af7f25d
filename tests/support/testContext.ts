import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { createNodeAdapters } from '../../dev/node/nodeAdapters';
import { PRO_PRODUCT_ID, saveEntitlement } from '../../src/services/entitlement/entitlementStorage';
import { createServiceContext } from '../../src/services/serviceContext';

const contexts = [];
const directories = [];

/** Returns an empty directory that is removed after the test. */
export function createTemporaryDirectory() {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'mailtrunk-test-'));
  directories.push(directory);
  return directory;
}

/**
 * Returns a service context on real files and SQLite, disposed after the test. Passing an earlier
 * context's `rootDirectory` simulates a restart. `wrapAdapters` returns the adapters to replace.
 */
export async function createTestContext({
  unlocked = false,
  rootDirectory = createTemporaryDirectory(),
  wrapAdapters = (_adapters) => ({}),
} = {}) {
  const adapters = createNodeAdapters(rootDirectory);
  if (unlocked) {
    await saveEntitlement(adapters.secureStore, {
      productId: PRO_PRODUCT_ID,
      unlocked,
      lastVerifiedAt: 0,
    });
  }
  const context = await createServiceContext({ ...adapters, ...wrapAdapters(adapters) });
  contexts.push({ tasks: context.tasks, database: adapters.database });
  return { ...context, rootDirectory };
}

export async function disposeTestContexts() {
  for (const { tasks, database } of contexts.splice(0)) {
    while (tasks.hasTask({})) {
      await tasks.cancelTasks({});
    }
    database.close();
  }
  for (const directory of directories.splice(0)) {
    fs.rmSync(directory, { recursive: true, force: true });
  }
}
