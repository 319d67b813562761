import { toBase64 } from '@exodus/bytes/base64.js';
import { renderInWorker } from './renderInWorker.js';

const PIECE_BYTES = 96 * 1024;

/**
 * The WebView page's end of an export. Returns the handler for React Native's requests: a `job`
 * starts one, an `offset` asks for the next piece of its file, and one with neither ends it.
 */
export function createPageExport(report) {
  const exports = new Map();

  function sendPiece(id, offset) {
    const { bytes } = exports.get(id);
    const piece = toBase64(bytes.subarray(offset, offset + PIECE_BYTES));
    report({ exporting: { id, piece, offset, byteCount: bytes.length } });
  }

  async function start(id, job) {
    const entry = { cancel: new AbortController(), bytes: null };
    exports.set(id, entry);
    const onProgress = (progress) => report({ exporting: { id, progress } });
    entry.bytes = await renderInWorker(job, { onProgress, signal: entry.cancel.signal });
    if (entry.bytes) sendPiece(id, 0);
  }

  return ({ id, job, offset }) => {
    if (job) return start(id, job).catch(() => report({ exporting: { id, failed: true } }));
    if (offset) return sendPiece(id, offset);
    exports.get(id)?.cancel.abort();
    exports.delete(id);
  };
}
