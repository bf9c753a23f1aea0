import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { runExpoCommand } from './runExpoCommand';

export const MAX_BUNDLE_BYTES = 5_000_000;

export type AndroidBundle = {
  /** Size of the Hermes bytecode. */
  sizeBytes: number;
  /** Every bundled source file, as a path from the project directory such as `/src/App.tsx`. */
  sourcePaths: string[];
};

type ExportMetadata = { fileMetadata: { android: { bundle: string } } };

function readJsonFile<Content>(filePath: string): Content {
  return JSON.parse(fs.readFileSync(filePath, 'utf8'));
}

/**
 * Exports the release bundle for Android, without the Android SDK. As in a Gradle release build, the debug
 * information goes into a source map and is not part of the bytecode.
 */
export function exportAndroidBundle(): AndroidBundle {
  const outputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'tv-gamepad-bundle-'));
  try {
    runExpoCommand('cli', [
      'export',
      '--platform',
      'android',
      '--source-maps',
      '--output-dir',
      outputDirectory,
    ]);
    const metadata = readJsonFile<ExportMetadata>(path.join(outputDirectory, 'metadata.json'));
    const bundlePath = path.join(outputDirectory, metadata.fileMetadata.android.bundle);
    return {
      sizeBytes: fs.statSync(bundlePath).size,
      sourcePaths: readJsonFile<{ sources: string[] }>(`${bundlePath}.map`).sources,
    };
  } finally {
    fs.rmSync(outputDirectory, { recursive: true });
  }
}
