import { memo, useDeferredValue } from 'react';
import Svg, { Path as SvgPath } from 'react-native-svg';
import type { DaySchedule } from '../../../domain/schedule';
import { buildDaylightPaths, DAYLIGHT_VIEW_BOX } from '../../../ui/daylightPaths';
import { getDayColor, useTheme } from '../../../ui/theme';

// Four of the bar's paths depend on the sun alone, and need no render during a slider gesture.
const Path = memo(SvgPath);

type DaylightGraphicProps = { schedule: DaySchedule; dayNumber: number };

const DaylightSvg = memo(function DaylightSvg({ schedule, dayNumber }: DaylightGraphicProps) {
  const { scheme, colors } = useTheme();
  const { fill: dayFill } = getDayColor(dayNumber, scheme);
  const { daylight } = schedule;
  if (daylight?.kind !== 'normal') return null;
  const paths = buildDaylightPaths(schedule, { start: daylight.sunrise.minuteOfDay, end: daylight.sunset.minuteOfDay });
  const { width, height } = DAYLIGHT_VIEW_BOX;
  return (
    <Svg width="100%" height={height} viewBox={`0 0 ${width} ${height}`} preserveAspectRatio="none">
      <Path d={paths.sunArea} fill={colors.daylightFill} fillOpacity={0.4} />
      <Path d={paths.underwayAreas} fill={dayFill} fillOpacity={0.16} />
      <Path d={paths.sunArc} fill="none" stroke={colors.daylightStroke} strokeWidth={0.8} />
      <Path d={paths.underwayArcs} fill="none" stroke={dayFill} strokeWidth={2} strokeLinecap="round" />
      <Path d={paths.nightTrack} fill={colors.nightFill} />
      <Path d={paths.dayTrack} fill={colors.daylightFill} />
      <Path d={paths.passageBar} fill={dayFill} fillOpacity={0.3} />
      <Path d={paths.underwayBars} fill={dayFill} />
      <Path d={paths.darkBars} fill={colors.warning} />
    </Svg>
  );
});

/** The sun's arc and the passage under it. It follows an edit in a background render, directly after the times. */
export function DaylightGraphic({ schedule, dayNumber }: DaylightGraphicProps) {
  return <DaylightSvg schedule={useDeferredValue(schedule)} dayNumber={dayNumber} />;
}
