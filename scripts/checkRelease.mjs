// Checks the output of `npm run export:native` and the Info.plist that Expo would generate.
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';

const MAX_BUNDLE_BYTES = 12_000_000;
const DEVELOPMENT_SOURCE = /^\/?(dev|test|e2e|bench|scripts)\/|node_modules\/(canvaskit-wasm|react-native-web|msw)\//;

const readJson = (path) => JSON.parse(readFileSync(path, 'utf8'));

function reportCheck(description, violations) {
  console.log(`${violations.length === 0 ? 'ok    ' : 'FAILED'} ${description}`);
  violations.forEach((violation) => console.log(`       ${violation}`));
  if (violations.length > 0) process.exitCode = 1;
}

const bundlePath = `dist/${readJson('dist/metadata.json').fileMetadata.ios.bundle}`;
const bundleBytes = statSync(bundlePath).size;
const { sources } = readJson(`${bundlePath}.map`);
const introspectedConfig = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
  encoding: 'utf8',
});
const plistKeys = Object.keys(JSON.parse(introspectedConfig)._internal.modResults.ios.infoPlist);

// Shows that `sources` holds paths from the project root, which DEVELOPMENT_SOURCE assumes.
reportCheck(
  'The iOS bundle holds the device services',
  sources.some((source) => /^\/?src\/device\//.test(source)) ? [] : ['No source is under src/device/'],
);
reportCheck(
  'The iOS bundle holds no development code',
  sources.filter((source) => DEVELOPMENT_SOURCE.test(source)),
);
reportCheck(
  `The iOS bundle (${bundleBytes} bytes) is at most ${MAX_BUNDLE_BYTES} bytes`,
  bundleBytes > MAX_BUNDLE_BYTES ? [bundlePath] : [],
);
reportCheck(
  'Info.plist has no location key',
  plistKeys.filter((key) => key.startsWith('NSLocation')),
);
