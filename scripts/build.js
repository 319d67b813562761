import path from 'node:path';
import { parseArgs } from 'node:util';
import { buildSite } from './steps/buildSite.js';

const { values } = parseArgs({ options: { out: { type: 'string', default: 'dist' } } });
await buildSite(path.resolve(values.out));
console.log(`Built the web app in ${values.out}, and the plug-in in ${values.out}/plugin.`);
