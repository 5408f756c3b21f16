import { defineConfig } from '@playwright/test';
import which from 'which';

const SERVER_PORT = 18081;
const APP_URL = process.env.ARCBOOK_APP_URL;

// An app that is already running, such as `npm run dev`, uses the dev emulators.
process.env.ARCBOOK_EMULATORS ??= APP_URL ? 'dev' : 'test';

const webServer = {
  command: `node test/support/exportDevEntry.js && sirv build/web --single --quiet --host 127.0.0.1 --port ${SERVER_PORT}`,
  url: `http://127.0.0.1:${SERVER_PORT}`,
  timeout: 600_000,
};

// Chromium otherwise renders its address bar pop-ups for each context, which doubles a page load's
// CPU time. The flag replaces Playwright's own, so the entries that these tests rely on follow.
const DISABLED_FEATURES = [
  'PreloadTopChromeWebUI',
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxPopup',

  'AimEnabled',
  'AvoidCorsURLLoaderRestartOnRedirect',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
];

export default defineConfig({
  testDir: 'test/e2e',
  testMatch: '*.spec.js',
  reporter: 'list',
  // The Firestore emulator can fail a commit, and drop its triggers, when another page disconnects.
  workers: 1,
  retries: process.env.CI ? 1 : 0,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 30_000 },
  webServer: APP_URL ? undefined : webServer,
  use: {
    baseURL: APP_URL ?? webServer.url,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
      args: [
        '--disable-background-networking',
        `--disable-features=${DISABLED_FEATURES.join()}`,
        '--disable-gpu',
        '--disable-quic',
        '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
      ],
    },
  },
});
