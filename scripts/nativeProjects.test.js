// Reads what `expo prebuild` writes for Xcode and Gradle, in a copy of the project.
import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import { cp, mkdtemp, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, test } from 'node:test';
import configPlugins from 'expo/config-plugins.js';
import { inProject } from './tools/project.js';
import { run, runExpo } from './tools/run.js';

const { Manifest } = configPlugins.AndroidConfig;

const COPIED = ['app.json', 'app.config.js', 'metro.config.cjs', 'package.json'];
const COPIED_FOLDERS = ['assets', 'scripts', 'src'];

const copy = await mkdtemp(path.join(tmpdir(), 'twinlayer-'));
const read = (file) => readFileSync(path.join(copy, file), 'utf8');
const readInfoPlist = () => read('ios/Twinlayer/Info.plist').replaceAll(/>\s+</g, '><');
const readManifest = (variant) =>
  Manifest.readAndroidManifestAsync(
    path.join(copy, 'android/app/src', variant, 'AndroidManifest.xml')
  );

const listPermissions = ({ manifest }, { isRemoved = false } = {}) =>
  (manifest['uses-permission'] ?? [])
    .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
    .map(({ $ }) => $['android:name']);

before(async () => {
  for (const name of [...COPIED, ...COPIED_FOLDERS]) {
    await cp(inProject(name), path.join(copy, name), { recursive: true });
  }
  await symlink(inProject('node_modules'), path.join(copy, 'node_modules'), 'junction');
  await runExpo(['prebuild', '--no-install'], { cwd: copy, quiet: true, env: { CI: '1' } });
});

after(() => rm(copy, { recursive: true }));

test('loading Metro’s configuration in a fresh clone makes generated/', async () => {
  assert.ok(!existsSync(path.join(copy, 'generated')));
  await run(process.execPath, ['metro.config.cjs'], { cwd: copy, quiet: true });
  assert.match(read('generated/worklet.json'), /registerProcessor/);
  assert.match(read('generated/webViewPage.json'), /ReactNativeWebView/);
});

test('iOS adopts the scene life cycle, without which Xcode 27’s builds are stopped', () => {
  assert.match(readInfoPlist(), /<key>UIApplicationSceneManifest<.*>EXExpoAppSceneDelegate</);
  assert.match(read('ios/Twinlayer/AppDelegate.swift'), /ExpoReactNativeFactoryProvider/);
});

test('both apps ask for landscape', async () => {
  const [, orientations] = readInfoPlist().match(
    /InterfaceOrientations<\/key><array>(.*?)<\/array/
  );
  assert.deepEqual(orientations.match(/(?<=UIInterfaceOrientation)\w+/g), [
    'LandscapeLeft',
    'LandscapeRight',
  ]);
  const activity = Manifest.getMainActivity(await readManifest('main'));
  assert.equal(activity.$['android:screenOrientation'], 'landscape');
});

test('iOS asks for no permission, and does not run in the background', () => {
  assert.doesNotMatch(readInfoPlist(), /UsageDescription|UIBackgroundModes|UIFileSharingEnabled/);
  assert.doesNotMatch(read('ios/Twinlayer/Twinlayer.entitlements'), /<key>/);
});

test('Android’s release has no permission, even those that Gradle merges in from libraries', async () => {
  const { packages } = JSON.parse(readFileSync(inProject('package-lock.json'), 'utf8'));
  const libraries = await Promise.all(
    Object.keys(packages)
      .map((folder) => inProject(folder, 'android/src/main/AndroidManifest.xml'))
      .filter(existsSync)
      .map(Manifest.readAndroidManifestAsync)
  );
  const app = await readManifest('main');
  const asked = [app, ...libraries].flatMap((manifest) => listPermissions(manifest));
  const removed = listPermissions(app, { isRemoved: true });
  assert.ok(asked.includes('android.permission.WRITE_EXTERNAL_STORAGE'), 'libraries were read');
  assert.deepEqual(
    asked.filter((name) => !removed.includes(name)),
    []
  );
});

test('Android’s debug builds can reach Metro', async () => {
  assert.ok(listPermissions(await readManifest('debug')).includes('android.permission.INTERNET'));
});

test('Android has 64 MB for presets, and starts with its navigation bar hidden', () => {
  assert.match(read('android/gradle.properties'), /^AsyncStorage_db_size_in_MB=64$/m);
  assert.match(read('android/app/src/main/res/values/styles.xml'), /NavigationBarHidden">true</);
});
