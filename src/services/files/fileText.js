import { getBOMEncoding, TextDecoder } from '@exodus/bytes/encoding-browser.js';

/** The text of a file in UTF-8, or in UTF-16 with its byte order mark. Throws for other bytes. */
export const decodeText = (bytes) =>
  new TextDecoder(getBOMEncoding(bytes) ?? 'utf-8', { fatal: true }).decode(bytes);
