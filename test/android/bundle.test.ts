import assert from 'node:assert/strict';
import { before, test } from 'node:test';

import { exportAndroidBundle, MAX_BUNDLE_BYTES, type AndroidBundle } from './exportAndroidBundle';

let bundle: AndroidBundle;

before(() => {
  bundle = exportAndroidBundle();
});

function findSourcePaths(pattern: RegExp): string[] {
  return bundle.sourcePaths.filter((sourcePath) => pattern.test(sourcePath));
}

test('the bundle contains the real services', () => {
  assert.deepEqual(findSourcePaths(/^\/src\/platform\/createServices/), ['/src/platform/createServices.ts']);
});

test('the bundle contains nothing from dev, test or bench', () => {
  assert.deepEqual(findSourcePaths(/^\/(dev|test|bench)\//), []);
});

test('the bundle contains no library of the browser preview', () => {
  assert.deepEqual(findSourcePaths(/\/node_modules\/(react-native-web|react-dom|canvaskit-wasm)\//), []);
});

test('the Hermes bytecode is at most 5 MB', (context) => {
  context.diagnostic(`sizeBytes: ${bundle.sizeBytes}`);

  assert.ok(
    bundle.sizeBytes <= MAX_BUNDLE_BYTES,
    `sizeBytes ${bundle.sizeBytes} exceeds ${MAX_BUNDLE_BYTES}`,
  );
});
