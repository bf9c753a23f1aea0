import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

import { resolveExpoProjects } from './autolinking';

const hidProject = resolveExpoProjects().find(({ name }) => name === 'hid-device');

test('the HID module autolinks', () => {
  assert.deepEqual(
    hidProject?.modules.map(({ classifier }) => classifier),
    ['com.tvgamepad.hiddevice.HidDeviceModule'],
  );
});

test('the autolinked class has a Kotlin source file', () => {
  assert.ok(hidProject?.modules[0]);
  const sourceFile = `${hidProject.modules[0].classifier.replaceAll('.', '/')}.kt`;

  assert.ok(fs.existsSync(path.join(hidProject.sourceDir, 'src/main/java', sourceFile)));
});
