import { BASE64_VECTORS, CRC32_VECTORS, createView, UTF8_VECTORS } from '../../dev/codecVectors';

export function describeByteCodecsContract(name, codecs) {
  describe(`${name} byte codecs`, () => {
    test.each(CRC32_VECTORS)('updateCrc32: $name', ({ crc, bytes, expected }) => {
      expect(codecs.updateCrc32(crc, createView(bytes))).toBe(expected);
    });

    test.each(BASE64_VECTORS)('encodeBase64Lines: $name', ({ bytes, lineEnding, expected }) => {
      const lines = codecs.encodeBase64Lines(createView(bytes), lineEnding);
      expect(String.fromCharCode(...lines)).toBe(expected);
    });

    test.each(UTF8_VECTORS)('decodeUtf8: $name', ({ bytes, expected }) => {
      expect(codecs.decodeUtf8(createView(bytes))).toBe(expected);
    });
  });
}
