import type { OutputLocation, OutputLocations } from '../src/types/platform';
import { getBaseName } from '../src/utils/paths';

export interface FakeOutputLocations extends OutputLocations {
  /** Sets the directory that the picker returns. Null makes the user cancel. */
  setPickedPath(path: string | null): void;
  /** While false, no location resolves, as with an unplugged drive. */
  setConnected(isConnected: boolean): void;
}

/** A bookmark is the directory's path, so it persists across a restart. The caller creates the directory. */
export function createFakeOutputLocations(initialPath: string | null = null): FakeOutputLocations {
  let pickedPath = initialPath;
  let isConnected = true;
  return {
    isSupported: true,
    pickLocation: async () => (pickedPath === null ? null : createFakeLocation(pickedPath)),
    resolveLocation: ({ bookmark }) => (isConnected ? bookmark : null),
    setPickedPath: (path) => void (pickedPath = path),
    setConnected: (value) => void (isConnected = value),
  };
}

export function createFakeLocation(path: string): OutputLocation {
  return { displayName: getBaseName(path), bookmark: path };
}
