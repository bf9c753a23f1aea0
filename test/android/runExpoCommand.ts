import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

const MAX_OUTPUT_BYTES = 64 * 1024 * 1024;

/** Runs a program of the `expo` package offline and returns its standard output. Throws when it fails. */
export function runExpoCommand(
  program: 'cli' | 'autolinking',
  commandArguments: string[],
  workingDirectory: string = PROJECT_DIRECTORY,
): string {
  return execFileSync(process.execPath, [require.resolve(`expo/bin/${program}`), ...commandArguments], {
    cwd: workingDirectory,
    encoding: 'utf8',
    env: { ...process.env, CI: '1', EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' },
    maxBuffer: MAX_OUTPUT_BYTES,
    stdio: 'pipe',
  });
}
