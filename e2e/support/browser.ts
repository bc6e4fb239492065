import type { LaunchOptions } from '@playwright/test';
import { execFileSync } from 'node:child_process';

const EXPORT_PORT = 18090;
/** Set PREVIEW_URL to use a running preview in place of the export. */
export const PREVIEW_URL = process.env.PREVIEW_URL ?? `http://localhost:${EXPORT_PORT}`;

export const VIEWPORTS = {
  ipadLandscape: { width: 1194, height: 834 },
  ipadPortrait: { width: 834, height: 1194 },
  ipadMultitasking: { width: 320, height: 834 },
  iphone: { width: 393, height: 852 },
  iphoneLandscape: { width: 852, height: 393 },
};

export const launchOptions: LaunchOptions = {
  executablePath: process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim(),
  args: ['--disable-background-networking', '--disable-component-update', '--disable-quic'],
};

export const exportServer = {
  command: 'node dev/serveExport.mjs',
  cwd: process.cwd(),
  port: EXPORT_PORT,
  env: { PORT: String(EXPORT_PORT) },
};
