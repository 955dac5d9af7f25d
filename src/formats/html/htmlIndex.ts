import { escapeAttribute, escapeText } from 'entities';
import { getDateParts } from '../../calendar/localDays';
import { getLocalDay } from '../../calendar/wallTime';
import type { ExportContext, ExportFolder, OutputFile } from '../../types/exporter';
import type { FolderKind } from '../../types/model';
import type { ArchiveItem } from '../../types/records';
import type { Region } from '../../types/region';
import { describePosition } from '../description/contactFields';
import { formatEventTimes, formatShortDay } from '../description/timeText';
import { KIND_DIRECTORIES, OUTPUT_DIRECTORIES } from '../outputDirectories';
import { buildDocument, buildDocumentStart, DOCUMENT_END } from './htmlDocument';
import { INDEX_STYLES } from './pageStyles';

export const INDEX_PAGE_SIZE = 200;

/** A folder that has at least one page. The checkpoint holds these, and nothing per item. */
export interface IndexedFolder {
  folderId: number;
  kind: FolderKind;
  title: string;
  /** Relative to the root page. */
  directoryUrl: string;
  itemCount: number;
  /** The index of the first page of each year, for mail, which arrives in date order. */
  pageIndexByYear: Record<number, number>;
}

export function buildRelativeUrl(segments: readonly string[]): string {
  return segments.map(encodeURIComponent).join('/');
}

export function getFolderSegments({ folder, pathSegments }: ExportFolder): string[] {
  return [OUTPUT_DIRECTORIES.html, KIND_DIRECTORIES[folder.kind], ...pathSegments];
}

function getPageName(pageIndex: number): string {
  return pageIndex === 0 ? 'index.html' : `index-${pageIndex + 1}.html`;
}

function renderLink(url: string, text: string): string {
  return `<a href="${escapeAttribute(url)}">${escapeText(text)}</a>`;
}

function renderRow(url: string, title: string, detail: string, caption = ''): string {
  const captionHtml = caption && `<span dir="auto">${escapeText(caption)}</span>`;
  return `<a href="${escapeAttribute(url)}"><b dir="auto">${escapeText(title)}</b><small>${detail}</small>${captionHtml}</a>\n`;
}

function renderItemRow(
  { item, record }: ArchiveItem,
  title: string,
  fileName: string,
  region: Region,
): string {
  const url = buildRelativeUrl([fileName]);
  const marker = item.hasAttachments ? '📎 ' : '';
  const joinParts = (...parts: (string | null | undefined)[]): string =>
    parts.filter(Boolean).join(' · ');
  if (record.kind === 'event') {
    const times = formatEventTimes(record, record.timeZone, region);
    return renderRow(url, title, marker, joinParts(times, record.location));
  }
  if (record.kind === 'contact') {
    return renderRow(url, title, '', joinParts(describePosition(record), record.emails[0]?.value));
  }
  const date =
    item.dateUtc === null ? '' : formatShortDay(getLocalDay(item.dateUtc, region.timeZone), region);
  return renderRow(url, title, marker + date, joinParts(item.sender, item.bodyTextSnippet));
}

/** A folder of several pages gets a link to each year. */
function renderFolderRow(
  { directoryUrl, title, itemCount, pageIndexByYear }: IndexedFolder,
  region: Region,
): string {
  const getPageUrl = (pageIndex: number): string => `${directoryUrl}/${getPageName(pageIndex)}`;
  const row = renderRow(getPageUrl(0), title, region.formatCount(itemCount, 'item'));
  const yearLinks = Object.entries(pageIndexByYear).map(([year, pageIndex]) =>
    renderLink(getPageUrl(pageIndex), year),
  );
  return itemCount > INDEX_PAGE_SIZE && yearLinks.length > 1
    ? `${row}<nav>${yearLinks.join('')}</nav>`
    : row;
}

/** Writes the index pages row by row, so that memory does not grow with a folder. */
export class HtmlIndex {
  constructor(
    private readonly context: ExportContext,
    readonly folders: IndexedFolder[],
  ) {}

  /** Returns the links from the folder's next item back to the two indexes. */
  renderBreadcrumb(folder: ExportFolder): string {
    const pageIndex = Math.floor((this.findFolder(folder)?.itemCount ?? 0) / INDEX_PAGE_SIZE);
    const folderLink = renderLink(getPageName(pageIndex), folder.folder.name);
    return `<nav>${this.renderRootLink(folder)}›${folderLink}</nav>`;
  }

