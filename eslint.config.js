import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

// Imports run one way: a folder may use only those after it.
const IMPORT_ORDER = ['screens', 'components', 'store', 'services', 'engine', 'preset'];

const importZones = IMPORT_ORDER.slice(1).map((folder, index) => ({
  target: `./src/${folder}`,
  from: IMPORT_ORDER.slice(0, index + 1).map((above) => `./src/${above}`),
}));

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
    files: ['**/*.jest.js', '**/testing/**'],
    languageOptions: { globals: globals.jest },
  },
]);
