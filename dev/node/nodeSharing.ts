import fs from 'node:fs';
import { basename, join } from 'node:path';
import { AppError } from '../../src/types/errors';
import type { ShareAnchor, Sharing } from '../../src/types/platform';

export interface NodeSharing extends Sharing {
  canShareDirectory: boolean;
  /** Every `sharePath` call, in order. */
  readonly shares: { path: string; mimeType?: string; anchor?: ShareAnchor }[];
  /** The directory that the user picks for a copy; null cancels. */
  pickedDirectory: string | null;
}

function getStats(path: string): fs.Stats {
  const stats = fs.statSync(path, { throwIfNoEntry: false });
  if (!stats) {
    throw new AppError('fileNotFound', `path does not exist: ${path}`);
  }
  return stats;
}

export function createNodeSharing(): NodeSharing {
  return {
    canShareDirectory: true,
    shares: [],
    pickedDirectory: null,
    async sharePath(path, options) {
      if (getStats(path).isDirectory() && !this.canShareDirectory) {
        throw new AppError(
          'ioError',
          `path is a directory and canShareDirectory is false: ${path}`,
        );
      }
      this.shares.push({ path, ...options });
    },
    async copyToPickedDirectory(path) {
      if (this.pickedDirectory === null) {
        return false;
      }
      const recursive = getStats(path).isDirectory();
      await fs.promises.cp(path, join(this.pickedDirectory, basename(path)), { recursive });
      return true;
    },
  };
}