  addItem(archiveItem: ArchiveItem, folder: ExportFolder, title: string, fileName: string): void {
    const { region } = this.context;
    const row = renderItemRow(archiveItem, title, fileName, region);
    const indexedFolder = this.findFolder(folder) ?? this.addFolder(folder);
    const pageIndex = Math.floor(indexedFolder.itemCount / INDEX_PAGE_SIZE);
    if (indexedFolder.itemCount % INDEX_PAGE_SIZE === 0) {
      if (pageIndex > 0) {
        this.endPage(folder, pageIndex - 1, true);
      }
      this.startPage(folder, pageIndex);
    }
    this.openPage(folder, pageIndex).writeText(row);
    indexedFolder.itemCount++;
    if (archiveItem.record.kind === 'mail') {
      const { year } = getDateParts(getLocalDay(archiveItem.record.date, region.timeZone));
      indexedFolder.pageIndexByYear[year] ??= pageIndex;
    }
  }

  closeFolder(folder: ExportFolder): void {
    const indexedFolder = this.findFolder(folder);
    if (indexedFolder) {
      this.endPage(folder, Math.ceil(indexedFolder.itemCount / INDEX_PAGE_SIZE) - 1, false);
    }
  }

  writeRootPage(): void {
    const { archiveName, region } = this.context;
    const sections = Object.entries(KIND_DIRECTORIES).map(([kind, directory]) => {
      const rows = this.folders
        .filter((folder) => folder.kind === kind)
        .map((folder) => renderFolderRow(folder, region));
      return rows.length === 0
        ? ''
        : `<section data-kind="${kind}"><h2>${directory}</h2>${rows.join('')}</section>`;
    });
    const itemCount = this.folders.reduce((sum, folder) => sum + folder.itemCount, 0);
    const summary = `${region.formatCount(itemCount, 'item')} in ${region.formatCount(this.folders.length, 'folder')}`;
    const header = `<header><h1 dir="auto">${escapeText(archiveName)}</h1><p>${summary}</p></header>`;
    const file = this.context.output.openFile([OUTPUT_DIRECTORIES.html, getPageName(0)]);
    file.writeText(
      buildDocument(archiveName, INDEX_STYLES, `<main>${header}${sections.join('')}</main>`),
    );
    file.commit();
  }

  /** Folders arrive one after another, so only the last can be the current one. */
  private findFolder({ folder }: ExportFolder): IndexedFolder | undefined {
    const lastFolder = this.folders.at(-1);
    return lastFolder?.folderId === folder.id ? lastFolder : undefined;
  }

  private addFolder(folder: ExportFolder): IndexedFolder {
    const indexedFolder = {
      folderId: folder.folder.id,
      kind: folder.folder.kind,
      title: folder.displayPath,
      directoryUrl: buildRelativeUrl(getFolderSegments(folder).slice(1)),
      itemCount: 0,
      pageIndexByYear: {},
    };
    this.folders.push(indexedFolder);
    return indexedFolder;
  }

  private renderRootLink(folder: ExportFolder): string {
    const parentPath = '../'.repeat(getFolderSegments(folder).length - 1);
    return renderLink(parentPath + getPageName(0), this.context.archiveName);
  }

  private openPage(folder: ExportFolder, pageIndex: number): OutputFile {
    return this.context.output.openFile([...getFolderSegments(folder), getPageName(pageIndex)]);
  }

  private startPage(folder: ExportFolder, pageIndex: number): void {
    const title = folder.displayPath;
    const pageLabel = pageIndex > 0 ? `<p>Page ${pageIndex + 1}</p>` : '';
    this.openPage(folder, pageIndex).writeText(
      `${buildDocumentStart(title, INDEX_STYLES)}<main><nav>‹${this.renderRootLink(folder)}</nav>` +
        `<header><h1 dir="auto">${escapeText(title)}</h1>${pageLabel}</header><section>\n`,
    );
  }

  private endPage(folder: ExportFolder, pageIndex: number, hasNextPage: boolean): void {
    const links = [
      pageIndex > 0 && renderLink(getPageName(pageIndex - 1), '‹ Previous page'),
      hasNextPage && renderLink(getPageName(pageIndex + 1), 'Next page ›'),
    ].filter(Boolean);
    const page = this.openPage(folder, pageIndex);
    page.writeText(`</section><nav>${links.join('·')}</nav></main>${DOCUMENT_END}`);
    page.commit();
  }
}
