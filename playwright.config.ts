import { existsSync } from 'node:fs';
import path from 'node:path';

import { defineConfig } from '@playwright/test';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];
const PREVIEW_HOST = '127.0.0.1';
const PREVIEW_PORT = Number(process.env.PREVIEW_PORT ?? 8090);

function findChromium(): string {
  const searchPath: string = process.env.PATH ?? '';
  const executablePath = searchPath
    .split(path.delimiter)
    .flatMap((directory) => CHROMIUM_COMMANDS.map((command) => path.join(directory, command)))
    .find((candidatePath) => existsSync(candidatePath));
  if (executablePath) return executablePath;
  throw new Error(`none of ${CHROMIUM_COMMANDS.join(', ')} is on PATH, and CHROMIUM_PATH is not set`);
}

export default defineConfig({
  testDir: 'test/browser',
  outputDir: path.join(__dirname, 'test-results'),
  fullyParallel: true,
  retries: 0,
  reporter: 'list',
  // Skia renders in software here, possibly on two slow cores.
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    baseURL: `http://${PREVIEW_HOST}:${PREVIEW_PORT}`,
    viewport: { width: 360, height: 800 },
    hasTouch: true,
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
      args: [
        '--disable-background-networking',
        '--disable-component-update',
        '--disable-sync',
        '--disable-quic',
        // Hinting distorts letter spacing, which Android does not.
        '--font-render-hinting=none',
      ],
    },
  },
  webServer: {
    command: `npx sirv dev/dist --host ${PREVIEW_HOST} --port ${PREVIEW_PORT} --quiet`,
    cwd: __dirname,
    url: `http://${PREVIEW_HOST}:${PREVIEW_PORT}`,
  },
});
