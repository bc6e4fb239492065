import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';
import { listDayWarnings } from '../../../ui/dayWarnings';
import { usePlan } from '../state/usePlan';

/** Has the screen reader speak each warning that an edit adds, on any day. */
export function WarningAnnouncer() {
  const { days } = usePlan();
  const knownKeysRef = useRef<Set<string> | null>(null);

  useEffect(() => {
    const warnings = days.flatMap((plannedDay) =>
      listDayWarnings(plannedDay).map(({ text }) => ({
        key: `${plannedDay.day.id} ${text}`,
        speech: `Day ${plannedDay.dayNumber}: ${text}`,
      })),
    );
    const knownKeys = knownKeysRef.current;
    knownKeysRef.current = new Set(warnings.map(({ key }) => key));
    const newWarnings = knownKeys ? warnings.filter(({ key }) => !knownKeys.has(key)) : [];
    if (newWarnings.length > 0)
      AccessibilityInfo.announceForAccessibility(newWarnings.map(({ speech }) => speech).join('. '));
  }, [days]);

  return null;
}
