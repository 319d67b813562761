import { BarlowSemiCondensed_500Medium } from '@expo-google-fonts/barlow-semi-condensed/500Medium';
import { BarlowSemiCondensed_800ExtraBold } from '@expo-google-fonts/barlow-semi-condensed/800ExtraBold';
import { JetBrainsMono_500Medium } from '@expo-google-fonts/jetbrains-mono/500Medium';
import { useFonts } from 'expo-font';
import { NavigationBar } from 'expo-navigation-bar';
import { lockAsync, OrientationLock } from 'expo-screen-orientation';
import { StatusBar } from 'expo-status-bar';
import noop from 'lodash/noop.js';
import { useEffect } from 'react';
import { I18nextProvider } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import AudioGate from './src/components/audio/AudioGate';
import CrashGuard from './src/components/chassis/CrashGuard.js';
import TapShield from './src/components/chassis/TapShield.js';
import TurnNotice from './src/components/chassis/TurnNotice.js';
import { palette } from './src/constants/theme.js';
import Instrument from './src/screens/Instrument.js';
import { keepForOffline } from './src/services/offline/keepForOffline';
import { pluginHost } from './src/services/pluginHost';
import { i18n } from './src/services/translation.js';
import { useInterfaceStore } from './src/store/interfaceStore.js';
import { launch } from './src/store/launch.js';
import { useSettingsStore } from './src/store/settingsStore.js';
import { keepAwakeWhileInUse, noteTouch } from './src/store/wakefulness.js';

const FONT_FILES = {
  BarlowSemiCondensed_500Medium,
  BarlowSemiCondensed_800ExtraBold,
  JetBrainsMono_500Medium,
};

export default function App() {
  const [hasFonts, fontError] = useFonts(FONT_FILES);
  const launched = useInterfaceStore((state) => state.launched);
  const language = useSettingsStore((state) => state.language);

  useEffect(() => {
    launch().then(keepForOffline);
    // A browser refuses the lock, and a tablet may: the panel then plays upright, or asks for room.
    if (Platform.OS !== 'web') lockAsync(OrientationLock.LANDSCAPE).catch(noop);
  }, []);

  // A plug-in's host looks after the screen.
  useEffect(() => (pluginHost ? undefined : keepAwakeWhileInUse()), []);

  useEffect(() => {
    // A browser's screen reader picks its voice by the page's language.
    if (Platform.OS === 'web') document.documentElement.lang = language;
  }, [language]);

  // Without its fonts the instrument still plays.
  const isReady = launched && (hasFonts || fontError !== null);
  return (
    <GestureHandlerRootView style={styles.root} onTouchStart={noteTouch}>
      <I18nextProvider i18n={i18n}>
        <SafeAreaProvider>
          <StatusBar hidden style="light" />
          {/* While Android's bar is hidden, a swipe from an edge only shows it, and is not Back. */}
          <NavigationBar hidden style="light" />
          <CrashGuard>{isReady ? <Instrument /> : null}</CrashGuard>
          {isReady ? <AudioGate /> : null}
          {isReady ? <TurnNotice /> : null}
          <TapShield />
        </SafeAreaProvider>
      </I18nextProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: palette.chassisDeep },
});
