import { createAddressCounter } from '../../database/addressCountRepository';
import { listFolders } from '../../database/folderRepository';
import { getItem } from '../../database/itemRepository';
import { listJobFolders } from '../../database/jobFolderRepository';
import { listCrashedItemIds, listJobItems, START_CURSOR } from '../../database/jobItemRepository';
import { updateJobSnapshot, type JobSnapshot } from '../../database/jobRepository';
import { runInTransaction } from '../../database/transaction';
import type { ExportFolder } from '../../types/exporter';
import type { ItemCursor, Job, JobFolder } from '../../types/job';
import type { Task } from '../../types/task';
import { throttleProgress } from '../../utils/throttle';
import type { ArchiveReader } from '../archives/archiveReader';
import { createItemFailure } from '../itemErrors';
import type { ItemMarker } from '../itemMarker';
import type { ServiceContext } from '../serviceContext';
import { createExportContext } from './exportContext';
import { ExporterSet } from './exporterSet';
import { listExportFolders } from './exportFolders';
import { getStoredProgress, setJobProgress } from './jobProgress';
import { JobRecorder, type ItemResult } from './jobRecorder';
import { countRepeatedMessageIds } from './repeatedMessageIds';
import { writeReportFile } from './reportFile';
import { startRunningTime } from './runningTime';
import type { StagedOutput } from './stagedOutput';

export const CHECKPOINT_INTERVAL_MS = 2000;
const PAGE_SIZE = 100;

const CRASHED_RESULT: ItemResult = {
  failures: [{ code: 'repeatedCrash', output: null }],
  warnings: [],
};

/** What a run uses and does not own. */
interface RunResources {
  reader: ArchiveReader;
  output: StagedOutput;
  marker: ItemMarker;
}

/** Runs a job from a checkpoint to its last file. */
export class JobRun {
  private readonly addressCounter: ReturnType<typeof createAddressCounter>;
  private readonly exporters: ExporterSet;
  private readonly recorder: JobRecorder;
  private readonly crashedItemIds: Set<number>;
  private readonly folders: JobFolder[];
  private readonly exportFoldersById: Map<number, ExportFolder>;
  private readonly getElapsedMs: () => number;
  private folderIndex: number;
  private cursor: ItemCursor | null;
  private folderPath = '';
  private nextCheckpointTime = Date.now() + CHECKPOINT_INTERVAL_MS;

  private readonly reportProgress = throttleProgress(() =>
    setJobProgress(this.context.store, {
      ...getStoredProgress(this.job),
      processed: this.recorder.counters.processed,
      skipped: this.recorder.counters.skipped,
      folderPath: this.folderPath,
      elapsedMs: this.getElapsedMs(),
    }),
  );

  constructor(
    private readonly context: ServiceContext,
    private readonly task: Task,
    private readonly job: Job,
    private readonly resources: RunResources,
    { checkpoint, counters }: JobSnapshot,
  ) {
    const { reader, output } = resources;
    this.addressCounter = createAddressCounter(context.database, job.id);
    this.recorder = new JobRecorder(context.database, job.id, counters);
    this.crashedItemIds = new Set(listCrashedItemIds(context.database, job.id));
    this.folders = listJobFolders(context.database, job.id);
    this.exportFoldersById = new Map(
      listExportFolders(listFolders(context.database, job.archiveId)).map((exportFolder) => [
        exportFolder.folder.id,
        exportFolder,
      ]),
    );
    this.getElapsedMs = startRunningTime(counters.elapsedMs);
    this.folderIndex = checkpoint.folderIndex;
    this.cursor = checkpoint.cursor;
    this.exporters = new ExporterSet(
      job.outputs,
      checkpoint.exporterStates,
      (logWarning) =>
        createExportContext(context, job.archiveId, {
          archiveName: job.archiveName,
          options: job.options,
          startedAt: job.startedAt,
          dateRange: job.dateRange,
          readAttachment: reader.readAttachment,
          addressCounter: this.addressCounter,
          output,
          task,
          logWarning,
        }),
      reader.readItem,
    );
  }

