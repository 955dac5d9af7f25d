// Generates the native projects in a temporary copy of the app and checks what a build depends on.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

const ROOT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));
const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets', 'modules', 'plugins'];
const ARCHIVE_TYPE = 'com.microsoft.outlook15.archive';

const projectDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'mailtrunk-prebuild-'));

function runTool(name, toolArguments) {
  return execFileSync(path.join(ROOT_DIRECTORY, 'node_modules/.bin', name), toolArguments, {
    cwd: projectDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
  });
}

/** Returns the file without the white space between its XML tags. */
function readProjectFile(relativePath) {
  return fs.readFileSync(path.join(projectDirectory, relativePath), 'utf8').replace(/>\s+</g, '><');
}

function assertIncludes(relativePath, expectedTexts) {
  const content = readProjectFile(relativePath);
  for (const expectedText of expectedTexts) {
    assert.ok(content.includes(expectedText), `${relativePath} lacks ${expectedText}`);
  }
}

function checkAutolinking() {
  const { modules } = JSON.parse(
    runTool('expo-modules-autolinking', ['resolve', '--platform', 'apple', '--json']),
  );
  for (const name of fs.readdirSync(path.join(projectDirectory, 'modules'))) {
    const linkedModule = modules.find(({ packageName }) => packageName === name);
    assert.equal(linkedModule?.pods.length, 1, `Autolinking finds no pod for modules/${name}`);
    assert.equal(linkedModule.modules.length, 1, `Autolinking finds no class for modules/${name}`);
  }
}

function checkIosProject() {
  assertIncludes('ios/Mailtrunk/Info.plist', [
    `<key>LSItemContentTypes</key><array><string>${ARCHIVE_TYPE}</string>`,
    `<key>UTTypeIdentifier</key><string>${ARCHIVE_TYPE}</string>`,
    '<key>public.filename-extension</key><array><string>olm</string>',
    '<key>LSSupportsOpeningDocumentsInPlace</key><true/>',
    '<key>UIFileSharingEnabled</key><true/>',
    '<key>UIApplicationSceneManifest</key>',
  ]);
  assert.doesNotMatch(readProjectFile('ios/Mailtrunk/Info.plist'), /UsageDescription/);
  assertIncludes('ios/Mailtrunk/PrivacyInfo.xcprivacy', ['NSPrivacyAccessedAPICategoryDiskSpace']);
  assertIncludes('ios/Mailtrunk.xcodeproj/project.pbxproj', ['TARGETED_DEVICE_FAMILY = "1,2"']);
}

function checkAndroidProject() {
  const manifestPath = 'android/app/src/main/AndroidManifest.xml';
  const requestedPermissions = readProjectFile(manifestPath)
    .match(/<uses-permission [^>]*>/g)
    .filter((element) => !element.includes('tools:node="remove"'))
    .map((element) => element.match(/android:name="([^"]*)"/)[1]);
  assert.deepEqual(requestedPermissions, ['android.permission.VIBRATE']);
  assertIncludes(manifestPath, ['android:allowBackup="false"']);
  assertIncludes('android/app/src/debug/AndroidManifest.xml', ['android.permission.INTERNET']);
}

try {
  for (const name of PREBUILD_INPUTS) {
    fs.cpSync(path.join(ROOT_DIRECTORY, name), path.join(projectDirectory, name), {
      recursive: true,
    });
  }
  fs.symlinkSync(
    path.join(ROOT_DIRECTORY, 'node_modules'),
    path.join(projectDirectory, 'node_modules'),
  );
  runTool('expo', ['prebuild', '--no-install']);
  checkAutolinking();
  checkIosProject();
  checkAndroidProject();
  console.log('The generated iOS and Android projects are as expected.');
} finally {
  fs.rmSync(projectDirectory, { recursive: true, force: true });
}
