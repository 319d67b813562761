// Runs the journey in Firefox and WebKit. Arguments go to Playwright's runner: `--project webkit`.
import { buildSite, isSiteCurrent } from './steps/buildSite.js';
import { generateAudioScripts } from './steps/generate.js';
import { reportStages, stage } from './tools/checks.js';
import { inProject } from './tools/project.js';
import { runTool } from './tools/run.js';

const DIST = inProject(process.env.DIST ?? 'dist');

// The phone's page is among these.
await generateAudioScripts();
if (!isSiteCurrent(DIST)) await buildSite(DIST);

const args = ['test', '--config', 'e2e/browsers', ...process.argv.slice(2)];
await stage('Firefox and WebKit', () => runTool('@playwright/test/cli.js', args));
reportStages();
