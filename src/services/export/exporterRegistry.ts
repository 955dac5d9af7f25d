import { addressCsvExporter } from '../../formats/addresses/addressCsvExporter';
import { attachmentExporter } from '../../formats/attachments/attachmentExporter';
import { contactCsvExporter } from '../../formats/csv/contactCsvExporter';
import { eventCsvExporter } from '../../formats/csv/eventCsvExporter';
import { mailCsvExporter } from '../../formats/csv/mailCsvExporter';
import { emlExporter } from '../../formats/eml/emlExporter';
import { htmlExporter } from '../../formats/html/htmlExporter';
import { noteHtmlExporter } from '../../formats/html/noteHtmlExporter';
import { icsExporter } from '../../formats/ics/icsExporter';
import { mboxExporter } from '../../formats/mbox/mboxExporter';
import { pdfExporter } from '../../formats/pdf/pdfExporter';
import { vcfExporter } from '../../formats/vcf/vcfExporter';
import type { ExporterDefinition } from '../../types/exporter';
import type { OutputFormat } from '../../types/job';
import type { RecordKind } from '../../types/model';

const EXPORTER_DEFINITIONS: Record<OutputFormat, ExporterDefinition> = {
  mbox: mboxExporter,
  eml: emlExporter,
  ics: icsExporter,
  vcf: vcfExporter,
  notesHtml: noteHtmlExporter,
  csvMail: mailCsvExporter,
  csvContacts: contactCsvExporter,
  csvEvents: eventCsvExporter,
  csvAddresses: addressCsvExporter,
  pdf: pdfExporter,
  html: htmlExporter,
  attachments: attachmentExporter,
};

export function getExporterDefinition(output: OutputFormat): ExporterDefinition {
  return EXPORTER_DEFINITIONS[output];
}

/** Returns the record kinds that at least one of `outputs` writes. */
export function listOutputKinds(outputs: readonly OutputFormat[]): RecordKind[] {
  return [...new Set(outputs.flatMap((output) => getExporterDefinition(output).kinds))];
}
