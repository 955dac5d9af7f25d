import type { AttachmentDescription } from '../fixtures/descriptions';
import { escapeText } from '../fixtures/xmlValues';

export type TableRow = [label: string, value: string];

const FONT_STYLE = 'font-family:-apple-system,Helvetica,Arial,sans-serif;line-height:1.5';

export function formatDollars(amount: number): string {
  return amount.toLocaleString('en-US', { style: 'currency', currency: 'USD' });
}

export function buildParagraphs(text: string): string {
  return `<p>${escapeText(text)?.replaceAll('\n\n', '</p><p>').replaceAll('\n', '<br>')}</p>`;
}

export function buildTable(rows: TableRow[]): string {
  const cellStyle = 'padding:9px 0;border-bottom:1px solid #e5e7eb';
  const rowElements = rows.map(
    ([label, value]) =>
      `<tr><td style="${cellStyle};color:#555">${escapeText(label)}</td>` +
      `<td align="right" style="${cellStyle};font-weight:600">${escapeText(value)}</td></tr>`,
  );
  return `<table width="100%" cellspacing="0" cellpadding="0">${rowElements.join('')}</table>`;
}

export function buildInlineImage({ contentId, name }: AttachmentDescription): string {
  return `<p><img src="cid:${contentId}" alt="${name}" style="max-width:100%;border-radius:8px"></p>`;
}

export function buildHtmlDocument(content: string): string {
  return `<html><head><meta charset="utf-8"></head><body style="${FONT_STYLE}">${content}</body></html>`;
}

/**
 * A company's layout: a coloured band with its name, a headline and the content. The hidden
 * `preheader` is what a list shows as the mail's preview.
 */
export function buildBrandedDocument(
  brand: { name: string; color: string },
  headline: string,
  content: string,
  preheader = '',
): string {
  return buildHtmlDocument(
    `<div style="display:none">${escapeText(preheader)}</div>` +
      `<div style="max-width:600px;margin:auto;background:#fff;color:#1f2937;border:1px solid #e5e7eb;border-radius:12px;overflow:hidden">` +
      `<div style="background:${brand.color};color:#fff;padding:16px 20px;font-weight:700">${escapeText(brand.name)}</div>` +
      `<div style="padding:20px"><h1 style="font-size:22px;line-height:1.25;margin:0 0 12px">${escapeText(headline)}</h1>${content}</div></div>`,
  );
}
