import partition from 'lodash/partition.js';
import uniq from 'lodash/uniq.js';
import { LAYER_LETTERS } from '../../constants/theme.js';
import { describeDestination } from '../matrix/destinationNames.js';

const MOST_NAMES = 2;
// A change of method brings its waves along.
const METHOD_KEYS = ['engine', 'wave', 'tablePos'];

/** The one value that all items have, or null if they differ. */
function shared(items, read) {
  const values = uniq(items.map(read));
  return values.length === 1 ? values[0] : null;
}

function nameAll(t, names, otherwise) {
  const distinct = uniq(names);
  if (distinct.length > MOST_NAMES) return otherwise;
  return distinct.length === 1
    ? distinct[0]
    : t('history.both', { first: distinct[0], second: distinct[1] });
}

const nameOf = (t, key) =>
  t([
    `history.names.${key}`,
    `parameters.names.${key}`,
    `sequencer.${key}`,
    `sequencer.lanes.${key}`,
  ]);

function describeLayer(t, paths) {
  const layer = shared(paths, ([, index]) => index);
  if (layer === null) return t('common.screen.Layers');
  const letter = LAYER_LETTERS[layer];
  const parts = paths.map((keys) =>
    keys.length > 3 ? describeDestination(t, keys.join('.')).part : null
  );
  const part = shared(parts, (each) => each);
  const edited = paths.map((keys) => keys.at(-1));
  const isMethod = edited.includes('engine') && edited.every((key) => METHOD_KEYS.includes(key));
  const names = isMethod ? ['engine'] : edited;
  const name = nameAll(
    t,
    names.map((key) => nameOf(t, key)),
    t('history.sound')
  );
  return t(part ? 'history.ofPart' : 'history.ofLayer', { name, letter, part });
}

function describePattern(t, paths) {
  const step = shared(paths, ([, key, index]) => (key === 'steps' ? index : null));
  const names = paths.map((keys) => nameOf(t, keys.at(-1)));
  if (step === null)
    return t('history.ofSequence', { name: nameAll(t, names, t('sequencer.steps')) });
  const number = Number(step) + 1;
  const name = nameAll(t, names, null);
  return name ? t('history.ofStep', { name, number }) : t('sequencer.step', { number });
}

function describeEffect(t, paths, { earlier, later }) {
  const slot = shared(paths, ([, index]) => index);
  if (slot === null) return t('common.screen.Effects');
  const algorithms = (later.effects[slot].algorithm === 'empty' ? earlier : later).effects.map(
    ({ algorithm }) => algorithm
  );
  const [keys] = paths;
  const { part, name } = describeDestination(t, keys.join('.'), algorithms);
  if (paths.length > 1 || keys[2] === 'algorithm') return part;
  return `${['mix', 'params'].includes(keys[2]) ? name : nameOf(t, keys[2])}, ${part}`;
}

function describeCable(t, paths) {
  const slot = shared(paths, ([, index]) => index);
  return slot === null
    ? t('common.screen.Matrix')
    : t('history.cable', { number: Number(slot) + 1 });
}

const describeArpeggio = (t, paths) =>
  t('history.ofArpeggio', { name: nameOf(t, paths[0].at(-1)) });

const BY_BRANCH = {
  layers: describeLayer,
  seq: describePattern,
  arp: describeArpeggio,
  effects: describeEffect,
  matrix: describeCable,
};

/** These are what the user chose, when an edit brings others along. */
const LEADING_BRANCHES = ['layerMode', 'patternLayer'];

/** Names what an undo or a redo has changed, as "Cutoff, layer A". It may be in another view. */
export function describeChange(t, change) {
  if (change.isLoad) return t('history.load', { name: change.later.name });
  if (change.borrowed) {
    return t(`history.borrowed.${change.borrowed.part}`, { name: change.borrowed.name });
  }
  const all = change.paths.map((path) => path.split('.'));
  const [cables, others] = partition(all, ([branch]) => branch === 'matrix');
  // A cable moves its destination to make room. Otherwise cables follow an effect or a layer.
  const isCabled = (keys) =>
    cables.some(([, slot]) => change.later.matrix[slot].destination === keys.join('.'));
  const paths = others.every(isCabled) ? cables : others;
  const branch = shared(paths, ([first]) => first);
  if (branch in BY_BRANCH) return BY_BRANCH[branch](t, paths, change);
  const leading = paths.find(([first]) => LEADING_BRANCHES.includes(first));
  const named = leading && paths.length <= 4 ? [leading] : paths;
  return (
    nameAll(
      t,
      named.map((keys) => nameOf(t, keys.at(-1))),
      null
    ) ?? t('history.sound')
  );
}
