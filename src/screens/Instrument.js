import {
  createNavigationContainerRef,
  DarkTheme,
  NavigationContainer,
} from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import compact from 'lodash/compact.js';
import { useEffect, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import useAudioStatus from '../components/audio/useAudioStatus.js';
import Shading from '../components/chassis/Shading.js';
import Toast from '../components/chassis/Toast.js';
import useBrowserBack from '../components/chassis/useBrowserBack';
import HeaderBar from '../components/header/HeaderBar.js';
import KeyboardDeck from '../components/keyboard/KeyboardDeck.js';
import HomeScreenHint from '../components/library/HomeScreenHint.js';
import TransferDialog from '../components/library/transfer/TransferDialog.js';
import UnsavedPrompt from '../components/library/UnsavedPrompt.js';
import { palette, shading, SMALLEST_STAGE_POINTS } from '../constants/theme.js';
import { pluginHost } from '../services/pluginHost';
import { useInterfaceStore } from '../store/interfaceStore.js';
import { useSettingsStore } from '../store/settingsStore.js';
import { overMainPanel } from './overMainPanel.js';
import { HOME_ROUTE, ROUTES } from './routes.js';
import ScreenFrame, { ZOOM_MS } from './ScreenFrame.js';

const Stack = createStackNavigator();
const navigation = createNavigationContainerRef();

const NAVIGATION_THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: 'transparent' },
};
const DOCUMENT_TITLE = { formatter: () => 'Twinlayer' };

// ScreenFrame moves and hides the screens. The stack only keeps a closing one for that long.
const WAIT = { animation: 'timing', config: { duration: ZOOM_MS } };
// In a browser a closing card swallows the next tap, unless only the frame in it is visible.
const CARD_STYLES = { containerStyle: Platform.select({ web: { visibility: 'hidden' } }) };
const SCREEN_OPTIONS = {
  headerShown: false,
  presentation: 'transparentModal',
  animation: 'fade',
  gestureEnabled: false,
  cardOverlayEnabled: false,
  cardStyleInterpolator: () => CARD_STYLES,
  transitionSpec: { open: WAIT, close: WAIT },
};

// A plug-in's panel reopens where it was left.
const FIRST_SCREENS = compact([HOME_ROUTE, useInterfaceStore.getState().section]);
const FIRST_STATE = { routes: FIRST_SCREENS.map((name) => ({ name })) };

const frameScreen = (screen) => <ScreenFrame {...screen} />;

// A screen that is already in the stack is returned to, not opened twice.
const open = (name) => navigation.navigate(name, undefined, { pop: true, merge: true });
const openAlone = (name) => navigation.dispatch(overMainPanel(name));
const goBack = () => navigation.canGoBack() && navigation.goBack();

/** The header and the keyboard, which stay in place, and the stack of screens between them. */
export default function Instrument() {
  const [fullScreens, setFullScreens] = useState(FIRST_SCREENS);
  const shownRoute = fullScreens.at(-1);
  const section = shownRoute === HOME_ROUTE ? null : shownRoute;
  const [canNavigate, setCanNavigate] = useState(false);
  const isPowered = useAudioStatus().state === 'running';
  const isTourDue = useSettingsStore((state) => isPowered && !state.tourDone && !pluginHost);

  useEffect(() => {
    if (canNavigate && isTourDue) openAlone('Tour');
  }, [canNavigate, isTourDue]);

  useEffect(() => useInterfaceStore.setState({ section }), [section]);

  // An overlay answers Back by itself.
  useBrowserBack(goBack, fullScreens.length - 1);

  const followStack = ({ routes }) =>
    setFullScreens(routes.map(({ name }) => name).filter((name) => !ROUTES[name].isOverlay));

  return (
    <SafeAreaView inert={!isPowered} style={styles.chassis}>
      <Shading colors={shading.chassis} />
      <HeaderBar
        section={section}
        editsLayer={ROUTES[shownRoute].editsLayer}
        onOpen={open}
        onSwitch={openAlone}
        onBack={goBack}
      />
      <View role="main" style={styles.window}>
        <View style={styles.stage}>
          <NavigationContainer
            ref={navigation}
            initialState={FIRST_STATE}
            theme={NAVIGATION_THEME}
            documentTitle={DOCUMENT_TITLE}
            onReady={() => setCanNavigate(true)}
            onStateChange={followStack}
          >
            <Stack.Navigator
              initialRouteName={HOME_ROUTE}
              screenOptions={SCREEN_OPTIONS}
              screenLayout={frameScreen}
            >
              {Object.entries(ROUTES).map(([name, { component }]) => (
                <Stack.Screen key={name} name={name} component={component} />
              ))}
            </Stack.Navigator>
          </NavigationContainer>
        </View>
        <Toast />
      </View>
      <KeyboardDeck />
      <UnsavedPrompt />
      <HomeScreenHint />
      <TransferDialog />
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  chassis: { flex: 1, backgroundColor: palette.chassisDeep },
  // A browser's toolbars can leave less height than the screens need, and then they scroll.
  window: { flex: 1, ...Platform.select({ web: { overflowY: 'auto' } }) },
  stage: {
    flex: 1,
    overflow: 'hidden',
    ...Platform.select({ web: { minHeight: SMALLEST_STAGE_POINTS } }),
  },
});
