import { escapeText } from 'entities';
import type { ExportContext, ExporterDefinition } from '../../types/exporter';
import type { NoteRecord } from '../../types/mailRecords';
import type { Region } from '../../types/region';
import { getBodyText } from '../../utils/htmlToText';
import { collapseWhitespace } from '../../utils/text';
import { getItemTitle } from '../description/itemTitle';
import { formatTimeWithOffset } from '../description/timeText';
import { buildItemFileName } from '../fileNames';
import { OUTPUT_DIRECTORIES } from '../outputDirectories';
import { buildDocument } from './htmlDocument';
import { renderBody } from './renderBody';

const DOCUMENT_OVERHEAD_BYTES = 2000;

/** Few rules, because Apple Notes turns them into formatting that the user then has to edit. */
const NOTE_STYLES = `
body{max-width:44em;margin:0 auto;padding:24px 16px}
body>h1{margin:0 0 .6em;font-size:24px;line-height:1.25}
footer{margin-top:2em;font-size:12px;color:#666}
`;

/** Apple Notes takes a note's title from its first visible line. */
function renderHeading({ title, body }: NoteRecord): string {
  const [firstLine = ''] = getBodyText(body, 1).trimStart().split('\n', 1);
  const heading = collapseWhitespace(title);
  return heading === '' || heading === collapseWhitespace(firstLine)
    ? ''
    : `<h1 dir="auto">${escapeText(heading)}</h1>`;
}

/** HTML has no date or tag field that a notes app reads, so these are written as text. */
function renderFooter({ createdAt, modifiedAt, categories }: NoteRecord, region: Region): string {
  const lines = [
    createdAt !== null && `Created ${formatTimeWithOffset(createdAt, region)}`,
    modifiedAt !== null &&
      modifiedAt !== createdAt &&
      `Edited ${formatTimeWithOffset(modifiedAt, region)}`,
    categories.length > 0 && `Categories: ${escapeText(categories.join(', '))}`,
  ].filter(Boolean);
  return lines.length > 0 ? `<footer>${lines.join('<br>')}</footer>` : '';
}

async function buildNoteDocument(note: NoteRecord, context: ExportContext): Promise<string> {
  const body = await renderBody(note.body, [], context);
  const content = renderHeading(note) + body.html + renderFooter(note, context.region);
  return buildDocument(getItemTitle('note', note.title), NOTE_STYLES, content);
}

/** One self-contained file per note, for import into a notes app. */
export const noteHtmlExporter: ExporterDefinition = {
  kinds: ['note'],
  estimateBytes: ({ itemCount, recordBytes }) => recordBytes + itemCount * DOCUMENT_OVERHEAD_BYTES,
  createExporter: (context) => ({
    async writeItem({ item, record }, { pathSegments }) {
      if (record.kind !== 'note') {
        return;
      }
      const html = await buildNoteDocument(record, context);
      const fileName = buildItemFileName(item, '.html');
      const file = context.output.openFile([
        OUTPUT_DIRECTORIES.notesHtml,
        ...pathSegments,
        fileName,
      ]);
      file.writeText(html);
      file.commit();
    },
  }),
};
