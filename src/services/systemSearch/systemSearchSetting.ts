import { assertUnlocked } from '../entitlement/gate';
import type { ServiceContext } from '../serviceContext';
import { updateSettings } from '../settings/updateSettings';

/** `startSystemSearchSync` then adds or removes the entries. */
export async function setSystemSearchEnabled(
  context: ServiceContext,
  isEnabled: boolean,
): Promise<void> {
  if (isEnabled) {
    assertUnlocked(context);
  }
  await updateSettings(context, { isSystemSearchEnabled: isEnabled });
}
