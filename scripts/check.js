// The inner loop: lint and the Node tests, skipping what has not changed since it last passed.
import { existsSync } from 'node:fs';
import { mkdir, writeFile } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import { Semaphore } from 'async-mutex';
import { build } from 'esbuild';
import { generateAudioScripts } from './steps/generate.js';
import { lint, listNodeTests, reportStages, runNodeTests, stage } from './tools/checks.js';
import { hashFiles } from './tools/hashFiles.js';
import { listFiles } from './tools/listFiles.js';
import { inProject, PROJECT_ROOT } from './tools/project.js';

const inCache = (name) => inProject('node_modules/.cache/check', name);

// A test may read any of these without importing it.
const DATA_FILES = [
  ...['app.json', 'app.config.js', 'metro.config.cjs', 'package-lock.json'].map((name) =>
    inProject(name)
  ),
  ...['src', 'scripts', 'assets'].flatMap(listFiles).filter((file) => !file.endsWith('.js')),
];

/** The file that marks a test as passed, named after all that the test imports or may read. */
async function findPassMark(test, dataHash) {
  const { metafile } = await build({
    absWorkingDir: PROJECT_ROOT,
    entryPoints: [test],
    bundle: true,
    packages: 'external',
    platform: 'node',
    format: 'esm',
    metafile: true,
    write: false,
    logLevel: 'silent',
  });
  const imported = Object.keys(metafile.inputs).map((file) => inProject(file));
  return inCache(`${dataHash}-${hashFiles(imported)}`);
}

async function runChangedNodeTests() {
  const dataHash = hashFiles(DATA_FILES);
  const cores = new Semaphore(availableParallelism());
  async function runIfChanged(test) {
    const passMark = await findPassMark(test, dataHash);
    if (existsSync(passMark)) return;
    await cores.runExclusive(() => runNodeTests([test]));
    await writeFile(passMark, '');
  }
  const results = await Promise.allSettled(listNodeTests().map(runIfChanged));
  const failures = results.flatMap(({ reason }) => reason?.message ?? []);
  if (failures.length > 0) throw new Error(failures.join('\n'));
}

await mkdir(inCache('.'), { recursive: true });
// ESLint follows the imports of these.
await generateAudioScripts();
await Promise.all([
  lint({
    prettierOptions: ['--cache'],
    eslintOptions: ['--cache', '--cache-location', inCache('eslint')],
  }),
  stage('Node tests', runChangedNodeTests),
]);
reportStages();
