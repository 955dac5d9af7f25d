import * as fc from 'fast-check';
import { nodeByteCodecs } from '../../dev/node/nodeByteCodecs';
import { portableByteCodecs } from './portableByteCodecs';

const OPTIONS = { seed: 1, numRuns: 300 };

const unalignedBytes = fc
  .tuple(fc.uint8Array({ maxLength: 300, size: 'max' }), fc.nat(7))
  .map(([bytes, offset]) => bytes.subarray(offset));

test('the CRC-32 equals that of zlib at every alignment', () => {
  fc.assert(
    fc.property(fc.nat(), unalignedBytes, (crc, bytes) => {
      expect(portableByteCodecs.updateCrc32(crc, bytes)).toBe(
        nodeByteCodecs.updateCrc32(crc, bytes),
      );
    }),
    OPTIONS,
  );
});

test.each([0, 1, 57, 12_287, 12_288, 12_289, 40_000])(
  'base64 of %i bytes equals that of Node',
  (length) => {
    const bytes = Uint8Array.from({ length }, (_, index) => index * 7);

    expect([...portableByteCodecs.encodeBase64Lines(bytes, '\r\n')]).toEqual([
      ...nodeByteCodecs.encodeBase64Lines(bytes, '\r\n'),
    ]);
  },
);

test('arbitrary bytes decode as they do in Node', () => {
  fc.assert(
    fc.property(unalignedBytes, (bytes) => {
      expect(portableByteCodecs.decodeUtf8(bytes)).toBe(nodeByteCodecs.decodeUtf8(bytes));
    }),
    OPTIONS,
  );
});

test('a character that spans two chunks is decoded whole', () => {
  const text = `a${'会%41😀'.repeat(5000)}`;

  expect(portableByteCodecs.decodeUtf8(new TextEncoder().encode(text))).toBe(text);
});
