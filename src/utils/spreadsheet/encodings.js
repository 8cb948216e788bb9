// Nothing is detected. Text is UTF-8, or UTF-16 by its mark, or else the user says which it is.
import {
  getBOMEncoding,
  isomorphicDecode,
  isomorphicEncode,
  TextDecoder,
} from '@exodus/bytes/encoding.js';

const OLD_ENCODINGS =
  'windows-1252 macintosh windows-1250 windows-1254 windows-1257 windows-1251 windows-1253 shift_jis gbk big5 euc-kr'.split(
    ' ',
  );
const CELL = /[^,;\t\r\n"]{0,30}[\x80-\xff][^,;\t\r\n"]{0,30}/g;
const BYTES_SAMPLED = 200_000;
const CELLS_SAMPLED = 200;
const CELLS_SHOWN = 3;
// These stand for bytes that have no letter in an encoding.
const NO_LETTER = /[\x80-\x9f\ue000-\uf7ff]/;

/** @type {(bytes: Uint8Array, encoding?: string) => string | null} Null where it is not in that encoding. */
export function decoded(bytes, encoding = getBOMEncoding(bytes) ?? 'utf-8') {
  try {
    return new TextDecoder(encoding, { fatal: true }).decode(bytes);
  } catch {
    return null;
  }
}

/**
 * The encodings that the file can be in, each with some of its cells as it reads them.
 * @type {(bytes: Uint8Array, likeliest: string) => { encoding: string, sample: string }[]}
 */
export function readingsOfFile(bytes, likeliest) {
  const encodings = [...new Set([likeliest, ...OLD_ENCODINGS])].filter(
    (encoding) => !NO_LETTER.test(decoded(bytes, encoding) ?? '\x80'),
  );
  const from = Math.max(0, bytes.findIndex((byte) => byte > 0x7f) - 30);
  const cells = [
    ...new Set(isomorphicDecode(bytes.subarray(from, from + BYTES_SAMPLED)).match(CELL)),
  ]
    .slice(0, CELLS_SAMPLED)
    .map((cell) =>
      encodings.map((encoding) => new TextDecoder(encoding).decode(isomorphicEncode(cell)).trim()),
    );

  // One cell can read the same in two encodings that differ elsewhere, so more are added while that tells more apart.
  let samples = encodings.map(() => '');
  for (let shown = 0; shown < CELLS_SHOWN; shown += 1) {
    const before = samples;
    for (const cell of cells) {
      const longer = before.map((sample, index) => (sample ? `${sample} · ` : '') + cell[index]);
      if (!samples[0] || new Set(longer).size > new Set(samples).size) samples = longer;
    }
  }
  return encodings
    .map((encoding, index) => ({ encoding, sample: samples[index] }))
    .filter(({ sample }, index) => samples.indexOf(sample) === index);
}
