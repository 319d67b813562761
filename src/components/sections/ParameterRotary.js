import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import PatchRotary from '../controls/PatchRotary.js';

/** The knob of parameter `name` under `path`. `owner` tells a screen reader whose it is. */
export default function ParameterRotary({ path, name, owner, label, style, ...rotaryProps }) {
  const { t } = useTranslation();
  const text = label ?? t(`parameters.names.${name}`);
  return (
    <PatchRotary
      path={path ? `${path}.${name}` : name}
      label={text}
      accessibilityLabel={owner ? `${owner} ${text}` : text}
      style={style ?? styles.share}
      {...rotaryProps}
    />
  );
}

const styles = StyleSheet.create({
  share: { flex: 1 },
});
