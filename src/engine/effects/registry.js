import { BbdDelay } from './algorithms/bbdDelay.js';
import { Bitcrusher } from './algorithms/bitcrusher.js';
import { Cassette } from './algorithms/cassette.js';
import { Chorus } from './algorithms/chorus.js';
import { DreamCloud } from './algorithms/dreamCloud.js';
import { Ensemble } from './algorithms/ensemble.js';
import { Flanger } from './algorithms/flanger.js';
import { Hall } from './algorithms/hall.js';
import { Multitap } from './algorithms/multitap.js';
import { Phaser } from './algorithms/phaser.js';
import { PitchEcho } from './algorithms/pitchEcho.js';
import { Plate } from './algorithms/plate.js';
import { Resonator } from './algorithms/resonator.js';
import { ReverseEcho } from './algorithms/reverseEcho.js';
import { RingMod } from './algorithms/ringMod.js';
import { Room } from './algorithms/room.js';
import { RotarySpeaker } from './algorithms/rotary.js';
import { Saturation } from './algorithms/saturation.js';
import { Shimmer } from './algorithms/shimmer.js';
import { StereoWidener } from './algorithms/stereo.js';
import { TapeDelay } from './algorithms/tapeDelay.js';
import { Tremolo } from './algorithms/tremolo.js';

/**
 * Each algorithm is a class of one shape:
 * - `constructor(context)` takes its memory and ramps from an EffectContext;
 * - `control(settings)` gets its catalog's four parameters by name, in real units, once per period;
 * - `process(left, right, from, to)` replaces those frames of the period with the wet sound;
 * - `static mixesLinearly = true` if the wet sound is in phase with the dry.
 */
export const ALGORITHMS = {
  chorus: Chorus,
  ensemble: Ensemble,
  flanger: Flanger,
  phaser: Phaser,
  rotary: RotarySpeaker,
  tremolo: Tremolo,
  ringMod: RingMod,
  stereo: StereoWidener,
  tapeDelay: TapeDelay,
  bbdDelay: BbdDelay,
  multitap: Multitap,
  reverseEcho: ReverseEcho,
  pitchEcho: PitchEcho,
  hall: Hall,
  plate: Plate,
  room: Room,
  shimmer: Shimmer,
  dreamCloud: DreamCloud,
  cassette: Cassette,
  bitcrusher: Bitcrusher,
  saturation: Saturation,
  resonator: Resonator,
};
