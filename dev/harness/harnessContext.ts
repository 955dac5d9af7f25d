import { Buffer } from 'node:buffer';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { PRO_PRODUCT_ID, saveEntitlement } from '../../src/services/entitlement/entitlementStorage';
import { createServiceContext, type ServiceContext } from '../../src/services/serviceContext';
import { createNodeAdapters } from '../node/nodeAdapters';
import { type Profile, PROFILE_CODECS } from './profiles';

/** Runs `work` as an unlocked user, in a temporary data directory that is removed afterwards. */
export async function withHarnessContext<Result>(
  profile: Profile,
  work: (context: ServiceContext) => Promise<Result>,
): Promise<Result> {
  // better-sqlite3 needs the global that the `portable` profile hides while modules load.
  Object.assign(globalThis, { Buffer });
  const rootDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'mailtrunk-harness-'));
  const adapters = { ...createNodeAdapters(rootDirectory), codecs: PROFILE_CODECS[profile] };
  try {
    await saveEntitlement(adapters.secureStore, {
      productId: PRO_PRODUCT_ID,
      unlocked: true,
      lastVerifiedAt: Date.now(),
    });
    return await work(await createServiceContext(adapters));
  } finally {
    adapters.database.close();
    fs.rmSync(rootDirectory, { recursive: true });
  }
}
