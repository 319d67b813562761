import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { gaps, palette } from '../../constants/theme.js';
import Legend from '../chassis/Legend.js';
import Panel from '../chassis/Panel.js';
import PatchSlider from '../controls/PatchSlider.js';
import TweakPicture from './TweakPicture.js';

export default function TweakControl({ name }) {
  const { t } = useTranslation();
  const label = t(`parameters.names.${name}`);
  return (
    <View style={styles.column}>
      <View style={styles.picture}>
        <View style={StyleSheet.absoluteFill}>
          <TweakPicture name={name} />
        </View>
      </View>
      <Panel style={styles.plate}>
        <Legend kind="title" size={13}>
          {label}
        </Legend>
        <Legend kind="body" size={13} numberOfLines={2} style={styles.effect}>
          {t(`sound.tweaks.${name}`)}
        </Legend>
        <PatchSlider
          path={`tweaks.${name}`}
          label={label}
          showLabel={false}
          accent={palette.amber}
        />
      </Panel>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, gap: gaps.tight },
  // Room for two lines keeps the three plates level.
  effect: { minHeight: 36, lineHeight: 18 },
  picture: { flex: 1 },
  plate: { paddingTop: gaps.normal, paddingLeft: gaps.normal, paddingRight: 0, paddingBottom: 0 },
});
