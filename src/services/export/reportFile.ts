import { UTC } from '../../calendar/timeZones';
import { formatZonedTime } from '../../calendar/wallTime';
import type { OutputDirectory } from '../../types/exporter';
import type { Job, JobFolder, JobLogEntry, StoredJobLogEntry } from '../../types/job';
import type { Task } from '../../types/task';
import { collapseWhitespace } from '../../utils/text';
import type { ServiceContext } from '../serviceContext';
import {
  getEntryReason,
  getEntryTitle,
  OUTPUT_NAMES,
  REPEATED_MESSAGE_ID_NOTE,
} from './jobMessages';
import {
  hasSkippedWarning,
  listJobLog,
  listReportFolders,
  listUnconvertedEntries,
} from './jobQueries';

export const REPORT_FILE_NAME = 'Conversion report.txt';

const PAGE_SIZE = 200;
const COLUMN_TITLES = ['In archive', 'Chosen', 'Converted', 'Skipped', 'Duplicates'];
const COLUMN_WIDTH = 12;

const LOG_HEADINGS: Record<JobLogEntry['severity'], string> = {
  skipped: 'SKIPPED ITEMS',
  warning: 'CONVERTED WITH A WARNING',
};

/** A selection gets the file only when the log has an entry, so that one PDF stays one file. */
export function hasReportFile(job: Job): boolean {
  return !job.isSelection || job.skipped > 0 || job.warningCount > 0;
}

/** Writes the conversion report. It holds no clock time, so a resumed job writes the same bytes. */
export async function writeReportFile(
  context: ServiceContext,
  task: Task,
  job: Job,
  output: OutputDirectory,
): Promise<void> {
  if (!hasReportFile(job)) {
    return;
  }
  const file = output.openFile([REPORT_FILE_NAME]);
  const writeLines = (lines: string[]): void =>
    file.writeText(lines.map((line) => `${line}\n`).join(''));

  writeLines(formatSummary(job));
  writeLines(formatFolderTable(listReportFolders(context, job.id)));
  for (const severity of ['skipped', 'warning'] as const) {
    let page = listJobLog(context, job.id, severity, PAGE_SIZE);
    writeLines(page.length > 0 ? ['', LOG_HEADINGS[severity]] : []);
    while (page.length > 0) {
      writeLines(page.flatMap(formatLogEntry));
      await task.yieldIfDue();
      page = listJobLog(context, job.id, severity, PAGE_SIZE, page.at(-1)!.id);
    }
  }
  const entryNames = listUnconvertedEntries(context, job).map(collapseWhitespace);
  if (entryNames.length > 0) {
    writeLines(['', 'OTHER FILES IN THE ARCHIVE, NOT CONVERTED', ...entryNames]);
  }
  file.commit();
}

function formatSummary(job: Job): string[] {
  const counts = [
    ['Converted', job.processed - job.skipped],
    ['Skipped', job.skipped],
  ];
  const optionalCounts = [
    ['Tasks among those converted', job.writtenCounts.task],
    ['Contact groups among those converted', job.writtenCounts.group],
    ['Emails that Outlook exported with only a preview', job.previewOnlyCount],
    ['Attachments missing or damaged in the archive', job.lostAttachmentCount],
  ].filter(([, count]) => count !== 0);
  return [
    'MAILTRUNK CONVERSION REPORT',
    `Archive: ${collapseWhitespace(job.archiveName)}`,
    `Formats: ${job.outputs.map((output) => OUTPUT_NAMES[output]).join(', ')}`,
    ...[...counts, ...optionalCounts].map(([label, count]) => `${label}: ${count}`),
    ...(hasSkippedWarning(job) ? ['Warning: more than 5% of the items were skipped.'] : []),
    ...(job.isArchiveIncomplete
      ? ['Warning: the archive is incomplete, so items that Outlook has may be absent.']
      : []),
  ];
}

/** The folder comes last, because its width is unknown and would misalign the numbers. */
function formatFolderTable(folders: JobFolder[]): string[] {
  const formatRow = (cells: (string | number)[], label: string): string =>
    `${cells.map((cell) => String(cell).padStart(COLUMN_WIDTH)).join('')}  ${label}`;
  const rows = folders.map((folder) => {
    const { archiveCount, selectedCount, processed, skipped, repeatedMessageIdCount } = folder;
    return formatRow(
      [archiveCount, selectedCount, processed - skipped, skipped, repeatedMessageIdCount],
      collapseWhitespace(folder.displayPath),
    );
  });
  const hasRepeats = folders.some((folder) => folder.repeatedMessageIdCount > 0);
  return [
    '',
    'FOLDERS',
    formatRow(COLUMN_TITLES, 'Folder'),
    ...rows,
    ...(hasRepeats ? ['', REPEATED_MESSAGE_ID_NOTE] : []),
  ];
}

/** Line breaks in a subject are collapsed, so that it cannot be read as a line of the report. */
function formatLogEntry({ entry, folderPath }: StoredJobLogEntry): string[] {
  const date =
    entry.date === null
      ? 'No date'
      : `${formatZonedTime(entry.date, UTC).slice(0, -':ss'.length)} UTC`;
  return [
    collapseWhitespace(`${date} | ${folderPath} | ${getEntryTitle(entry)}`),
    `    ${collapseWhitespace(getEntryReason(entry))}`,
  ];
}
