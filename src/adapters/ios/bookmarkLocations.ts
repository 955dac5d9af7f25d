import type { OutputLocationsModule } from '../../../modules/output-locations';
import type { OutputLocations } from '../../types/platform';
import { throwAppError } from '../nativeErrors';

/** A bookmark follows its directory into Recently Deleted, where the output would be purged. */
const TRASH_DIRECTORY = /\/\.Trash(?:es)?\//;

export function createBookmarkLocations(nativeModule: OutputLocationsModule): OutputLocations {
  return {
    isSupported: true,
    pickLocation: async () => (await nativeModule.pickDirectory().catch(throwAppError)) ?? null,
    resolveLocation({ bookmark }) {
      const path = nativeModule.resolveBookmark(bookmark);
      return path && !TRASH_DIRECTORY.test(path) ? path : null;
    },
  };
}
