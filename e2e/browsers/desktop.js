import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect } from '@playwright/test';
import { SAMPLE_RATE } from '../../src/engine/testing/measure.js';

/**
 * A throw-away home folder and a sound card that plays to nowhere. A browser started with `env`
 * sees nothing of the user's own. `start` runs a program there until `close`.
 */
export async function openDesktop() {
  const home = await mkdtemp(path.join(tmpdir(), 'twinlayer-'));
  const soundSocket = path.join(home, 'sound');
  const env = {
    PATH: process.env.PATH,
    LANG: 'C.UTF-8',
    HOME: home,
    TMPDIR: home,
    XDG_RUNTIME_DIR: home,
    PULSE_SERVER: `unix:${soundSocket}`,
    // Xvfb has no graphics card, and WebKit paints far more slowly on an emulated one.
    WEBKIT_SKIA_ENABLE_CPU_RENDERING: '1',
  };
  const children = [];
  let output = '';

  function start(command, args) {
    // Each leads a process group, so that what it starts ends with it.
    const child = spawn(command, args, { env, detached: true, stdio: ['ignore', 'pipe', 'pipe'] });
    for (const stream of [child.stdout, child.stderr])
      stream.on('data', (text) => (output += text));
    children.push(child);
  }

  async function close() {
    for (const child of children.reverse()) {
      if (child.exitCode !== null || child.signalCode) continue;
      process.kill(-child.pid);
      await once(child, 'exit');
    }
    await rm(home, { recursive: true, force: true, maxRetries: 5 });
  }

  start('pulseaudio', [
    '-n',
    '--exit-idle-time=-1',
    `--load=module-null-sink rate=${SAMPLE_RATE}`,
    `--load=module-native-protocol-unix socket=${soundSocket}`,
  ]);
  await expect.poll(() => existsSync(soundSocket) || output, 'PulseAudio starts').toBe(true);

  return { env, home, start, close, readOutput: () => output };
}
