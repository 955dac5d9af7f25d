import type { OutputLocation } from '../../types/platform';
import type { ServiceContext } from '../serviceContext';

/** Null denotes the app's exports directory, which is always available. */
export function isOutputLocationAvailable(
  context: ServiceContext,
  location: OutputLocation | null,
): boolean {
  return location === null || context.outputLocations.resolveLocation(location) !== null;
}
