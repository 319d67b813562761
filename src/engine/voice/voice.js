import { Envelope } from './envelope.js';
import { Glide } from './glide.js';
import { Loudness } from './loudness.js';
import { Modulators, NO_EXPRESSION } from './modulators.js';
import { SignalPath } from './signalPath.js';
import { VALUE_PATHS, valueIndexOf } from './valueIndices.js';
import { VoiceTiming } from './voiceTiming.js';

const PITCH_INDEX = valueIndexOf('pitch');
const FADE_SECONDS = 0.007;

/** One sounding note of a layer. This is its control-rate half, which steers its `SignalPath`. */
export class Voice {
  constructor(layer) {
    const { sampleRate } = layer.timing;
    this.layer = layer;
    this.timing = new VoiceTiming(sampleRate);
    this.path = new SignalPath(sampleRate);
    this.modulators = new Modulators(sampleRate);
    this.glide = new Glide(sampleRate);
    this.loudness = new Loudness(sampleRate);
    this.ampEnvelope = this.loudness.envelope;
    this.filterEnvelope = new Envelope('filterEnv', sampleRate);
    this.modEnvelope = new Envelope('modEnv', sampleRate);
    const operatorEnvelopes = this.path.sources.fm.envelopes;
    this.envelopes = [
      this.ampEnvelope,
      this.filterEnvelope,
      this.modEnvelope,
      ...operatorEnvelopes,
    ];
    // The layer's parameters with this voice's modulation on them.
    this.values = new Float64Array(VALUE_PATHS.length);
    this.revision = -1;
    this.structure = layer.settings.structure;
    this.card = layer.shared.cards[0];
    this.expression = NO_EXPRESSION;

    this.noteId = -1;
    this.note = 60;
    this.startOrder = 0;
    this.isHeld = false;
    // Kept by a pedal or Hold, and released on this very frame only to be struck again.
    this.wasPedalled = false;
    // Not yet rendered, so it has nothing to fade or to smooth from.
    this.isNew = false;
    // Stolen or left behind by a preset change: it keeps the settings it had, and fades out.
    this.isDying = false;
    this.isFinished = true;
    this.needsUpdate = false;
    // Its values, pitch and gain are as they were at the control point before.
    this.isUnchanged = false;
    // Only its envelopes move, so its ramps may span several control periods.
    this.isCalm = false;

    this.fade = 1;
    this.fadePerFrame = 1 / (FADE_SECONDS * sampleRate);
    this.bendSemitones = 0;
    this.layerGain = 0;
    this.tolerance = 0;
    this.pitch = 60;
  }

  start(card, fadesIn) {
    for (let index = 0; index < this.envelopes.length; index++) this.envelopes[index].reset();
    this.loudness.ring.reset();
    this.timing.reset();
    this.card = card;
    this.fade = fadesIn ? 0 : 1;
    this.revision = -1;
    this.isNew = true;
    this.isDying = false;
    this.isFinished = false;
    this.isCalm = false;
    this.needsUpdate = true;
  }

  /** Takes on a note without an attack. */
  follow(note) {
    this.interrupt();
    this.noteId = note.id;
    this.note = note.pitch;
    this.expression = note.expression ?? NO_EXPRESSION;
    this.isHeld = true;
  }

  strike(note) {
    const { layer, loudness, modulators } = this;
    const isRinging =
      !this.isNew &&
      note.pitch === this.note &&
      (this.wasPedalled || layer.settings.voiceMode === 'poly');
    this.follow(note);
    if (isRinging) loudness.keepRing(note.velocity, this.wasPedalled);
    else loudness.ring.release();
    loudness.strike(note.velocity);
    this.wasPedalled = false;
    this.timing.strike();
    this.startOrder = layer.shared.strikes++;
    for (let index = 0; index < this.envelopes.length; index++) this.envelopes[index].trigger();
    modulators.strike(layer.random);
    if (layer.settings.voiceLfo.retrigger) modulators.lfo.cyclesRun = 0;
    else if (this.isNew) modulators.lfo.cyclesRun = layer.freeLfo.cyclesRun;
    modulators.lfo.seed = (layer.random.bipolar() * 2 ** 29) | 0;
  }

  release(releaseVelocity, wasPedalled) {
    this.interrupt();
    this.isHeld = false;
    this.wasPedalled = wasPedalled;
    this.loudness.ring.release();
    this.modulators.release(releaseVelocity);
    for (let index = 0; index < this.envelopes.length; index++) this.envelopes[index].release();
  }

  fadeOut() {
    this.isHeld = false;
    this.isDying = true;
    this.isCalm = false;
    if (this.isNew) this.isFinished = true;
  }

  /** Lets an event take effect on its very frame, though the ramps run to the next control point. */
  interrupt() {
    const { timing } = this;
    if (!this.needsUpdate) this.rewind(timing.framesLeft + timing.framesAhead);
    timing.framesAhead = 0;
    this.needsUpdate = true;
    this.isCalm = false;
  }

  rewind(frames) {
    if (frames === 0) return;
    for (let index = 0; index < this.envelopes.length; index++)
      this.envelopes[index].rewind(frames);
    this.loudness.ring.rewind(frames);
  }

  updateIfDue(from) {
    if ((this.timing.onGrid || this.needsUpdate) && !this.isFinished) this.update(from);
  }

