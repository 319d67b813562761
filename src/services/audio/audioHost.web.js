import { pluginHost } from '../pluginHost';
import { createWorkletHost } from './workletHost.js';

export const audioHost = pluginHost?.audioHost ?? createWorkletHost();
