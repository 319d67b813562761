// As files.js, in a page or in the plug-in's frame.
import { getDocumentAsync } from 'expo-document-picker';
import { toFileName } from './fileName.js';

// Safari reads a download only once the user has allowed it.
const DOWNLOAD_MILLISECONDS = 120_000;

const describeFile = (file) => ({
  name: file.name,
  byteCount: file.size,
  readBytes: async () => new Uint8Array(await file.arrayBuffer()),
});

export async function saveFile({ name, extension, mimeType, contents }) {
  const href = URL.createObjectURL(new Blob([contents], { type: mimeType }));
  const download = toFileName(name, extension);
  Object.assign(document.createElement('a'), { href, download }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_MILLISECONDS);
}

export async function pickFiles() {
  // With `base64` the picker would read each file whole, whatever its size.
  const { assets } = await getDocumentAsync({ multiple: true, base64: false });
  return (assets ?? []).map(({ file, uri }) => {
    URL.revokeObjectURL(uri);
    return describeFile(file);
  });
}

/** Calls back with the files that are dropped on the page, which the browser would open instead. */
export function subscribeToDrops(listener) {
  const onDrag = (event) => {
    if (!event.dataTransfer.types.includes('Files')) return;
    event.preventDefault();
    if (event.type === 'drop') listener([...event.dataTransfer.files].map(describeFile));
  };
  const types = ['dragover', 'drop'];
  for (const type of types) window.addEventListener(type, onDrag);
  return () => types.forEach((type) => window.removeEventListener(type, onDrag));
}
