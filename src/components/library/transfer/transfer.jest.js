import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { refreshLibrary } from '../../../store/libraryStore.js';
import { userRecord } from '../../../store/testing/disk.js';
import { openShareMenu } from '../../../store/transferStore.js';
import UnreadableNotice from '../UnreadableNotice.js';
import TransferDialog from './TransferDialog.js';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

async function press(name) {
  const button = await screen.findByRole('button', { name });
  const activation = { nativeEvent: { actionName: 'activate' } };
  await act(async () => fireEvent(button, 'accessibilityAction', activation));
}

test('a backup leaves by the share sheet, and restores the library through the picker', async () => {
  const dark = userRecord('dark', 'Dark Pad');
  await AsyncStorage.multiSet(
    Object.entries({ 'preset:dark': dark, 'preset:bad': '{', stars: '["dark"]' })
  );
  await refreshLibrary();
  openShareMenu();
  render(
    <GestureHandlerRootView>
      <UnreadableNotice />
      <TransferDialog />
    </GestureHandlerRootView>
  );
  await press(/^Back up/);
  await waitFor(() => expect(screen.queryByTestId('transfer')).toBeNull());

  await press('Export or delete');
  await press('Delete');
  expect(await AsyncStorage.getItem('preset:bad')).toBe('{');
  await press('Delete');
  await waitFor(() => expect(screen.queryByTestId('unreadable-notice')).toBeNull());

  await AsyncStorage.clear();
  const [uri] = shareAsync.mock.lastCall;
  getDocumentAsync.mockResolvedValue({ assets: [{ name: 'backup.json', uri }] });
  act(openShareMenu);
  await press(/^Import/);
  expect(await screen.findByText(/^backup.json: the text is cut short/)).toBeOnTheScreen();
  const restored = await AsyncStorage.multiGet(['preset:dark', 'stars']);
  expect(restored.map(([, text]) => JSON.parse(text))).toEqual([JSON.parse(dark), ['dark']]);
});
