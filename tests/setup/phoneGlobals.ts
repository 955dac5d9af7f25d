// Leaves engine tests with the globals that Hermes and Expo provide on a phone.
import { TextDecoder } from 'expo/src/winter/TextDecoder';

/** React Native's Blob accepts only strings and other blobs. */
class PhoneBlob {
  constructor(parts = []) {
    if (parts.some((part) => typeof part !== 'string' && !(part instanceof PhoneBlob))) {
      throw new Error('Creating a Blob from an ArrayBuffer or a view is not supported');
    }
  }
}

Object.assign(globalThis, { TextDecoder, Blob: PhoneBlob });
for (const name of ['Buffer', 'WebAssembly', 'Worker', 'crypto']) {
  delete globalThis[name];
}
