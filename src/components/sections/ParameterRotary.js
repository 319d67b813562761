import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { TOUCH_POINTS } from '../../constants/theme.js';
import { usePatchStore } from '../../store/patchStore.js';
import PatchRotary from '../controls/PatchRotary.js';
import { isParameterIdle } from './idleParameters.js';

/**
 * The knob of parameter `name` under `path`, dimmed while it can't be heard. `owner` tells a screen
 * reader whose it is.
 */
export default function ParameterRotary({ path, name, owner, label, style, ...rotaryProps }) {
  const { t } = useTranslation();
  const text = label ?? t(`parameters.names.${name}`);
  const fullPath = path ? `${path}.${name}` : name;
  const isIdle = usePatchStore(({ patch }) => isParameterIdle(patch, fullPath));
  return (
    <PatchRotary
      path={fullPath}
      label={text}
      accessibilityLabel={owner ? `${owner} ${text}` : text}
      dimmed={isIdle}
      style={style ?? styles.share}
      {...rotaryProps}
    />
  );
}

/** The style for a crowded row of knobs, in which each takes as much as its label needs. */
export const SNUG = { flexGrow: 1, flexShrink: 1, minWidth: TOUCH_POINTS };

const styles = StyleSheet.create({
  share: { flex: 1 },
});
