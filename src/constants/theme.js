// The one place for colours, type and measures. LOOK.md says how they are used.

export const palette = {
  chassisDeep: '#050508',
  chassis: '#0a0b12',
  panelDeep: '#0f172a',
  panel: '#1e293b',
  panelLight: '#334155',
  display: '#050a10',
  litEdge: 'rgba(255, 255, 255, 0.16)',
  hairline: 'rgba(255, 255, 255, 0.07)',
  scrim: 'rgba(2, 3, 8, 0.78)',
  ivorySide: '#a9a59a',
  text: '#f8fafc',
  textSoft: '#cbd5e1',
  textMuted: '#9fb0c7',
  textOnLight: '#0a0b12',
  violetDeep: '#7c3aed',
  violet: '#c084fc',
  tealDeep: '#0f766e',
  teal: '#03dac6',
  amber: '#fbbf24',
  green: '#10b981',
  red: '#f87171',
};

/** The colour of layer A, then of layer B. */
export const layerAccents = [palette.violet, palette.teal];

export const gaps = { tight: 4, normal: 8, wide: 16, section: 24 };

export const radii = { control: 8, panel: 12, sheet: 24 };

export const TOUCH_POINTS = 44;

/** The longest gap between the two halves of a double tap. */
export const DOUBLE_TAP_MS = 350;

/** The height between the header and the keyboard that screens are drawn for. */
export const FULL_STAGE_POINTS = 259;

/** What a browser's toolbars leave of that on a narrow phone, such as 667 × 331. */
export const SHORT_STAGE_POINTS = 237;

/** What they leave on a wide one, such as 844 × 300. Every screen must fit it, with no scrolling. */
export const SMALLEST_STAGE_POINTS = 212;

export const typefaces = {
  label: 'BarlowSemiCondensed_800ExtraBold',
  body: 'BarlowSemiCondensed_500Medium',
  readout: 'JetBrainsMono_500Medium',
};

const engraved = { fontFamily: typefaces.label, textTransform: 'uppercase' };

export const textStyles = {
  title: { ...engraved, fontSize: 15, letterSpacing: 1.6, color: palette.text },
  label: { ...engraved, fontSize: 11, letterSpacing: 0.9, color: palette.textMuted },
  body: { fontFamily: typefaces.body, fontSize: 15, color: palette.textSoft },
  readout: { fontFamily: typefaces.readout, fontSize: 11, color: palette.text },
};

export const depth = {
  raised: { boxShadow: '0 4px 10px rgba(0, 0, 0, 0.6)' },
  recessed: { boxShadow: 'inset 0 2px 6px rgba(0, 0, 0, 0.85)' },
  glow: (color) => ({ boxShadow: `0 0 8px ${color}` }),
};

export const LAYER_LETTERS = ['A', 'B'];

/** Gradient stops, from top to bottom. */
export const shading = {
  panel: ['#222e44', '#172136', palette.panelDeep],
  chassis: [palette.chassis, '#07080d'],
  tile: ['#36445c', '#243047', '#1a2437'],
  bar: ['#1a2236', '#0d1220'],
  button: ['#3a4860', '#263247', '#1c2638'],
  buttonPressed: ['#121a2a', '#1a2436', '#202b3f'],
  knobSkirt: ['#7889a5', '#2a364b', '#0b101b'],
  knobCap: ['#1f2839', '#46556f'],
  wheel: ['#0b101b', '#46546d', '#2a364b', '#0b101b'],
  ivory: ['#b9b6ae', '#f1eee4', '#fdfbf4'],
  ebony: ['#05060a', '#1d212b', '#3a404e'],
};

/** A six-digit palette colour at an opacity from 0 to 1. */
export function withAlpha(color, opacity) {
  return (
    color +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}
