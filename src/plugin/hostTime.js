const isPlaying = (transport) => transport.playing !== false;

/** When a host's event is due. One with no time is due now, and a bar never begins early. */
export function dueSeconds({ type, time, data }, nowSeconds) {
  const seconds = Number.isFinite(time) ? time : nowSeconds;
  const isLaterBar =
    type === 'wam-transport' && isPlaying(data) && data.currentBarStarted > seconds;
  return isLaterBar ? data.currentBarStarted : seconds;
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
