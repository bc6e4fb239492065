import { findTimeZone } from './timeZone';

const MID_ATLANTIC = { lat: 30, lon: -45 };

it("uses a region's own zone for open water inside it", () => {
  expect(findTimeZone([{ lat: 42.8, lon: 15.2 }])).toBe('Europe/Zagreb');
});

it('uses the first civil zone of a route that starts on the high seas', () => {
  expect(findTimeZone([MID_ATLANTIC, { lat: 50.15, lon: -5.06 }])).toBe('Europe/London');
});

it('uses the nautical zone of a route that stays on the high seas', () => {
  expect(findTimeZone([MID_ATLANTIC])).toBe('Etc/GMT+3');
});
