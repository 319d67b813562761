import workerSource from '../../../generated/exportWorker.json';

/** Resolves to the bytes of the job's file, or to null once `signal` aborts. */
export function renderInWorker(job, { onProgress, signal }) {
  const url = URL.createObjectURL(new Blob([workerSource], { type: 'text/javascript' }));
  const worker = new Worker(url);
  return new Promise((resolve, reject) => {
    signal.addEventListener('abort', () => resolve(null));
    worker.onerror = reject;
    worker.onmessage = ({ data }) => (data.bytes ? resolve(data.bytes) : onProgress(data.progress));
    worker.postMessage(job);
  }).finally(() => {
    worker.terminate();
    URL.revokeObjectURL(url);
  });
}
