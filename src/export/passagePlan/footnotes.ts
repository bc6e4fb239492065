import type { PlannedDay } from '../../catalog/plannedDay';
import type { Block } from './pageLayout';
import { buildParagraphBlocks } from './textBlocks';

const DETOUR_FOOTNOTE =
  '≈ Estimated around land (dashed). The bearing is direct between the two waypoints, not a course to steer. Reefs and depths not checked.';
const UNCHECKED_FOOTNOTE = 'Land is not checked for legs outside or between the 16 cruising grounds.';

/** Returns the footnotes that apply to at least one of `days`. */
export function buildFootnoteBlocks(days: PlannedDay[]): Block[] {
  const footnotes = [];
  if (days.some(({ legs }) => legs.some((leg) => leg.isDetour))) footnotes.push(DETOUR_FOOTNOTE);
  if (days.some((day) => day.hasUncheckedLeg)) footnotes.push(UNCHECKED_FOOTNOTE);
  return buildParagraphBlocks(footnotes.join('\n'), 'footnote');
}
