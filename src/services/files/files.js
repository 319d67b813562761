// Files that leave and enter the app on a phone. A file that enters is
// `{ name, byteCount, readBytes() }`, so that it can be refused before it is read.
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { toFileName } from './fileName.js';

/** Hands `contents`, text or a Uint8Array, to the share sheet. `name` may be any preset's name. */
export async function saveFile({ name, extension, mimeType, contents }) {
  // It stays in the cache, since Android's receiver may read it after the sheet has closed.
  const file = new File(Paths.cache, toFileName(name, extension));
  file.create({ overwrite: true });
  file.write(contents);
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}

/** The files that the user picks, of any type: none after Cancel. */
export async function pickFiles() {
  const { assets } = await getDocumentAsync({ multiple: true });
  return (assets ?? []).map(({ name, uri }) => {
    const file = new File(uri);
    return { name, byteCount: file.size, readBytes: () => file.bytes() };
  });
}

/** Nothing can be dropped on the phone apps. */
export function subscribeToDrops() {
  return () => {};
}
