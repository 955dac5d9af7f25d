import type { Timestamp } from './time';

/** A file that the user chose to import. */
export type SourceFile = { name: string; size: number } & (
  | {
      /** `temporaryCopy` belongs to the app, which moves or deletes it. `inPlace` is only read. */
      access: 'temporaryCopy' | 'inPlace';
      path: string;
    }
  | { access: 'uri'; uri: string }
);

export interface DocumentPicker {
  /** Resolves to null when the user cancels. */
  pickArchive(): Promise<SourceFile | null>;
  /** Returns the sample archive that is bundled with the app. */
  loadSampleArchive(): Promise<SourceFile>;
  /** Reports files opened from other apps, including the one that launched this app. */
  addIncomingFileListener(listener: (source: SourceFile) => void): () => void;
}

/** The window rectangle that the iPad share popover points at. */
export interface ShareAnchor {
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface Sharing {
  /** False where the system shares only files. */
  readonly canShareDirectory: boolean;
  /** Opens the share sheet. A cancelled share resolves like a completed one. */
  sharePath(path: string, options: { mimeType?: string; anchor?: ShareAnchor }): Promise<void>;
  /** Copies `path` into a directory that the user picks. Resolves to false on cancellation. */
  copyToPickedDirectory(path: string): Promise<boolean>;
}

/** A directory outside the app that stays accessible after a restart. */
export interface OutputLocation {
  displayName: string;
  bookmark: string;
}

export interface OutputLocations {
  /** False where a job cannot write outside the app. */
  readonly isSupported: boolean;
  /** Resolves to null when the user cancels. */
  pickLocation(): Promise<OutputLocation | null>;
  /** Starts access and returns the directory's path, or null when it is unavailable. */
  resolveLocation(location: OutputLocation): string | null;
}

export interface Printer {
  /** Renders `html` and returns the path of a temporary PDF file, which the caller removes. */
  printToFile(html: string): Promise<string>;
}

export interface SystemSearchEntry {
  itemId: number;
  archiveId: number;
  title: string;
  description: string;
  date: Timestamp | null;
}

export interface SystemSearch {
  readonly isSupported: boolean;
  addEntries(entries: SystemSearchEntry[]): Promise<void>;
  removeArchiveEntries(archiveId: number): Promise<void>;
  /** Reports tapped results, including the one that launched the app. */
  addResultListener(listener: (itemId: number) => void): () => void;
}

export interface BackgroundTime {
  /** Asks the system to keep the app running briefly. Returns the function that ends the request. */
  beginRequest(): () => void;
}

export interface KeyValueStore {
  getValue(key: string): Promise<string | null>;
  setValue(key: string, value: string): Promise<void>;
}
