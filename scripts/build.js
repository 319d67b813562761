import path from 'node:path';
import { parseArgs } from 'node:util';
import { exportApp } from './steps/exportApp.js';
import { generateAudioScripts } from './steps/generate.js';

const { values } = parseArgs({ options: { out: { type: 'string', default: 'dist' } } });
await generateAudioScripts();
await exportApp(path.resolve(values.out));
console.log(`Built ${values.out}`);
