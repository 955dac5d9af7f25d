import { Zip, ZipDeflate, zipSync } from 'fflate';
import { listOlmEntries } from '../../dev/fixtures/olmEntries';
import { concatenateBytes, encodeUtf8 } from '../../src/utils/bytes';

function convertToBytes(content = '') {
  if (typeof content === 'string') {
    return encodeUtf8(content);
  }
  return ArrayBuffer.isView(content)
    ? content
    : concatenateBytes(Array.from(content, convertToBytes));
}

/** Returns the archive's entries as `{ name, content }`, each content as bytes. */
export function listEntries(description) {
  return Array.from(listOlmEntries(description), ({ name, content }) => ({
    name,
    content: convertToBytes(content),
  }));
}

/** Zips with deflate and the sizes in the local headers, as Windows does. */
export function zipWithDeflate(entries, level = 6) {
  const files = Object.fromEntries(
    entries.map(({ name, content }) => [name, convertToBytes(content)]),
  );
  return zipSync(files, { level });
}

/** Zips with deflate and data descriptors, as Finder does. */
export function zipWithDescriptors(entries) {
  const chunks = [];
  const zip = new Zip((_error, chunk) => chunks.push(chunk));
  for (const { name, content } of entries) {
    const file = new ZipDeflate(name);
    zip.add(file);
    file.push(convertToBytes(content), true);
  }
  zip.end();
  return concatenateBytes(chunks);
}

/** Returns the offset of `text`, as UTF-8, in `bytes`. */
export function findText(bytes, text, fromOffset = 0) {
  const textBytes = encodeUtf8(text);
  const offset = bytes.findIndex(
    (_byte, start) =>
      start >= fromOffset && textBytes.every((byte, index) => bytes[start + index] === byte),
  );
  if (offset < 0) {
    throw new Error(`The bytes do not contain "${text}"`);
  }
  return offset;
}
