import { cp, mkdir, mkdtemp, rm } from 'node:fs/promises';
import { inProject } from '../tools/project.js';
import { runExpo } from '../tools/run.js';

/** Runs `expo export` and copies the result to `folder`, which Expo would refuse outside the project. */
export async function exportApp(folder, platforms = ['web']) {
  await mkdir(inProject('.expo'), { recursive: true });
  const staging = await mkdtemp(inProject('.expo', 'export-'));
  const args = ['export', '--output-dir', staging];
  args.push(...platforms.flatMap((platform) => ['--platform', platform]));
  // Expo ships no Hermes compiler for Linux on Arm.
  if (process.platform === 'linux' && process.arch !== 'x64') args.push('--no-bytecode');
  try {
    await runExpo(args, { quiet: true });
    await cp(staging, folder, { recursive: true });
  } finally {
    await rm(staging, { recursive: true, force: true });
  }
}
