import Moon from 'lucide-react-native/icons/moon';
import Sunrise from 'lucide-react-native/icons/sunrise';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { DaySchedule } from '../../../domain/schedule';
import type { IconGlyph } from '../../../ui/Icon';

export type DayWarning = { icon: IconGlyph; text: string };

const LAND_WARNING = { icon: TriangleAlert, text: 'Leg crosses land' };
const SUNRISE_WARNING = { icon: Sunrise, text: 'Before sunrise' };
const SUNSET_WARNING = { icon: Moon, text: 'After sunset' };
const POLAR_NIGHT_WARNING = { icon: Moon, text: 'No daylight' };

export function listDayWarnings(schedule: DaySchedule, crossesLand: boolean): DayWarning[] {
  return [
    crossesLand && LAND_WARNING,
    schedule.minutesBeforeSunrise > 0 && SUNRISE_WARNING,
    schedule.minutesAfterSunset > 0 && SUNSET_WARNING,
    schedule.daylight?.kind === 'polarNight' && schedule.underwayMinutes > 0 && POLAR_NIGHT_WARNING,
  ].filter((warning) => warning !== false);
}
