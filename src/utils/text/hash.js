import CRC32 from 'crc-32';

/**
 * A checksum in 8 hex digits.
 * @param {string | Uint8Array} content
 */
export const hashOf = (content) =>
  ((typeof content === 'string' ? CRC32.str(content) : CRC32.buf(content)) >>> 0)
    .toString(16)
    .padStart(8, '0');
