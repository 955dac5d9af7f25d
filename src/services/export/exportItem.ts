import { listFolders } from '../../database/folderRepository';
import { getItem } from '../../database/itemRepository';
import { listSeriesRelativeIds } from '../../database/jobScopeRepository';
import { buildFileName } from '../../formats/fileNames';
import { standaloneHtmlExporter } from '../../formats/html/standaloneHtmlExporter';
import { AppError } from '../../types/errors';
import type { ExporterDefinition, OutputDirectory } from '../../types/exporter';
import type { OutputFormat } from '../../types/job';
import type { Item, RecordKind } from '../../types/model';
import type { ShareAnchor } from '../../types/platform';
import type { Task } from '../../types/task';
import { openArchiveReader } from '../archives/archiveReader';
import { assertUnlocked } from '../entitlement/gate';
import type { ServiceContext } from '../serviceContext';
import { createTemporaryDirectory } from '../temporaryDirectory';
import { createExportContext, getExportOptions } from './exportContext';
import { getExporterDefinition } from './exporterRegistry';
import { listExportFolders } from './exportFolders';
import { StagedOutput } from './stagedOutput';
import { withResources } from './withResources';

export type ItemExportFormat = 'native' | 'html' | 'pdf';

interface FileType {
  output: OutputFormat;
  extension: string;
  mimeType: string;
}

const EML_TYPE: FileType = { output: 'eml', extension: '.eml', mimeType: 'message/rfc822' };
const ICS_TYPE: FileType = { output: 'ics', extension: '.ics', mimeType: 'text/calendar' };
const VCF_TYPE: FileType = { output: 'vcf', extension: '.vcf', mimeType: 'text/vcard' };
const HTML_TYPE: FileType = { output: 'html', extension: '.html', mimeType: 'text/html' };
const PDF_TYPE: FileType = { output: 'pdf', extension: '.pdf', mimeType: 'application/pdf' };

const NATIVE_TYPES: Record<RecordKind, FileType> = {
  mail: EML_TYPE,
  event: ICS_TYPE,
  task: ICS_TYPE,
  contact: VCF_TYPE,
  group: VCF_TYPE,
  note: { ...HTML_TYPE, output: 'notesHtml' },
};

/** Writes one item as one file that is named after it. It needs no job, so it works during one. */
export async function exportItemToTemporaryFile(
  context: ServiceContext,
  itemId: number,
  format: ItemExportFormat,
): Promise<{ path: string; mimeType: string }> {
  assertUnlocked(context);
  const { database, fileSystem } = context;
  const item = getItem(database, itemId);
  if (!item) {
    throw new AppError('itemNotFound', `No item has itemId ${itemId}`);
  }
  const fileType = { native: NATIVE_TYPES[item.kind], html: HTML_TYPE, pdf: PDF_TYPE }[format];
  const definition =
    format === 'html' ? standaloneHtmlExporter : getExporterDefinition(fileType.output);
  // A calendar app needs a series together with its modified occurrences.
  const seriesIds = fileType === ICS_TYPE ? listSeriesRelativeIds(database, [itemId]) : [];
  const items = seriesIds.length > 0 ? seriesIds.map((id) => getItem(database, id)!) : [item];

  return context.tasks.runTask({ kind: 'share', archiveId: item.archiveId }, async (task) => {
    const directory = createTemporaryDirectory(context);
    const workDirectory = `${directory}/work`;
    try {
      const files = await writeItems(context, task, definition, items, workDirectory);
      const path = `${directory}/${buildFileName(item.subject, fileType.extension)}`;
      fileSystem.movePath(`${workDirectory}/${getMainFile(files, fileType.extension)}`, path);
      return { path, mimeType: fileType.mimeType };
    } finally {
      await fileSystem.deleteDirectory(workDirectory);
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

/** Returns the path segments of every file that the exporter wrote. */
function writeItems(
  context: ServiceContext,
  task: Task,
  definition: ExporterDefinition,
  items: Item[],
  directory: string,
): Promise<(readonly string[])[]> {
  const { archiveId, folderId } = items[0]!;
  const folder = listExportFolders(listFolders(context.database, archiveId)).find(
    (exportFolder) => exportFolder.folder.id === folderId,
  )!;
  return withResources(async (addResource) => {
    const reader = addResource(openArchiveReader(context, archiveId));
    const stagedOutput = addResource(new StagedOutput(context.fileSystem, directory));
    await stagedOutput.open();
    const files: (readonly string[])[] = [];
    const output: OutputDirectory = {
      openFile(segments) {
        files.push(segments);
        return stagedOutput.openFile(segments);
      },
    };
    const exportContext = createExportContext(context, archiveId, {
      options: getExportOptions(context),
      startedAt: Date.now(),
      dateRange: null,
      readAttachment: reader.readAttachment,
      // No single-item format counts addresses, and the viewer shows the item's warnings.
      addressCounter: { addAddress: () => undefined, listAddresses: () => [] },
      logWarning: () => undefined,
      output,
      task,
    });
    const exporter = definition.createExporter(exportContext, null);
    exporter.openFolder?.(folder);
    for (const item of items) {
      await exporter.writeItem(await reader.readItem(item), folder);
    }
    exporter.closeFolder?.(folder);
    await exporter.finish?.();
    return files;
  });
}

/** Attachments and photos lie in directories below the item's own file. */
function getMainFile(files: (readonly string[])[], extension: string): string {
  const [segments] = files
    .filter((file) => file.at(-1)?.endsWith(extension))
    .sort((first, second) => first.length - second.length);
  if (!segments) {
    throw new AppError('unexpected', `The exporter wrote no ${extension} file`);
  }
  return segments.join('/');
}
