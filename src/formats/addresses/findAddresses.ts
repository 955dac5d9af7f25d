import type { Body } from '../../types/recordParts';
import type { Task } from '../../types/task';
import { readBodyText } from '../../utils/htmlToText';
import { decodeAsciiEscapes } from '../../utils/text';

/** Matched at each `@`, with bounded repeats, so that the time is linear in the text's length. */
const ADDRESS_AT_SIGN =
  /(?<=([\w.%+'=-]{1,65}))@((?:[a-z\d](?:[a-z\d-]{0,61}[a-z\d])?\.){1,10}(?:xn--[a-z\d-]{1,59}|[a-z]{2,24}))(?![a-z\d@])/iy;
const MAX_LOCAL_PART_LENGTH = 64;

/** What comes before a content ID, or before the user name or path of a URL. */
const NON_ADDRESS_PREFIX = /(?:cid:|:\/\/(?:[^\s@<>"]{0,60}[:/])?)$/i;
const PREFIX_LENGTH = 64;

/** Names of image files such as `logo@2x.png`, and the placeholders of this and other converters. */
const NON_ADDRESS_SUFFIX = /\.(?:png|jpe?g|gif|svg|webp|bmp|tiff?|heic|ico|invalid)$/;

/** Exchange wraps an X.500 or Lotus Notes address as `IMCEAEX-...@domain`. */
const ENCAPSULATED_ADDRESS = /^imcea[a-z\d]+-/;

const MAILTO_LINK = /mailto:([^\s"<>]{1,2000})/gi;

/** `address` is lower-case and has the form of an address. */
export function isMailboxAddress(address: string): boolean {
  return !NON_ADDRESS_SUFFIX.test(address) && !ENCAPSULATED_ADDRESS.test(address);
}

/** Returns the lower-case addresses in plain text, with repeats. */
export function findAddressesInText(text: string): string[] {
  const addresses: string[] = [];
  for (let index = text.indexOf('@'); index >= 0; index = text.indexOf('@', index + 1)) {
    ADDRESS_AT_SIGN.lastIndex = index;
    const match = ADDRESS_AT_SIGN.exec(text);
    if (match === null) {
      continue;
    }
    const precedingText = match[1]!;
    const start = index - precedingText.length;
    // Drops what the pattern took from the sentence: `see...ann`, `email=ann` or `'ann`.
    const localPart = precedingText.replace(/^(?:.*\.\.|[a-z_]+=)/i, '').replace(/^[.'-]+/, '');
    const address = `${localPart}@${match[2]}`.toLowerCase();
    if (
      /[^.]$/.test(localPart) &&
      localPart.length <= MAX_LOCAL_PART_LENGTH &&
      !NON_ADDRESS_PREFIX.test(text.slice(Math.max(start - PREFIX_LENGTH, 0), start)) &&
      isMailboxAddress(address)
    ) {
      addresses.push(address);
    }
  }
  return addresses;
}

/** Returns the addresses in the body's visible text and `mailto:` links, with repeats. */
export async function findAddressesInBody(body: Body, task: Task): Promise<string[]> {
  const linkTargets = [...body.content.matchAll(MAILTO_LINK)].map((link) =>
    decodeAsciiEscapes(link[1]!),
  );
  // Links are read above; left in plain text, their escapes would look like part of an address.
  const text = (await readBodyText(body, task)).replace(MAILTO_LINK, ' ');
  return [text, ...linkTargets].flatMap(findAddressesInText);
}
