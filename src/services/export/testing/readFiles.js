// Reads exported files with other code than wrote them.
import midiParser from 'midi-parser-js';

const HEADER_BYTES = 44;

/** A 24-bit stereo WAV file's format and its left channel. */
export function readWav(bytes) {
  const buffer = Buffer.from(bytes);
  const left = Float32Array.from(
    { length: buffer.readUInt32LE(40) / 6 },
    (_, frame) => buffer.readIntLE(HEADER_BYTES + 6 * frame, 3) / 2 ** 23
  );
  return {
    format: [buffer.readUInt16LE(22), buffer.readUInt32LE(24), buffer.readUInt16LE(34)],
    left,
  };
}

/** A MIDI file's tempo, its length, and its notes as `{ note, velocity, start, end }`, in beats. */
export function readMidi(bytes) {
  const { timeDivision, track } = midiParser.parse(Uint8Array.from(bytes));
  const file = { tempo: null, beats: 0, notes: [] };
  let ticks = 0;
  for (const { deltaTime, type, metaType, data } of track[0].event) {
    ticks += deltaTime;
    file.beats = ticks / timeDivision;
    if (metaType === 0x51) file.tempo = 60e6 / data;
    if (type === 9) file.notes.push({ note: data[0], velocity: data[1], start: file.beats });
    if (type === 8) file.notes.findLast(({ note }) => note === data[0]).end = file.beats;
  }
  return file;
}
