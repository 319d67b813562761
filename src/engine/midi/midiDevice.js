import { CHANNEL_COUNT } from '../playing/inputs.js';
import { createExpression } from '../playing/keys.js';

export const DEFAULT_BEND_SEMITONES = 2;

const NRPN_LOW = 98;
const NRPN_HIGH = 99;
const RPN_LOW = 100;
const RPN_HIGH = 101;
const DESELECTED = 127;

export const DATA_ENTRY = 6;
export const DATA_ENTRY_FINE = 38;

const SETUP_CONTROLLERS = [NRPN_LOW, NRPN_HIGH, RPN_LOW, RPN_HIGH, DATA_ENTRY, DATA_ENTRY_FINE];

/** Whether an event is part of setting a parameter, such as MPE or a bend range. */
export const isSetupEvent = ({ controller }) => SETUP_CONTROLLERS.includes(controller);

class MidiChannel {
  constructor() {
    // With MPE, what the channel's next note starts with.
    this.expression = createExpression();
    this.parameterHigh = DESELECTED;
    this.parameterLow = DESELECTED;
  }

  /** The registered parameter (RPN) that data entry sets. */
  get parameter() {
    return (this.parameterHigh << 7) + this.parameterLow;
  }

  followSelection(controller, value) {
    if (controller === RPN_HIGH) this.parameterHigh = value;
    else if (controller === RPN_LOW) this.parameterLow = value;
    else if (controller === NRPN_HIGH || controller === NRPN_LOW) {
      this.parameterHigh = DESELECTED;
      this.parameterLow = DESELECTED;
    }
  }
}

/** What one controller has told us so far. */
export class MidiDevice {
  constructor(id) {
    this.id = id;
    this.channels = Array.from({ length: CHANNEL_COUNT }, () => new MidiChannel());
    // The range of its ordinary bend, or of its MPE manager channel.
    this.bendRange = DEFAULT_BEND_SEMITONES;
  }

  channel(number) {
    return this.channels[number - 1];
  }
}
