import { escapeAttribute, escapeText } from 'entities';
import type { Body, RecordAttachment } from '../../types/recordParts';
import { containsHtmlTag } from '../../utils/htmlToText';
import type { CssContext } from './cssDeclarations';
import { loadInlineImages, type RenderContext } from './inlineImages';
import { splitTextAtLinks } from './links';
import { sanitizeHtml } from './sanitizeHtml';

const REMOTE_URL = /^[\s"']*(?:https?:)?\/\//i;

interface BodyOptions {
  /** Distinguishes the bodies of one document, so that each has only its own style rules. */
  bodyId?: number;
  mapCssValue?: CssContext['mapValue'];
}

export interface RenderedBody {
  /** An `article` element, preceded by its style rules. It references nothing outside itself. */
  html: string;
  /** True when there is neither text nor an image to show. */
  isEmpty: boolean;
  /** The number of distinct remote images that were removed. */
  blockedImageCount: number;
  /** The attachments that `html` shows as images. */
  embeddedAttachments: ReadonlySet<RecordAttachment>;
}

/** Returns escaped `text` with its links and line breaks, for an element that keeps spaces. */
function renderPlainText(text: string): string {
  return splitTextAtLinks(text)
    .map(({ text: segmentText, url }) => {
      const html = escapeText(segmentText);
      return url ? `<a href="${escapeAttribute(url)}">${html}</a>` : html;
    })
    .join('')
    .replaceAll('\n', '<br>');
}

/** The one renderer of bodies, for the viewer, HTML files and PDFs. */
export async function renderBody(
  body: Body,
  attachments: readonly RecordAttachment[],
  context: RenderContext,
  { bodyId = 0, mapCssValue = ({ value }) => value }: BodyOptions = {},
): Promise<RenderedBody> {
  if (body.format === 'text') {
    return {
      html: `<article dir="auto" data-plain>${renderPlainText(body.content.trimEnd())}</article>`,
      isEmpty: body.content.trim() === '',
      blockedImageCount: 0,
      embeddedAttachments: new Set(),
    };
  }
  const { resolveContentId, embeddedAttachments } = await loadInlineImages(attachments, context);
  const blockedUrls = new Set<string>();
  const scopeAttribute = `data-body="${bodyId}"`;
  const { markup, stylesheet, isEmpty } = await sanitizeHtml(
    body.content,
    {
      scope: `[${scopeAttribute}]`,
      resolveContentId,
      mapValue: mapCssValue,
      reportBlockedUrl: (url) => REMOTE_URL.test(url) && blockedUrls.add(url),
    },
    context.task,
  );
  // Outlook flags some tagless text as HTML, and its line breaks still matter.
  const plainAttribute = containsHtmlTag(body.content) ? '' : ' data-plain';
  const styleElement = stylesheet && `<style>${stylesheet}</style>`;
  return {
    html: `${styleElement}<article dir="auto" ${scopeAttribute}${plainAttribute}>${markup}</article>`,
    isEmpty,
    blockedImageCount: blockedUrls.size,
    embeddedAttachments,
  };
}
