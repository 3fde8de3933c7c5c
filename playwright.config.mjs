import { defineConfig } from '@playwright/test';
import getPort from 'get-port';
import which from 'which';

import { findServerPython, serverDirectory } from './dev/serverEnvironment.mjs';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium() {
  const chromiumPath = CHROMIUM_COMMANDS.map((name) => which.sync(name, { nothrow: true })).find(
    Boolean,
  );
  if (!chromiumPath) throw new Error('Chromium is not on PATH. Install it or set CHROMIUM_PATH.');
  return chromiumPath;
}

// Workers load this file again and inherit these values from the main process.
process.env.E2E_API_PORT ??= String(await getPort({ host: '127.0.0.1' }));
process.env.E2E_WEB_PORT ??= String(await getPort({ host: '127.0.0.1' }));
process.env.E2E_PYTHON ??= findServerPython();
const apiPort = process.env.E2E_API_PORT;
const webPort = process.env.E2E_WEB_PORT;

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    apiUrl: `http://127.0.0.1:${apiPort}`,
    baseURL: `http://localhost:${webPort}`,
    viewport: { width: 390, height: 844 },
    locale: 'es-ES',
    timezoneId: 'Europe/Madrid',
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
      args: [
        '--disable-background-networking',
        '--disable-component-update',
        '--disable-gpu',
        '--disable-quic',
        '--disable-sync',
        '--no-first-run',
      ],
    },
  },
  webServer: [
    {
      name: 'API',
      command: `"${process.env.E2E_PYTHON}" -m dev.main --temporary-database`,
      cwd: serverDirectory,
      env: { HOST: '127.0.0.1', PORT: apiPort, DEV_WEB_ORIGIN: `http://localhost:${webPort}` },
      url: `http://127.0.0.1:${apiPort}/health`,
      timeout: 180_000,
      // Lets the server drop its database.
      gracefulShutdown: { signal: 'SIGINT', timeout: 15_000 },
    },
    {
      name: 'Web',
      command: `npx expo export --platform web && npx sirv dist --single --quiet --host 127.0.0.1 --port ${webPort}`,
      cwd: 'dev',
      env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', HOST: '127.0.0.1', PORT: webPort },
      url: `http://127.0.0.1:${webPort}`,
      timeout: 600_000,
    },
  ],
});
