import { DateTime } from 'luxon';
import { getOrCreate, sumBy } from '../../../domain/collections';
import { formatCount, UNITS, type UnitSystem } from '../../../domain/format';
import { buildRoute, type Day, type Voyage, type VoyageRoute } from '../../../domain/voyage';

const routesByDays = new WeakMap<Day[], VoyageRoute>();

/** Returns the same object until the voyage's days change, also after its card has scrolled out of the list. */
export function getCachedRoute({ days }: Voyage): VoyageRoute {
  return getOrCreate(routesByDays, days, () => buildRoute(days));
}

/** "6 plans, 460 nautical miles" */
export function formatListSummary(voyages: Voyage[], unit: UnitSystem): string {
  const { perNm, distanceName } = UNITS[unit];
  const distanceNm = sumBy(voyages, (voyage) => getCachedRoute(voyage).distanceNm);
  return `${formatCount(voyages.length, 'plan')}, ${Math.round(distanceNm * perNm).toLocaleString('en-US')} ${distanceName}`;
}

/** "Edited today", "Edited yesterday", "Edited 2 Jan" or "Edited 14 Dec 2026", in the device's time zone. */
export function formatLastEdit(updatedAt: string): string {
  const editTime = DateTime.fromISO(updatedAt, { locale: 'en-US' });
  const now = DateTime.now();
  if (editTime.hasSame(now, 'day')) return 'Edited today';
  if (editTime.hasSame(now.minus({ days: 1 }), 'day')) return 'Edited yesterday';
  return `Edited ${editTime.toFormat(editTime.hasSame(now, 'year') ? 'd LLL' : 'd LLL yyyy')}`;
}
