import fs from 'node:fs';
import path from 'node:path';
import type { DocumentPicker, SourceFile } from '../../src/types/platform';

/** Relative to the repository root, which is the working directory of every npm script. */
export const SAMPLE_ARCHIVE_PATH = 'assets/sample.olm';

export interface NodeDocumentPicker extends DocumentPicker {
  /** Queues the outcome of the next `pickArchive` call. With an empty queue, the user cancels. */
  queueResult(result: SourceFile | Error | null): void;
  /** Simulates a file that another app opens in this one. */
  emitIncomingFile(source: SourceFile): void;
}

export function describeSourceFile(filePath: string): SourceFile & { path: string } {
  const { size } = fs.statSync(filePath);
  return { name: path.basename(filePath), size, access: 'inPlace', path: path.resolve(filePath) };
}

export function createNodeDocumentPicker(): NodeDocumentPicker {
  const results: (SourceFile | Error | null)[] = [];
  const listeners = new Set<(source: SourceFile) => void>();
  return {
    async pickArchive() {
      const result = results.shift() ?? null;
      if (result instanceof Error) {
        throw result;
      }
      return result;
    },
    loadSampleArchive: async () => describeSourceFile(SAMPLE_ARCHIVE_PATH),
    addIncomingFileListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    queueResult: (result) => void results.push(result),
    emitIncomingFile: (source) => listeners.forEach((listener) => listener(source)),
  };
}
