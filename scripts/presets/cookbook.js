import kebabCase from 'lodash/kebabCase.js';
import { parsePreset } from '../../src/preset/index.js';
import arp from './recipes/arp.js';
import bass from './recipes/bass.js';
import bell from './recipes/bell.js';
import expressive from './recipes/expressive.js';
import keys from './recipes/keys.js';
import lead from './recipes/lead.js';
import pad from './recipes/pad.js';
import percussion from './recipes/percussion.js';
import pluck from './recipes/pluck.js';
import sequence from './recipes/sequence.js';
import texture from './recipes/texture.js';
import { cookRecipe } from './vocabulary/recipe.js';

// In browsing order. The first recipe is the sound of a first launch.
const RECIPES = {
  keys,
  bass,
  lead,
  pad,
  pluck,
  bell,
  percussion,
  sequence,
  arp,
  texture,
  expressive,
};

function cook(recipe, category) {
  const { name } = recipe;
  try {
    const id = `factory-${kebabCase(name)}`;
    const { words, ...patch } = cookRecipe(recipe);
    return { preset: parsePreset({ ...patch, id, name, category }).preset, words };
  } catch (error) {
    throw new Error(`${name}: ${error.message}`, { cause: error });
  }
}

/** Every recipe as a valid `preset`, before its level trim, and its character `words`. */
export function cookRecipes() {
  return Object.entries(RECIPES).flatMap(([category, recipes]) =>
    recipes.map((recipe) => cook(recipe, category))
  );
}
