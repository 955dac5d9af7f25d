/** Engines limit the number of arguments in one call. */
const MAX_ARGUMENT_COUNT = 8192;

const utf8Encoder = new TextEncoder();

export function encodeUtf8(text: string): Uint8Array {
  return utf8Encoder.encode(text);
}

/**
 * Returns one character per byte, so that string indices are byte offsets. Searching a string is
 * native on Hermes, whereas searching a `Uint8Array` is not.
 */
export function toBinaryString(bytes: Uint8Array): string {
  let text = '';
  for (let start = 0; start < bytes.length; start += MAX_ARGUMENT_COUNT) {
    const slice = bytes.subarray(start, start + MAX_ARGUMENT_COUNT);
    text += Reflect.apply(String.fromCharCode, null, slice);
  }
  return text;
}

/** The inverse of `toBinaryString`. */
export function fromBinaryString(text: string): Uint8Array {
  if (isAscii(text)) {
    return encodeUtf8(text);
  }
  const bytes = new Uint8Array(text.length);
  for (let index = 0; index < text.length; index++) {
    bytes[index] = text.charCodeAt(index);
  }
  return bytes;
}

export function isAscii(text: string): boolean {
  return !/[^\0-\x7f]/.test(text);
}

export function concatenateBytes(chunks: readonly Uint8Array[]): Uint8Array {
  if (chunks.length === 1) {
    return chunks[0]!;
  }
  const bytes = new Uint8Array(chunks.reduce((length, chunk) => length + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}
