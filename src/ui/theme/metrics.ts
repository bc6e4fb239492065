export const spacing = { xxs: 2, xs: 4, iconGap: 6, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = {
  chip: 9,
  thumbnail: 12,
  field: 14,
  card: 18,
  listCard: 20,
  popover: 22,
  panel: 26,
  sheet: 30,
  capsule: 999,
} as const;

export const sizes = {
  minTouchTarget: 44,
  roundButton: 36,
  icon: 20,
  smallIcon: 16,
  inlineIcon: 13,
  popoverWidth: 380,
} as const;

export const opacities = { pressed: 0.6, disabled: 0.35 } as const;

/** Values for `boxShadow`. */
export const shadows = {
  card: '0 2px 8px rgba(11, 21, 31, 0.06)',
  control: '0 1px 4px rgba(11, 21, 31, 0.22)',
  toolbar: '0 4px 14px rgba(11, 21, 31, 0.13)',
  panel: '0 10px 34px rgba(11, 21, 31, 0.2)',
  toast: '0 8px 24px rgba(11, 21, 31, 0.3)',
} as const;

/** Outlines a surface through its shadow, which unlike a border takes no room from the content. */
export function addHairline(shadow: string, color: string): string {
  return `0 0 0 0.5px ${color}, ${shadow}`;
}
