import { defineConfig } from '@playwright/test';
import { exportServer, launchOptions, PREVIEW_URL, VIEWPORTS } from './e2e/support/browser';

const devServerSpec = 'devServer.spec.ts';

export default defineConfig({
  testDir: 'e2e',
  // The root tsconfig.json maps a package to a declaration file, which Playwright would load in its place.
  tsconfig: require.resolve('expo/tsconfig.base'),
  workers: 2,
  timeout: 240_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  webServer: process.env.PREVIEW_URL ? undefined : exportServer,
  use: { baseURL: PREVIEW_URL, actionTimeout: 30_000, launchOptions },
  projects: [
    { name: 'tablet', testIgnore: devServerSpec, use: { viewport: VIEWPORTS.ipadLandscape } },
    { name: 'phone', testIgnore: devServerSpec, use: { viewport: VIEWPORTS.iphone } },
    { name: 'dev-server', testMatch: devServerSpec },
  ],
});
