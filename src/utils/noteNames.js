export const PITCH_CLASS_NAMES = ['C', 'C#', 'D', 'D#', 'E', 'F', 'F#', 'G', 'G#', 'A', 'A#', 'B'];

const SOLFEGE = { do: 'c', re: 'd', mi: 'e', fa: 'f', sol: 'g', la: 'a', si: 'b' };
const ACCIDENTALS = { '#': 1, '♯': 1, b: -1, '♭': -1 };
const NOTE_PATTERN = /^(do|re|mi|fa|sol|la|si|[a-g])\s*([#♯b♭])?\s*(-?\d+)?$/;

/** Note 48 is C3. `names` are the twelve pitch classes as a key spells them. */
export function noteName(note, names = PITCH_CLASS_NAMES) {
  return `${names[note % 12]}${Math.floor(note / 12) - 1}`;
}

export function isBlackKey(note) {
  return PITCH_CLASS_NAMES[note % 12].length > 1;
}

/** Reads `C3`, `eb-1` or `Sol#4` as `{ semitone, octave }`; `octave` is null if none is given. */
export function readNoteName(text) {
  const match = NOTE_PATTERN.exec(text.toLowerCase());
  if (!match) return null;
  const [, name, accidental, octave] = match;
  const natural = PITCH_CLASS_NAMES.indexOf((SOLFEGE[name] ?? name).toUpperCase());
  return {
    semitone: natural + (ACCIDENTALS[accidental] ?? 0),
    octave: octave === undefined ? null : Number(octave),
  };
}
