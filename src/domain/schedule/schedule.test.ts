import sunTimes from '../../../test/fixtures/sunTimes.json';
import { buildVoyage } from '../../../test/support/voyageBuilders';
import { formatClockTime, formatDuration } from '../format';
import { calculateDestination } from '../geo';
import { buildRoute, setAllDepartures } from '../voyage';
import { buildDayCalendar, buildDaySchedule, calculateDurationMinutes, calculateSunTimes } from '.';

const SPLIT = { lat: 43.5, lon: 16.43 };
const TROMSO = { lat: 69.65, lon: 18.96 };
const TOLERANCE_MS = 2 * 60_000;

/** Schedules one day at 6 knots. */
function scheduleDay(waypoints, { startDate = null, departureHour = 9.5, timeZone = 'Europe/Zagreb' } = {}) {
  const [dayRoute] = buildRoute(setAllDepartures(buildVoyage([waypoints]), departureHour * 60).days).days;
  return buildDaySchedule(
    dayRoute,
    buildDayCalendar(dayRoute, startDate, () => timeZone),
    6,
  );
}

const buildSouthwardLeg = (start, distanceNm) => [start, calculateDestination(start, 180, distanceNm)];

describe('calculateSunTimes', () => {
  it.each(sunTimes.cases)('is within 2 minutes at $name on $date', ({ lat, lon, date, timeZone, sunrise, sunset }) => {
    const times = calculateSunTimes({ lat, lon }, date, timeZone);
    expect(Math.abs(times.sunrise - Date.parse(sunrise))).toBeLessThan(TOLERANCE_MS);
    expect(Math.abs(times.sunset - Date.parse(sunset))).toBeLessThan(TOLERANCE_MS);
  });

  it('has no times during polar day', () => {
    expect(calculateSunTimes(TROMSO, '2027-06-21', 'Europe/Oslo')).toEqual({ sunrise: null, sunset: null });
  });
});

describe('arrival times', () => {
  it('rounds 5.96 nm at 6 knots up to a whole hour', () => {
    expect(formatDuration(calculateDurationMinutes(5.96, 6))).toBe('1 h 0 m');
  });

  it('delays later arrivals by the time ashore, which is not time underway', () => {
    const [, lunchStop] = buildSouthwardLeg(SPLIT, 6);
    const schedule = scheduleDay([SPLIT, { ...lunchStop, stopDurationMinutes: 120 }, SPLIT]);
    expect(schedule).toMatchObject({
      arrivalMinuteOfDay: expect.closeTo(13.5 * 60),
      underwayMinutes: expect.closeTo(120),
    });
  });

  it('follows the clock change during an overnight passage', () => {
    const schedule = scheduleDay(buildSouthwardLeg(SPLIT, 36), { startDate: '2027-03-27', departureHour: 22 });
    expect(formatClockTime(schedule.arrivalMinuteOfDay)).toBe('05:00 +1 day');
  });

  it('moves a departure in the skipped hour forward', () => {
    const schedule = scheduleDay(buildSouthwardLeg(SPLIT, 6), { startDate: '2027-03-28', departureHour: 2.5 });
    expect(formatClockTime(schedule.departureMinuteOfDay)).toBe('03:30');
  });
});

describe('daylight', () => {
  it.each([
    ['2027-03-27', '18:15'],
    ['2027-03-28', '19:16'],
  ])("reads Split's sunset on %s as %s", (startDate, expectedTime) => {
    expect(formatClockTime(scheduleDay([SPLIT], { startDate }).daylight.sunset.minuteOfDay)).toBe(expectedTime);
  });

  it('takes the sunset at the end of the day', () => {
    // The sun sets 4 minutes later per degree of longitude to the west.
    const schedule = scheduleDay([SPLIT, { ...SPLIT, lon: SPLIT.lon - 1 }], { startDate: '2027-03-27' });
    expect(formatClockTime(schedule.daylight.sunset.minuteOfDay)).toBe('18:19');
  });

  it('counts the minutes of an arrival after sunset', () => {
    const schedule = scheduleDay([...buildSouthwardLeg(SPLIT, 3), SPLIT], {
      startDate: '2027-03-27',
      departureHour: 18,
    });
    expect(schedule.minutesAfterSunset).toBe(45);
  });

  it('counts the minutes of a departure before sunrise', () => {
    // Sunrise is at 06:44.
    const schedule = scheduleDay(buildSouthwardLeg(SPLIT, 6), { startDate: '2027-03-28', departureHour: 6 });
    expect(schedule.minutesBeforeSunrise).toBe(44);
  });

  it('gives no warning on a day without legs', () => {
    expect(scheduleDay([SPLIT], { startDate: '2027-03-27', departureHour: 22 }).minutesAfterSunset).toBe(0);
  });

  it.each([
    ['2027-06-21', 'polarDay'],
    ['2027-12-21', 'polarNight'],
  ])('reports %s in Tromsø as %s', (startDate, kind) => {
    expect(scheduleDay(buildSouthwardLeg(TROMSO, 6), { startDate, timeZone: 'Europe/Oslo' }).daylight).toEqual({
      kind,
    });
  });

  it('is absent without a start date', () => {
    expect(scheduleDay(buildSouthwardLeg(SPLIT, 6)).daylight).toBeNull();
  });
});
