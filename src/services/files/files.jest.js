import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { pickFiles, saveFile } from './files';
import { decodeText } from './fileText.js';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

async function shareAndPick(contents) {
  await saveFile({ name: 'A/B', extension: 'json', mimeType: 'application/json', contents });
  const [uri, { mimeType }] = shareAsync.mock.lastCall;
  expect([new File(uri).name, mimeType]).toEqual(['A_B.json', 'application/json']);
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ name: 'A_B.json', uri }] });
  const [file] = await pickFiles();
  return file;
}

test('text and bytes go to the share sheet, and come back through the picker', async () => {
  const text = await shareAndPick('Marée 🎹');
  expect([text.byteCount, decodeText(await text.readBytes())]).toEqual([11, 'Marée 🎹']);
  const bytes = await shareAndPick(Uint8Array.of(0, 255, 7));
  expect([...(await bytes.readBytes())]).toEqual([0, 255, 7]);
});

test('UTF-16 is decoded, and bytes that are no text are refused', () => {
  expect(decodeText(Uint8Array.of(0xff, 0xfe, 0xe9, 0))).toBe('é');
  expect(() => decodeText(Uint8Array.of(0x4d, 0xe9, 0x65))).toThrow();
});

test('Cancel picks nothing', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await pickFiles()).toEqual([]);
});
