import { useEffect, useRef } from 'react';
import { checkLegForLand } from '../../../catalog';
import type { PlannedDay } from '../../../catalog/plannedDay';
import { LAND_WARNING, listDayWarnings } from '../../../ui/dayWarnings';
import { useScreenReader } from '../../../ui/screenReader';
import { usePlan } from '../state/usePlan';

/** Each warning of a day has one key, and so has each leg over land, so that a second such leg is news too. */
function listWarnings(plannedDay: PlannedDay): { key: string; speech: string }[] {
  const crossingLegs = plannedDay.legs.filter((leg) => checkLegForLand(leg).status === 'crossesLand');
  return listDayWarnings(plannedDay).flatMap((warning) => {
    const causeIds = warning === LAND_WARNING ? crossingLegs.map(({ to }) => to.waypoint.id) : [plannedDay.day.id];
    return causeIds.map((id) => ({
      key: `${id} ${warning.text}`,
      speech: `Day ${plannedDay.dayNumber}: ${warning.text}`,
    }));
  });
}

/** Has the screen reader speak each warning that an edit adds, on any day. */
export function WarningAnnouncer() {
  const { days } = usePlan();
  const { announceText } = useScreenReader();
  const knownKeysRef = useRef<Set<string> | null>(null);

  useEffect(() => {
    const warnings = days.flatMap(listWarnings);
    const knownKeys = knownKeysRef.current;
    knownKeysRef.current = new Set(warnings.map(({ key }) => key));
    const newWarnings = knownKeys ? warnings.filter(({ key }) => !knownKeys.has(key)) : [];
    new Set(newWarnings.map(({ speech }) => speech)).forEach((speech) => announceText(speech));
  }, [announceText, days]);

  return null;
}
