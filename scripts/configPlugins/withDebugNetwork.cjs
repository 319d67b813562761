// An Expo config plugin. app.json blocks the network permission, and this gives it back to
// Android's debug builds alone, which load their JavaScript from Metro.
const path = require('node:path');
const { AndroidConfig, withDangerousMod } = require('expo/config-plugins');

const DEBUG_VARIANTS = ['debug', 'debugOptimized'];

async function allowNetwork(manifestPath) {
  const manifest = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
  AndroidConfig.Permissions.ensurePermission(manifest, 'android.permission.INTERNET');
  await AndroidConfig.Manifest.writeAndroidManifestAsync(manifestPath, manifest);
}

module.exports = (appConfig) =>
  withDangerousMod(appConfig, [
    'android',
    async (config) => {
      const sources = path.join(config.modRequest.platformProjectRoot, 'app', 'src');
      for (const variant of DEBUG_VARIANTS) {
        await allowNetwork(path.join(sources, variant, 'AndroidManifest.xml'));
      }
      return config;
    },
  ]);
