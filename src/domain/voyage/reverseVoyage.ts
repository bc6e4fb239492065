import type { Detour, Voyage } from './types';
import { listWaypoints } from './voyageQueries';

function reverseDetour({ from, to, points }: Detour): Detour {
  return { from: to, to: from, points: [...points].reverse() };
}

/**
 * Sails the same stretches in the opposite order, lay days included. Notes stay with their stretch, times ashore with
 * their stop, and departure times with the day number.
 */
export function reverseVoyage(voyage: Voyage): Voyage {
  const waypoints = listWaypoints(voyage);
  // A detour belongs to the waypoint that its leg arrives at, so each one moves to the leg's other end.
  const unassignedWaypoints = waypoints
    .map((waypoint, index) => {
      const departingDetour = waypoints[index + 1]?.detour;
      return { ...waypoint, detour: departingDetour ? reverseDetour(departingDetour) : null };
    })
    .reverse();

  const days = [...voyage.days].reverse().map((day, dayIndex) => {
    const legCount = day.waypoints.filter((waypoint) => waypoint !== waypoints[0]).length;
    // The first day also holds the start of the voyage.
    const waypointCount = dayIndex === 0 ? legCount + 1 : legCount;
    const { departureMinuteOfDay } = voyage.days[dayIndex] ?? day;
    return { ...day, departureMinuteOfDay, waypoints: unassignedWaypoints.splice(0, waypointCount) };
  });
  return { ...voyage, days };
}
