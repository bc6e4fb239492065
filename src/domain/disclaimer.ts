/** Shown in Settings and on the passage plan. */
export const DISCLAIMER = {
  title: 'For planning, not for navigation',
  text: 'The chart shows no depths, reefs or hazards, and times ignore wind, tide and current. Check every leg on official charts before you sail.',
} as const;

export const COASTLINE_CREDIT = '© OpenStreetMap contributors';
