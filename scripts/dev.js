import { watch } from 'node:fs';
import debounce from 'lodash/debounce.js';
import { generateAudioScripts } from './steps/generate.js';
import { inProject } from './tools/project.js';
import { runExpo } from './tools/run.js';

// Metro never sees the engine's sources, only the scripts that it generated at its start.
const regenerate = () => generateAudioScripts().catch((error) => console.error(error.message));
const watcher = watch(inProject('src'), { recursive: true }, debounce(regenerate, 200));

console.log('Expo Go must be the one for SDK 57, which is at https://expo.dev/go.');
await runExpo(['start', ...process.argv.slice(2)]).catch(() => (process.exitCode = 1));
watcher.close();
