import geodesy from '../../../test/fixtures/geodesy.json';
import {
  createFileName,
  describeLeg,
  formatBearing,
  formatClockTime,
  formatDateRange,
  formatDistance,
  formatDuration,
  formatLeg,
  formatPosition,
  formatSpeed,
  parsePosition,
  resemblesPosition,
} from '.';

describe('measures', () => {
  it.each(geodesy.cases)('formats a distance in both units: $name', ({ distanceNm, nauticalText, statuteText }) => {
    expect([formatDistance(distanceNm, 'nautical'), formatDistance(distanceNm, 'statute')]).toEqual([
      nauticalText,
      statuteText,
    ]);
  });

  it.each(geodesy.cases.filter(({ bearingDeg }) => bearingDeg !== null))(
    'formats a bearing: $name',
    ({ bearingDeg, bearingText }) => {
      expect(formatBearing(bearingDeg)).toBe(bearingText);
    },
  );

  it('converts the ends of the speed range to mph', () => {
    expect([formatSpeed(2, 'statute'), formatSpeed(15, 'statute')]).toEqual(['2.3 mph', '17.3 mph']);
  });

  it('marks a detour as an estimate', () => {
    expect(formatLeg({ distanceNm: 12.5, bearingDeg: 276, isDetour: true }, 'nautical')).toBe('≈ 12.5 nm · 276°');
  });

  it('omits the bearing of a zero-length leg', () => {
    expect(formatLeg({ distanceNm: 0, bearingDeg: null, isDetour: false }, 'nautical')).toBe('0.0 nm');
  });

  it('describes a leg in words', () => {
    expect(describeLeg({ distanceNm: 4.7, bearingDeg: 57, isDetour: false }, 'nautical')).toBe(
      '4.7 nautical miles, bearing 57 degrees',
    );
  });
});

describe('times and dates', () => {
  it.each([
    [192, '3 h 12 m'],
    [59.6, '1 h 0 m'],
    [1530, '25 h 30 m'],
  ])('formats %d minutes as %s', (minutes, expectedText) => {
    expect(formatDuration(minutes)).toBe(expectedText);
  });

  it.each([
    [570, '09:30'],
    [1439.6, '00:00 +1 day'],
    [2955, '01:15 +2 days'],
  ])('formats minute %d of the day as %s', (minuteOfDay, expectedText) => {
    expect(formatClockTime(minuteOfDay)).toBe(expectedText);
  });

  it.each([
    ['2027-01-16', 1, '16 Jan'],
    ['2027-01-16', 7, '16–22 Jan'],
    ['2027-01-28', 7, '28 Jan – 3 Feb'],
  ])('formats %s and %d days as %s', (startDate, dayCount, expectedText) => {
    expect(formatDateRange(startDate, dayCount)).toBe(expectedText);
  });
});

describe('positions', () => {
  it('formats degrees and decimal minutes', () => {
    expect(formatPosition({ lat: 18.43, lon: -64.66 })).toBe('18° 25.800′ N 064° 39.600′ W');
  });

  it('carries minutes that round to 60 into the degrees', () => {
    expect(formatPosition({ lat: -16.9999999, lon: 9.9999999 })).toBe('17° 00.000′ S 010° 00.000′ E');
  });

  it.each([
    '18.43, -64.66',
    '18.43,-64.66',
    '18.43 −64.66',
    '18,43 -64,66',
    '18.43N 64.66W',
    '18° 25.800′ N 064° 39.600′ W',
    "N18°25.8' W64°39.6'",
    '18 25.8 n 64 39.6 w',
    '18 25,8 N 64 39,6 W',
    '18 25.8, -64 39.6',
    '18°25’48”N 64°39’36”W',
    '64.66 W 18.43 N',
  ])('parses %s', (text) => {
    expect(parsePosition(text)).toEqual({
      status: 'parsed',
      coordinate: { lat: expect.closeTo(18.43, 9), lon: expect.closeTo(-64.66, 9) },
    });
  });

  it('keeps the sign of an angle with zero degrees', () => {
    expect(parsePosition('-0 30, -0 15').coordinate).toEqual({ lat: -0.5, lon: -0.25 });
  });

  it.each([
    ['18.43', 'unreadable'],
    ['18 25.8 64.66', 'unreadable'],
    ['18.43 N 64.66 N', 'unreadable'],
    ['-18.43 N 64.66 W', 'unreadable'],
    ['18.25.8 N 64.39.6 W', 'unreadable'],
    ['43 30,16 26', 'unreadable'],
    ['18 61.0 N 64 39.6 W', 'minutesOutOfRange'],
    ['91, 10', 'latitudeOutOfRange'],
    ['18, -181', 'longitudeOutOfRange'],
  ])('rejects %s as %s', (text, status) => {
    expect(parsePosition(text)).toEqual({ status });
  });

  it('takes a name of hemisphere letters for a name', () => {
    expect(resemblesPosition('Sens')).toBe(false);
  });
});

describe('createFileName', () => {
  it.each([
    ['Komiža week', 'Komiža week.gpx'],
    ['../a/b', 'a b.gpx'],
    ['???', 'Voyage.gpx'],
  ])('names the file for %s %s', (title, expectedFileName) => {
    expect(createFileName(title, 'gpx')).toBe(expectedFileName);
  });
});
