import type { ByteCodecs } from './byteCodecs';
import type { ExportOptions } from './job';
import type { Folder, RecordKind } from './model';
import type { AttachmentContent, ItemWarning } from './recordParts';
import type { ArchiveItem } from './records';
import type { Region } from './region';
import type { Task } from './task';
import type { DateRange, Timestamp } from './time';

/** A buffered file that has its final name only after `commit`. */
export interface OutputFile {
  /** The bytes written so far, including those before a resumed checkpoint. */
  getLength(): number;
  writeBytes(bytes: Uint8Array): void;
  /** Writes `text` as UTF-8. */
  writeText(text: string): void;
  commit(): void;
}

export interface OutputDirectory {
  /**
   * Returns the uncommitted file at the relative path `segments`, or starts an empty one. After a
   * resume, a file that was open at the checkpoint continues from its length there.
   */
  openFile(segments: readonly string[]): OutputFile;
}

export interface ExportFolder {
  folder: Folder;
  /** The folder's relative path, with the account first where needed. Safe and unique per kind. */
  pathSegments: string[];
  /** The same path with the names as they are displayed, such as `Inbox › Clients`. */
  displayPath: string;
}

/** Yields the bytes in chunks; all but the last have a length that is a multiple of 57. */
export type AttachmentReader = (content: AttachmentContent) => Iterable<Uint8Array>;

export interface AddressCount {
  address: string;
  displayName: string;
  count: number;
}

/** Counts addresses in the database. Additions are committed with the job's checkpoint. */
export interface AddressCounter {
  addAddress(address: string, displayName: string): void;
  /** Yields every address once, most frequent first. */
  listAddresses(): Iterable<AddressCount>;
}

export interface ExportContext {
  /** The archive's name at the start of the job, which a rename does not change. */
  archiveName: string;
  options: ExportOptions;
  /** The locale and time zone of `options`. */
  region: Region;
  output: OutputDirectory;
  codecs: ByteCodecs;
  task: Task;
  /** Use it in place of the clock, so that a resumed job writes the same bytes. */
  startedAt: Timestamp;
  /** The start of the latest event in the archive. */
  latestEventStart: Timestamp | null;
  /** The job's date range, which also limits expanded occurrences. */
  dateRange: DateRange | null;
  readAttachment: AttachmentReader;
  addressCounter: AddressCounter;
  /** Prints `html` to a PDF at the relative path `segments`. */
  writePdf(html: string, segments: readonly string[]): Promise<void>;
  /** Logs a warning about the item that is being written. */
  logWarning(warning: ItemWarning): void;
}

/** A file that holds items of several folders. */
export interface CombinedFile {
  itemIds: number[];
  /** `entries` has the order of `itemIds`. An error that would skip one item skips them all. */
  write(entries: { archiveItem: ArchiveItem; folder: ExportFolder }[]): Promise<void>;
}

/**
 * Writes one output format. The job calls `openFolder`, `writeItem` for each item and `closeFolder`
 * for every folder of the format's kinds, empty ones included, and then `finish`. After a resume it
 * calls `openFolder` again for the interrupted folder. Equal input must give equal bytes.
 */
export interface Exporter<State = unknown> {
  openFolder?(folder: ExportFolder): void;
  /**
   * Does everything that can fail on bad content before it writes a byte. A file system error or a
   * cancellation stops the job; any other error skips the item for this output.
   */
  writeItem(archiveItem: ArchiveItem, folder: ExportFolder): Promise<void>;
  closeFolder?(folder: ExportFolder): void;
  /** Called after the last folder until it returns null, with a checkpoint after each file. */
  takeCombinedFile?(): CombinedFile | null;
  finish?(): Promise<void>;
  /** Returns what a checkpoint must hold besides file lengths. It is stored as JSON. */
  getState?(): State;
}

/** The size of the items of one kind in a job's scope. */
export interface ScopeSize {
  itemCount: number;
  /** The length of the records' XML. */
  recordBytes: number;
  attachmentBytes: number;
}

export interface ExporterDefinition<State = unknown> {
  kinds: readonly RecordKind[];
  /** Returns an upper estimate of the output for the items of one kind. */
  estimateBytes(size: ScopeSize, kind: RecordKind): number;
  /** `state` is the result of `getState` at the resumed checkpoint, or null for a new job. */
  createExporter(context: ExportContext, state: State | null): Exporter<State>;
}
