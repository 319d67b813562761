import { StyleSheet, View } from 'react-native';

import Display from '../components/chassis/Display.js';
import Panel from '../components/chassis/Panel.js';
import SectionFrame from '../components/sections/SectionFrame.js';
import CircuitBoard from '../components/tweaks/CircuitBoard.js';
import TweakControl from '../components/tweaks/TweakControl.js';
import { TWEAKS } from '../components/tweaks/TweakPicture.js';
import { gaps } from '../constants/theme.js';

export default function TweaksScreen() {
  return (
    <SectionFrame>
      <Panel style={styles.fill}>
        <Display style={styles.fill}>
          {(size) => (
            <>
              <CircuitBoard {...size} />
              <View style={styles.controls}>
                {TWEAKS.map((name) => (
                  <TweakControl key={name} name={name} />
                ))}
              </View>
            </>
          )}
        </Display>
      </Panel>
    </SectionFrame>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  controls: {
    flex: 1,
    flexDirection: 'row',
    gap: gaps.normal,
    paddingVertical: gaps.normal,
    paddingHorizontal: gaps.section,
  },
});
