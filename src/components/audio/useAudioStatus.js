import { useSyncExternalStore } from 'react';
import { synthEngine } from '../../services/audio/synthEngine.js';

export default function useAudioStatus() {
  return useSyncExternalStore(synthEngine.subscribeStatus, synthEngine.getStatus);
}
