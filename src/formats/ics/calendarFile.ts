import { UTC } from '../../calendar/timeZones';
import type { TimeZone } from '../../types/eventRecords';
import type { ExportFolder, OutputDirectory, OutputFile } from '../../types/exporter';
import { buildTextProperty, formatContentLines, getMaxOctetCount } from '../contentLines';
import { buildPartPath } from '../folderPaths';
import { OUTPUT_DIRECTORIES } from '../outputDirectories';
import { formatTimeZoneComponent } from './timeZoneComponent';

/** Google Calendar refuses a file of 1 MB. */
const MAX_FILE_BYTES = 900_000;

export interface CalendarFileState {
  /** The 1-based number of the current part; 0 until the first component. */
  partNumber: number;
  /** The zones whose VTIMEZONE the current part holds. */
  zoneIds: string[];
}

/** The .ics file of one folder. It continues in another part, complete in itself, when it is full. */
export class CalendarFile {
  private partNumber: number;
  private readonly zoneIds: Set<string>;
  private file: OutputFile | null;

  constructor(
    private readonly output: OutputDirectory,
    private readonly folder: ExportFolder,
    state: CalendarFileState | null,
  ) {
    this.partNumber = state?.partNumber ?? 0;
    this.zoneIds = new Set(state?.zoneIds);
    this.file = this.partNumber === 0 ? null : this.openPart();
  }

  /** Writes `lines` into one part, after the VTIMEZONE of each of `timeZones`. */
  writeComponents(lines: string[], timeZones: TimeZone[]): void {
    const text = formatContentLines(lines);
    const hasSpace =
      this.file !== null && this.file.getLength() + getMaxOctetCount(text) <= MAX_FILE_BYTES;
    const file = (hasSpace && this.file) || this.startNextPart();
    for (const timeZone of timeZones) {
      if (timeZone !== UTC && !this.zoneIds.has(timeZone.id)) {
        file.writeText(formatTimeZoneComponent(timeZone));
        this.zoneIds.add(timeZone.id);
      }
    }
    file.writeText(text);
  }

  /** A calendar must hold a component, so an empty folder leaves no file. */
  close(): void {
    this.file?.writeText(formatContentLines(['END:VCALENDAR']));
    this.file?.commit();
  }

  getState(): CalendarFileState {
    return { partNumber: this.partNumber, zoneIds: [...this.zoneIds] };
  }

  private openPart(): OutputFile {
    return this.output.openFile(
      buildPartPath(OUTPUT_DIRECTORIES.ics, this.folder, '.ics', this.partNumber),
    );
  }

  private startNextPart(): OutputFile {
    this.close();
    this.partNumber += 1;
    this.zoneIds.clear();
    this.file = this.openPart();
    this.file.writeText(
      formatContentLines([
        'BEGIN:VCALENDAR',
        'VERSION:2.0',
        'PRODID:-//Mailtrunk//Mailtrunk//EN',
        'CALSCALE:GREGORIAN',
        ...buildTextProperty('X-WR-CALNAME', this.folder.folder.name),
      ]),
    );
    return this.file;
  }
}
