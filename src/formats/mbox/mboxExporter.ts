import type {
  ExportContext,
  Exporter,
  ExporterDefinition,
  ExportFolder,
  OutputFile,
} from '../../types/exporter';
import { buildPartPath } from '../folderPaths';
import { buildMessage } from '../mime/buildMessage';
import { estimateMessageBytes, getMaxMessageLength, writeMessage } from '../mime/writeMessage';
import { OUTPUT_DIRECTORIES } from '../outputDirectories';
import { formatSeparator, MBOX_LINES } from './mboxrd';

/** Apple Mail fails to import a file of about 2 GB. */
const MAX_FILE_BYTES = 1_900_000_000;

export interface MboxState {
  /** The 1-based number of the open folder's current file. */
  partNumber: number;
}

function getPartPath(folder: ExportFolder, partNumber: number): string[] {
  return buildPartPath(OUTPUT_DIRECTORIES.mbox, folder, '.mbox', partNumber);
}

/** Writes one mboxrd file per folder, and continues in another before it passes `maxFileBytes`. */
export function createMboxExporter(
  context: ExportContext,
  state: MboxState | null,
  maxFileBytes: number = MAX_FILE_BYTES,
): Exporter<MboxState> {
  let partNumber = state?.partNumber ?? 1;
  let file: OutputFile;
  return {
    openFolder(folder) {
      file = context.output.openFile(getPartPath(folder, partNumber));
    },
    async writeItem({ item, record }, folder) {
      if (record.kind !== 'mail') {
        return;
      }
      const separator = formatSeparator(record);
      const segments = buildMessage(record, item.ordinal, context.readAttachment);
      const fileLength = file.getLength();
      if (fileLength > 0 && fileLength + getMaxMessageLength(segments) > maxFileBytes) {
        file.commit();
        file = context.output.openFile(getPartPath(folder, ++partNumber));
      }
      file.writeText(separator);
      await writeMessage(segments, file, MBOX_LINES, context);
      file.writeText('\n');
    },
    closeFolder() {
      file.commit();
      partNumber = 1;
    },
    getState: () => ({ partNumber }),
  };
}

export const mboxExporter: ExporterDefinition<MboxState> = {
  kinds: ['mail'],
  estimateBytes: estimateMessageBytes,
  createExporter: createMboxExporter,
};
