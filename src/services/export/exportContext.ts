import { getLatestEventStart } from '../../database/jobScopeRepository';
import type { ExportContext } from '../../types/exporter';
import type { ExportOptions } from '../../types/job';
import { getArchive } from '../archives/archiveQueries';
import type { ServiceContext } from '../serviceContext';
import { writePdf } from './pdfPrinting';

export function getExportOptions(
  context: ServiceContext,
  overrides?: Partial<ExportOptions>,
): ExportOptions {
  return {
    emlNaming: context.store.getState().settings.emlNaming,
    expandRecurrence: false,
    keepsInvitees: false,
    includesInlineImages: true,
    combinesPdf: false,
    selectedAttachments: null,
    ...overrides,
  };
}

/** Completes `parts` with what is the same for every export of the archive. */
export function createExportContext(
  context: ServiceContext,
  archiveId: number,
  parts: Omit<ExportContext, 'archive' | 'codecs' | 'latestEventStart' | 'writePdf'>,
): ExportContext {
  return {
    ...parts,
    archive: getArchive(context, archiveId),
    codecs: context.codecs,
    latestEventStart: getLatestEventStart(context.database, archiveId),
    writePdf: (html, segments) => writePdf(context, parts.task, parts.output, html, segments),
  };
}
