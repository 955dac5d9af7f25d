import type { OutputLocation } from '../../types/platform';
import type { ServiceContext } from '../serviceContext';
import { updateSettings } from '../settings/updateSettings';

/** Makes the directory that the user picks the default. Resolves to false on cancellation. */
export async function pickDefaultOutputLocation(context: ServiceContext): Promise<boolean> {
  const outputLocation = await context.outputLocations.pickLocation();
  if (outputLocation !== null) {
    await updateSettings(context, { outputLocation });
  }
  return outputLocation !== null;
}

/** Null stands for the app's exports directory, which is always available. */
export function isOutputLocationAvailable(
  context: ServiceContext,
  location: OutputLocation | null,
): boolean {
  return location === null || context.outputLocations.resolveLocation(location) !== null;
}
