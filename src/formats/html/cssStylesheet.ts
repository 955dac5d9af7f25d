import { removeCommentsAndUrls, sanitizeDeclarations, type CssContext } from './cssDeclarations';

/** Rules past this length are ignored, which bounds the time spent without yielding. */
const MAX_STYLESHEET_LENGTH = 200_000;
const MAX_PRELUDE_LENGTH = 200;

const ATTRIBUTE_SELECTOR = /\[[\w-]+(?:[~|^$*]?=(?:"[\w .:-]*"|'[\w .:-]*'|[\w-]+))?\]/g;
const PLAIN_SELECTOR = /^[\w .#>+~*:\u00a1-\uffff-]+$/;
const LEADING_ROOT = /^(?:(?:html|body|:root)(?![\w-])[^ >+~]*[ >]*)+/i;
/** Print and colour-scheme rules are dropped: they can hide text, and the app picks the colours. */
const WIDTH_MEDIA_QUERY =
  /^@media(?:[ ,]|only|all|screen|and|\( ?(?:min|max)-(?:device-)?width ?: ?[\d.]+[a-z]* ?\))+$/i;

/** Returns `selector` limited to the element `scope` and its descendants, or null. */
function scopeSelector(selector: string, scope: string): string | null {
  if (
    selector.length > MAX_PRELUDE_LENGTH ||
    !PLAIN_SELECTOR.test(selector.replace(ATTRIBUTE_SELECTOR, '*'))
  ) {
    return null;
  }
  const relativeSelector = selector.replace(LEADING_ROOT, '');
  // A leading sibling combinator would select the siblings of `scope`.
  return /^[+~]/.test(relativeSelector) ? null : `${scope} ${relativeSelector}`.trimEnd();
}

function sanitizeRule(prelude: string, block: string, scope: string, context: CssContext): string {
  const selectors = prelude
    .split(',')
    .flatMap((selector) => scopeSelector(selector.trim(), scope) ?? []);
  const declarations = selectors.length > 0 ? sanitizeDeclarations(block, context) : '';
  return declarations && `${selectors.join(',')}{${declarations}}`;
}

/** Returns the text before a `{`, without the statements (such as `@import`) that precede it. */
function extractPrelude(text: string): string {
  return text
    .slice(text.lastIndexOf(';') + 1)
    .replace(/<!--|-->/g, ' ')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Keeps the style rules of `css`, at the top level or in one width query, limited to `scope`. */
export function sanitizeStylesheet(css: string, scope: string, context: CssContext): string {
  const source = removeCommentsAndUrls(css.slice(0, MAX_STYLESHEET_LENGTH), context);
  const openPreludes: string[] = [];
  let result = '';
  let textStart = 0;
  for (const brace of source.matchAll(/[{}]/g)) {
    const text = source.slice(textStart, brace.index);
    textStart = brace.index + 1;
    if (brace[0] === '{') {
      openPreludes.push(extractPrelude(text));
      continue;
    }
    const prelude = openPreludes.pop() ?? '';
    const [outerPrelude] = openPreludes;
    if (outerPrelude === undefined) {
      result += sanitizeRule(prelude, text, scope, context);
    } else if (
      openPreludes.length === 1 &&
      outerPrelude.length <= MAX_PRELUDE_LENGTH &&
      WIDTH_MEDIA_QUERY.test(outerPrelude)
    ) {
      const rule = sanitizeRule(prelude, text, scope, context);
      result += rule && `${outerPrelude}{${rule}}`;
    }
  }
  return result;
}
