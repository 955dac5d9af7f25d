// Preloaded in the `portable` profile, before any module creates a decoder.
import { TextDecoder } from 'expo/src/winter/TextDecoder';

Object.assign(globalThis, { TextDecoder });
