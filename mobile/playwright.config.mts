import { defineConfig } from '@playwright/test';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer } from 'node:net';
import path from 'node:path';

const LOOPBACK_HOST = '127.0.0.1';
const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const STARTUP_TIMEOUT_MS = 180_000;

function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    process.env.PATH?.split(path.delimiter)
      .flatMap(directory => CHROMIUM_NAMES.map(name => path.join(directory, name)))
      .find(existsSync);
  if (!executablePath) {
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  }
  return executablePath;
}

async function findFreeUrl(): Promise<string> {
  const server = createServer().listen(0, LOOPBACK_HOST);
  await once(server, 'listening');
  const address = server.address();
  server.close();
  if (address === null || typeof address === 'string') {
    throw new Error(`Expected a TCP address, got ${address}`);
  }
  return `http://${LOOPBACK_HOST}:${address.port}`;
}

// Each worker evaluates this file again, and inherits the URLs from the main process.
const apiUrl = new URL((process.env.E2E_API_URL ??= await findFreeUrl()));
const previewUrl = new URL((process.env.E2E_PREVIEW_URL ??= await findFreeUrl()));

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  retries: 0,
  workers: 2,
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: previewUrl.origin,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: ['--disable-background-networking', '--disable-component-update', '--disable-quic'],
    },
  },
  projects: [
    { name: 'e2e', testMatch: '*.spec.ts' },
    { name: 'contract', testDir: 'test/apiContract', testMatch: '*.contract.ts' },
    {
      name: 'screenshots',
      testMatch: '*.screenshots.ts',
      timeout: 300_000,
      use: { isMobile: true, deviceScaleFactor: 2, contextOptions: { reducedMotion: 'reduce' } },
    },
  ],
  webServer: [
    {
      name: 'server',
      command: 'poetry -C ../backend run python -m dev.server --temporary-database',
      env: { API_PORT: apiUrl.port },
      url: `${apiUrl.origin}/health`,
      timeout: STARTUP_TIMEOUT_MS,
      // The server drops its database on SIGTERM. The default, SIGKILL, would leave it behind.
      gracefulShutdown: { signal: 'SIGTERM', timeout: 30_000 },
    },
    {
      name: 'preview',
      command: `vite build --logLevel error && vite preview --port ${previewUrl.port} --strictPort`,
      env: { API_PORT: apiUrl.port },
      url: previewUrl.origin,
      timeout: STARTUP_TIMEOUT_MS,
    },
  ],
});
