import { coerceValue } from '../../preset/coerce.js';
import { initialValue, whole } from '../../preset/fields.js';
import {
  CHANNEL,
  PLAYING_SETTINGS,
  WHEEL,
  addressOf,
  isDataByte,
  orDefault,
} from '../playing/inputs.js';
import { createExpression } from '../playing/keys.js';
import { CLOCK_TYPES } from './decodeMidi.js';
import { GlobalControllers } from './globalControllers.js';
import { DATA_ENTRY, DATA_ENTRY_FINE, DEFAULT_BEND_SEMITONES, MidiDevice } from './midiDevice.js';

const MOD_WHEEL = 1;
const SUSTAIN_PEDAL = 64;
const TIMBRE = 74;
const ALL_SOUND_OFF = 120;
const RESET_CONTROLLERS = 121;
const ALL_NOTES_OFF = 123;

const BEND_RANGE_RPN = 0;
const MPE_CONFIGURATION_RPN = 6;
const MANAGER_CHANNEL = 1;
const MEMBER_BEND_SEMITONES = PLAYING_SETTINGS.children.mpeBendRange.initial;

const BEND_CENTRE = 8192;
const BEND = whole(0, 16383, BEND_CENTRE, 'count');

/** Bounds the memory that a flood of device names can take. */
const MAX_DEVICES = 64;

/** Each end of the wheel reaches the whole range, though the top is one count nearer. */
const bendPosition = (value) =>
  (value - BEND_CENTRE) / (value > BEND_CENTRE ? BEND_CENTRE - 1 : BEND_CENTRE);

/** Gives `MidiSource` events their meaning: the channel filter, MPE, the pedal and controllers. */
export class MidiReceiver {
  constructor({ performer, patch, controls, emit }) {
    this.performer = performer;
    this.emit = emit;
    this.settings = initialValue(PLAYING_SETTINGS);
    this.controllers = new GlobalControllers({ patch, controls, emit });
    this.devices = new Map();
  }

  handleMidi(events) {
    if (Array.isArray(events)) for (const event of events) this.handle(event);
    else this.handle(events);
  }

  handle(event) {
    const deviceId = event?.deviceId ?? null;
    const channel = orDefault(CHANNEL, event?.channel);
    switch (event?.type) {
      case 'deviceRemoved':
        return this.removeDevice(deviceId);
      // Never filtered: the filter may have changed since the note began.
      case 'noteOff':
        return this.performer.liftKey(
          addressOf(deviceId, null, event.note, channel),
          event.velocity
        );
      case 'noteOn':
        return this.noteOn(deviceId, channel, event);
      case 'cc':
        return this.controlChange(deviceId, channel, event);
      case 'pressure':
        return this.pressure(deviceId, channel, event);
      case 'pitchBend':
        if (!this.accepts(channel)) return;
        return this.express(deviceId, channel, 'bend', bendPosition(orDefault(BEND, event.value)));
      default:
        if (!this.settings.midiClock || !CLOCK_TYPES.has(event?.type)) return;
        return this.performer.clockFollower.handle(deviceId, event);
    }
  }

  configure(changes) {
    const before = this.settings;
    this.settings = coerceValue(PLAYING_SETTINGS, changes, before);
    const { midiChannel, mpeEnabled, mpeBendRange, velocityCurve, midiClock } = this.settings;
    this.performer.velocityCurve = velocityCurve;
    if (!midiClock) this.performer.clockFollower.letGo();
    const mpeChanged = mpeEnabled !== before.mpeEnabled;
    for (const device of this.devices.values()) {
      if (mpeChanged) device.bendRange = DEFAULT_BEND_SEMITONES;
      // The message that would bring a wheel back to rest may now go unheard.
      if (mpeChanged || midiChannel !== before.midiChannel) this.restControllers(device);
      else if (mpeBendRange !== before.mpeBendRange) this.rescaleMemberBends(device);
    }
  }

  setModWheel(position) {
    const { modWheel } = this.controllers.controls;
    const value = coerceValue(WHEEL, position, modWheel);
    // A wheel replayed at rest to a fresh engine has not moved, and must not take over the morph.
    if (value !== modWheel) this.controllers.setModWheel(value);
  }

  accepts(channel) {
    const { midiChannel, mpeEnabled } = this.settings;
    return mpeEnabled || midiChannel === 'omni' || midiChannel === channel;
  }

  isMember(channel) {
    return this.settings.mpeEnabled && channel !== MANAGER_CHANNEL;
  }

  device(deviceId) {
    if (!this.devices.has(deviceId)) {
      if (this.devices.size === MAX_DEVICES) this.removeDevice(this.devices.keys().next().value);
      this.devices.set(deviceId, new MidiDevice(deviceId));
    }
    return this.devices.get(deviceId);
  }

  removeDevice(deviceId) {
    if (this.devices.has(deviceId)) this.controllers.release(this.devices.get(deviceId));
    this.devices.delete(deviceId);
    this.performer.forgetDevice(deviceId);
  }

