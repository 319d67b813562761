import { render, screen } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import SettingsScreen from './SettingsScreen.js';

jest.mock('../services/pluginHost', () => ({ pluginHost: {} }));

test('in a plug-in, the MIDI settings are hidden but for MPE, and the language stays', () => {
  render(<SettingsScreen />, { wrapper: GestureHandlerRootView });
  expect(screen.getByText(/^MIDI comes from the host/)).toBeTruthy();
  expect(screen.getByRole('radio', { name: 'Español' })).toBeTruthy();
  expect(screen.queryByText('MIDI inputs')).toBeNull();
  expect(screen.queryByTestId('midiChannel')).toBeNull();
  expect(screen.getByTestId('mpeEnabled')).toBeTruthy();
});
