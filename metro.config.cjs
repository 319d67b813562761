/* global __dirname */
const { getDefaultConfig } = require('expo/metro-config');

// Every way of bundling the app waits for this file, Xcode's and Gradle's too, so none of them can
// meet a missing or stale generated/.
module.exports = import('./scripts/steps/generate.js')
  .then(({ generateAudioScripts }) => generateAudioScripts())
  .then(() => getDefaultConfig(__dirname));
