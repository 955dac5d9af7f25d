// Preloaded in the `portable` profile, because libraries choose their code paths as they load.
import { TextDecoder } from 'expo/src/winter/TextDecoder';

Object.assign(globalThis, { TextDecoder, Buffer: undefined });
