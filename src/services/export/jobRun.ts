import { createAddressCounter } from '../../database/addressCountRepository';
import { listFolders } from '../../database/folderRepository';
import { listJobFolders } from '../../database/jobFolderRepository';
import { listCrashedItemIds, listJobItems, START_CURSOR } from '../../database/jobItemRepository';
import { updateJobSnapshot, type JobSnapshot } from '../../database/jobRepository';
import { runInTransaction } from '../../database/transaction';
import type { ExportFolder } from '../../types/exporter';
import type { ItemCursor, Job, JobFolder } from '../../types/job';
import type { Task } from '../../types/task';
import { throttleProgress } from '../../utils/throttle';
import type { ArchiveReader } from '../archives/archiveReader';
import type { ServiceContext } from '../serviceContext';
import { createExportContext } from './exportContext';
import { ExporterSet } from './exporterSet';
import { listExportFolders } from './exportFolders';
import type { ItemMarker } from './itemMarker';
import { JobLedger, type ItemResult } from './jobLedger';
import { getStoredProgress, setJobProgress } from './jobProgress';
import { countRepeatedMessageIds } from './repeatedMessageIds';
import { writeReportFile } from './reportFile';
import type { StagedOutput } from './stagedOutput';

export const CHECKPOINT_INTERVAL_MS = 2000;
const PAGE_SIZE = 100;

const CRASHED_RESULT: ItemResult = {
  failures: [{ code: 'repeatedCrash', output: null }],
  warnings: [],
};

/** What a run uses and does not own. */
export interface RunResources {
  reader: ArchiveReader;
  output: StagedOutput;
  marker: ItemMarker;
}

/** Takes a job from a checkpoint to its last file. */
export class JobRun {
  private readonly addressCounter: ReturnType<typeof createAddressCounter>;
  private readonly exporters: ExporterSet;
  private readonly ledger: JobLedger;
  private readonly crashedItemIds: Set<number>;
  /** The time at which an uninterrupted job with the same running time would have started. */
  private readonly originTime: number;
  private folderIndex: number;
  private cursor: ItemCursor | null;
  private folderPath = '';
  private nextCheckpointTime = Date.now() + CHECKPOINT_INTERVAL_MS;

  private readonly reportProgress = throttleProgress(() =>
    setJobProgress(this.context.store, {
      ...getStoredProgress(this.job),
      processed: this.ledger.counters.processed,
      skipped: this.ledger.counters.skipped,
      folderPath: this.folderPath,
      elapsedMs: Date.now() - this.originTime,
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
    this.ledger = new JobLedger(context.database, job.id, counters);
    this.crashedItemIds = new Set(listCrashedItemIds(context.database, job.id));
    this.originTime = Date.now() - counters.elapsedMs;
    this.folderIndex = checkpoint.folderIndex;
    this.cursor = checkpoint.cursor;
    this.exporters = new ExporterSet(
      job.outputs,
      checkpoint.exporterStates,
      (logWarning) =>
        createExportContext(context, job.archiveId, {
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
    const exportFolders = new Map(
      listExportFolders(listFolders(context.database, job.archiveId)).map((exportFolder) => [
        exportFolder.folder.id,
        exportFolder,
      ]),
    );
    for (const folder of listJobFolders(context.database, job.id).slice(this.folderIndex)) {
      await this.writeFolder(folder, exportFolders.get(folder.folderId)!);
      await task.yieldIfDue();
    }
    await this.exporters.finish();
    await writeReportFile(
      context,
      task,
      { ...job, ...this.ledger.counters },
      this.resources.output,
    );
    return this.takeSnapshot();
  }

  private async writeFolder(folder: JobFolder, exportFolder: ExportFolder): Promise<void> {
    const { context, exporters, job, ledger, task } = this;
    const { marker } = this.resources;
    this.folderPath = folder.displayPath;
    exporters.openFolder(exportFolder);
    let page;
    do {
      const cursor = this.cursor ?? START_CURSOR;
      page = listJobItems(context.database, job.id, folder.folderId, cursor, PAGE_SIZE);
      for (const { item, sortKey } of page) {
        this.reportProgress();
        marker.setItemId(item.id);
        const result = this.crashedItemIds.has(item.id)
          ? CRASHED_RESULT
          : await exporters.writeItem(item, exportFolder);
        ledger.recordItem(folder, item, result);
        this.cursor = { sortKey, itemId: item.id };
        if (this.isCheckpointDue()) {
          await this.saveCheckpoint(folder);
        }
        await task.yieldIfDue();
      }
    } while (page.length === PAGE_SIZE);
    marker.setItemId(null);
    exporters.closeFolder(exportFolder);

    const writesMailboxes = job.outputs.includes('mbox') || job.outputs.includes('eml');
    if (folder.kind === 'mail' && writesMailboxes) {
      const count = await countRepeatedMessageIds(context.database, task, job.id, folder);
      folder.repeatedMessageIdCount = count;
    }
    this.folderIndex++;
    this.cursor = null;
    await this.saveCheckpoint(folder);
  }

  private isCheckpointDue(): boolean {
    return (
      Date.now() >= this.nextCheckpointTime ||
      this.ledger.isFlushDue() ||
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
      counters: { ...this.ledger.counters, elapsedMs: Date.now() - this.originTime },
    };
  }

  private async saveCheckpoint(folder: JobFolder): Promise<void> {
    const { database } = this.context;
    const snapshot = await this.takeSnapshot();
    runInTransaction(database, () => {
      this.addressCounter.flush();
      this.ledger.flush(folder);
      updateJobSnapshot(database, this.job.id, snapshot);
    });
    this.nextCheckpointTime = Date.now() + CHECKPOINT_INTERVAL_MS;
  }
}
