import { copy } from '../parts/buffers.js';
import { Lfo } from '../parts/lfo.js';
import { Saturator } from '../parts/saturator.js';
import { StereoDelay } from '../parts/stereoDelay.js';
import { createHighPass, createLowPass } from '../parts/stereoFilter.js';
import { sumTaps, Tap } from '../parts/tap.js';

const CROSSOVER_HZ = 800;
const MICROPHONE_RADIANS = 0.9;
const DISTANCE_MS = 0.8;
const HORN_RADIUS_MS = 0.5;
const DRUM_RADIUS_MS = 0.25;
const WALL_MS = 2.3;
const WALL_GAIN = 0.25;
const DRUM_SPEED_RATIO = 0.86;
const HORN_INERTIA_SECONDS = 0.35;
const DRUM_INERTIA_SECONDS = 1.4;

/**
 * A rotating speaker heard by two microphones: a driven amplifier, a treble horn and a bass drum.
 * Each rotor nears (Doppler) and faces (level) each microphone in turn, and takes time to spin up.
 */
export class RotarySpeaker {
  constructor(context) {
    this.context = context;
    this.amplifier = new Saturator(context);
    this.bass = createLowPass(context, CROSSOVER_HZ, 0.5);
    this.treble = createHighPass(context, CROSSOVER_HZ, 0.5);
    this.bassLeft = context.createBuffer();
    this.bassRight = context.createBuffer();
    this.hornDelay = new StereoDelay(context, 5);
    this.drumDelay = new StereoDelay(context, 5);
    this.horn = new Lfo(context);
    this.drum = new Lfo(context, 1, 2);
    this.microphones = ['left', 'right'].map((side) =>
      [this.hornDelay, this.hornDelay, this.drumDelay].map((delay) => new Tap(context, delay[side]))
    );
  }

  control(settings) {
    const speedHz = settings.speed.value;
    const depth = settings.depth.value;
    const balance = settings.balance.value;
    const { horn, drum } = this;
    const { jump, periodSeconds, framesPerMs } = this.context;
    this.amplifier.drive = 0.5 + 20 * settings.drive.value * settings.drive.value;
    this.amplifier.control();

    horn.hz += (speedHz - horn.hz) * (jump ? 1 : periodSeconds / HORN_INERTIA_SECONDS);
    drum.hz +=
      (DRUM_SPEED_RATIO * speedHz - drum.hz) * (jump ? 1 : periodSeconds / DRUM_INERTIA_SECONDS);
    horn.advance();
    drum.advance();

    // The halves of a two-pole crossover add up flat when one is inverted.
    const hornLevel = -Math.sqrt(1 + balance);
    const drumLevel = Math.sqrt(1 - balance);
    for (let side = 0; side < 2; side++) {
      const taps = this.microphones[side];
      const angle = (2 * side - 1) * MICROPHONE_RADIANS;
      const hornFacing = depth * Math.cos(horn.phase + angle);
      const drumFacing = depth * Math.cos(drum.phase - angle);
      taps[0].frames.target = (DISTANCE_MS - HORN_RADIUS_MS * hornFacing) * framesPerMs;
      taps[0].gain.target = hornLevel * (0.9 + 0.6 * hornFacing);
      // The cabinet's back wall is loudest, and nearest, while the horn faces away.
      taps[1].frames.target = (WALL_MS + HORN_RADIUS_MS * hornFacing) * framesPerMs;
      taps[1].gain.target = hornLevel * WALL_GAIN * (1 - hornFacing);
      taps[2].frames.target = (DISTANCE_MS - DRUM_RADIUS_MS * drumFacing) * framesPerMs;
      taps[2].gain.target = drumLevel * (1 + 0.4 * drumFacing);
    }
  }

  process(left, right, from, to) {
    const { bassLeft, bassRight } = this;
    this.amplifier.process(left, right, from, to);
    copy(left, bassLeft, from, to);
    copy(right, bassRight, from, to);
    this.bass.process(bassLeft, bassRight, from, to);
    this.treble.process(left, right, from, to);
    this.drumDelay.write(bassLeft, bassRight, from, to);
    this.hornDelay.write(left, right, from, to);
    sumTaps(this.microphones[0], left, from, to);
    sumTaps(this.microphones[1], right, from, to);
  }
}
