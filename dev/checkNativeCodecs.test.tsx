import { portableByteCodecs } from '../src/adapters/portableByteCodecs';
import { listFailedVectors } from './checkNativeCodecs';

test('correct codecs fail no vector', () => {
  expect(listFailedVectors(portableByteCodecs)).toEqual([]);
});

test('a decoder that stops at NUL is named with its vector', () => {
  const decodeUtf8 = (bytes) => portableByteCodecs.decodeUtf8(bytes).split('\0')[0];

  expect(listFailedVectors({ ...portableByteCodecs, decodeUtf8 })).toEqual(['decodeUtf8: a NUL']);
});
