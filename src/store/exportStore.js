import { create } from 'zustand';
import { LONGEST_SECONDS, measureLoop } from '../services/export/loopLength.js';
import { renderFile } from '../services/export/renderFile';
import { saveFile } from '../services/files/files';
import { showToast } from './interfaceStore.js';
import { usePatchStore } from './patchStore.js';
import { usePerformanceStore } from './performanceStore.js';
import { useSequencerStore } from './sequencerStore.js';

const FILE_TYPES = {
  wav: { extension: 'wav', mimeType: 'audio/wav' },
  midi: { extension: 'mid', mimeType: 'audio/midi' },
};

/** `progress` is from 0 to 1 while a file is being made, and otherwise null. */
export const useExportStore = create(() => ({ passes: 1, progress: null }));

const { getState, setState } = useExportStore;

let cancelling = null;

export const setPasses = (passes) => setState({ passes });

export const cancelExport = () => cancelling?.abort();

function describeJob(format) {
  const { patch } = usePatchStore.getState();
  const { tempo, modWheel, liveMorph } = usePerformanceStore.getState();
  const { transposition } = useSequencerStore.getState();
  return { format, patch, tempo, passes: getState().passes, modWheel, liveMorph, transposition };
}

const clockTime = (seconds) =>
  `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;

/** Makes a file of the line as it sounds now. `format` is 'wav' or 'midi'. Never rejects. */
export async function exportLoop(format) {
  if (getState().progress !== null) return;
  const job = describeJob(format);
  const { seconds } = measureLoop(job);
  if (seconds > LONGEST_SECONDS)
    return showToast('export.tooLong', { time: clockTime(Math.ceil(seconds)) });
  const { steps, length } = job.patch.seq;
  if (steps.slice(0, length).every(({ note }) => note === null)) return showToast('export.empty');

  cancelling = new AbortController();
  setState({ progress: 0 });
  try {
    const onProgress = (progress) => setState({ progress });
    const contents = await renderFile(job, { onProgress, signal: cancelling.signal });
    if (contents) await saveFile({ name: job.patch.name, ...FILE_TYPES[format], contents });
  } catch {
    showToast('export.failed');
  }
  setState({ progress: null });
}
