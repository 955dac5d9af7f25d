import { escapeText } from 'entities';

/** Independent of the sanitizer: a document can load nothing and submit nothing. */
const CONTENT_SECURITY_POLICY =
  "default-src 'none'; img-src data:; style-src 'unsafe-inline'; base-uri 'none'; form-action 'none'";

export const DOCUMENT_END = '</body></html>\n';

/** Defaults for bodies. Each selector is less specific than any rule of a body's own. */
const BODY_STYLES = `
html{-webkit-text-size-adjust:100%;text-size-adjust:100%}
body{margin:0;font:15px/1.5 -apple-system,system-ui,"Segoe UI",Roboto,"Hiragino Sans",sans-serif;overflow-wrap:break-word}
article{display:flow-root}
article[data-plain],article pre{white-space:pre-wrap}
article a{overflow-wrap:anywhere}
article img{max-width:100%;object-fit:contain}
article [role=img]::before{content:attr(aria-label);display:inline-block;padding:2px 8px;border:1px dashed rgba(128,128,128,.6);border-radius:6px;color:#808080;font:12px/1.4 system-ui,sans-serif}
article blockquote{margin:.6em 0;padding-inline-start:.7em;border-inline-start:2px solid rgba(128,128,128,.45)}
article div>p:first-child,article>p:first-child{margin-top:0}
`;

/**
 * Returns everything up to and including the `body` start tag. The viewport has no initial scale,
 * so that a phone zooms out on a body that cannot reflow to its width.
 */
export function buildDocumentStart(title: string, styles: string): string {
  return `<!DOCTYPE html>
<html><head><meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
<meta http-equiv="x-dns-prefetch-control" content="off">
<meta name="referrer" content="no-referrer">
<meta name="viewport" content="width=device-width">
<title>${escapeText(title)}</title>
<style>${BODY_STYLES}${styles}</style>
</head><body>`;
}

export function buildDocument(title: string, styles: string, content: string): string {
  return buildDocumentStart(title, styles) + content + DOCUMENT_END;
}
