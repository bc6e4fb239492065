import { buildSeaPosition, launchPlanner } from './planner';
import { buildVoyage } from './voyageBuilders';

export const BASE = { ...buildSeaPosition(0), name: 'Base' };
const STOP_A = { ...buildSeaPosition(10), id: 'A', name: 'A' };
const STOP_B = { ...buildSeaPosition(10, -39.8), name: 'B' };

/** Launches the planner on a voyage named "Loop", whose days are [Base, A] [B] [Base]. */
export function launchLoop(options?: Parameters<typeof launchPlanner>[0]) {
  return launchPlanner({ voyages: [buildVoyage([[BASE, STOP_A], [STOP_B], [BASE]], { name: 'Loop' })], ...options });
}
