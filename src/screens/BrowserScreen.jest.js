import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import UnsavedPrompt from '../components/library/UnsavedPrompt.js';
import { launch, shutDown } from '../store/launch.js';
import { getPatchValue, setPatchValue } from '../store/patchStore.js';
import { userRecord } from '../store/testing/disk.js';
import BrowserScreen from './BrowserScreen.js';

/** Presses a control as VoiceOver and TalkBack do. */
const activate = (element) =>
  act(async () =>
    fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName: 'activate' } })
  );

const press = async (name, role = 'button') => activate(await screen.findByRole(role, { name }));

// The list renders in batches, on timers.
jest.useFakeTimers();

beforeEach(async () => {
  await AsyncStorage.clear();
  await AsyncStorage.multiSet([
    ['preset:dark', userRecord('dark', 'Dark Pad', { category: 'pad' })],
    ['preset:bad', '{'],
  ]);
  await launch();
  render(
    <GestureHandlerRootView>
      <BrowserScreen />
      <UnsavedPrompt />
    </GestureHandlerRootView>
  );
  await press('User', 'radio');
  const [measured] = screen.getByTestId('preset-display').children;
  fireEvent(measured, 'layout', { nativeEvent: { layout: { width: 820, height: 172 } } });
});

afterEach(shutDown);

test('a screen reader can delete a preset, after confirming', async () => {
  expect(await screen.findByText('1 preset could not be read')).toBeOnTheScreen();
  await press('Delete Dark Pad');
  expect(await AsyncStorage.getItem('preset:dark')).not.toBeNull();
  await press('Delete');
  expect(await screen.findByText('Save your first sound')).toBeOnTheScreen();
  expect(await AsyncStorage.getItem('preset:dark')).toBeNull();
});

test('a dirty patch is kept on backgrounding, and saved on the way to another', async () => {
  setPatchValue('splitNote', 31);
  const listeners = AppState.addEventListener.mock.calls.map(([, listener]) => listener);
  await act(async () => listeners.forEach((listener) => listener('background')));
  expect(JSON.parse(await AsyncStorage.getItem('draft')).patch.splitNote).toBe(31);

  await press('Dark Pad, Pad');
  await press('Save');
  fireEvent.changeText(screen.getByTestId('save-name'), 'dark pad');
  await press('Save');
  await press('Rename');
  expect(screen.getByTestId('save-message')).toHaveTextContent(/^Another preset has this name/);
  fireEvent.changeText(screen.getByTestId('save-name'), 'Mine');
  await press('Save');
  expect(await screen.findByLabelText('Dark Pad, Pad, loaded')).toBeOnTheScreen();
  await press(/^Mine/);
  expect(getPatchValue('splitNote')).toBe(31);
});

test('a preset is starred, renamed and moved to another category from its row', async () => {
  await press('Starred', 'radio');
  expect(await screen.findByText(/^Nothing is starred/)).toBeOnTheScreen();
  await press('All', 'radio');
  await press('Star Dark Pad', 'switch');
  await press('Starred', 'radio');
  await press('Rename Dark Pad');
  fireEvent.changeText(screen.getByTestId('save-name'), 'Night');
  await activate(screen.getByTestId('save-category-lead'));
  await press('Save');
  expect(await screen.findByLabelText('Night, Lead')).toBeOnTheScreen();
  expect(JSON.parse(await AsyncStorage.getItem('preset:dark')).category).toBe('lead');
});
