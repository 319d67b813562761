import { EFFECT_CATALOG } from '../../preset/effectCatalog.js';
import { DIVISION_BEATS } from '../../preset/enumerations.js';
import { CONTROL_FRAMES } from '../dsp/rates.js';
import { EffectContext } from './effectContext.js';
import { PeriodRamp } from './parts/periodRamp.js';
import { ALGORITHMS } from './registry.js';
import { MIX, SlotControls } from './slotControls.js';

const FADE_SECONDS = 0.02;
const CUT_FADE_SECONDS = 0.006;
/** After a cut, the effect stays shut until the voices that were cut have faded too. */
const CUT_SHUT_SECONDS = 0.01;

// Reading an object's number by a computed name would box it at every knob move.
const BEATS = new Map(Object.entries(DIVISION_BEATS));

/** A period's summed magnitudes at about −105 dBFS. */
const SILENT_LEVEL = 2 * CONTROL_FRAMES * 5e-6;

/** An inaudible square wave on each effect's input keeps its tails clear of slow denormals. */
const DENORMAL_GUARD = 1e-15;

/**
 * The first of each effect ever made. V8 discards a class's compiled code when its last instance is
 * collected, so without these an effect would start cold each time it is chosen.
 */
const firstInstances = {};

/**
 * Runs one effect and mixes it with the dry sound. To change effects, the old one fades out to the
 * dry sound and the new one fades in, so that they can take turns with one delay memory.
 */
export class EffectSlot {
  constructor(sampleRate, seed, offsets, timing) {
    this.context = new EffectContext(sampleRate, seed, timing);
    this.controls = new SlotControls(sampleRate, offsets);
    this.wanted = 'empty';
    this.running = 'empty';
    this.wantsSync = false;
    this.effect = null;
    this.mixesLinearly = false;
    this.mustRestart = false;
    this.mustJump = false;

    this.presence = 0;
    this.fadeStep = CONTROL_FRAMES / (FADE_SECONDS * sampleRate);
    this.cutFadeStep = CONTROL_FRAMES / (CUT_FADE_SECONDS * sampleRate);
    this.shutPeriodsLeft = 0;
    this.sendGain = new PeriodRamp();
    this.dryGain = new PeriodRamp();
    this.wetGain = new PeriodRamp();
    this.wetLeft = new Float64Array(CONTROL_FRAMES);
    this.wetRight = new Float64Array(CONTROL_FRAMES);
    this.guard = DENORMAL_GUARD;

    /** How many frames of this control period are done. */
    this.cursor = 0;
    this.level = 0;
    this.framesUntilSilent = 0;
    this.isSilent = true;
  }

  set(slot) {
    this.wanted = slot.bypass ? 'empty' : slot.algorithm;
    this.wantsSync = slot.sync !== null && EFFECT_CATALOG[this.wanted]?.synced !== undefined;
    if (this.wantsSync) this.context.sync.wantedBeats = BEATS.get(slot.sync);
    this.controls.store(slot);
  }

  isOutdated() {
    return (
      this.mustRestart || this.wanted !== this.running || this.wantsSync !== this.context.sync.isOn
    );
  }

  cut() {
    this.mustRestart = true;
    this.shutPeriodsLeft = Math.ceil(CUT_SHUT_SECONDS / this.context.periodSeconds) + 1;
  }

  /** Takes on what was set with no fade or smoothing. */
  settle() {
    if (this.isOutdated()) this.swap();
    this.presence = 1;
    this.shutPeriodsLeft = 0;
    this.mustJump = true;
  }

  swap() {
    this.context.reset();
    this.context.sync.start(this.wantsSync ? EFFECT_CATALOG[this.wanted].synced : null);
    this.running = this.wanted;
    this.effect = null;
    this.mustRestart = false;
    this.mustJump = true;
    this.presence = 0;
    this.cursor = 0;
    this.level = 0;
    this.framesUntilSilent = 0;
    if (this.running === 'empty') return;

    const Algorithm = ALGORITHMS[this.running];
    this.effect = new Algorithm(this.context);
    firstInstances[this.running] ??= this.effect;
    this.mixesLinearly = Algorithm.mixesLinearly === true;
    this.controls.useAlgorithm(this.running);
  }

