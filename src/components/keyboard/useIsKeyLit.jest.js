import { act, render } from '@testing-library/react-native';
import { Profiler } from 'react';
import { synthEngine } from '../../services/audio/synthEngine.js';
import { pressKey, releaseKey } from '../../store/performanceStore.js';
import PianoKey from './PianoKey.js';

test('a note leaves in a task that renders nothing, and its key follows in the next', async () => {
  jest.useFakeTimers();
  const onRender = jest.fn();
  render(
    <Profiler id="key" onRender={onRender}>
      <PianoKey note={60} frame={{ width: 40, height: 72 }} />
    </Profiler>
  );
  for (const [call, play] of Object.entries({ noteOn: pressKey, noteOff: releaseKey })) {
    onRender.mockClear();
    await act(async () => play(60, 100));
    expect(synthEngine.calls.at(-1)[0]).toBe(call);
    expect(onRender).not.toHaveBeenCalled();
    act(() => jest.advanceTimersByTime(0));
    expect(onRender).toHaveBeenCalled();
  }
});
