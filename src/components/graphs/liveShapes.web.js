// The browser's own elements. react-native-svg ends in the same ones, at several times the cost.
import { CONTAINED, LIFTED } from '../controls/isolation.js';

export const G = 'g';
export const Path = 'path';
export const Rect = 'rect';
export const Text = 'text';

export function Circle({ testID, ...props }) {
  return <circle data-testid={testID} {...props} />;
}

const RESTING = { position: 'absolute', top: 0, left: 0, ...CONTAINED };
const MOVING = { ...RESTING, ...LIFTED };

// Chromium sorts the whole page into layers again whenever the extent of a drawing changes.
const FIXED_EXTENT = <rect x="-50%" y="-50%" width="200%" height="200%" fill="transparent" />;

export function LiveSvg({ isResting, children, ...props }) {
  return (
    <svg style={isResting ? RESTING : MOVING} {...props}>
      {FIXED_EXTENT}
      {children}
    </svg>
  );
}
