export type LineEnding = '\n' | '\r\n';

/** The three byte loops that are too slow in JavaScript without a JIT. */
export interface ByteCodecs {
  /** Continues the unsigned CRC-32 `crc`, which is 0 for the first chunk. */
  updateCrc32(crc: number, bytes: Uint8Array): number;
  /** Returns ASCII lines of up to 76 characters, each followed by `lineEnding`; none for no bytes. */
  encodeBase64Lines(bytes: Uint8Array, lineEnding: LineEnding): Uint8Array;
  /** Invalid sequences become U+FFFD, and a leading BOM is dropped. */
  decodeUtf8(bytes: Uint8Array): string;
}
