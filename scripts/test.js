import { buildSite } from './steps/buildSite.js';
import { exportApp } from './steps/exportApp.js';
import { generateAudioScripts } from './steps/generate.js';
import { lint, listNodeTests, QUIET, reportStages, runNodeTests, stage } from './tools/checks.js';
import { inProject } from './tools/project.js';
import { runTool } from './tools/run.js';

const DIST = inProject(process.env.DIST ?? 'dist');

async function lintAndBuild() {
  await lint();
  const isBuilt = await stage('Web and plug-in build', () => buildSite(DIST));
  await stage('iOS and Android export', () => exportApp(['ios', 'android']));
  return isBuilt;
}

// Jest needs these before Metro has made them.
await generateAudioScripts();
// Side by side, so that no core waits for another.
const [isBuilt] = await Promise.all([
  lintAndBuild(),
  stage('Node tests', () => runNodeTests(listNodeTests())),
  stage('Jest as iOS and Android', () => runTool('jest/bin/jest.js', [], QUIET)),
]);

// These play audio in real time, so they get the machine to themselves.
if (isBuilt) await stage('Browser tests', () => runTool('@playwright/test/cli.js', ['test']));

reportStages();
