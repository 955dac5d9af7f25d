import { Alert } from 'react-native';
import { requireByteCodecsModule } from '../modules/byte-codecs';
import type { ByteCodecs } from '../src/types/byteCodecs';
import { BASE64_VECTORS, CRC32_VECTORS, createView, UTF8_VECTORS } from './codecVectors';

export function listFailedVectors(codecs: ByteCodecs): string[] {
  return [
    ...CRC32_VECTORS.filter(
      ({ crc, bytes, expected }) => codecs.updateCrc32(crc, createView(bytes)) !== expected,
    ).map(({ name }) => `updateCrc32: ${name}`),
    ...BASE64_VECTORS.filter(
      ({ bytes, lineEnding, expected }) =>
        String.fromCharCode(...codecs.encodeBase64Lines(createView(bytes), lineEnding)) !==
        expected,
    ).map(({ name }) => `encodeBase64Lines: ${name}`),
    ...UTF8_VECTORS.filter(
      ({ bytes, expected }) => codecs.decodeUtf8(createView(bytes)) !== expected,
    ).map(({ name }) => `decodeUtf8: ${name}`),
  ];
}

/** Runs the test vectors on the Swift codecs. Only a debug build of the iOS app contains them. */
export function checkNativeCodecs(): void {
  try {
    const failures = listFailedVectors(requireByteCodecsModule());
    Alert.alert('Native codecs', failures.join('\n') || 'Every vector passes.');
  } catch (error) {
    Alert.alert('Native codecs', String(error));
  }
}