  control() {
    let isLeaving = this.isOutdated();
    if (this.shutPeriodsLeft > 0) this.shutPeriodsLeft--;
    if (isLeaving && this.shutPeriodsLeft === 0 && (this.effect === null || this.presence === 0)) {
      this.swap();
      isLeaving = false;
    }
    if (this.effect === null) {
      this.isSilent = true;
      return;
    }

    // An echo may still be on its way for as long as the longest delay line.
    this.framesUntilSilent =
      this.level > SILENT_LEVEL
        ? this.context.longestDelayFrames
        : Math.max(0, this.framesUntilSilent - this.cursor);
    this.isSilent = this.framesUntilSilent === 0 && !isLeaving;
    this.level = 0;
    this.guard = -this.guard;

    // The stored values already belong to the next effect, so a leaving one keeps its last.
    const jump = this.mustJump;
    if (!isLeaving) this.controls.update(jump);
    const { sync } = this.context;
    if (sync.isOn) {
      sync.control(jump || this.isSilent, isLeaving);
      this.controls.followSync(sync);
    }
    this.context.beginPeriod(this.cursor, jump);
    this.effect.control(this.controls.settings);
    this.context.advanceRamps();
    this.updateGains(isLeaving, jump);
    this.mustJump = false;
    this.cursor = 0;
  }

  updateGains(isLeaving, jump) {
    if (!jump) {
      const step = this.shutPeriodsLeft > 0 ? this.cutFadeStep : this.fadeStep;
      const next = this.presence + (isLeaving ? -step : step);
      this.presence = Math.max(0, Math.min(1, next));
    }
    const fade = this.presence * this.presence * (3 - 2 * this.presence);
    const mix = this.controls.positions[MIX];
    // A wet sound in phase with the dry adds by amplitude; any other adds by power.
    const wet = this.mixesLinearly ? mix : Math.sin(0.5 * Math.PI * mix);
    const dry = this.mixesLinearly ? 1 - mix : Math.sqrt(1 - wet * wet);
    // The input fades in too, or its abrupt start would click in the first echo.
    this.sendGain.target = fade;
    this.wetGain.target = fade * wet;
    this.dryGain.target = 1 - fade * (1 - dry);
    this.sendGain.advance(jump);
    this.wetGain.advance(jump);
    this.dryGain.advance(jump);
  }

  /** Processes from `first` up to `last`, or to the end of the period. Returns how many frames. */
  process(left, right, first, last) {
    const { wetLeft, wetRight, guard } = this;
    const from = this.cursor;
    const to = Math.min(CONTROL_FRAMES, from + last - first);
    const shift = first - from;

    const { start: sendStart, step: sendStep } = this.sendGain;
    for (let i = from; i < to; i++) {
      const send = sendStart + sendStep * i;
      wetLeft[i] = left[i + shift] * send + guard;
      wetRight[i] = right[i + shift] * send + 0.5 * guard;
    }

    this.effect.process(wetLeft, wetRight, from, to);

    const { start: dryStart, step: dryStep } = this.dryGain;
    const { start: wetStart, step: wetStep } = this.wetGain;
    let level = this.level;
    for (let i = from; i < to; i++) {
      const dry = dryStart + dryStep * i;
      const wet = wetStart + wetStep * i;
      const dryLeft = left[i + shift];
      const dryRight = right[i + shift];
      level +=
        Math.abs(dryLeft) + Math.abs(dryRight) + Math.abs(wetLeft[i]) + Math.abs(wetRight[i]);
      left[i + shift] = dryLeft * dry + wetLeft[i] * wet;
      right[i + shift] = dryRight * dry + wetRight[i] * wet;
    }
    this.level = level;
    this.cursor = to;
    return to - from;
  }
}
