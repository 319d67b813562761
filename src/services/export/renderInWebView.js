import { fromBase64 } from '@exodus/bytes/base64.js';

let lastId = 0;

/**
 * As `renderInWorker`, through the bridge to pageExport.js. The file is fetched a piece at a time,
 * so that a key press never waits behind it.
 */
export function renderInWebView(link, job, { onProgress, signal }) {
  const id = ++lastId;
  const ask = (request) => link.send({ exporting: { id, ...request } });
  let unsubscribe;
  let bytes = null;

  return new Promise((resolve, reject) => {
    function takePiece({ piece, offset, byteCount }) {
      const pieceBytes = fromBase64(piece);
      bytes ??= new Uint8Array(byteCount);
      bytes.set(pieceBytes, offset);
      const end = offset + pieceBytes.length;
      if (end < byteCount) ask({ offset: end });
      else resolve(bytes);
    }

    unsubscribe = link.subscribe(({ status, exporting }) => {
      if (['starting', 'failed'].includes(status?.state)) reject(new Error('The WebView was lost'));
      if (exporting?.id !== id) return;
      if (exporting.failed) reject(new Error('The export failed in the WebView'));
      else if (exporting.piece) takePiece(exporting);
      else onProgress(exporting.progress);
    });
    signal.addEventListener('abort', () => resolve(null));
    ask({ job });
  }).finally(() => {
    unsubscribe();
    ask({});
  });
}
