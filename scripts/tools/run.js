import { spawn } from 'node:child_process';
import { inProject, PROJECT_ROOT } from './project.js';

/** Runs a program in the project's folder. With `quiet`, its output shows only if it fails. */
export function run(command, args, { quiet = false, cwd = PROJECT_ROOT, env, shell } = {}) {
  return new Promise((resolve, reject) => {
    const child = spawn(command, args, {
      cwd,
      env: { ...process.env, ...env },
      stdio: quiet ? ['ignore', 'pipe', 'pipe'] : 'inherit',
      shell,
    });
    const output = [];
    child.stdout?.on('data', (chunk) => output.push(chunk));
    child.stderr?.on('data', (chunk) => output.push(chunk));
    child.on('error', reject);
    child.on('close', (code) => {
      const text = Buffer.concat(output).toString();
      if (code === 0) resolve(text);
      else reject(new Error(`${text}\n${[command, ...args].join(' ')} failed (exit code ${code})`));
    });
  });
}

/** Runs the command-line script of an installed package, such as `jest/bin/jest.js`. */
export function runTool(script, args, options) {
  return run(process.execPath, [inProject('node_modules', script), ...args], options);
}

export function runExpo(args, options) {
  const env = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...options?.env };
  return runTool('expo/bin/cli', args, { ...options, env });
}
