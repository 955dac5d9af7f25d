import { addressCsvExporter } from '../../formats/addresses/addressCsvExporter';
import { attachmentExporter } from '../../formats/attachments/attachmentExporter';
import { mailCsvExporter } from '../../formats/csv/mailCsvExporter';
import { emlExporter } from '../../formats/eml/emlExporter';
import { htmlExporter } from '../../formats/html/htmlExporter';
import { noteHtmlExporter } from '../../formats/html/noteHtmlExporter';
import { mboxExporter } from '../../formats/mbox/mboxExporter';
import { pdfExporter } from '../../formats/pdf/pdfExporter';
import { AppError } from '../../types/errors';
import type { ExporterDefinition } from '../../types/exporter';
import type { OutputFormat } from '../../types/job';
import type { RecordKind } from '../../types/model';

const EXPORTER_DEFINITIONS: Partial<Record<OutputFormat, ExporterDefinition>> = {
  mbox: mboxExporter,
  eml: emlExporter,
  csvMail: mailCsvExporter,
  csvAddresses: addressCsvExporter,
  attachments: attachmentExporter,
  notesHtml: noteHtmlExporter,
  pdf: pdfExporter,
  html: htmlExporter,
};

export function getExporterDefinition(output: OutputFormat): ExporterDefinition {
  const definition = EXPORTER_DEFINITIONS[output];
  if (!definition) {
    throw new AppError('unexpected', `No exporter is registered for output ${output}`);
  }
  return definition;
}

/** Returns the record kinds that at least one of `outputs` writes. */
export function listOutputKinds(outputs: readonly OutputFormat[]): RecordKind[] {
  return [...new Set(outputs.flatMap((output) => getExporterDefinition(output).kinds))];
}
