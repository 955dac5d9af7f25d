import type { Body, RecordAttachment } from '../../types/recordParts';
import { DarkColorMap } from './darkColors';
import { buildDocument } from './htmlDocument';
import type { RenderContext } from './inlineImages';
import { renderBody, type RenderedBody } from './renderBody';

/** Clears the home indicator. It is constant, because a changed document loses its scroll offset. */
const BOTTOM_PADDING_PX = 50;

export interface ViewerBody extends RenderedBody {
  /** CSS variables for dark mode, or null when the body must be shown on white. */
  darkDeclarations: string | null;
}

interface ViewerStyle {
  /** Only for a body that has `darkDeclarations`. */
  isDark: boolean;
  backgroundColor: string;
  textColor: string;
  linkColor: string;
  /** The system's text size, as a multiple of the default. */
  fontScale: number;
}

export async function renderViewerBody(
  body: Body,
  attachments: readonly RecordAttachment[],
  context: RenderContext,
): Promise<ViewerBody> {
  const darkColors = new DarkColorMap();
  const renderedBody = await renderBody(body, attachments, context, {
    mapCssValue: (declaration) => darkColors.mapValue(declaration),
  });
  return { ...renderedBody, darkDeclarations: darkColors.getDarkDeclarations() };
}

export function buildViewerDocument(title: string, body: ViewerBody, style: ViewerStyle): string {
  const scheme = style.isDark
    ? `color-scheme:dark;${body.darkDeclarations}`
    : 'color-scheme:light;';
  // A body with backgrounds of its own brings its own margins too.
  const sidePadding = body.darkDeclarations === null ? 10 : 16;
  // A logo or drawing often has dark lines on a transparent background.
  const imageRule = style.isDark ? 'article img{background:#fff}' : '';
  const styles = `
html{${scheme}background:${style.backgroundColor};color:${style.textColor}}
body{padding:16px ${sidePadding}px ${BOTTOM_PADDING_PX}px;font-size:16px}
article{zoom:${style.fontScale}}
a:where([href]){color:${style.linkColor}}
${imageRule}
`;
  return buildDocument(title, styles, body.html);
}
