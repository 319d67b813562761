import { useLayoutEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { WebView } from 'react-native-webview';
import html from '../../../generated/webViewPage.json';
import { webViewLink } from '../../services/audio/webViewLink.js';

// Only a secure origin gets an AudioWorklet. No connection is made to it.
const SOURCE = { html, baseUrl: 'https://localhost/' };

/** The invisible page that runs the engine, since Hermes is too slow for it. */
export default function EngineWebView() {
  const webView = useRef(null);
  useLayoutEffect(() => webViewLink.attach((text) => webView.current.postMessage(text)), []);
  return (
    <View style={styles.speck} aria-hidden>
      <WebView
        ref={webView}
        testID="engine-web-view"
        source={SOURCE}
        mediaPlaybackRequiresUserAction={false}
        allowsInlineMediaPlayback
        onMessage={({ nativeEvent }) => webViewLink.receive(nativeEvent.data)}
        onError={() => webViewLink.fail('notLoaded')}
        onContentProcessDidTerminate={webViewLink.processDied}
        onRenderProcessGone={webViewLink.processDied}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // A WebView with no size or no opacity counts as hidden, and the system may pause it.
  speck: {
    position: 'absolute',
    top: 0,
    left: 0,
    width: 1,
    height: 1,
    opacity: 0.01,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
});
