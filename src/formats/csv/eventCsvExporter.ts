import { assertOccurrenceLimit, listOccurrences } from '../../calendar/occurrences';
import type { EventRecord } from '../../types/eventRecords';
import type { ExportContext, Exporter, ExporterDefinition } from '../../types/exporter';
import type { DateRange } from '../../types/time';
import { SeriesTracker } from '../seriesTracker';
import { createCsvWriter } from './csvWriter';
import { listDetailColumns, OCCURRENCE_COLUMNS } from './eventCsvColumns';

/** How far past the archive's latest event a series with no end is expanded. */
const UNBOUNDED_SERIES_YEARS = 2;

interface EventCsvState {
  seriesUids: string[];
}

function getExpansionRange(master: EventRecord, context: ExportContext): DateRange {
  const range = context.dateRange ?? { start: null, end: null };
  if (master.recurrence?.end.type !== 'never') {
    return range;
  }
  const latestStart = new Date(context.latestEventStart ?? master.start);
  const lastStart = latestStart.setUTCFullYear(
    latestStart.getUTCFullYear() + UNBOUNDED_SERIES_YEARS,
  );
  return { start: range.start, end: Math.min(range.end ?? Infinity, lastStart + 1) };
}

function createEventCsvExporter(
  context: ExportContext,
  state: EventCsvState | null,
): Exporter<EventCsvState> {
  const { expandRecurrence } = context.options;
  const writer = createCsvWriter(context, 'Calendar.csv', OCCURRENCE_COLUMNS, {
    columns: listDetailColumns(expandRecurrence),
    getKey: (row) => row.event,
  });
  const seriesTracker = new SeriesTracker(state?.seriesUids);

  async function writeOccurrences(master: EventRecord, folderPath: string): Promise<void> {
    const range = getExpansionRange(master, context);
    assertOccurrenceLimit(master, range);
    for (const occurrence of listOccurrences(master, range)) {
      writer.writeRow({ ...occurrence, folderPath });
      await context.task.yieldIfDue();
    }
    seriesTracker.markWritten(master);
  }

  return {
    async writeItem({ record }, folder) {
      if (record.kind !== 'event') {
        return;
      }
      const folderPath = folder.displayPath;
      if (!expandRecurrence) {
        const { start, end, allDayDates } = record;
        writer.writeRow({ event: record, start, end, allDayDates, folderPath });
        return;
      }
      const master = seriesTracker.findPendingMaster(record);
      if (master) {
        await writeOccurrences(master, folderPath);
      }
    },
    closeFolder: () => seriesTracker.clear(),
    finish: async () => writer.commit(),
    getState: () => ({ seriesUids: seriesTracker.listWrittenUids() }),
  };
}

/** Writes one row per event, or one per occurrence with `expandRecurrence`. */
export const eventCsvExporter: ExporterDefinition<EventCsvState> = {
  kinds: ['event'],
  // A row is about a tenth of its XML, which leaves space for expanded series.
  estimateBytes: (size) => size.recordBytes,
  createExporter: createEventCsvExporter,
};