  noteOn(deviceId, channel, { note, velocity }) {
    if (velocity !== 0 && !this.accepts(channel)) return;
    const sentBefore = this.devices.get(deviceId)?.channel(channel).expression;
    const expression = Object.assign(createExpression(), sentBefore);
    this.performer.pressKey(addressOf(deviceId, null, note, channel), velocity, expression);
  }

  pressure(deviceId, channel, { note, value }) {
    if (!isDataByte(value) || !this.accepts(channel)) return;
    this.controllers.moveMorph('pressure', value / 127, this.device(deviceId));
    if (note === undefined || this.isMember(channel)) {
      return this.express(deviceId, channel, 'pressure', value / 127);
    }
    const key = this.performer.keys.find({ deviceId, channel, note, layer: null });
    if (key?.down) key.expression.pressure = value / 127;
  }

  /** Moves bend, pressure or timbre: for an MPE member channel's own notes, or else for all. */
  express(deviceId, channel, dimension, value) {
    const device = this.device(deviceId);
    if (!this.isMember(channel)) return this.controllers.set(dimension, value, device);
    device.channel(channel).expression[dimension] = value;
    this.updateNotes(device, channel);
  }

  /** Lifted keys are left out, which freezes their expression. */
  updateNotes(device, channel) {
    const { expression } = device.channel(channel);
    expression.bendSemitones = expression.bend * this.settings.mpeBendRange;
    for (const key of this.performer.keys.all) {
      if (key.down && key.channel === channel && key.deviceId === device.id) {
        Object.assign(key.expression, expression);
      }
    }
  }

  rescaleMemberBends(device) {
    for (let channel = MANAGER_CHANNEL + 1; channel <= CHANNEL.max; channel++) {
      this.updateNotes(device, channel);
    }
  }

  restControllers(device) {
    this.controllers.release(device);
    for (const channel of device.channels) channel.expression = createExpression();
    this.rescaleMemberBends(device);
  }

  controlChange(deviceId, channel, { controller, value }) {
    if (!isDataByte(controller) || !isDataByte(value)) return;
    const device = this.device(deviceId);
    const state = device.channel(channel);
    const isAccepted = this.accepts(channel);
    const isGlobal = isAccepted && !this.isMember(channel);
    state.followSelection(controller, value);

    if (controller === SUSTAIN_PEDAL || controller === RESET_CONTROLLERS) {
      // A pedal can always be let go, whatever the filter has become.
      const isDown = controller === SUSTAIN_PEDAL && value >= 64 && isGlobal;
      this.performer.setPedal(deviceId, channel, isDown);
    }
    if (controller === DATA_ENTRY && state.parameter === MPE_CONFIGURATION_RPN) {
      if (channel === MANAGER_CHANNEL) this.configureMpe(device, value > 0);
    }
    if (!isAccepted) return;

    this.controllers.moveMorph(`cc:${controller}`, value / 127, device);
    if (controller === TIMBRE) this.express(deviceId, channel, 'timbre', value / 127);
    else if (controller === ALL_SOUND_OFF) this.performer.cutAll();
    // Many keyboards send this whenever their last key lifts, so it must end no more than that.
    else if (controller === ALL_NOTES_OFF) this.performer.liftKeysOf(deviceId);
    else if (controller === RESET_CONTROLLERS && isGlobal) this.restControllers(device);
    else if (controller === MOD_WHEEL && isGlobal) {
      this.controllers.setModWheel(value / 127);
      this.emit?.({ type: 'controller', controller, value: value / 127 });
    } else if (state.parameter === BEND_RANGE_RPN) {
      this.setBendRange(device, isGlobal, controller, value);
    }
  }

  setBendRange(device, isGlobal, controller, value) {
    if (!isGlobal) {
      if (controller === DATA_ENTRY) this.configureByRpn({ mpeBendRange: value });
      return;
    }
    if (controller === DATA_ENTRY) device.bendRange = value;
    if (controller === DATA_ENTRY_FINE) {
      device.bendRange = Math.floor(device.bendRange) + Math.min(value, 99) / 100;
    }
    this.controllers.scaleBend();
  }

  /** The MPE specification has this message restore both default bend ranges. */
  configureMpe(device, mpeEnabled) {
    device.bendRange = DEFAULT_BEND_SEMITONES;
    this.controllers.scaleBend();
    this.configureByRpn({
      mpeEnabled,
      mpeBendRange: mpeEnabled ? MEMBER_BEND_SEMITONES : undefined,
    });
  }

  configureByRpn(changes) {
    const before = this.settings;
    this.configure(changes);
    const { mpeEnabled, mpeBendRange } = this.settings;
    if (mpeEnabled !== before.mpeEnabled || mpeBendRange !== before.mpeBendRange) {
      this.emit?.({ type: 'configured', mpeEnabled, mpeBendRange });
    }
  }
}
