import { Brygada1918_500Medium } from '@expo-google-fonts/brygada-1918/500Medium';
import { Brygada1918_500Medium_Italic } from '@expo-google-fonts/brygada-1918/500Medium_Italic';
import { Brygada1918_600SemiBold } from '@expo-google-fonts/brygada-1918/600SemiBold';
import { Brygada1918_600SemiBold_Italic } from '@expo-google-fonts/brygada-1918/600SemiBold_Italic';
import { Brygada1918_700Bold } from '@expo-google-fonts/brygada-1918/700Bold';
import type { TextStyle } from 'react-native';

/** The serif's font assets, keyed by the family name that each is registered under. */
export const SERIF_FONT_ASSETS = {
  SerifMedium: Brygada1918_500Medium,
  SerifMediumItalic: Brygada1918_500Medium_Italic,
  SerifSemiBold: Brygada1918_600SemiBold,
  SerifSemiBoldItalic: Brygada1918_600SemiBold_Italic,
  SerifBold: Brygada1918_700Bold,
};

export type SerifFamily = keyof typeof SERIF_FONT_ASSETS;

/** A variant without `fontFamily` uses the system font. */
export const typography = {
  largeTitle: { fontFamily: 'SerifSemiBold', fontSize: 38, lineHeight: 44 },
  compactLargeTitle: { fontFamily: 'SerifSemiBold', fontSize: 34, lineHeight: 40 },
  display: { fontFamily: 'SerifSemiBold', fontSize: 30, lineHeight: 35 },
  displayItalic: { fontFamily: 'SerifMediumItalic', fontSize: 30, lineHeight: 35 },
  title1: { fontFamily: 'SerifSemiBold', fontSize: 25, lineHeight: 30 },
  title2: { fontFamily: 'SerifSemiBold', fontSize: 21, lineHeight: 26 },
  title3: { fontFamily: 'SerifSemiBold', fontSize: 18, lineHeight: 22 },
  subtitle: { fontFamily: 'SerifMediumItalic', fontSize: 18, lineHeight: 22 },
  metric: { fontFamily: 'SerifSemiBold', fontSize: 25, lineHeight: 28 },
  metricUnit: { fontFamily: 'SerifMediumItalic', fontSize: 15.5 },
  note: { fontFamily: 'SerifMediumItalic', fontSize: 15, lineHeight: 20 },
  scaleLabel: { fontFamily: 'SerifSemiBold', fontSize: 11, lineHeight: 14 },
  bodyLarge: { fontSize: 17, lineHeight: 22 },
  bodyLargeStrong: { fontSize: 17, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 15, lineHeight: 20 },
  bodyMedium: { fontSize: 15, lineHeight: 20, fontWeight: '500' },
  bodyStrong: { fontSize: 15, lineHeight: 20, fontWeight: '600' },
  footnote: { fontSize: 13, lineHeight: 18 },
  footnoteMedium: { fontSize: 13, lineHeight: 18, fontWeight: '500' },
  footnoteStrong: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  caption: { fontSize: 11, lineHeight: 14 },
  chartCredit: { fontSize: 10, lineHeight: 14 },
  sectionHeader: { fontSize: 11, lineHeight: 14, fontWeight: '600', letterSpacing: 0.8, textTransform: 'uppercase' },
} as const satisfies Record<string, TextStyle & { fontFamily?: SerifFamily }>;

export type TextVariant = keyof typeof typography;
