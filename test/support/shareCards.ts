import type { UnitSystem } from '../../src/domain/format';
import { buildRoute, type Voyage } from '../../src/domain/voyage';
import { buildCardContent, type CardContent } from '../../src/render/card/cardContent';
import { buildLoopVoyage, buildVirginIslandsWeek, buildVoyage } from './voyageBuilders';

/** 120 code points. */
export const LONGEST_CAPTION =
  'Καλό ταξίδι! ⛵ Seven days of trade winds, turtles and rum 🐢🍹 with the best crew afloat. Ευχαριστούμε, until next winter!';

/** Without `dayNumber`, returns the content of the whole voyage. */
export function buildContent(voyage: Voyage, dayNumber?: number, unit: UnitSystem = 'nautical'): CardContent {
  const route = buildRoute(voyage.days);
  return buildCardContent({ voyage, route, dayRoute: route.days.find((day) => day.dayNumber === dayNumber), unit });
}

const buildStop = (name: string, lat: number, lon: number) => ({ name, lat, lon });
const falmouth = buildStop('Falmouth', 50.153, -5.04);

/** Voyages that each strain one rule of the card's layout. */
export const CARD_VOYAGES = {
  week: buildVirginIslandsWeek(),
  oneWaypoint: buildVoyage([[buildStop('Road Town', 18.4205, -64.6125)]]),
  hundredWaypoints: buildLoopVoyage({
    waypointCount: 100,
    dayCount: 14,
    center: { lat: 37.1, lon: 25.1 },
    radiusDeg: 0.6,
  }),
  layDay: buildVoyage([
    [buildStop('Split', 43.5, 16.43), buildStop('Hvar', 43.168, 16.435)],
    [],
    [buildStop('Vis', 43.066, 16.19)],
  ]),
  longName: buildVirginIslandsWeek({ name: 'The Wetherby-Montgomery Family’s Grand Midwinter Island Tour' }),
  antimeridian: buildVoyage(
    [
      [buildStop('Savusavu', -16.83, 179.27), buildStop('Viani Bay', -16.78, 179.9)],
      [buildStop('Matei', -16.66, -179.87)],
      [buildStop('Vanua Balavu', -17.15, -179.03)],
    ],
    { name: 'Fiji and the Lau Group' },
  ),
  cornwall: buildVoyage(
    [
      [falmouth, { lat: 50.12, lon: -5.0 }, { lat: 50.2, lon: -4.77 }, buildStop('Fowey', 50.322, -4.645)],
      [buildStop('Mevagissey', 50.268, -4.775)],
      [{ lat: 50.19, lon: -4.76 }, buildStop('Helford', 50.097, -5.09)],
      [{ lat: 50.04, lon: -5.02 }, buildStop('Coverack', 50.022, -5.085)],
      [{ lat: 49.93, lon: -5.2 }, buildStop('Penzance', 50.11, -5.52)],
      [buildStop('Mullion Cove', 50.015, -5.275)],
      [{ lat: 49.94, lon: -5.24 }, { lat: 50.01, lon: -4.99 }, falmouth],
    ],
    { name: 'A Week in Cornwall', startDate: '2027-06-28' },
  ),
  fjord: buildVoyage(
    [
      [buildStop('Balestrand', 61.2, 6.55), { lat: 61.11, lon: 6.55 }, buildStop('Vik', 61.095, 6.58)],
      [{ lat: 61.16, lon: 6.64 }, buildStop('Leikanger', 61.175, 6.8)],
    ],
    { name: 'Sognefjord' },
  ),
};
