import { format } from 'date-fns/format';
import { listFolders } from '../../database/folderRepository';
import { insertJobFolder } from '../../database/jobFolderRepository';
import { countJobItems, insertJobItems } from '../../database/jobItemRepository';
import { isOutputPathInUse, updateJobPlan } from '../../database/jobRepository';
import { buildFileName } from '../../formats/fileNames';
import { AppError } from '../../types/errors';
import type { Job, JobScope } from '../../types/job';
import { FOLDER_KINDS } from '../../types/model';
import type { Task } from '../../types/task';
import type { ServiceContext } from '../serviceContext';
import { addItemSizes, estimateJob, type ScopeSizes } from './estimateJob';
import { listOutputKinds } from './exporterRegistry';
import { listExportFolders } from './exportFolders';
import { getLocationFreeBytes, getLocationPath } from './jobOutput';
import { visitScopePages } from './jobScope';

/** Stores the work list of a queued job, checks the free space and creates its directory. */
export async function planJob(
  context: ServiceContext,
  task: Task,
  job: Job,
  scope: JobScope,
): Promise<void> {
  const { database, fileSystem } = context;
  const locationPath = getLocationPath(context, job.outputLocation);
  const sizes: ScopeSizes = {};
  await visitScopePages(context, task, scope, listOutputKinds(job.outputs), (itemIds) => {
    insertJobItems(database, job.id, itemIds);
    addItemSizes(context, sizes, itemIds);
  });

  const { itemCount, outputBytes } = estimateJob(sizes, job.outputs);
  if (itemCount === 0 && !coversWholeFolders(job)) {
    throw new AppError('nothingToExport', 'The selection or dateRange matches no item');
  }
  const availableBytes = getLocationFreeBytes(context, job.outputLocation) ?? 0;
  if (outputBytes > availableBytes) {
    throw new AppError(
      'insufficientSpace',
      `The job needs ${outputBytes} bytes and ${availableBytes} are available`,
    );
  }

  await insertJobFolders(context, task, job, scope);
  const outputPath = allocateOutputPath(context, job, locationPath);
  updateJobPlan(database, job.id, { total: itemCount, outputPath });
  fileSystem.createDirectory(`${locationPath}/${outputPath}`);
}

/** Such a job mirrors the archive, so it also writes the empty folders. */
function coversWholeFolders(job: Job): boolean {
  return !job.isSelection && job.dateRange === null;
}

async function insertJobFolders(
  context: ServiceContext,
  task: Task,
  job: Job,
  scope: JobScope,
): Promise<void> {
  const { database } = context;
  const folderKinds = listOutputKinds(job.outputs).map((kind) => FOLDER_KINDS[kind]);
  const folders = listExportFolders(listFolders(database, job.archiveId)).filter(
    ({ folder }) =>
      folderKinds.includes(folder.kind) && (scope.scopeFolderIds?.includes(folder.id) ?? true),
  );
  for (const [index, { folder, displayPath }] of folders.entries()) {
    const selectedCount = countJobItems(database, job.id, folder.id);
    if (selectedCount > 0 || coversWholeFolders(job)) {
      insertJobFolder(database, job.id, index, {
        folderId: folder.id,
        kind: folder.kind,
        displayPath,
        // An address book's count leaves out its groups, which the job does write.
        archiveCount: Math.max(folder.itemCount, selectedCount),
        selectedCount,
      });
    }
    await task.yieldIfDue();
  }
}

/** Returns a name such as `Work 2024-03-04 09.30` that no file and no other job has. */
function allocateOutputPath(context: ServiceContext, job: Job, locationPath: string): string {
  const time = format(job.startedAt, 'yyyy-MM-dd HH.mm');
  for (let number = 1; ; number++) {
    const name = buildFileName(job.archiveName, number > 1 ? ` ${time} (${number})` : ` ${time}`);
    const isUsed =
      isOutputPathInUse(context.database, name) ||
      context.fileSystem.getInfo(`${locationPath}/${name}`) !== null;
    if (!isUsed) {
      return name;
    }
  }
}
