import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { lockAsync, OrientationLock } from 'expo-screen-orientation';
import { Text } from 'react-native';
import App from './App.js';
import CrashGuard from './src/components/chassis/CrashGuard.js';
import { SECTIONS } from './src/components/chassis/sections.js';
import { synthEngine } from './src/services/audio/synthEngine.js';
import { updateSettings, useSettingsStore } from './src/store/settingsStore.js';

jest.mock('expo-screen-orientation', () => ({
  ...jest.requireActual('expo-screen-orientation'),
  // As on a tablet that keeps the choice for itself.
  lockAsync: jest.fn(() => Promise.reject(new Error('Unsupported orientation lock'))),
}));

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

const settle = () => act(() => jest.advanceTimersByTimeAsync(1000));

/** Jest lays nothing out, so each view that asks is told the size of a phone's screen area. */
async function layOut() {
  const isMeasured = (node) => typeof node.type === 'string' && node.props.onLayout;
  const nativeEvent = { layout: { x: 0, y: 0, width: 844, height: 274 } };
  for (let depth = 0; depth < 2; depth++) {
    await act(async () => {
      for (const node of screen.UNSAFE_root.findAll(isMeasured)) {
        node.props.onLayout({ nativeEvent, persist() {} });
      }
    });
  }
}

/** Presses a control as VoiceOver and TalkBack do. */
async function activate(testID) {
  const nativeEvent = { actionName: 'activate' };
  fireEvent(screen.getByTestId(testID), 'accessibilityAction', { nativeEvent });
  await settle();
  await layOut();
}

async function openApp(settings) {
  await updateSettings({ tourDone: true, language: 'en', ...settings });
  render(<App />);
  await settle();
  act(() => synthEngine.setStatus({ state: 'running', reason: null }));
  await settle();
  await layOut();
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(console, 'error');
});

afterEach(() => jest.mocked(console.error).mockRestore());

test('every route opens from the panel, hides it from screen readers, and goes back', async () => {
  await openApp();
  expect(lockAsync).toHaveBeenCalledWith(OrientationLock.LANDSCAPE);
  for (const [button, route] of [
    ...SECTIONS.map((section) => [`tile-${section.route.toLowerCase()}`, section.route]),
    ['browse', 'Browser'],
    ['settings', 'Settings'],
  ]) {
    await activate(button);
    expect(screen.getByTestId(`screen-${route}`)).toBeOnTheScreen();
    expect(screen.queryByTestId('tile-layers')).toBeNull();
    await activate('back');
    expect(screen.queryByTestId(`screen-${route}`)).toBeNull();
  }
  await activate('save');
  expect(screen.getByTestId('save-name')).toBeOnTheScreen();
  expect(console.error).not.toHaveBeenCalled();
});

test('the tour is offered in Spanish too, and skipping it is remembered', async () => {
  await openApp({ tourDone: false, language: 'es' });
  expect(screen.getByTestId('tour-title')).toHaveTextContent('Esto es Twinlayer');
  await activate('tour-next');
  expect(screen.getByTestId('tour-progress')).toHaveTextContent('1/10');
  await activate('tour-skip');
  expect(screen.queryByTestId('tour-card')).toBeNull();
  expect(useSettingsStore.getState().tourDone).toBe(true);
});

test('a crash stops all notes, and the panel can be restarted', async () => {
  await updateSettings({ language: 'en' });
  jest.mocked(console.error).mockImplementation(() => {});
  const Faulty = jest.fn(() => {
    throw new Error('broken');
  });
  render(
    <CrashGuard>
      <Faulty />
    </CrashGuard>
  );
  expect(screen.getByText('Error: broken')).toBeOnTheScreen();
  expect(synthEngine.calls.at(-1)).toEqual(['stopAll']);
  Faulty.mockImplementation(() => <Text>panel</Text>);
  await activate('crash-retry');
  expect(screen.getByText('panel')).toBeOnTheScreen();
});
