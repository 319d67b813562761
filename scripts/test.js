import { buildSite } from './steps/buildSite.js';
import { exportApp } from './steps/exportApp.js';
import { generateAudioScripts } from './steps/generate.js';
import { listFiles } from './tools/listFiles.js';
import { inProject } from './tools/project.js';
import { run, runTool } from './tools/run.js';

const QUIET = { quiet: true };
const DIST = inProject(process.env.DIST ?? 'dist');

const nodeTests = ['src', 'scripts'].flatMap(listFiles).filter((file) => file.endsWith('.test.js'));

const failedStages = [];

async function stage(name, work) {
  const startMs = performance.now();
  const error = await work().then(
    () => null,
    (thrown) => thrown
  );
  if (error) {
    failedStages.push(name);
    console.error(error.message);
  }
  const seconds = Math.round((performance.now() - startMs) / 1000);
  console.log(`${error ? 'FAILED' : 'passed'}  ${name} (${seconds} s)`);
  return !error;
}

async function testSources() {
  await stage('Node tests', () =>
    run(process.execPath, ['--test', '--test-reporter=spec', ...nodeTests], QUIET)
  );
  await stage('Jest as iOS and Android', () => runTool('jest/bin/jest.js', [], QUIET));
}

async function lintAndBuild() {
  await stage('Prettier', () => runTool('prettier/bin/prettier.cjs', ['--check', '.'], QUIET));
  await stage('ESLint', () => runTool('eslint/bin/eslint.js', ['--max-warnings=0', '.'], QUIET));
  const isBuilt = await stage('Web and plug-in build', () => buildSite(DIST));
  await stage('iOS and Android export', () => exportApp(['ios', 'android']));
  return isBuilt;
}

// Jest needs these before Metro has made them.
await generateAudioScripts();
// On two cores, these take about as long as each other.
const [isBuilt] = await Promise.all([lintAndBuild(), testSources()]);

// These play audio in real time, so they get the machine to themselves.
if (isBuilt) await stage('Browser tests', () => runTool('@playwright/test/cli.js', ['test']));

console.log(failedStages.length ? `\nFailed: ${failedStages.join(', ')}` : '\nEverything passed.');
process.exitCode = failedStages.length ? 1 : 0;
