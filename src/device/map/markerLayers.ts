/** Values of `zIndex`. A mounted marker keeps its value, because a change makes every marker flicker. */
export const MARKER_LAYERS = { label: 1, pin: 2, selectedPin: 3 } as const;
