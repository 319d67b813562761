import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

// Imports run one way: a folder may use only those after it.
const IMPORT_ORDER = ['screens', 'components', 'store', 'services', 'session', 'engine', 'preset'];

const importZones = IMPORT_ORDER.slice(1).map((folder, index) => ({
  target: `./src/${folder}`,
  from: IMPORT_ORDER.slice(0, index + 1).map((above) => `./src/${above}`),
}));

// The session knows the engine only by the `send` that it is handed.
importZones.push({ target: './src/session', from: './src/engine' });
// MIDI plays the performer, which knows nothing of it.
importZones.push({ target: './src/engine/playing', from: './src/engine/midi' });

export default defineConfig([
  globalIgnores(['dist', 'build', '**/generated', '.expo', 'ios', 'android', 'test-results']),
  expoConfig,
  {
    languageOptions: { ecmaVersion: 'latest' },
    rules: {
      'import/no-restricted-paths': ['error', { zones: importZones }],
      'no-eval': 'error',
      'no-new-func': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
    },
  },
  {
    files: ['src/engine/**', 'src/preset/**'],
    ignores: ['**/*.test.js', '**/testing/**'],
    rules: {
      // An AudioWorklet has none of these.
      'no-restricted-globals': [
        'error',
        'performance',
        'structuredClone',
        'setTimeout',
        'TextDecoder',
        'window',
        'process',
      ],
    },
  },
  {
    files: ['scripts/**', 'bench/**', 'e2e/**', '*.config.js', '**/*.test.js', '**/testing/**'],
    languageOptions: { globals: globals.node },
  },
  {
    // These are tested against the real engine, through the interface that hosts them.
    files: ['src/{session,engine/playing}/**/*.test.js', 'src/engine/playing/testing/**'],
    rules: { 'import/no-restricted-paths': 'off' },
  },
  {
    files: ['**/*.jest.js', '**/testing/**'],
    languageOptions: { globals: globals.jest },
  },
]);
