import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { synthEngine } from '../../services/audio/synthEngine.js';
import { webViewLink } from '../../services/audio/webViewLink.js';
import EngineWebView from './EngineWebView.js';
import PowerOverlay from './PowerOverlay.js';
import useAudioStatus from './useAudioStatus.js';

function followAppState() {
  let wasInBackground = false;
  const subscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'background') {
      wasInBackground = true;
      synthEngine.silence();
    } else if (appState === 'active' && wasInBackground) {
      // After the background, a WebView's audio can claim to run while silent: only a new one is sure.
      wasInBackground = false;
      synthEngine.start();
      synthEngine.resume();
    }
  });
  return () => subscription.remove();
}

/** On a phone, audio starts by itself, and the overlay shows only when it has stopped. */
export default function AudioGate() {
  const status = useAudioStatus();
  const mountCount = useSyncExternalStore(webViewLink.subscribeMounts, webViewLink.getMountCount);
  useEffect(() => {
    synthEngine.start();
    return followAppState();
  }, []);
  const hasStopped = status.state === 'failed' || status.state === 'interrupted';
  return (
    <>
      {mountCount > 0 && <EngineWebView key={mountCount} />}
      {hasStopped && <PowerOverlay status={status} />}
    </>
  );
}
