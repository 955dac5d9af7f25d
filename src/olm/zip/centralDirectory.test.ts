import { buildZip } from '../../../dev/fixtures/zipWriter';
import { nodeByteCodecs } from '../../../dev/node/nodeByteCodecs';
import { findText, zipWithDeflate } from '../../../tests/support/rezip';
import { readCentralDirectory } from './centralDirectory';
import { UINT32_RANGE } from './zipStructure';

const ENTRIES = [
  { name: 'first', content: 'a' },
  { name: 'second', content: 'b' },
];

/** Reads a directory as if `bytes` began 4 GiB into the source. */
function listHeaderOffsets(bytes) {
  const readBytes = (offset, length) => {
    const chunk = new Uint8Array(length);
    const start = offset - UINT32_RANGE;
    chunk.set(bytes.subarray(Math.max(start, 0), start + length), Math.max(-start, 0));
    return chunk;
  };
  const source = { file: { readBytes }, size: UINT32_RANGE + bytes.length, codecs: nodeByteCodecs };
  return Array.from(readCentralDirectory(source), (entry) => entry.headerOffset);
}

test('Zip64 offsets past 4 GiB keep their high half', () => {
  const bytes = buildZip(ENTRIES.slice(0, 1));
  const view = new DataView(bytes.buffer);
  // The offset fields of the extra field, the Zip64 end record and the locator.
  for (const highHalfOffset of [bytes.length - 102, bytes.length - 46, bytes.length - 30]) {
    view.setUint32(highHalfOffset, 1, true);
  }
  expect(listHeaderOffsets(bytes)).toEqual([UINT32_RANGE]);
});

test('classic offsets that wrapped around at 4 GiB are restored', () => {
  const bytes = zipWithDeflate(ENTRIES);
  const firstOffset = UINT32_RANGE - 100;
  const view = new DataView(bytes.buffer);
  view.setUint32(findText(bytes, 'PK\u0001\u0002') + 42, firstOffset, true);
  const secondOffset = UINT32_RANGE + findText(bytes, 'PK\u0003\u0004', 1);
  expect(listHeaderOffsets(bytes)).toEqual([firstOffset, secondOffset]);
});
