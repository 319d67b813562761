// Prints what the median move of each knob in the arguments allocates, with the block after it.
import sortBy from 'lodash/sortBy.js';
import { createEffectSlot } from '../../preset/effectCatalog.js';
import { countAllocations } from './allocations.js';
import { cable, createLayerRig } from './layerRig.js';

// V8 boxes numbers in any function that it has yet to compile.
const WARMING_MOVES = 12000;
// Not all numbers, so that they lie boxed already, as those of a message do.
const POSITIONS = [0.31, 0.52, null];

const paths = process.argv.slice(2);
const { engine } = createLayerRig(
  { unison: 'three', 'filters.0.drive': 0.3 },
  { ...cable('voiceLfo', 'pan', 0.2), 'effects.0': createEffectSlot('chorus') }
);
const [left, right] = [new Float32Array(64), new Float32Array(64)];
let moves = 0;

function turn(path) {
  engine.setParam(path, POSITIONS[moves++ & 1]);
  engine.render(left, right);
}

engine.noteOn(null, 60, 100);
while (moves < WARMING_MOVES) turn(paths[(moves >> 3) % paths.length]);
const medians = paths.map((path) => {
  const counts = sortBy(countAllocations(() => turn(path), 101));
  return [path, counts[counts.length >> 1]];
});
process.stdout.write(JSON.stringify(Object.fromEntries(medians)));
