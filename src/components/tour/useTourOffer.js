import { pluginHost } from '../../services/pluginHost';
import { useSettingsStore } from '../../store/settingsStore.js';
import useAudioStatus from '../audio/useAudioStatus.js';

/** Whether the tour should be showing: the power is on, and it was neither finished nor skipped. */
export default function useTourOffer() {
  const { state } = useAudioStatus();
  const tourDone = useSettingsStore((settings) => settings.tourDone);
  return state === 'running' && !tourDone && !pluginHost;
}