  /** Adds a stretch of the shared grid to the mix. The layer has seen to the update at its start. */
  render(frames) {
    const { timing } = this;
    for (let from = 0; !this.isFinished;) {
      const length = Math.min(frames - from, timing.framesLeft);
      this.path.render(this.structure, from, length);
      timing.advance(length);
      from += length;
      if (from === frames) return;
      this.update(from);
    }
  }

  update(from) {
    const { timing } = this;
    const wasCalm = this.isCalm;
    timing.plan(this.layer.timing, from);
    if (wasCalm) this.followInputs(false);
    if (this.isCalm && timing.framesAhead > 0) timing.framesAhead -= timing.framesLeft;
    else this.steer(wasCalm);
  }

  /** A calm voice doubles the length of its ramps for as long as that can't be heard. */
  planRamps() {
    const { timing } = this;
    this.rewind(timing.framesAhead);
    if (!this.isCalm) timing.planRamps(timing.framesLeft);
    else timing.planRamps(timing.rampFrames * (timing.canRampLonger && this.isSlow() ? 2 : 1));
  }

  isSlow() {
    const { ampEnvelope, filterEnvelope, modEnvelope } = this;
    // Even an unheard envelope must start its decay on time.
    if (filterEnvelope.isInAttack || modEnvelope.isInAttack) return false;
    return ampEnvelope.isSlow && this.loudness.ring.isIdle && this.path.isSlow(this.structure);
  }

  /** Moves the envelopes on, and aims the signal path's ramps. */
  steer(hasFollowedInputs) {
    const { values, path, timing, isNew } = this;
    this.planRamps();
    const frames = timing.rampFrames;
    this.needsUpdate = false;
    this.wasPedalled = false;
    if (
      !isNew &&
      timing.onGrid &&
      path.amplifier.level === 0 &&
      (this.isDying || this.ampEnvelope.isIdle)
    ) {
      this.isFinished = true;
      return;
    }
    // A new voice needs its modulated envelope times before its envelopes move.
    if (isNew) this.modulate(true);
    const restarts = this.advanceFade(timing);
    this.loudness.advance(this, frames);
    this.filterEnvelope.advance(values, frames);
    this.modEnvelope.advance(values, frames);
    if (this.glide.progress < 1) this.glide.advance(values, timing.newFrames);
    if (!hasFollowedInputs && !this.isDying) this.followInputs(isNew);
    const eased = this.fade * this.fade * (3 - 2 * this.fade);
    path.amplifier.level = this.loudness.level * this.layerGain * eased;
    path.update(this, timing, restarts);
    this.isNew = false;
  }

  /** A change of structure fades the voice out, swaps it, and fades in. True when it is swapped. */
  advanceFade(timing) {
    const { structure } = this.layer.settings;
    const isOutdated = !this.isNew && structure !== this.structure && !this.isDying;
    // A swap draws random numbers, and only on the shared grid do voices always take the same turns.
    if (isOutdated) timing.joinSharedGrid();
    const swaps = this.isNew || (isOutdated && this.fade === 0 && timing.onSharedGrid);
    if (swaps) {
      this.structure = structure;
      this.path.reset(structure, this.layer.random);
    }
    const change = timing.framesLeft * this.fadePerFrame;
    if (this.isDying || structure !== this.structure) this.fade = Math.max(0, this.fade - change);
    else if (this.fade < 1) this.fade = Math.min(1, this.fade + change);
    return swaps;
  }

  followInputs(jump) {
    const { layer, timing, pitch, layerGain, tolerance } = this;
    this.modulators.lfo.advance(layer.settings.voiceLfo, this.values, timing, timing.newFrames);
    const haveValuesMoved = this.modulate(jump);
    this.followPlayer(jump);
    this.isUnchanged =
      !jump &&
      !haveValuesMoved &&
      pitch === this.pitch &&
      layerGain === this.layerGain &&
      tolerance === this.tolerance;
    this.isCalm =
      this.isUnchanged &&
      timing.hasJoinedSharedGrid &&
      this.fade === 1 &&
      this.glide.progress === 1 &&
      this.structure === layer.settings.structure;
  }

  /** True if `values` may have changed. */
  modulate(jump) {
    const { layer, modulators } = this;
    const { settings } = layer;
    const isRevised = this.revision !== settings.revision;
    if (isRevised) {
      this.revision = settings.revision;
      this.values.set(settings.values);
    }
    if (settings.cables.count === 0 && !layer.shared.hasGlobalCables) {
      modulators.isCurrent = false;
      return isRevised;
    }
    modulators.update(this, layer, jump);
    if (!settings.cables.haveSourcesMoved(modulators.sources, modulators.applied) && !isRevised)
      return false;
    settings.modulate(this.values, modulators.sources);
    return true;
  }

  followPlayer(jump) {
    const { shared } = this.layer;
    const smoothing = jump ? 1 : this.modulators.smoothing;
    const bendSemitones = shared.controls.bendSemitones + this.expression.bendSemitones;
    const bendDistance = bendSemitones - this.bendSemitones;
    this.bendSemitones =
      Math.abs(bendDistance) < 1e-5 ? bendSemitones : this.bendSemitones + bendDistance * smoothing;
    this.layerGain = this.layer.gain;
    this.tolerance = shared.tolerance;
    this.pitch =
      this.glide.note + this.bendSemitones + this.values[PITCH_INDEX] - shared.sagSemitones;
  }
}
