import type { ExporterDefinition } from '../../types/exporter';
import { buildItemFileName } from '../fileNames';
import { buildMessage } from '../mime/buildMessage';
import { estimateMessageBytes, type LineFormat, writeMessage } from '../mime/writeMessage';
import { OUTPUT_DIRECTORIES } from '../outputDirectories';

const EML_LINES: LineFormat = {
  lineEnding: '\r\n',
  convertText: (text) => text.replaceAll('\n', '\r\n'),
};

/** Writes one file per message, in one directory per folder. */
export const emlExporter: ExporterDefinition = {
  kinds: ['mail'],
  estimateBytes: estimateMessageBytes,
  createExporter: (context) => ({
    async writeItem({ item, record }, folder) {
      if (record.kind !== 'mail') {
        return;
      }
      const segments = buildMessage(record, item.ordinal, context.readAttachment);
      const fileName = buildItemFileName(item, '.eml', context.options.emlNaming);
      const file = context.output.openFile([
        OUTPUT_DIRECTORIES.eml,
        ...folder.pathSegments,
        fileName,
      ]);
      await writeMessage(segments, file, EML_LINES, context);
      file.commit();
    },
  }),
};
