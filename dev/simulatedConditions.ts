import type { ByteCodecs } from '../src/types/byteCodecs';
import type { FileSystem } from '../src/types/fileSystem';

export interface SimulatedConditions {
  isLowOnSpace: boolean;
  isSlowDevice: boolean;
}

const LOW_SPACE_BYTES = 2_000;
/** Every record is decoded at least once, so this delay paces imports, jobs and indexing. */
const SLOW_DECODE_DELAY_MS = 30;
/** Shorter input is a ZIP entry name. */
const MIN_RECORD_BYTES = 300;

export function simulateLowSpace(
  fileSystem: FileSystem,
  getConditions: () => SimulatedConditions,
): FileSystem {
  return {
    ...fileSystem,
    getAvailableBytes: (path) =>
      getConditions().isLowOnSpace ? LOW_SPACE_BYTES : fileSystem.getAvailableBytes(path),
  };
}

export function simulateSlowDevice(
  codecs: ByteCodecs,
  getConditions: () => SimulatedConditions,
): ByteCodecs {
  return {
    ...codecs,
    decodeUtf8(bytes) {
      const isDelayed = getConditions().isSlowDevice && bytes.length >= MIN_RECORD_BYTES;
      const endTime = isDelayed ? Date.now() + SLOW_DECODE_DELAY_MS : 0;
      while (Date.now() < endTime) {
        // The codecs are synchronous, so the delay has to block the thread.
      }
      return codecs.decodeUtf8(bytes);
    },
  };
}
