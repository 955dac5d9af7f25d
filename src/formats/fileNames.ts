import type { Item } from '../types/model';
import type { EmlNaming } from '../types/settings';
import { encodeUtf8, isAscii } from '../utils/bytes';
import { collapseWhitespace, truncateText } from '../utils/text';

const MAX_NAME_LENGTH = 100;
/** Measured in NFD, as HFS+ stores names. It leaves room below the usual limit of 255. */
const MAX_NAME_BYTES = 240;
const MAX_SENDER_LENGTH = 24;
const DEFAULT_NAME = 'Untitled';

/** Characters that Windows forbids, controls, bidirectional controls and lone surrogates. */
const ILLEGAL_CHARACTERS =
  /[<>:"/\\|?*\0-\x08\x0e-\x1f\x7f-\x9f\u061c\u200e\u200f\u202a-\u202e\u2066-\u2069\ud800-\udfff\ufffe\uffff]/gu;
const RESERVED_DEVICE_NAME = /^(?:con|prn|aux|nul|com\d|lpt\d) *(?:\.|$)/i;
const EXTENSION_PATTERN = /\.[a-z\d]{1,12}$/i;

/** A leading period would hide the file. */
function stripIllegalText(text: string): string {
  const legalText = text.replace(ILLEGAL_CHARACTERS, '').normalize('NFC');
  return collapseWhitespace(legalText).replace(/^[. ]+/, '');
}

function getExcessBytes(name: string): number {
  return isAscii(name) ? 0 : encodeUtf8(name.normalize('NFD')).length - MAX_NAME_BYTES;
}

/** Joins the three parts and shortens only `text`, which is already legal, to meet the limits. */
function fitName(prefix: string, text: string, suffix: string): string {
  let fittedText = truncateText(text, MAX_NAME_LENGTH - prefix.length - suffix.length);
  for (let excess; fittedText && (excess = getExcessBytes(prefix + fittedText + suffix)) > 0;) {
    // One code unit takes at most 9 bytes in NFD, so this never removes more than is needed.
    fittedText = truncateText(fittedText, fittedText.length - Math.ceil(excess / 9));
  }
  // Windows drops trailing periods and spaces.
  const name = prefix + (fittedText.replace(/[. ]+$/, '') || DEFAULT_NAME) + suffix;
  return RESERVED_DEVICE_NAME.test(name) ? fitName(`_${prefix}`, text, suffix) : name;
}

/**
 * Returns `stem` followed by `suffix` as a name that is legal on macOS, Windows and Linux. Only
 * `stem` is sanitized and shortened; `suffix` is trusted text such as `.mbox`, or empty.
 */
export function buildFileName(stem: string, suffix: string): string {
  return fitName('', stripIllegalText(stem), suffix);
}

function splitExtension(name: string): [stem: string, extension: string] {
  const extension = EXTENSION_PATTERN.exec(name)?.[0] ?? '';
  return [name.slice(0, name.length - extension.length), extension];
}

/** Returns a legal, non-empty file or directory name that keeps the extension of `name`. */
export function sanitizeFileName(name: string): string {
  return buildFileName(...splitExtension(name));
}

/**
 * Returns a name such as `2012-01-02_Subject_17.eml`, with the date in UTC. The item's ordinal makes
 * it unique in its archive. `extension` includes its period, and is empty for a directory.
 */
export function buildItemFileName(
  item: Pick<Item, 'subject' | 'dateUtc' | 'sender' | 'ordinal'>,
  extension: string,
  naming: EmlNaming = 'dateSubjectId',
): string {
  const subject = stripIllegalText(item.subject);
  const date = item.dateUtc === null ? '' : new Date(item.dateUtc).toISOString().slice(0, 10);
  const suffix = `_${item.ordinal}${extension}`;
  if (naming === 'subjectDateId') {
    return fitName('', subject, date ? `_${date}${suffix}` : suffix);
  }
  const sender = naming === 'dateSenderSubjectId' ? stripIllegalText(item.sender ?? '') : '';
  const text = sender ? `${truncateText(sender, MAX_SENDER_LENGTH)}_${subject}` : subject;
  return fitName(date ? `${date}_` : '', text, suffix);
}

/** Allocates the names of one directory. Names collide when they differ only in case. */
export class UniqueNameAllocator {
  private readonly usedKeys = new Set<string>();
  /** Repeats of a name continue from its last number, which keeps allocation linear. */
  private readonly lastNumbers = new Map<string, number>();

  /** Returns `sanitizeFileName(name)`, with ` 2`, ` 3` and so on before the extension if taken. */
  allocateFileName(name: string): string {
    return this.allocateName(...splitExtension(name));
  }

  /** Returns `buildFileName(stem, suffix)`, with a number before `suffix` if it is taken. */
  allocateName(stem: string, suffix: string): string {
    let name = buildFileName(stem, suffix);
    const baseKey = getCollisionKey(name);
    let number = this.lastNumbers.get(baseKey) ?? 1;
    while (this.usedKeys.has(getCollisionKey(name))) {
      name = buildFileName(stem, ` ${++number}${suffix}`);
    }
    this.lastNumbers.set(baseKey, number);
    this.usedKeys.add(getCollisionKey(name));
    return name;
  }
}

/** Upper-casing first also folds pairs such as `ς` and `σ`. */
function getCollisionKey(name: string): string {
  return name.toUpperCase().toLowerCase().normalize('NFC');
}
