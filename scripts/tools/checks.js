import { listFiles } from './listFiles.js';
import { run, runTool } from './run.js';

export const QUIET = { quiet: true };

const failedStages = [];

/** Runs and reports one stage, and resolves to whether it passed. */
export async function stage(name, work) {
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

export function reportStages() {
  console.log(
    failedStages.length ? `\nFailed: ${failedStages.join(', ')}` : '\nEverything passed.'
  );
  process.exitCode = failedStages.length ? 1 : 0;
}

export async function lint({ prettierOptions = [], eslintOptions = [] } = {}) {
  await stage('Prettier', () =>
    runTool('prettier/bin/prettier.cjs', ['--check', ...prettierOptions, '.'], QUIET)
  );
  await stage('ESLint', () =>
    runTool('eslint/bin/eslint.js', ['--max-warnings=0', ...eslintOptions, '.'], QUIET)
  );
}

export const listNodeTests = () =>
  ['src', 'scripts'].flatMap(listFiles).filter((file) => file.endsWith('.test.js'));

export const runNodeTests = (files) =>
  run(process.execPath, ['--test', '--test-reporter=spec', ...files], QUIET);
