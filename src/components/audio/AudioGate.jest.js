import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { synthEngine } from '../../services/audio/synthEngine.js';
import AudioGate from './AudioGate';

/** For each WebView ever mounted, the messages that it was sent. */
const mockPages = [];

jest.unmock('../../services/audio/synthEngine.js');

jest.mock('react-native-webview', () => {
  const { createElement, useImperativeHandle } = require('react');
  function WebView({ ref, ...props }) {
    useImperativeHandle(ref, () => {
      const messages = [];
      mockPages.push(messages);
      return { postMessage: (text) => messages.push(JSON.parse(text)) };
    }, []);
    return createElement('WebView', props);
  }
  return { WebView };
});

const webView = () => screen.getByTestId('engine-web-view', { includeHiddenElements: true });
const raise = (handler, event) => act(() => webView().props[handler](event));
const pageSays = (report) => raise('onMessage', { nativeEvent: { data: JSON.stringify(report) } });
const pageEnters = (state, reason = null) => pageSays({ status: { state, reason } });
const sentTo = (page, name) => page.findLast(({ call }) => call === name)?.args;
const appBecomes = (state) => act(() => AppState.addEventListener.mock.lastCall[1](state));

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(AppState, 'addEventListener').mockReturnValue({ remove() {} });
  render(<AudioGate />);
  mockPages.splice(0, mockPages.length - 1);
});

test('the page is given a secure origin, may play unasked, and shows no power button', () => {
  const { source, mediaPlaybackRequiresUserAction } = webView().props;
  expect(source.baseUrl).toBe('https://localhost/');
  expect(source.html).toContain('registerProcessor');
  expect(mediaPlaybackRequiresUserAction).toBe(false);
  expect(screen.queryByTestId('power')).toBeNull();
});

test.each([
  ['its process ends on iOS', () => raise('onContentProcessDidTerminate')],
  ['its process ends on Android', () => raise('onRenderProcessGone')],
  ['the app returns from the background', () => ['background', 'active'].forEach(appBecomes)],
])('the WebView is replaced and its state replayed when %s', (_, lose) => {
  const state = { hold: true, playing: true, latched: [{ note: 60, velocity: 90 }] };
  pageEnters('running');
  synthEngine.setParam('splitNote', 50);
  synthEngine.setTempo(97);
  synthEngine.configure({ mpeEnabled: true });
  synthEngine.noteOn(null, 72, 100, 1);
  pageSays({ event: { type: 'performance', state } });

  lose();
  expect(mockPages).toHaveLength(2);
  const fresh = mockPages[1];
  synthEngine.setParam('morphAmount', 0.25);
  expect(fresh).toEqual([]);

  pageEnters('running');
  expect(sentTo(fresh, 'restore')).toMatchObject([
    {
      patch: { splitNote: 50, morphAmount: 0.25 },
      tempo: 97,
      setup: { mpeEnabled: true },
      ...state,
    },
  ]);
  expect(sentTo(fresh, 'noteOn')).toBeUndefined();
});

test('the background silences the engine, and a glance at the notifications does not', () => {
  pageEnters('running');
  ['inactive', 'active'].forEach(appBecomes);
  expect(mockPages).toHaveLength(1);
  expect(sentTo(mockPages[0], 'silence')).toBeUndefined();
  appBecomes('background');
  expect(sentTo(mockPages[0], 'silence')).toEqual([]);

  raise('onRenderProcessGone');
  pageEnters('running');
  expect(sentTo(mockPages[1], 'restore')).toMatchObject([{ silenced: true }]);

  appBecomes('active');
  pageEnters('running');
  expect(sentTo(mockPages[2], 'restore')).toMatchObject([{ silenced: false }]);
});

test('a failure says why, and trying again mounts a new page', () => {
  pageEnters('failed', 'blocked');
  expect(screen.getByText(/did not let audio start/)).toBeTruthy();
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  expect(mockPages).toHaveLength(2);
  expect(screen.queryByTestId('power')).toBeNull();
});

test('a page that never answers is reported', () => {
  act(() => jest.runOnlyPendingTimers());
  expect(screen.getByText(/could not be loaded/)).toBeTruthy();
});

test('a WebView that keeps dying is not restarted for ever', () => {
  for (let death = 0; death < 4; death++) raise('onRenderProcessGone');
  expect(mockPages).toHaveLength(4);
  expect(screen.getByText(/stopped unexpectedly/)).toBeTruthy();
});
