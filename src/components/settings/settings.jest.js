import { act, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { synthEngine } from '../../services/audio/synthEngine.js';
import { webViewLink } from '../../services/audio/webViewLink.js';
import { openMidi } from '../../services/midi/openMidi';
import { i18n } from '../../services/translation.js';
import { dismissToast, useInterfaceStore } from '../../store/interfaceStore.js';
import { setInputEnabled, startMidi } from '../../store/midiStore.js';
import MidiInputsPanel from './MidiInputsPanel.js';

const renderPanel = () => render(<MidiInputsPanel />, { wrapper: GestureHandlerRootView });
const inputSwitch = () => screen.getByRole('switch', { name: 'Play from Stage Keys' });

function expectUnplugged() {
  expect(useInterfaceStore.getState().toast.values).toEqual({ name: 'Stage Keys' });
  expect(screen.getByText('Disconnected')).toBeTruthy();
  expect(inputSwitch()).not.toBeChecked();
}

/** The native half of the iOS library, as its Swift source defines it. Its JavaScript half is real. */
function installCoreMidi(device) {
  const native = Object.assign(new globalThis.expo.EventEmitter(), {
    requestMIDIAccess: () => true,
    getDevices: () => [device],
    getMilliTime: () => 0,
    openDevice() {},
    openOutputPort: jest.fn(),
  });
  globalThis.expo.modules.ReactNativeMidi = native;
  // On a phone, `new EventEmitter(module)` is that module's own emitter.
  jest.spyOn(jest.requireMock('expo-modules-core'), 'EventEmitter').mockReturnValue(native);
  return native;
}

if (Platform.OS === 'ios') {
  test('without the native module, as in Expo Go, the library is left unloaded', () => {
    const onStatus = jest.fn();
    expect(openMidi({ onStatus })).toBeNull();
    expect(onStatus).toHaveBeenCalledWith({ access: 'notLinked' });
  });

  test('Core MIDI plays the engine, once for each message, also after a reconnection', async () => {
    const device = {
      id: 7,
      properties: { name: 'Stage Keys' },
      ports: [{ type: 2, portNumber: 9 }],
    };
    const native = installCoreMidi(device);
    const strike = () =>
      native.emit('onMidiMessageReceived', { id: 7, portNumber: 9, data: [0x90, 60, 99] });
    renderPanel();
    await act(async () => startMidi());
    expect(inputSwitch()).toBeChecked();
    expect(native.openOutputPort).toHaveBeenCalledWith(7, 9);

    strike();
    await act(async () => native.emit('onMidiDeviceRemoved', { id: 7 }));
    expectUnplugged();
    await act(async () => native.emit('onMidiDeviceAdded', device));
    strike();
    expect(synthEngine.calls.map(([, event]) => event.type)).toEqual([
      'noteOn',
      'deviceRemoved',
      'noteOn',
    ]);
  });
} else {
  test('the WebView lists the inputs, and each new page is told which are off', async () => {
    const report = (message) => act(() => webViewLink.receive(JSON.stringify(message)));
    const posted = [];
    webViewLink.attach((text) => posted.push(JSON.parse(text)));
    renderPanel();
    startMidi();
    report({ midi: { access: 'unsupported' } });
    expect(screen.getByText(/web view has no MIDI/)).toBeTruthy();

    report({ midi: { access: 'granted', inputs: [{ id: 'keys', name: 'Stage Keys' }] } });
    expect(inputSwitch()).toBeChecked();
    await act(async () => setInputEnabled('keys', false));
    expect(inputSwitch()).not.toBeChecked();
    posted.length = 0;
    report({ status: { state: 'running' } });
    expect(posted).toEqual([{ midi: { disabledIds: ['keys'], midiClock: false } }]);

    report({ midi: { access: 'granted', inputs: [] } });
    expectUnplugged();
  });

  test('inputs that are unplugged together are all named', () => {
    const inputs = ['Drums', 'Pads', 'Pedals'].map((name) => ({ id: name, name }));
    startMidi();
    dismissToast();
    for (const left of [inputs, inputs.slice(1), []]) {
      webViewLink.receive(JSON.stringify({ midi: { access: 'granted', inputs: left } }));
    }
    const { key, values } = useInterfaceStore.getState().toast;
    expect(i18n.t(key, values)).toBe('Drums, Pads and Pedals were disconnected');
  });
}
