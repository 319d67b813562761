// A host may announce a bar a moment before it starts. A start further off is not on our clock.
const LONGEST_LEAD_SECONDS = 10;

export const isPlaying = (transport) => transport.playing !== false;

/**
 * Returns a function that gives a host's event a time, and puts its transport in one form: bars
 * count from 0, and `currentBarStarted` is on the audio clock.
 *
 * Hosts' own transports count from 0. The Simple Transport plug-in of wam-examples counts from 1,
 * and nothing in its events says so, but they come from another processor and never have a bar 0.
 */
export function createEventTimer(sampleRate) {
  let hasSeenBarZero = false;

  function findBarStart({ currentBarStarted }, dueSeconds) {
    // Simple Transport multiplies an event's frame in the block by the rate, where it should divide.
    const frames = Math.max(0, Math.round((currentBarStarted - dueSeconds) / sampleRate));
    const seconds = currentBarStarted - frames * sampleRate + frames / sampleRate;
    return seconds - dueSeconds <= LONGEST_LEAD_SECONDS ? seconds : dueSeconds;
  }

  return (event, nowSeconds, isFromProcessor) => {
    const time = Number.isFinite(event.time) ? event.time : nowSeconds;
    if (event.type !== 'wam-transport') return { ...event, time };
    hasSeenBarZero ||= event.data.currentBar < 1;
    const data = {
      ...event.data,
      currentBar: event.data.currentBar - (isFromProcessor && !hasSeenBarZero ? 1 : 0),
      currentBarStarted: findBarStart(event.data, time),
    };
    // A bar never begins early.
    return {
      ...event,
      data,
      time: isPlaying(data) ? Math.max(time, data.currentBarStarted) : time,
    };
  };
}

/** The argument of `setTransport`, for a host's `wam-transport` data at a time on the audio clock. */
export function transportAt(transport, seconds) {
  const { currentBar, currentBarStarted, tempo, timeSigNumerator, timeSigDenominator } = transport;
  const quarterNotesPerBar = (4 * timeSigNumerator) / timeSigDenominator;
  return {
    playing: isPlaying(transport),
    beat: currentBar * quarterNotesPerBar + ((seconds - currentBarStarted) * tempo) / 60,
    bpm: tempo,
  };
}
