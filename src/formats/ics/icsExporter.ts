import { buildStableUid } from '../../calendar/stableUid';
import type { EventRecord } from '../../types/eventRecords';
import type {
  ExportContext,
  Exporter,
  ExporterDefinition,
  ExportFolder,
} from '../../types/exporter';
import type { Item } from '../../types/model';
import { SeriesTracker } from '../seriesTracker';
import { CalendarFile, type CalendarFileState } from './calendarFile';
import {
  type AttachmentStoreFactory,
  createDirectoryStore,
  createEmbeddingStore,
  storeAttachments,
} from './eventAttachments';
import { buildSeriesComponents } from './seriesComponents';
import { buildTaskComponent } from './taskComponent';

interface IcsState {
  /** Null between folders. */
  file: CalendarFileState | null;
  seriesUids: string[];
}

function createIcsExporter(
  context: ExportContext,
  state: IcsState | null,
  createStore: AttachmentStoreFactory,
): Exporter<IcsState> {
  const seriesTracker = new SeriesTracker(state?.seriesUids);
  let resumedFileState = state?.file ?? null;
  let file: CalendarFile | null = null;

  async function writeSeries(master: EventRecord, item: Item, folder: ExportFolder): Promise<void> {
    const events = [master, ...master.series.overrides];
    const lines = buildSeriesComponents(master, {
      keepsInvitees: context.options.keepsInvitees,
      exportedAt: context.startedAt,
      attachmentsByEvent: await storeAttachments(events, createStore(context, item, folder)),
    });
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
  createExporter: (context, state) => createIcsExporter(context, state, createDirectoryStore),
};

/** Puts the attachments inside the file, for sharing a single event. */
export const standaloneIcsExporter: ExporterDefinition<IcsState> = {
  ...icsExporter,
  createExporter: (context, state) => createIcsExporter(context, state, createEmbeddingStore),
};
