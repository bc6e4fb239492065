import { buildContent, CARD_VOYAGES } from '../../../test/support/shareCards';
import { buildVoyage } from '../../../test/support/voyageBuilders';

// 0.2° of latitude is 12.008 nm, or 13.82 statute miles.
const twelveMileVoyage = buildVoyage(
  [
    [
      { lat: 10, lon: -40 },
      { lat: 10.2, lon: -40 },
    ],
  ],
  { speedKnots: 6 },
);

describe('buildCardContent', () => {
  it('gives the distance and the time on the water', () => {
    expect(buildContent(twelveMileVoyage)).toMatchObject({ distance: '12.0 nm', duration: '2 h 0 m' });
  });

  it('follows the unit setting', () => {
    expect(buildContent(twelveMileVoyage, 1, 'statute')).toMatchObject({
      distance: '13.8 mi',
      logEntries: [{ detail: 'Start' }, { detail: '13.8 mi' }],
    });
  });

  it('numbers overnight stops by day, with one anchor for the base of a round trip', () => {
    const symbols = buildContent(CARD_VOYAGES.week).pins.flatMap((pin) => pin.symbol ?? []);
    expect(symbols).toEqual(['anchor', 1, 2, 3, 4, 5, 6]);
  });

  it('numbers the stops of a day from 1', () => {
    expect(buildContent(CARD_VOYAGES.week, 3).pins.map((pin) => pin.symbol)).toEqual([1, 2, 3, 4]);
  });

  it('heads a day with its destination and date', () => {
    expect(buildContent(CARD_VOYAGES.week, 3)).toMatchObject({
      title: 'To North Sound',
      subtitle: 'Day 3 · Monday 18 January 2027',
    });
  });

  it("heads a day with the voyage's name when its destination has none", () => {
    expect(buildContent(twelveMileVoyage, 1).title).toBe(twelveMileVoyage.name);
  });

  it('heads a lay day with its anchorage', () => {
    expect(buildContent(CARD_VOYAGES.layDay, 2).title).toBe('Lay day at Hvar');
  });

  it('lists eight log entries in full', () => {
    expect(buildContent(CARD_VOYAGES.week).logEntries.map((entry) => entry.symbol)).toEqual([
      'anchor',
      1,
      2,
      3,
      4,
      5,
      6,
      7,
    ]);
  });

  it('truncates a longer log to six entries, a count and the last', () => {
    const entries = buildContent(CARD_VOYAGES.hundredWaypoints).logEntries;
    expect(entries.map((entry) => entry.symbol ?? entry.name)).toEqual(['anchor', 1, 2, 3, 4, 5, '+8 more', 14]);
  });
});
