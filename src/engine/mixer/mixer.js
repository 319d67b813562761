import { Limiter } from '../dsp/limiter.js';
import { CONTROL_FRAMES, smoothingPerControl } from '../dsp/rates.js';
import { EffectRack } from '../effects/effectRack.js';
import { MIX_CENTRE, MIX_LEFT, MIX_RIGHT } from '../voice/scratch.js';
import { GlobalModulation } from './globalModulation.js';
import { Layer } from './layer.js';
import { Metronome } from './metronome.js';
import { Mute } from './mute.js';
import { NoteRouter } from './noteRouter.js';
import { createCards, Tweaks } from './tweaks.js';

const centre = MIX_CENTRE;
const left = MIX_LEFT;
const right = MIX_RIGHT;

const KNOB_SMOOTHING_MS = 6;

/**
 * Turns notes into audio: layers, morph, wear, effects, limiter. Control runs on a fixed grid of
 * frames, and ramps run on across calls, so the samples don't depend on how blocks are cut.
 */
export class Mixer {
  constructor({ sampleRate, seed, patch, emit }) {
    this.patch = patch;
    this.emit = emit;
    this.controls = { bendSemitones: 0, bend: 0, pressure: 0, timbre: 0, modWheel: 0, morph: -1 };
    const timing = {
      sampleRate,
      knobSmoothing: smoothingPerControl(KNOB_SMOOTHING_MS, sampleRate),
      // The frames until the next control point, and the clock's position there.
      framesLeft: CONTROL_FRAMES,
      perFrame: 1 / CONTROL_FRAMES,
      onGrid: true,
      beat: 0,
      beatsPerFrame: 0,
    };
    const shared = {
      controls: this.controls,
      cards: createCards(),
      tolerance: 0,
      sagSemitones: 0,
      hasGlobalCables: false,
      strikes: 0,
    };
    this.timing = timing;
    this.shared = shared;
    this.layers = [0, 1].map((index) => new Layer({ index, patch, timing, shared, seed }));
    this.router = new NoteRouter(patch, this.layers, emit);
    this.modulation = new GlobalModulation(patch, this.layers, this.controls, sampleRate);
    this.tweaks = new Tweaks({ patch, layers: this.layers, shared, sampleRate, seed });
    this.rack = new EffectRack({ sampleRate, seed, timing });
    this.metronome = new Metronome(sampleRate);
    this.limiter = new Limiter(sampleRate);
    this.mute = new Mute(sampleRate);

    // While nothing sounds there is nothing to smooth, so changes apply at once.
    this.isSilent = true;
    this.isEdited = true;
    this.isReloaded = false;
  }

  startNote(layer, pitch, velocity, expression) {
    if (this.mute.isOn) return -1;
    this.readPatch();
    return this.router.start(layer, pitch, velocity, expression);
  }

  slideNote(id, pitch) {
    this.readPatch();
    this.router.slide(id, pitch);
  }

  /** `isRestruck` if a key that was still kept is about to be struck again. */
  releaseNote(id, releaseVelocity, isRestruck = false) {
    this.router.release(id, releaseVelocity, isRestruck);
  }

  liftNote(id) {
    this.router.lift(id);
  }

  click(accented) {
    this.metronome.strike(accented);
  }

  patchChanged(path, value) {
    this.isEdited = true;
    this.layers[0].settings.takeEdit(path, value);
    this.layers[1].settings.takeEdit(path, value);
    if (path === 'morphAmount' || path === 'morphSource') this.takeMorphBack();
  }

  presetLoaded() {
    this.isEdited = true;
    this.isReloaded = true;
    for (const layer of this.layers) layer.settings.isStale = true;
    this.takeMorphBack();
  }

  /** A fresh engine reports it too, since the one it replaces may have reported a position. */
  takeMorphBack() {
    const hasController = this.controls.morph >= 0 || this.patch.morphSource !== null;
    this.controls.morph = -1;
    if (hasController) this.emit?.({ type: 'morph', position: null });
  }

