import enAudio from './en/audio.json';
import enCharacter from './en/character.json';
import enCommon from './en/common.json';
import enEffects from './en/effects.json';
import enExport from './en/export.json';
import enHistory from './en/history.json';
import enLibrary from './en/library.json';
import enModulation from './en/modulation.json';
import enParameters from './en/parameters.json';
import enSequencer from './en/sequencer.json';
import enSettings from './en/settings.json';
import enSound from './en/sound.json';
import enTour from './en/tour.json';
import enUnheard from './en/unheard.json';
import esAudio from './es/audio.json';
import esCharacter from './es/character.json';
import esCommon from './es/common.json';
import esEffects from './es/effects.json';
import esExport from './es/export.json';
import esHistory from './es/history.json';
import esLibrary from './es/library.json';
import esModulation from './es/modulation.json';
import esParameters from './es/parameters.json';
import esSequencer from './es/sequencer.json';
import esSettings from './es/settings.json';
import esSound from './es/sound.json';
import esTour from './es/tour.json';
import esUnheard from './es/unheard.json';

export const TRANSLATIONS = {
  en: {
    audio: enAudio,
    character: enCharacter,
    common: enCommon,
    effects: enEffects,
    export: enExport,
    history: enHistory,
    library: enLibrary,
    modulation: enModulation,
    parameters: enParameters,
    sequencer: enSequencer,
    settings: enSettings,
    sound: enSound,
    tour: enTour,
    unheard: enUnheard,
  },
  es: {
    audio: esAudio,
    character: esCharacter,
    common: esCommon,
    effects: esEffects,
    export: esExport,
    history: esHistory,
    library: esLibrary,
    modulation: esModulation,
    parameters: esParameters,
    sequencer: esSequencer,
    settings: esSettings,
    sound: esSound,
    tour: esTour,
    unheard: esUnheard,
  },
};

export const LANGUAGES = Object.keys(TRANSLATIONS);
