import type { Page } from '@playwright/test';
import { calculatePointDistance, getRectCenter, type Point } from '../src/domain/geo';
import { buildVoyage } from '../test/support/voyageBuilders';
import { openPreview } from './support/preview';
import { expect, test } from './support/test';

const LONG_PRESS_MS = 700;
/** Longer than the fly-in, a decay and the double-tap timeout. */
const SETTLE_MS = 1500;

async function getPinCenter(page: Page, pinNumber: number): Promise<Point> {
  const box = await page.getByTestId(`pin-${pinNumber}`).boundingBox();
  if (!box) throw new Error(`Pin ${pinNumber} has no bounding box`);
  return getRectCenter(box);
}

const getPins = (page: Page) => page.getByTestId(/^pin-\d+$/);
const measureLeg = async (page: Page) =>
  calculatePointDistance(await getPinCenter(page, 1), await getPinCenter(page, 2));
/** Within 1.6 points. */
const matchPoint = (x: number, y: number) => ({ x: expect.closeTo(x, -0.5), y: expect.closeTo(y, -0.5) });

/** Opens a voyage of one leg that runs due south in open sea. Returns the centre of pin 1 and the leg's length. */
async function openChart(page: Page) {
  await openPreview(page, {
    voyages: [
      buildVoyage([
        [
          { lat: 30.3, lon: -40 },
          { lat: 30, lon: -40 },
        ],
      ]),
    ],
  });
  await expect(async () => {
    const previousCenter = await getPinCenter(page, 1);
    await page.waitForTimeout(SETTLE_MS);
    expect(await getPinCenter(page, 1)).toEqual(previousCenter);
  }).toPass();
  return { ...(await getPinCenter(page, 1)), legLength: await measureLeg(page) };
}

/** Pans 100 points to the right. Explicit timestamps make the velocity independent of the frame rate. */
async function panRight(page: Page, start: Point, durationSeconds: number) {
  const session = await page.context().newCDPSession(page);
  const startSeconds = Date.now() / 1000;
  const sendMouseEvent = (type: 'mousePressed' | 'mouseMoved' | 'mouseReleased', distance: number) =>
    session.send('Input.dispatchMouseEvent', {
      type,
      x: start.x + distance,
      y: start.y,
      button: 'left',
      clickCount: 1,
      timestamp: startSeconds + (durationSeconds * distance) / 100,
    });
  await sendMouseEvent('mousePressed', 0);
  for (let distance = 5; distance <= 100; distance += 5) await sendMouseEvent('mouseMoved', distance);
  await sendMouseEvent('mouseReleased', 100);
}

test('a tap adds a pin under the finger', async ({ page }) => {
  const { x, y } = await openChart(page);
  await page.mouse.click(x - 100, y + 40);
  await expect.poll(() => getPinCenter(page, 3)).toEqual(matchPoint(x - 100, y + 40));
});

test('a tap on a pin opens its sheet', async ({ page }) => {
  const { x, y } = await openChart(page);
  await page.mouse.click(x, y);
  await expect(page.getByLabel('Waypoint name')).toBeVisible();
});

test('a double tap zooms in about the finger and adds no pin', async ({ page }) => {
  const { x, y } = await openChart(page);
  await page.mouse.dblclick(x - 60, y);
  await expect.poll(() => getPinCenter(page, 1)).toEqual(matchPoint(x + 60, y));
  await expect(getPins(page)).toHaveCount(2);
});

test('a slow pan stops with the finger and adds no pin', async ({ page }) => {
  const { x, y } = await openChart(page);
  await panRight(page, { x: x - 150, y: y + 60 }, 4);
  await page.waitForTimeout(SETTLE_MS);
  // The first 10 points of the 100 activate the gesture.
  expect(await getPinCenter(page, 1)).toEqual(matchPoint(x + 90, y));
  await expect(getPins(page)).toHaveCount(2);
});

test('a fast pan continues after release', async ({ page }) => {
  const { x, y } = await openChart(page);
  await panRight(page, { x: x - 150, y: y + 60 }, 0.1);
  await expect.poll(async () => (await getPinCenter(page, 1)).x).toBeGreaterThan(x + 200);
});

test('a long press drags one pin and adds none', async ({ page }) => {
  const { x, y, legLength } = await openChart(page);
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.waitForTimeout(LONG_PRESS_MS);
  await page.mouse.move(x + 90, y + 50, { steps: 6 });
  await page.mouse.up();
  await page.waitForTimeout(SETTLE_MS);
  expect(await getPinCenter(page, 1)).toEqual(matchPoint(x + 90, y + 50));
  expect(await getPinCenter(page, 2)).toEqual(matchPoint(x, y + legLength));
  await expect(getPins(page)).toHaveCount(2);
});

test("a leg's label follows the drag before release", async ({ page }) => {
  const { x, y } = await openChart(page);
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.waitForTimeout(LONG_PRESS_MS);
  await page.mouse.move(x + 90, y, { steps: 6 });
  await expect(page.getByTestId('leg-label')).toHaveText(/nm · (?!180)\d{3}°/);
});

test('a pinch zooms about its focal point', async ({ page }) => {
  const { x, y, legLength } = await openChart(page);
  const session = await page.context().newCDPSession(page);
  const sendTouchEvent = (type: 'touchStart' | 'touchMove', radius: number) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: [
        { x: x - radius, y, id: 0 },
        { x: x + radius, y, id: 1 },
      ],
    });
  await sendTouchEvent('touchStart', 40);
  for (let radius = 44; radius <= 140; radius += 4) await sendTouchEvent('touchMove', radius);
  await expect.poll(() => measureLeg(page)).toBeGreaterThan(2 * legLength);
  expect(calculatePointDistance(await getPinCenter(page, 1), { x, y })).toBeLessThan(5);
});

test('the wheel zooms about the pointer', async ({ page }) => {
  const { x, y, legLength } = await openChart(page);
  await page.mouse.move(x, y);
  await page.mouse.wheel(0, -300);
  await expect.poll(() => getPinCenter(page, 2)).toEqual(matchPoint(x, y + 2 * legLength));
});
