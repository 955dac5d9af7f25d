import { escapeAttribute } from 'entities';
import {
  convertToPixels,
  FLUID_WIDTH_PREFIX,
  MAX_FIXED_WIDTH_PX,
  removeCommentsAndUrls,
  sanitizeDeclarations,
  type CssContext,
} from './cssDeclarations';
import { PLAIN_ATTRIBUTES } from './htmlAllowlist';
import { sanitizeLinkUrl } from './links';

export type Attributes = Record<string, string>;

export interface AttributeContext extends CssContext {
  /** Returns the `data:` URL of the attachment with `contentId`, or null. */
  resolveContentId(contentId: string): string | null;
}

/** SVG is excluded because it is a document, not a picture. */
const RASTER_DATA_URL = /^data:image\/(?:png|p?jpe?g|gif|webp|bmp|tiff);base64,/i;
const COLOR_ATTRIBUTES = { bgcolor: 'background-color', color: 'color', text: 'color' };

function resolveImageSource(source: string, context: AttributeContext): string | null {
  if (/^cid:/i.test(source)) {
    return context.resolveContentId(source.slice('cid:'.length));
  }
  if (RASTER_DATA_URL.test(source)) {
    return escapeAttribute(source);
  }
  context.reportBlockedUrl(source);
  return null;
}

/** Converts legacy colours and wide sizes to CSS, where they can be adapted to the screen. */
function buildDeclarationList(elementName: string, attributes: Attributes): string {
  let declarationList = '';
  for (const [attributeName, property] of Object.entries(COLOR_ATTRIBUTES)) {
    const color = attributes[attributeName]?.trim();
    if (color) {
      declarationList += `${property}:${/^[\da-f]{6}$/i.test(color) ? '#' : ''}${color};`;
    }
  }
  const width = convertToPixels(attributes.width ?? '') ?? 0;
  if (width > MAX_FIXED_WIDTH_PX && (elementName === 'table' || elementName === 'hr')) {
    declarationList += `width:${width}px;`;
  }
  return declarationList + (attributes.style ?? '');
}

/** Keeps a wide image in proportion when it shrinks to fit. */
function buildImageRatioStyle(attributes: Attributes): string {
  const width = convertToPixels(attributes.width ?? '') ?? 0;
  const height = convertToPixels(attributes.height ?? '');
  return width > MAX_FIXED_WIDTH_PX && height ? `height:auto;aspect-ratio:${width}/${height};` : '';
}

function formatAttribute(name: string, value: string | null | undefined): string {
  return value ? ` ${name}="${escapeAttribute(value)}"` : '';
}

function formatAttributes(name: string, attributes: Attributes, context: CssContext): string {
  let result = '';
  for (const attributeName of Object.keys(attributes)) {
    if (PLAIN_ATTRIBUTES.has(attributeName)) {
      result += formatAttribute(attributeName, attributes[attributeName]);
    }
  }
  const declarationList = buildDeclarationList(name, attributes);
  let style = '';
  if (declarationList) {
    style = sanitizeDeclarations(removeCommentsAndUrls(declarationList, context), context);
  }
  if (name === 'img') {
    style += buildImageRatioStyle(attributes);
  }
  if (name === 'td' || name === 'th') {
    // A cell already shrinks with its table, and at 100% it would shrink the adjacent cells.
    style = style.replaceAll(FLUID_WIDTH_PREFIX, 'width:');
  }
  return result + formatAttribute('style', style);
}

/** Returns the start tag of the allowed element `name`. An unavailable image keeps its `alt`. */
export function buildStartTag(
  name: string,
  attributes: Attributes,
  context: AttributeContext,
): string {
  if (attributes.background) {
    context.reportBlockedUrl(attributes.background);
  }
  if (name === 'img') {
    const source = resolveImageSource((attributes.src ?? attributes.srcset ?? '').trim(), context);
    if (source === null) {
      // A browser would draw an `img` without a source as broken, so the text is drawn by CSS.
      const labelAttribute = formatAttribute('aria-label', attributes.alt?.trim());
      return labelAttribute && `<span role="img"${labelAttribute}></span>`;
    }
    return `<img src="${source}"${formatAttributes(name, attributes, context)}>`;
  }
  const url = name === 'a' ? sanitizeLinkUrl(attributes.href ?? '') : null;
  return `<${name}${formatAttribute('href', url)}${formatAttributes(name, attributes, context)}>`;
}
