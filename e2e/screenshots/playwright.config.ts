import { defineConfig } from '@playwright/test';
import baseConfig from '../../playwright.config';
import { VIEWPORTS } from '../support/browser';

const deviceScaleFactor = Number(process.env.SCREENSHOT_SCALE ?? 1);

export default defineConfig({
  ...baseConfig,
  fullyParallel: true,
  workers: '75%',
  testDir: '.',
  testMatch: '*.screenshots.ts',
  projects: Object.entries(VIEWPORTS).flatMap(([deviceName, viewport]) =>
    (['light', 'dark'] as const).map((colorScheme) => ({
      name: `${deviceName}-${colorScheme}`,
      use: { viewport, colorScheme, deviceScaleFactor, isMobile: true, contextOptions: { reducedMotion: 'reduce' } },
    })),
  ),
});
