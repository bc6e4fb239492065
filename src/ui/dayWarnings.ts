import Moon from 'lucide-react-native/icons/moon';
import Sunrise from 'lucide-react-native/icons/sunrise';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { PlannedDay } from '../catalog/plannedDay';
import type { IconGlyph } from './Icon';

export type DayWarning = { icon: IconGlyph; text: string; appliesTo: (day: PlannedDay) => boolean };

export const LAND_WARNING: DayWarning = {
  icon: TriangleAlert,
  text: 'Leg crosses land',
  appliesTo: ({ crossesLand }) => crossesLand,
};

export const DAY_WARNINGS: readonly DayWarning[] = [
  LAND_WARNING,
  { icon: Sunrise, text: 'Before sunrise', appliesTo: ({ schedule }) => schedule.minutesBeforeSunrise > 0 },
  { icon: Moon, text: 'After sunset', appliesTo: ({ schedule }) => schedule.minutesAfterSunset > 0 },
  {
    icon: Moon,
    text: 'No daylight',
    appliesTo: ({ schedule }) => schedule.daylight?.kind === 'polarNight' && schedule.underwayMinutes > 0,
  },
];

export function listDayWarnings(day: PlannedDay): DayWarning[] {
  return DAY_WARNINGS.filter((warning) => warning.appliesTo(day));
}
