// Generates the iOS and Android projects in a scratch copy and checks their backup and permission settings.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { ROOT, run } from './run.mjs';

const INPUTS = ['app.config.ts', 'package.json', 'assets', 'config', 'modules'];
const UNWANTED_PERMISSIONS = [
  'RECORD_AUDIO',
  'SYSTEM_ALERT_WINDOW',
  'ACCESS_FINE_LOCATION',
  'ACCESS_COARSE_LOCATION',
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
];

const project = mkdtempSync(join(tmpdir(), 'vegan-native-'));
process.on('exit', () => rmSync(project, { recursive: true }));
const read = (path) => readFileSync(join(project, path), 'utf8');

function generateProjects() {
  for (const input of INPUTS) cpSync(join(ROOT, input), join(project, input), { recursive: true });
  symlinkSync(join(ROOT, 'node_modules'), join(project, 'node_modules'), 'junction');
  run('npx', ['expo', 'prebuild', '--no-install'], {
    cwd: project,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

function checkAndroid() {
  const manifest = read('android/app/src/main/AndroidManifest.xml');
  assert.match(manifest, /android:allowBackup="false"/);

  // From Android 12, only these rules keep files out of a transfer to a new phone.
  const rulesName = manifest.match(/android:dataExtractionRules="@xml\/(\w+)"/)?.[1];
  assert.ok(rulesName, 'The manifest names no data extraction rules');
  const rules = read(`node_modules/expo-secure-store/android/src/main/res/xml/${rulesName}.xml`);
  for (const section of ['cloud-backup', 'device-transfer']) {
    const body = rules.match(new RegExp(`<${section}>(.*)</${section}>`, 's'))?.[1] ?? '';
    const included = [...body.matchAll(/<include domain="(\w+)"/g)].map(([, domain]) => domain);
    assert.deepEqual(included, ['sharedpref'], `${section} must include preferences only`);
  }

  // Leaving a permission out is not enough: Gradle would merge it in from a library's manifest.
  for (const permission of UNWANTED_PERMISSIONS) {
    const entries = manifest.match(new RegExp(`<uses-permission[^>]*\\.${permission}"[^>]*>`, 'g')) ?? [];
    const isBlocked = entries.length > 0 && entries.every((entry) => entry.includes('tools:node="remove"'));
    assert.ok(isBlocked, `${permission} is not blocked`);
  }
}

function checkIos() {
  const info = read('ios/VeganScanner/Info.plist');
  assert.match(info, /NSCameraUsageDescription/);
  assert.match(info, /NSPhotoLibraryAddUsageDescription/);
  assert.doesNotMatch(info, /NSMicrophone|NSLocation|UIFileSharingEnabled/);

  const mlKit = read(
    'node_modules/@infinitered/react-native-mlkit-text-recognition/ios/RNMLKitTextRecord.swift',
  );
  assert.doesNotMatch(mlKit, /: Text\)/, "ML Kit's wrapper lacks its patch, and would not compile");

  const autolinking = join(ROOT, 'node_modules/expo/bin/autolinking');
  const { modules } = JSON.parse(
    execFileSync(process.execPath, [autolinking, 'resolve', '--platform', 'apple', '--json'], {
      cwd: project,
    }),
  );
  const subscribers = modules.flatMap(({ appDelegateSubscribers }) => appDelegateSubscribers);
  assert.ok(subscribers.includes('NoBackupSubscriber'), 'The iCloud exclusion is not linked');
}

generateProjects();
checkAndroid();
checkIos();
console.log(
  'Backups exclude scans, and no microphone, location, storage or overlay permission is asked for.',
);
