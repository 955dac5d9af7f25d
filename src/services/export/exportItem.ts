import { listFolders } from '../../database/folderRepository';
import { getItem } from '../../database/itemRepository';
import { emlExporter } from '../../formats/eml/emlExporter';
import { buildFileName } from '../../formats/fileNames';
import { noteHtmlExporter } from '../../formats/html/noteHtmlExporter';
import { standaloneHtmlExporter } from '../../formats/html/standaloneHtmlExporter';
import { standaloneIcsExporter } from '../../formats/ics/icsExporter';
import { pdfExporter } from '../../formats/pdf/pdfExporter';
import { standaloneVcfExporter } from '../../formats/vcf/vcfExporter';
import { AppError } from '../../types/errors';
import type { ExporterDefinition } from '../../types/exporter';
import type { Item, RecordKind } from '../../types/model';
import type { ShareAnchor } from '../../types/platform';
import type { Task } from '../../types/task';
import { getArchive } from '../archives/archiveQueries';
import { openArchiveReader } from '../archives/archiveReader';
import { assertUnlocked } from '../entitlement/gate';
import type { ServiceContext } from '../serviceContext';
import { createTemporaryDirectory } from '../temporaryDirectory';
import { withResources } from '../withResources';
import { createExportContext, getExportOptions } from './exportContext';
import { listExportFolders } from './exportFolders';
import { getStagingDirectory, StagedOutput } from './stagedOutput';

export type ItemExportFormat = 'native' | 'html' | 'pdf';

interface FileType {
  /** Writes exactly one file for one item, with any attachments embedded in it. */
  definition: ExporterDefinition;
  extension: string;
  mimeType: string;
}

const EML_TYPE: FileType = {
  definition: emlExporter,
  extension: '.eml',
  mimeType: 'message/rfc822',
};
const ICS_TYPE: FileType = {
  definition: standaloneIcsExporter,
  extension: '.ics',
  mimeType: 'text/calendar',
};
const VCF_TYPE: FileType = {
  definition: standaloneVcfExporter,
  extension: '.vcf',
  mimeType: 'text/vcard',
};
const HTML_TYPE: FileType = {
  definition: standaloneHtmlExporter,
  extension: '.html',
  mimeType: 'text/html',
};
const PDF_TYPE: FileType = {
  definition: pdfExporter,
  extension: '.pdf',
  mimeType: 'application/pdf',
};

const NATIVE_TYPES: Record<RecordKind, FileType> = {
  mail: EML_TYPE,
  event: ICS_TYPE,
  task: ICS_TYPE,
  contact: VCF_TYPE,
  group: VCF_TYPE,
  note: { ...HTML_TYPE, definition: noteHtmlExporter },
};

/** Writes one item as one file that is named after it. It needs no job, so it works during one. */
export async function exportItemToTemporaryFile(
  context: ServiceContext,
  itemId: number,
  format: ItemExportFormat,
): Promise<{ path: string; mimeType: string }> {
  assertUnlocked(context);
  const item = getItem(context.database, itemId);
  if (!item) {
    throw new AppError('itemNotFound', `No item has itemId ${itemId}`);
  }
  const fileTypes = { native: NATIVE_TYPES[item.kind], html: HTML_TYPE, pdf: PDF_TYPE };
  const { definition, extension, mimeType } = fileTypes[format];
  const fileName = buildFileName(item.subject, extension);

  return context.tasks.runTask({ kind: 'read', archiveId: item.archiveId }, async (task) => {
    const directory = createTemporaryDirectory(context, item.archiveId);
    try {
      await writeItemFile(context, task, definition, item, directory, fileName);
      return { path: `${directory}/${fileName}`, mimeType };
    } finally {
      await context.fileSystem.deleteDirectory(getStagingDirectory(directory));
    }
  });
}

export async function shareItem(
  context: ServiceContext,
  itemId: number,
  format: ItemExportFormat,
  anchor?: ShareAnchor,
): Promise<void> {
  const { path, mimeType } = await exportItemToTemporaryFile(context, itemId, format);
  await context.sharing.sharePath(path, { mimeType, anchor });
}

function writeItemFile(
  context: ServiceContext,
  task: Task,
  definition: ExporterDefinition,
  item: Item,
  directory: string,
  fileName: string,
): Promise<void> {
  const folder = listExportFolders(listFolders(context.database, item.archiveId)).find(
    (exportFolder) => exportFolder.folder.id === item.folderId,
  )!;
  return withResources(async (addResource) => {
    const reader = addResource(openArchiveReader(context, item.archiveId, task));
    const stagedOutput = addResource(new StagedOutput(context.fileSystem, directory));
    await stagedOutput.open();
    const exportContext = createExportContext(context, item.archiveId, {
      archiveName: getArchive(context, item.archiveId).displayName,
      options: getExportOptions(context),
      startedAt: Date.now(),
      dateRange: null,
      readAttachment: reader.readAttachment,
      // No single-item format counts addresses, and the viewer shows the item's warnings.
      addressCounter: { addAddress: () => undefined, listAddresses: () => [] },
      logWarning: () => undefined,
      output: { openFile: () => stagedOutput.openFile([fileName]) },
      task,
    });
    const exporter = definition.createExporter(exportContext, null);
    exporter.openFolder?.(folder);
    await exporter.writeItem(await reader.readItem(item), folder);
    exporter.closeFolder?.(folder);
    await exporter.finish?.();
  });
}
