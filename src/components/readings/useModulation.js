import { useShallow } from 'zustand/shallow';
import { usePatchStore } from '../../store/patchStore.js';
import { isParameterIdle } from '../sections/idleParameters.js';
import { modulationSpan } from './modulationSpan.js';

function heardSpan(patch, path) {
  const span = modulationSpan(patch, path);
  return span && !isParameterIdle(patch, path) ? span : null;
}

/** The `modulationSpan` of a knob that can be heard, or null. */
export const useModulationSpan = (path) =>
  usePatchStore(useShallow(({ patch }) => (path ? heardSpan(patch, path) : null)));

/** Those of `paths` that have a span. Only they are worth a reading. */
export const useMovingPaths = (paths) =>
  usePatchStore(useShallow(({ patch }) => paths.filter((path) => heardSpan(patch, path))));