  /** Makes the run store a checkpoint after its current item. */
  requestCheckpoint(): void {
    this.nextCheckpointTime = 0;
  }

  /** Returns the final totals, which the caller stores together with the state `done`. */
  async writeOutput(): Promise<JobSnapshot> {
    const { context, job, task } = this;
    for (const folder of this.folders.slice(this.folderIndex)) {
      await this.writeFolder(folder);
      await task.yieldIfDue();
    }
    await this.writeCombinedFiles();
    await this.exporters.finish();
    await writeReportFile(
      context,
      task,
      { ...job, ...this.recorder.counters },
      this.resources.output,
    );
    return this.takeSnapshot();
  }

  private async writeFolder(folder: JobFolder): Promise<void> {
    const { context, exporters, job, recorder, task } = this;
    const { marker } = this.resources;
    const exportFolder = this.exportFoldersById.get(folder.folderId)!;
    this.folderPath = folder.displayPath;
    exporters.openFolder(exportFolder);
    let page;
    do {
      const cursor = this.cursor ?? START_CURSOR;
      page = listJobItems(context.database, job.id, folder, cursor, PAGE_SIZE);
      for (const { item, sortKey } of page) {
        this.reportProgress();
        marker.setItemId(item.id);
        const result = this.crashedItemIds.has(item.id)
          ? CRASHED_RESULT
          : await exporters.writeItem(item, exportFolder);
        recorder.recordItem(folder, item, result);
        this.cursor = { sortKey, itemId: item.id };
        if (this.isCheckpointDue()) {
          await this.saveCheckpoint([folder]);
        }
        await task.yieldIfDue();
      }
    } while (page.length > 0 && folder.processed < folder.selectedCount);
    marker.setItemId(null);
    exporters.closeFolder(exportFolder);

    const writesMailboxes = job.outputs.includes('mbox') || job.outputs.includes('eml');
    if (folder.kind === 'mail' && writesMailboxes) {
      const count = await countRepeatedMessageIds(context.database, task, job.id, folder);
      folder.repeatedMessageIdCount = count;
    }
    this.folderIndex++;
    this.cursor = null;
    await this.saveCheckpoint([folder]);
  }

  private async writeCombinedFiles(): Promise<void> {
    for (const { output, file } of this.exporters.takeCombinedFiles()) {
      const items = file.itemIds.map((itemId) => getItem(this.context.database, itemId)!);
      try {
        const entries = [];
        for (const item of items) {
          const archiveItem = await this.resources.reader.readItem(item);
          entries.push({ archiveItem, folder: this.exportFoldersById.get(item.folderId)! });
          await this.task.yieldIfDue();
        }
        await file.write(entries);
      } catch (error) {
        const failure = createItemFailure(error, output);
        for (const item of items) {
          const folder = this.folders.find(({ folderId }) => folderId === item.folderId)!;
          this.recorder.markSkipped(folder, item, [failure]);
        }
      }
      await this.saveCheckpoint(this.folders);
    }
  }

  private isCheckpointDue(): boolean {
    return (
      Date.now() >= this.nextCheckpointTime ||
      this.recorder.isFlushDue() ||
      this.addressCounter.isFlushDue()
    );
  }

  private async takeSnapshot(): Promise<JobSnapshot> {
    return {
      checkpoint: {
        folderIndex: this.folderIndex,
        cursor: this.cursor,
        output: await this.resources.output.flush(this.task),
        exporterStates: this.exporters.getStates(),
      },
      counters: { ...this.recorder.counters, elapsedMs: this.getElapsedMs() },
    };
  }

  private async saveCheckpoint(changedFolders: readonly JobFolder[]): Promise<void> {
    const { database } = this.context;
    const snapshot = await this.takeSnapshot();
    runInTransaction(database, () => {
      this.addressCounter.flush();
      this.recorder.flush(changedFolders);
      updateJobSnapshot(database, this.job.id, snapshot);
    });
    this.nextCheckpointTime = Date.now() + CHECKPOINT_INTERVAL_MS;
  }
}
