import type { Database, SqlValue } from '../types/database';
import { getErrorCode, type ErrorCode } from '../types/errors';
import type { Job, JobCheckpoint, JobCounters, JobState } from '../types/job';
import type { Timestamp } from '../types/time';

/** The fields of a job that never change. */
type JobDefinition = Pick<
  Job,
  | 'archiveName'
  | 'isArchiveIncomplete'
  | 'outputs'
  | 'options'
  | 'dateRange'
  | 'isSelection'
  | 'outputLocation'
>;

export interface JobSnapshot {
  checkpoint: JobCheckpoint;
  counters: JobCounters;
}

interface RestartHistory {
  /** The launches that found the job running since its last checkpoint. */
  restartCount: number;
  /** The item that was in progress when the app was last killed. */
  interruptedItemId: number | null;
}

interface JobRow {
  id: number;
  archive_id: number;
  is_archive_deleted: number;
  definition: string;
  state: JobState;
  error_code: ErrorCode | null;
  error_message: string | null;
  total: number;
  output_path: string;
  counters: string;
  file_count: number;
  output_bytes: number;
  started_at: number;
  finished_at: number | null;
}

const INITIAL_COUNTERS: JobCounters = {
  processed: 0,
  skipped: 0,
  writtenCounts: { mail: 0, event: 0, contact: 0, note: 0, task: 0, group: 0 },
  warningCount: 0,
  previewOnlyCount: 0,
  lostAttachmentCount: 0,
  elapsedMs: 0,
};

const INITIAL_CHECKPOINT: JobCheckpoint = {
  folderIndex: 0,
  cursor: null,
  output: { openFiles: [], fileCount: 0, outputBytes: 0 },
  exporterStates: {},
};

function mapJobRow(row: JobRow): Job {
  return {
    ...(JSON.parse(row.definition) as JobDefinition),
    ...(JSON.parse(row.counters) as JobCounters),
    id: row.id,
    archiveId: row.archive_id,
    isArchiveDeleted: row.is_archive_deleted === 1,
    state: row.state,
    errorCode: row.error_code,
    errorMessage: row.error_message,
    total: row.total,
    outputPath: row.output_path,
    fileCount: row.file_count,
    outputBytes: row.output_bytes,
    startedAt: row.started_at,
    finishedAt: row.finished_at,
  };
}

function selectJobs(database: Database, condition: string, parameters: SqlValue[] = []): Job[] {
  const sql = `
    SELECT id, archive_id, is_archive_deleted, definition, state, error_code, error_message,
      total, output_path, counters, checkpoint ->> '$.output.fileCount' AS file_count,
      checkpoint ->> '$.output.outputBytes' AS output_bytes, started_at, finished_at
    FROM jobs WHERE ${condition} ORDER BY id DESC`;
  return database.getAllRows<JobRow>(sql, parameters).map(mapJobRow);
}

export function findJob(database: Database, jobId: number): Job | null {
  return selectJobs(database, 'id = ? AND is_deleted = 0', [jobId])[0] ?? null;
}

/** Returns the jobs in every state, newest first. */
export function listJobs(database: Database): Job[] {
  return selectJobs(database, 'is_deleted = 0');
}

/** Returns the jobs whose deletion has begun and not finished. */
export function listDeletedJobs(database: Database): Job[] {
  return selectJobs(database, 'is_deleted = 1');
}

export function isOutputPathInUse(database: Database, outputPath: string): boolean {
  return selectJobs(database, 'output_path = ?', [outputPath]).length > 0;
}

/** Inserts a job in the state `queued` and returns its ID. */
export function insertJob(
  database: Database,
  archiveId: number,
  definition: JobDefinition,
  startedAt: Timestamp,
): number {
  return database.runStatement(
    `INSERT INTO jobs (archive_id, definition, state, counters, checkpoint, started_at)
     VALUES (?, ?, 'queued', ?, ?, ?)`,
    [
      archiveId,
      JSON.stringify(definition),
      JSON.stringify(INITIAL_COUNTERS),
      JSON.stringify(INITIAL_CHECKPOINT),
      startedAt,
    ],
  ).lastInsertRowId;
}

export function updateJobPlan(
  database: Database,
  jobId: number,
  plan: Pick<Job, 'total' | 'outputPath'>,
): void {
  database.runStatement('UPDATE jobs SET total = ?, output_path = ? WHERE id = ?', [
    plan.total,
    plan.outputPath,
    jobId,
  ]);
}

export function updateJobState(database: Database, jobId: number, state: 'running' | 'done'): void {
  database.runStatement(
    'UPDATE jobs SET state = ?, error_code = NULL, error_message = NULL, finished_at = ? WHERE id = ?',
    [state, state === 'done' ? Date.now() : null, jobId],
  );
}

/** Ends a job in the state `cancelled` or `failed`. */
export function markJobStopped(database: Database, jobId: number, error: unknown): void {
  const code = getErrorCode(error);
  const state: JobState = code === 'cancelled' ? 'cancelled' : 'failed';
  database.runStatement(
    'UPDATE jobs SET state = ?, error_code = ?, error_message = ?, finished_at = ? WHERE id = ?',
    [state, code, String(error).replaceAll('\0', ''), Date.now(), jobId],
  );
}

export function getJobSnapshot(database: Database, jobId: number): JobSnapshot {
  const row = database.getFirstRow<{ checkpoint: string; counters: string }>(
    'SELECT checkpoint, counters FROM jobs WHERE id = ?',
    [jobId],
  );
  return {
    checkpoint: JSON.parse(row!.checkpoint) as JobCheckpoint,
    counters: JSON.parse(row!.counters) as JobCounters,
  };
}

export function updateJobSnapshot(
  database: Database,
  jobId: number,
  { checkpoint, counters }: JobSnapshot,
): void {
  database.runStatement(
    'UPDATE jobs SET checkpoint = ?, counters = ?, restart_count = 0 WHERE id = ?',
    [JSON.stringify(checkpoint), JSON.stringify(counters), jobId],
  );
}

export function getRestartHistory(database: Database, jobId: number): RestartHistory {
  return database.getFirstRow<RestartHistory>(
    `SELECT restart_count AS restartCount, interrupted_item_id AS interruptedItemId
     FROM jobs WHERE id = ?`,
    [jobId],
  )!;
}

export function updateRestartHistory(
  database: Database,
  jobId: number,
  history: RestartHistory,
): void {
  database.runStatement('UPDATE jobs SET restart_count = ?, interrupted_item_id = ? WHERE id = ?', [
    history.restartCount,
    history.interruptedItemId,
    jobId,
  ]);
}

/** Also drops the exporters' states, which can hold content of the archive. */
export function markJobArchiveDeleted(database: Database, jobId: number): void {
  database.runStatement(
    `UPDATE jobs SET is_archive_deleted = 1,
       checkpoint = json_set(checkpoint, '$.exporterStates', json('{}'))
     WHERE id = ?`,
    [jobId],
  );
}

/** Hides the job at once. If the process is killed, the next launch resumes the deletion. */
export function markJobDeleted(database: Database, jobId: number): void {
  database.runStatement('UPDATE jobs SET is_deleted = 1 WHERE id = ?', [jobId]);
}

export function deleteJobRow(database: Database, jobId: number): void {
  database.runStatement('DELETE FROM job_folders WHERE job_id = ?', [jobId]);
  database.runStatement('DELETE FROM job_crashed_items WHERE job_id = ?', [jobId]);
  database.runStatement('DELETE FROM jobs WHERE id = ?', [jobId]);
}
