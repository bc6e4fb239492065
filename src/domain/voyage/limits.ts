export const MAX_WAYPOINT_COUNT = 100;
export const MAX_DAY_COUNT = 60;

// Lengths count Unicode code points.
export const MAX_VOYAGE_NAME_LENGTH = 60;
export const MAX_WAYPOINT_NAME_LENGTH = 40;
export const MAX_NOTE_LENGTH = 1000;
export const MAX_CAPTION_LENGTH = 120;

export const MIN_SPEED_KNOTS = 2;
export const MAX_SPEED_KNOTS = 15;
export const SPEED_STEP_KNOTS = 0.5;
