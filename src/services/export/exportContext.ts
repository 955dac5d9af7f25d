import { getDeviceZoneId, getTimeZone } from '../../calendar/timeZones';
import { getLatestEventStart } from '../../database/jobScopeRepository';
import type { ExportContext } from '../../types/exporter';
import type { ExportOptions } from '../../types/job';
import { createLocaleFormat, DEVICE_LOCALE } from '../../utils/localeFormat';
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
    locale: DEVICE_LOCALE,
    timeZoneId: getDeviceZoneId(),
    ...overrides,
  };
}

/** Completes `parts` with what is the same for every export of the archive. */
export function createExportContext(
  context: ServiceContext,
  archiveId: number,
  parts: Omit<ExportContext, 'region' | 'codecs' | 'latestEventStart' | 'writePdf'>,
): ExportContext {
  const { locale, timeZoneId } = parts.options;
  return {
    ...parts,
    region: { ...createLocaleFormat(locale), timeZone: getTimeZone(timeZoneId) },
    codecs: context.codecs,
    latestEventStart: getLatestEventStart(context.database, archiveId),
    writePdf: (html, segments) => writePdf(context, parts.task, parts.output, html, segments),
  };
}
