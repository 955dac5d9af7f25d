// Attachments of the sample. The content of a PDF is HTML and that of an image is SVG, until
// renderer.ts converts them.
import type { AttachmentDescription } from '../fixtures/descriptions';
import { drawFloorPlan } from './drawings/diagrams';
import {
  buildBrandedDocument,
  buildHtmlDocument,
  buildParagraphs,
  buildTable,
  type TableRow,
} from './markup';
import { STUDIO } from './people';

const MIME_TYPES: Record<string, string> = {
  csv: 'text/csv',
  jpg: 'image/jpeg',
  pdf: 'application/pdf',
  png: 'image/png',
  txt: 'text/plain',
};

export function createFile(name: string, content: string): AttachmentDescription {
  return { name, content, mimeType: MIME_TYPES[name.slice(name.lastIndexOf('.') + 1)] };
}

export function createInlineImage(name: string, svg: string): AttachmentDescription {
  return { ...createFile(name, svg), contentId: `${name.replace(/\W/g, '')}@harborpine.example` };
}

export function createStudioPdf(
  title: string,
  text: string,
  rows: TableRow[],
): AttachmentDescription {
  const content = buildParagraphs(text) + buildTable(rows);
  const brand = { name: STUDIO, color: '#1f3d3f' };
  return createFile(`${title}.pdf`, buildBrandedDocument(brand, title, content));
}

export function createFloorPlanPdf(title: string, roomNames: string[]): AttachmentDescription {
  const drawing = `<div style="zoom:0.7">${drawFloorPlan(title, roomNames)}</div>`;
  return createFile(`${title}.pdf`, buildHtmlDocument(drawing));
}
