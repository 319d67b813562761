import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { inProject } from '../tools/project.js';
import { runExpo } from '../tools/run.js';

/** Runs `expo export` into a scratch folder, which lasts until `takeExport` has finished with it. */
export async function exportApp(platforms, takeExport) {
  // Expo refuses to write outside the project.
  await mkdir(inProject('.expo'), { recursive: true });
  const folder = await mkdtemp(inProject('.expo', 'export-'));
  const args = ['export', '--output-dir', folder];
  args.push(...platforms.flatMap((platform) => ['--platform', platform]));
  // Expo ships no Hermes compiler for Linux on Arm.
  if (process.platform === 'linux' && process.arch !== 'x64') args.push('--no-bytecode');
  const env = platforms.includes('web') ? { TWINLAYER_WEB_EXPORT: '1' } : {};
  try {
    await runExpo(args, { quiet: true, env });
    await takeExport?.(folder);
  } finally {
    await rm(folder, { recursive: true, force: true });
  }
}
