import iosPreset from 'jest-expo/jest-preset.js';

const SCRIPTS = '\\.[jt]sx?$';

// The platform presets expect a Babel config file. The plain one finds Expo's own preset.
const [, babelOptions] = iosPreset.transform[SCRIPTS];
const transformer = '<rootDir>/scripts/tools/sharedBabelJest.cjs';

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['**/*.jest.js'],
  modulePathIgnorePatterns: ['<rootDir>/(dist|build|ios|android)/'],
  resolver: 'react-native-worklets/jest/resolver',
  transform: {
    [SCRIPTS]: [transformer, { ...babelOptions, caller: { ...babelOptions.caller, platform } }],
  },
  // The iOS MIDI library and the text decoder ship ES modules.
  transformIgnorePatterns: iosPreset.transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', '(?!(@motiz88|@exodus|')
  ),
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/jest.setup.js'],
});

export default { projects: ['ios', 'android'].map(project), testTimeout: 60_000 };
