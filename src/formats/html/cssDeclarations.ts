export interface CssDeclaration {
  property: string;
  value: string;
}

/** What the sanitizers need from their caller for the CSS of one body. */
export interface CssContext {
  /** Receives each URL that was removed. */
  reportBlockedUrl(url: string): void;
  /** Returns the value to write for a declaration that passed the allowlist. */
  mapValue(declaration: CssDeclaration): string;
}

/** A wider box becomes fluid, so that mail designed for a desktop reflows on a phone. */
export const MAX_FIXED_WIDTH_PX = 240;

/** Followed by the original width. Unlike 100%, `fill-available` leaves room for margins. */
export const FLUID_WIDTH_PREFIX = 'width:100%;width:-webkit-fill-available;max-width:';

const MAX_VALUE_LENGTH = 1000;

/** `position`, `transform`, `content` and custom properties are deliberately excluded. */
const ALLOWED_PROPERTY =
  /^(?:(?:background|border|font|list-style|margin|padding|text)(?:-[a-z-]+)?|(?:max-|min-)?(?:width|height)|(?:align|justify)-(?:content|items)|box-(?:shadow|sizing)|caption-side|clear|color|direction|display|empty-cells|flex(?:-[a-z]+)?|float|gap|letter-spacing|line-height|opacity|overflow(?:-wrap)?|table-layout|unicode-bidi|vertical-align|visibility|white-space|word-(?:break|spacing|wrap))$/;

const URL_FUNCTION = /url\(([^)]*)\)?/gi;
const QUOTED_STRING = /"[^"]*"|'[^']*'/g;
const ALLOWED_FUNCTION_START = /\b(?:rgba?|hsla?|calc|(?:linear|radial)-gradient)\(/gi;
/** A backslash could spell `url` as an escape; the others could end the declaration or element. */
const FORBIDDEN_SYNTAX = /[\\<>{}[\]@]|\/\*/;
const ABSOLUTE_LENGTH = /^(\d+(?:\.\d+)?)(px|pt|in|cm|mm|)(?: ?!important)?$/i;
const FIXED_HEIGHT = /(?:^|[;\s])height ?: ?\d/i;
const NEGATIVE_NUMBER = /-[\d.]/;

const PIXELS_PER_UNIT: Record<string, number> = { pt: 4 / 3, in: 96, cm: 37.8, mm: 3.78 };

/** Removes comments, and replaces each `url()` with `none` so that a shorthand keeps its colour. */
export function removeCommentsAndUrls(css: string, context: CssContext): string {
  return css.replace(/\/\*[^]*?(?:\*\/|$)/g, ' ').replace(URL_FUNCTION, (_match, url: string) => {
    context.reportBlockedUrl(url);
    return 'none';
  });
}

/** Returns null for a relative or malformed `length`. */
export function convertToPixels(length: string): number | null {
  const [, number, unit = ''] = ABSOLUTE_LENGTH.exec(length) ?? [];
  return number ? Math.round(Number(number) * (PIXELS_PER_UNIT[unit.toLowerCase()] ?? 1)) : null;
}

function isSafeValue(value: string): boolean {
  if (value === '' || value.length > MAX_VALUE_LENGTH || FORBIDDEN_SYNTAX.test(value)) {
    return false;
  }
  const unquotedValue = value.replace(QUOTED_STRING, ' ');
  return (
    !/["'(]/.test(unquotedValue.replace(ALLOWED_FUNCTION_START, ' ')) &&
    unquotedValue.split('(').length === unquotedValue.split(')').length
  );
}

/** Rewrites a declaration that would push text off the page or over the item's headers. */
function fitToPage({ property, value }: CssDeclaration, hasFixedHeight: boolean): string {
  if (property === 'width' || property === 'min-width') {
    const pixels = convertToPixels(value) ?? 0;
    if (pixels > MAX_FIXED_WIDTH_PX) {
      return property === 'width' ? `${FLUID_WIDTH_PREFIX}${pixels}px;` : '';
    }
  }
  // In a box of fixed height, such as a button, a second line would overlap what follows.
  if (property === 'white-space' && !hasFixedHeight) {
    return /^pre(?!-)/i.test(value)
      ? 'white-space:pre-wrap;'
      : `white-space:${value.replace(/nowrap/i, 'normal')};`;
  }
  const isVerticalMargin = property.startsWith('margin') && !/left|right/.test(property);
  return isVerticalMargin && NEGATIVE_NUMBER.test(value) ? '' : `${property}:${value};`;
}

/**
 * Returns the allowed declarations of `declarationList`. Every value is validated after it is
 * split, so a disagreement with a browser's parser can lose a style but cannot let a URL through.
 */
export function sanitizeDeclarations(declarationList: string, context: CssContext): string {
  const hasFixedHeight = FIXED_HEIGHT.test(declarationList);
  let result = '';
  for (const declaration of declarationList.split(';')) {
    const colonIndex = declaration.indexOf(':');
    const property = declaration.slice(0, Math.max(colonIndex, 0)).trim().toLowerCase();
    if (ALLOWED_PROPERTY.test(property)) {
      const value = declaration
        .slice(colonIndex + 1)
        .replace(/\s+/g, ' ')
        .trim();
      if (isSafeValue(value)) {
        result += fitToPage(
          { property, value: context.mapValue({ property, value }) },
          hasFixedHeight,
        );
      }
    }
  }
  return result;
}
