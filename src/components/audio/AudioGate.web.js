import PowerOverlay from './PowerOverlay.js';
import useAudioStatus from './useAudioStatus.js';

/** A browser keeps audio off until a first touch lifts, so the web app opens with a power button. */
export default function AudioGate() {
  const status = useAudioStatus();
  return status.state === 'running' ? null : <PowerOverlay status={status} />;
}
