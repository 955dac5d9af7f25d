import { escapeAttribute, escapeText } from 'entities';
import type { ExportContext, ExportFolder } from '../../types/exporter';
import type { RecordKind } from '../../types/model';
import type { RecordAttachment } from '../../types/recordParts';
import type { ItemRecord } from '../../types/records';
import type { Region } from '../../types/region';
import { describeAttachmentSize } from '../description/attachmentText';
import { describeRecord, type Field } from '../description/describeRecord';
import { buildDocument } from './htmlDocument';
import { PAGE_STYLES } from './pageStyles';
import { renderBody, type RenderedBody } from './renderBody';

const KIND_LABELS: Record<RecordKind, string> = {
  mail: 'Email',
  event: 'Event',
  contact: 'Contact',
  note: 'Note',
  task: 'Task',
  group: 'Contact group',
};

interface ItemSectionOptions {
  bodyId?: number;
  /** Returns the link to an attachment that is in the archive and is not shown in the body. */
  createAttachmentUrl?(attachment: RecordAttachment): string;
}

export interface ItemSection {
  title: string;
  /** A `section` element with the item's headers and body. */
  html: string;
  /** The attachments that the archive holds and the body does not show. */
  separateAttachments: RecordAttachment[];
}

function renderRow(label: string, valueHtml: string): string {
  return `<tr><th scope="row">${escapeText(label)}</th><td dir="auto">${valueHtml}</td></tr>`;
}

function renderField({ label, value, url }: Field): string {
  const html = escapeText(value).replaceAll('\n', '<br>');
  return renderRow(label, url ? `<a href="${escapeAttribute(url)}">${html}</a>` : html);
}

function renderAttachment(
  attachment: RecordAttachment,
  url: string | undefined,
  region: Region,
): string {
  const name = `<bdi>${escapeText(attachment.fileName)}</bdi>`;
  // `download` asks the browser to save an attached web page, which is not sanitized.
  const link = url ? `<a href="${escapeAttribute(url)}" download>${name}</a>` : name;
  return `${link} <small>${describeAttachmentSize(attachment, region)}</small>`;
}

function renderPhoto(record: ItemRecord): string {
  const photo = record.kind === 'contact' ? record.photo : null;
  return photo
    ? `<img alt="" src="${escapeAttribute(`data:${photo.mimeType};base64,${photo.base64}`)}">`
    : '';
}

function renderFooter(
  record: ItemRecord,
  { blockedImageCount }: RenderedBody,
  region: Region,
): string {
  const lines = [
    record.kind === 'mail' &&
      record.isPreviewOnly &&
      'Outlook exported only the beginning of this email.',
    blockedImageCount > 0 && `${region.formatCount(blockedImageCount, 'remote image')} not loaded.`,
  ].filter(Boolean);
  return lines.length > 0 ? `<footer>${lines.join('<br>')}</footer>` : '';
}

/** Renders a record of any kind, for HTML files and PDFs. */
export async function renderItemSection(
  record: ItemRecord,
  folder: ExportFolder,
  context: ExportContext,
  { bodyId, createAttachmentUrl }: ItemSectionOptions = {},
): Promise<ItemSection> {
  const { region } = context;
  const { title, subtitle, fields, body, attachments } = describeRecord(record, region);
  const renderedBody = await renderBody(body, attachments, context, { bodyId });
  const listedAttachments = attachments.filter(
    (attachment) => !renderedBody.embeddedAttachments.has(attachment),
  );
  const attachmentLines = listedAttachments.map((attachment) =>
    renderAttachment(
      attachment,
      attachment.content.type === 'missing' ? undefined : createAttachmentUrl?.(attachment),
      region,
    ),
  );
  const html = [
    `<section data-kind="${folder.folder.kind}"><header>${renderPhoto(record)}`,
    `<small><mark>${KIND_LABELS[record.kind]}</mark>${escapeText(folder.displayPath)}</small>`,
    `<h1 dir="auto">${escapeText(title)}</h1>`,
    subtitle && `<p dir="auto">${escapeText(subtitle)}</p>`,
    `<table>${fields.map(renderField).join('')}`,
    attachmentLines.length > 0 ? renderRow('Attachments', attachmentLines.join('<br>')) : '',
    '</table></header>\n',
    renderedBody.isEmpty ? '' : renderedBody.html,
    `${renderFooter(record, renderedBody, region)}</section>\n`,
  ].join('');
  const separateAttachments = listedAttachments.filter(({ content }) => content.type !== 'missing');
  return { title, html, separateAttachments };
}

export function buildItemPage(title: string, content: string): string {
  return buildDocument(title, PAGE_STYLES, `<main>${content}</main>`);
}
