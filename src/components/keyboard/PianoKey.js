import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LAYER_LETTERS, layerAccents, palette, shading, withAlpha } from '../../constants/theme.js';
import { usePerformanceStore } from '../../store/performanceStore.js';
import { noteName } from '../../utils/noteNames.js';
import Shading from '../chassis/Shading.js';
import { pressAccess } from '../controls/accessProps';
import { liftFinger, PLAIN_VELOCITY, putFinger } from './fingers.js';
import KeyMarks from './KeyMarks.js';
import useIsKeyLit from './useIsKeyLit.js';
import useKeyZone from './useKeyZone.js';

const SPOKEN_PRESS_MS = 400;

/** A screen reader cannot hold a key, so it plays a note of fixed length. */
function playBriefly(note) {
  const finger = Symbol('screen reader');
  putFinger(finger, note, PLAIN_VELOCITY);
  setTimeout(() => liftFinger(finger), SPOKEN_PRESS_MS);
}

/** The picture of one key, which is amber while Hold keeps it. Touches are read by the keyboard as a whole. */
function PianoKey({ note, isBlack, frame }) {
  const { t } = useTranslation();
  const isDown = useIsKeyLit(note);
  const isLatched = usePerformanceStore((state) => state.latched.some((key) => key.note === note));
  const { role, playedLayer, patternLayer } = useKeyZone(note);
  const name = noteName(note);
  const letter = LAYER_LETTERS[playedLayer];
  const accent = layerAccents[playedLayer ?? patternLayer ?? 0];
  const light = isDown ? accent : isLatched && palette.amber;
  // A gradient measures itself as it mounts or changes size, so both stay, and the top only shifts.
  const [lastLight, setLastLight] = useState(null);
  if (light && light !== lastLight) setLastLight(light);
  const lip = Math.min(Math.round(frame.height * (isBlack ? 0.14 : 0.07)), isBlack ? 12 : 8);
  const travel = {
    marginTop: -4 - lip,
    marginBottom: lip,
    transform: [{ translateY: isDown ? lip - 1 : 0 }],
  };
  return (
    <View
      role="button"
      aria-label={role ? t(`sequencer.keyRoles.${role}`, { note: name, letter }) : name}
      {...pressAccess({ onPress: () => playBriefly(note) })}
      tabIndex={-1}
      dataSet={{ down: isDown, latched: isLatched }}
      style={[styles.touchArea, frame, isBlack && styles.blackTouchArea]}
      testID={`key-${note}`}
    >
      <View style={[styles.body, isBlack ? styles.ebony : styles.ivory, isDown && styles.sunk]}>
        <View style={[styles.top, isBlack && styles.ebonyTop, travel]}>
          <Shading colors={isBlack ? shading.ebony : shading.ivory} radius={isBlack ? 2 : 4} />
          {lastLight ? (
            <View style={[StyleSheet.absoluteFill, !light && styles.unlit]}>
              <Shading
                colors={[withAlpha(lastLight, 0.25), withAlpha(lastLight, 0.95)]}
                radius={3}
              />
            </View>
          ) : null}
          <KeyMarks name={note % 12 === 0 && name} {...{ playedLayer, patternLayer, isBlack }} />
        </View>
      </View>
    </View>
  );
}

export default memo(PianoKey);

const styles = StyleSheet.create({
  touchArea: {
    position: 'absolute',
    top: 0,
    paddingRight: 1,
    cursor: 'pointer',
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  blackTouchArea: { zIndex: 1, paddingRight: 0 },
  body: { flex: 1, borderBottomLeftRadius: 5, borderBottomRightRadius: 5, pointerEvents: 'none' },
  ivory: { backgroundColor: palette.ivorySide },
  ebony: {
    backgroundColor: palette.chassisDeep,
    borderBottomLeftRadius: 3,
    borderBottomRightRadius: 3,
    boxShadow: '1px 3px 4px rgba(0, 0, 0, 0.55)',
  },
  unlit: { opacity: 0 },
  sunk: { boxShadow: '0 1px 1px rgba(0, 0, 0, 0.5)' },
  top: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  ebonyTop: {
    marginHorizontal: 2.5,
    borderRadius: 2,
    boxShadow: '0 1px 0 rgba(255, 255, 255, 0.28)',
  },
});
