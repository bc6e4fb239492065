import { spawn, type ChildProcess } from 'node:child_process';
import { expect, test } from './support/test';

const PORT = 18091;
const COLD_BUNDLE_TIMEOUT_MS = 400_000;

let devServer: ChildProcess;

test.beforeAll(() => {
  devServer = spawn('npm', ['run', 'dev', '--', '--localhost', '--port', String(PORT)], {
    detached: true,
    stdio: 'ignore',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_UNSTABLE_HEADLESS: '1' },
  });
});

test.afterAll(() => {
  // The negative PID signals the whole process group, Metro included.
  if (devServer.pid) process.kill(-devServer.pid);
});

// dev/public/index.html relies on how Expo's CLI inserts its script, which only the real dev server exercises.
test("`npm run dev` serves the preview to a browser, without the phone's entry point", async ({ page }) => {
  test.setTimeout(COLD_BUNDLE_TIMEOUT_MS);
  await expect(() => page.goto(`http://localhost:${PORT}`, { waitUntil: 'commit' })).toPass();
  await expect(page.getByRole('button', { name: 'I understand' })).toBeVisible({ timeout: COLD_BUNDLE_TIMEOUT_MS });
  await expect(page.locator('script[src^="/index"]')).toHaveCount(0);
});
