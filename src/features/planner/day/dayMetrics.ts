import { PENNANT } from '../../../ui/DayBadge';
import { spacing } from '../../../ui/theme';

export const DAY_CARD_INSET = 10;
export const DAY_CARD_PADDING = 14;
/** The leading column of a day, which holds its pennant, the pins of its rows and the note icon. */
export const DAY_GUTTER_WIDTH = PENNANT.width;
export const DAY_TEXT_INDENT = DAY_CARD_PADDING + DAY_GUTTER_WIDTH + spacing.md;

export const DAY_SELECTION_DURATION_MS = 280;
export const ROW_COLLAPSE_DURATION_MS = 220;
