import { DRIVE_DELAY_FRAMES } from './filters/drive.js';
import { FmOscillator } from './methods/fm.js';
import { TableOscillator } from './methods/tableOscillator.js';
import { Noise } from './noise.js';
import { valueIndexOf } from './valueIndices.js';

const OSCILLATOR_INDICES = [0, 1].map((index) => ({
  tablePos: valueIndexOf(`osc.${index}.tablePos`),
  fine: valueIndexOf(`osc.${index}.fine`),
  level: valueIndexOf(`osc.${index}.level`),
}));
const SUB_LEVEL_INDEX = valueIndexOf('subLevel');
const NEPERS_PER_SEMITONE = Math.LN2 / 12;
const SUB = 2;

/** All that makes a voice's raw sound: two oscillators (or FM and Osc 2), the sub and the noise. */
export class Sources {
  constructor(sampleRate, copyRatios) {
    this.oscillators = Array.from({ length: 3 }, () => new TableOscillator(sampleRate, copyRatios));
    this.fm = new FmOscillator(sampleRate, copyRatios);
    this.noise = new Noise(sampleRate);
    // The note that each frequency was last worked out for, as most notes hold their pitch.
    this.tunedNotes = new Float64Array(3).fill(NaN);
    this.isSettled = false;
  }

  reset(random) {
    for (let index = 0; index <= SUB; index++) this.oscillators[index].reset(random);
    this.fm.reset(random);
    this.noise.reset(random);
  }

  update(voice, timing, jump) {
    const { structure, values } = voice;
    if (jump || !voice.isUnchanged || !this.isSettled) this.followSettings(voice, timing, jump);
    if (structure.routes !== null) this.fm.update(structure, values, timing, jump);
  }

  followSettings(voice, timing, jump) {
    const { structure, values, card } = voice;
    this.isSettled = true;
    for (let index = 0; index <= SUB; index++) {
      const oscillator = this.oscillators[index];
      let note = voice.pitch + structure.transpositions[index];
      if (index === SUB) {
        oscillator.level = values[SUB_LEVEL_INDEX];
      } else {
        const indices = OSCILLATOR_INDICES[index];
        note += values[indices.fine] / 100;
        oscillator.level = values[indices.level];
        oscillator.tablePos = values[indices.tablePos];
      }
      // The sub is divided down from Osc 1, so it shares that circuit's error.
      note += voice.tolerance * card.detuneSemitones[index & 1];
      if (note !== this.tunedNotes[index]) {
        this.tunedNotes[index] = note;
        oscillator.hz = 440 * Math.exp((note - 69) * NEPERS_PER_SEMITONE);
      }
      if (index === 0 && structure.routes !== null) {
        this.fm.hz = oscillator.hz;
        this.fm.level = oscillator.level;
      } else if (oscillator.level > 0 || oscillator.isAudible) {
        // Detuned copies of the sub would beat, and the bass would come and go.
        const copies = index === SUB ? 1 : structure.copies;
        oscillator.update(structure.banks[index], copies, timing, jump);
        if (!oscillator.isSettled) this.isSettled = false;
      }
    }
    this.noise.update(values, timing, jump);
    if (this.noise.isAudible && this.noise.gain.step !== 0) this.isSettled = false;
  }

  /** Makes up for the drives' delay, so that the same wave in the other layer stays in phase. */
  startEarly(drives) {
    for (let index = 0; index <= SUB; index++) {
      const { isAudible, phases, increments } = this.oscillators[index];
      if (isAudible) phases[0] += drives * DRIVE_DELAY_FRAMES * increments[0];
    }
  }

  /** Adds one unison copy to the signal. The sub and the noise go with the first. */
  render(frames, structure, copy) {
    if (structure.routes !== null) this.fm.renderCopy(frames, structure, copy);
    const { oscillators } = this;
    if (oscillators[0].isAudible) oscillators[0].render(frames, copy);
    if (oscillators[1].isAudible) oscillators[1].render(frames, copy);
    if (copy === 0) this.renderSubAndNoise(frames);
  }

  renderSubAndNoise(frames) {
    if (this.oscillators[SUB].isAudible) this.oscillators[SUB].render(frames, 0);
    if (this.noise.isAudible) this.noise.render(frames);
  }
}
