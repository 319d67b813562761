import { pluginHost } from '../pluginHost';

// A plug-in's storage belongs to its host's origin, where other keys are not ours.
export const KEY_PREFIX = pluginHost ? 'twinlayer:' : '';
