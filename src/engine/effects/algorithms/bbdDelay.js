import { BucketLine, BUCKETS } from '../parts/bucketLine.js';
import { EchoLoop } from '../parts/echoLoop.js';
import { Lfo } from '../parts/lfo.js';
import { PeriodRamp } from '../parts/periodRamp.js';
import { MAX_DELAY_STEP } from '../parts/readHead.js';
import { createLowPass } from '../parts/stereoFilter.js';
import { longestTimeMs } from '../tempoSync.js';

const LONGEST_MS = longestTimeMs('bbdDelay');
const CHIP_CEILING = 1.3;
const CLOCK_SWING = 0.012;
const STEREO_RADIANS = 1.2;
const CUTOFF_PER_CLOCK = 0.22;
const HIGHEST_CUTOFF_HZ = 9000;

/** A bucket-brigade echo: the longer the time, the darker. An LFO on the clock adds chorus. */
export class BbdDelay {
  constructor(context) {
    this.context = context;
    this.lines = [new BucketLine(context, LONGEST_MS), new BucketLine(context, LONGEST_MS)];
    this.frames = new PeriodRamp(MAX_DELAY_STEP);
    this.loop = new EchoLoop(context, CHIP_CEILING);
    this.lfo = new Lfo(context);
    this.inputFilter = createLowPass(context);
    this.outputFilter = createLowPass(context);
  }

  control(settings) {
    const { context, frames, lfo } = this;
    frames.target = settings.time.value * context.framesPerMs;
    frames.advance(context.jump);
    this.loop.feedback.target = settings.feedback.value;
    lfo.hz = settings.rate.value;
    lfo.advance();
    const swing = CLOCK_SWING * settings.depth.value;

    const bucketsPerFrame = BUCKETS / frames.end;
    const clockHz = bucketsPerFrame * context.sampleRate;
    this.inputFilter.hz = Math.min(HIGHEST_CUTOFF_HZ, CUTOFF_PER_CLOCK * clockHz);
    this.outputFilter.hz = this.inputFilter.hz;
    // A change of clock would retune the echoes in the line, so a synced one moves its tap instead.
    const { isOn: isSynced } = context.sync;
    for (let side = 0; side < 2; side++) {
      const line = this.lines[side];
      const wave = Math.sin(lfo.phase + side * STEREO_RADIANS);
      line.tapBuckets = isSynced ? frames.target : BUCKETS;
      line.bucketsPerFrame = (isSynced ? 1 : bucketsPerFrame) * (1 + swing * wave);
      line.control();
    }
  }

  process(left, right, from, to) {
    const { loop, lines } = this;
    lines[0].read(loop.left, from, to);
    lines[1].read(loop.right, from, to);
    this.outputFilter.process(loop.left, loop.right, from, to);
    loop.exchange(left, right, from, to);
    this.inputFilter.process(loop.left, loop.right, from, to);
    lines[0].write(loop.left, from, to);
    lines[1].write(loop.right, from, to);
  }
}
