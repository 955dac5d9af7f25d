import { buf as updateSignedCrc32 } from 'crc-32';

const WORD_LENGTH = 4;
const HALF_WORD_COUNT = 0x10000;

/** The CRC register after four zero bytes, by its low and its high 16 bits. */
interface WordTables {
  low: Int32Array;
  high: Int32Array;
}

let wordTables: WordTables | undefined;

/** CRC-32 is linear, so the entry of an index is the XOR of the entries of its set bits. */
function buildWordTable(shift: number): Int32Array {
  const zeroWord = new Uint8Array(WORD_LENGTH);
  const table = new Int32Array(HALF_WORD_COUNT);
  for (let bit = 1; bit < HALF_WORD_COUNT; bit *= 2) {
    const bitEntry = ~updateSignedCrc32(zeroWord, ~(bit << shift));
    for (let index = 0; index < bit; index++) {
      table[bit + index] = bitEntry ^ table[index]!;
    }
  }
  return table;
}

/** `words` are read in the processor's byte order, which is little-endian on every phone. */
function updateWithWords(crc: number, words: Int32Array): number {
  wordTables ??= { low: buildWordTable(0), high: buildWordTable(16) };
  const { low, high } = wordTables;
  const wordCount = words.length;
  let register = ~crc;
  for (let index = 0; index < wordCount; index++) {
    register ^= words[index]!;
    register = low[register & 0xffff]! ^ high[register >>> 16]!;
  }
  return ~register;
}

/**
 * Without a JIT the cost is the number of array reads: three per word here, against eight in the
 * crc-32 package, which handles the unaligned bytes at both ends.
 */
export function updateCrc32(crc: number, bytes: Uint8Array): number {
  const headLength = (WORD_LENGTH - (bytes.byteOffset % WORD_LENGTH)) % WORD_LENGTH;
  const wordCount = Math.floor((bytes.length - headLength) / WORD_LENGTH);
  if (wordCount <= 0) {
    return updateSignedCrc32(bytes, crc) >>> 0;
  }
  const words = new Int32Array(bytes.buffer, bytes.byteOffset + headLength, wordCount);
  const headCrc = updateSignedCrc32(bytes.subarray(0, headLength), crc);
  const wordsCrc = updateWithWords(headCrc, words);
  return updateSignedCrc32(bytes.subarray(headLength + words.byteLength), wordsCrc) >>> 0;
}
