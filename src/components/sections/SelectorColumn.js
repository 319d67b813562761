import { StyleSheet } from 'react-native';

import SectionFrame from './SectionFrame.js';
import SelectorTile from './SelectorTile.js';

/** Chooses which of a layer's envelopes or LFOs to edit. `Picture` draws each from its path. */
export default function SelectorColumn({ label, layer, names, labelOf, value, onChange, Picture }) {
  return (
    <SectionFrame inner role="radiogroup" aria-label={label} style={styles.column}>
      {names.map((name) => (
        <SelectorTile
          key={name}
          label={labelOf(name)}
          isChosen={name === value}
          accent={layer.accent}
          onPress={() => onChange(name)}
          testID={`select-${name}`}
        >
          {(picture) => <Picture path={`${layer.path}.${name}`} {...picture} />}
        </SelectorTile>
      ))}
    </SectionFrame>
  );
}

const styles = StyleSheet.create({
  column: { flex: 0.24 },
});