  /** Ends every note, release and effect tail within 10 ms. A note that follows is unharmed. */
  cutAll() {
    this.router.endAll();
    if (!this.isSilent) this.rack.cut();
  }

  silence() {
    this.mute.isOn = true;
    this.router.endAll();
  }

  resume() {
    this.mute.isOn = false;
    if (this.isSilent) this.mute.gain = 1;
  }

  /** Takes in all the edits since the last time, as one change. */
  readPatch() {
    if (!this.isEdited) return;
    const { patch, isSilent, isReloaded } = this;
    this.isEdited = false;
    this.isReloaded = false;
    this.layers[0].settings.read(isSilent || isReloaded);
    this.layers[1].settings.read(isSilent || isReloaded);
    this.modulation.cables.read(patch.matrix, isSilent || isReloaded);
    this.shared.hasGlobalCables = this.modulation.cables.count > 0;
    this.tweaks.dealCards();
    if (isReloaded) this.router.carryOver();
    else this.router.enforceLimits();
    if (isReloaded && !isSilent) {
      this.rack.restart(patch.effects);
      this.mixLayers(true);
    } else {
      this.rack.setSlots(patch.effects, isSilent);
    }
  }

  /** Renders at most `timing.framesLeft` frames into the mix buffers. False if it is silent. */
  render(frames, clock) {
    const { timing, layers } = this;
    this.readPatch();
    timing.perFrame = 1 / timing.framesLeft;
    timing.beatsPerFrame = clock.bpm / (60 * timing.sampleRate);
    timing.beat = clock.beat + timing.framesLeft * timing.beatsPerFrame;
    if (timing.onGrid) {
      layers[0].control();
      layers[1].control();
      if (!this.isSilent) this.fallSilentIfDone();
    }
    const wakes = this.isSilent && this.hasInput();
    if (wakes) this.isSilent = false;
    if (!this.isSilent) {
      if (timing.onGrid || wakes) this.control(wakes);
      this.renderAudio(frames);
    }
    timing.framesLeft -= frames;
    timing.onGrid = timing.framesLeft === 0;
    if (timing.onGrid) timing.framesLeft = CONTROL_FRAMES;
    return !this.isSilent;
  }

  hasInput() {
    return this.layers[0].activeCount + this.layers[1].activeCount + this.metronome.framesLeft > 0;
  }

  fallSilentIfDone() {
    if (this.hasInput() || !(this.rack.isSilent || this.mute.gain === 0)) return;
    if (!this.rack.isSilent) this.rack.clear();
    this.limiter.reset();
    this.tweaks.wear.reset();
    this.isSilent = true;
  }

  control(jump) {
    const { cables } = this.modulation;
    if (cables.isMoving) cables.smooth(this.timing);
    this.shared.hasGlobalCables = cables.count > 0;
    this.tweaks.update(this.timing, jump);
    this.mixLayers(jump);
    this.rack.control();
  }

  mixLayers(jump) {
    const { modulation, tweaks } = this;
    modulation.update(this.rack.modulation, jump);
    this.layers[0].gain = (1 - modulation.morph.value) * tweaks.sagGain;
    this.layers[1].gain = modulation.morph.value * tweaks.sagGain;
  }

  renderAudio(frames) {
    for (let frame = 0; frame < frames; frame++) {
      left[frame] = 0;
      right[frame] = 0;
      centre[frame] = 0;
    }
    this.layers[0].render(frames);
    this.layers[1].render(frames);
    for (let frame = 0; frame < frames; frame++) {
      left[frame] += centre[frame];
      right[frame] += centre[frame];
    }
    if (this.tweaks.wear.isActive) this.tweaks.wear.process(left, right, frames);
    this.rack.process(left, right, frames);
    this.metronome.addTo(left, right, frames);
    this.limiter.process(left, right, frames);
    this.mute.process(left, right, frames);
  }
}
