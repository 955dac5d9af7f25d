const ALLOWED_SCHEME = /^(?:https?:\/\/|mailto:|tel:)/i;
const LINK_IN_TEXT = /(?:https?:\/\/|mailto:)[^\s<>"\u3000-\u303f\uff00-\uffef]+/gi;
const TRAILING_PUNCTUATION = ".,;:!?'*]";
/** Skips the user name in `https://bank.example@other.example`. Browsers read `\` as `/`. */
const WEB_HOST = /^https?:[/\\]+(?:[^/\\?#]*@)?([^/\\?#]*)/i;
const INVISIBLE_CHARACTER = /[\u00ad\u061c\u200b-\u200f\u2028-\u202e\u2060-\u2069]/g;

interface TextSegment {
  text: string;
  /** Set when `text` is a link. */
  url: string | null;
}

/** Returns `url` as a browser reads it, or null unless it is a web, mail or phone link. */
export function sanitizeLinkUrl(url: string): string | null {
  const normalizedUrl = url.replace(/[\t\n\r]/g, '').trim();
  if (/^www\./i.test(normalizedUrl)) {
    return `https://${normalizedUrl}`;
  }
  return ALLOWED_SCHEME.test(normalizedUrl) ? normalizedUrl : null;
}

function trimSentencePunctuation(url: string): string {
  const punctuation = url.includes('(') ? TRAILING_PUNCTUATION : `${TRAILING_PUNCTUATION})`;
  let end = url.length;
  while (punctuation.includes(url.charAt(end - 1))) {
    end--;
  }
  return url.slice(0, end);
}

/** Splits plain `text` into links and the text between them. */
export function splitTextAtLinks(text: string): TextSegment[] {
  const segments: TextSegment[] = [];
  let textStart = 0;
  for (const match of text.matchAll(LINK_IN_TEXT)) {
    const url = trimSentencePunctuation(match[0]);
    segments.push({ text: text.slice(textStart, match.index), url: null });
    segments.push({ text: url, url: sanitizeLinkUrl(url) });
    textStart = match.index + url.length;
  }
  segments.push({ text: text.slice(textStart), url: null });
  return segments;
}

interface LinkDestination {
  type: 'web' | 'mail' | 'phone';
  /** The host, address or number that the link really leads to. */
  target: string;
  /** The whole link, with the characters that could disguise it percent-encoded. */
  displayUrl: string;
}

/** `url` is a result of `sanitizeLinkUrl`. */
export function getLinkDestination(url: string): LinkDestination {
  const displayUrl = url.replace(INVISIBLE_CHARACTER, encodeURIComponent);
  const host = WEB_HOST.exec(displayUrl)?.[1];
  if (host !== undefined) {
    return { type: 'web', target: host.toLowerCase(), displayUrl };
  }
  const [target = ''] = displayUrl.slice(displayUrl.indexOf(':') + 1).split('?', 1);
  return { type: /^tel:/i.test(url) ? 'phone' : 'mail', target, displayUrl };
}
