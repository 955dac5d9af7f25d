import { buildStableUid } from '../../calendar/stableUid';
import type { EventRecord } from '../../types/eventRecords';
import type {
  ExportContext,
  Exporter,
  ExporterDefinition,
  ExportFolder,
} from '../../types/exporter';
import type { Item } from '../../types/model';
import { writeAttachmentFile } from '../attachments/attachmentFile';
import { OUTPUT_DIRECTORIES } from '../outputDirectories';
import { SeriesTracker } from '../seriesTracker';
import { CalendarFile, type CalendarFileState } from './calendarFile';
import { describeAttachmentFile, listAttachmentFiles } from './eventAttachments';
import { buildSeriesComponents } from './seriesComponents';
import { buildTaskComponent } from './taskComponent';

interface IcsState {
  /** Null between folders. */
  file: CalendarFileState | null;
  seriesUids: string[];
}

function createIcsExporter(context: ExportContext, state: IcsState | null): Exporter<IcsState> {
  const seriesTracker = new SeriesTracker(state?.seriesUids);
  let resumedFileState = state?.file ?? null;
  let file: CalendarFile | null = null;

  async function writeSeries(master: EventRecord, item: Item, folder: ExportFolder): Promise<void> {
    const events = [master, ...master.series.overrides];
    const attachmentFiles = listAttachmentFiles(events, item);
    const lines = buildSeriesComponents(master, {
      keepsInvitees: context.options.keepsInvitees,
      exportedAt: context.startedAt,
      getAttachmentLines: (event) =>
        attachmentFiles
          .filter((attachment) => attachment.event === event)
          .map(describeAttachmentFile),
    });
    for (const { pathSegments, content } of attachmentFiles) {
      if (content.type !== 'missing') {
        const path = [OUTPUT_DIRECTORIES.ics, ...folder.pathSegments.slice(0, -1), ...pathSegments];
        await writeAttachmentFile(context, path, content);
      }
    }
    const timeZones = events.filter((event) => !event.allDayDates).map((event) => event.timeZone);
    file!.writeComponents(lines, timeZones);
    seriesTracker.markWritten(master);
  }

  return {
    openFolder(folder) {
      file = new CalendarFile(context.output, folder, resumedFileState);
      resumedFileState = null;
    },
    async writeItem({ item, record }, folder) {
      if (record.kind === 'task') {
        const uid = buildStableUid(item.ordinal, record.title, record.modifiedAt);
        file!.writeComponents(buildTaskComponent(record, uid, context.startedAt), []);
      }
      const master = record.kind === 'event' && seriesTracker.findPendingMaster(record);
      if (master) {
        await writeSeries(master, item, folder);
      }
    },
    closeFolder() {
      file!.close();
      file = null;
      seriesTracker.clear();
    },
    getState: () => ({
      file: file?.getState() ?? resumedFileState,
      seriesUids: seriesTracker.listWrittenUids(),
    }),
  };
}

/** Writes one iCalendar file per calendar and per task list. */
export const icsExporter: ExporterDefinition<IcsState> = {
  kinds: ['event', 'task'],
  estimateBytes: (size) => size.recordBytes + size.attachmentBytes,
  createExporter: createIcsExporter,
};
