import { blendColors } from './paint';

export type ChartTheme = {
  sea: string;
  /** Makes the sea a gradient from `sea` at the top of the viewport. Such a theme cannot be drawn in tiles. */
  seaBottom?: string;
  waterLine: string;
  waterLineOpacity: number;
  land: string;
  landShade: string;
  landShadow: string;
  stippleOpacity: number;
  coast: string;
  landLabel: string;
  waterLabel: string;
  /** For an island's name that lies on water, where `landLabel` has too little contrast against the sea. */
  offshoreLabel?: string;
  /** The opacity of `sea` over a pack's raster tiles, which come in light colours only. */
  rasterScrimOpacity?: number;
};

type ChartThemeId = 'light' | 'dark' | 'admiralty' | 'nightWatch' | 'lagoon' | 'sundowner';

export const CHART_THEMES: Record<ChartThemeId, ChartTheme> = {
  light: {
    sea: '#D5E6E7',
    waterLine: '#3D7387',
    waterLineOpacity: 0.72,
    land: '#FAF3DF',
    landShade: '#C9A863',
    landShadow: '#22384A',
    stippleOpacity: 0.45,
    coast: '#22384A',
    landLabel: '#3B4650',
    waterLabel: '#2F6076',
  },
  dark: {
    sea: '#0A1927',
    waterLine: '#5C93B5',
    waterLineOpacity: 0.66,
    land: '#283640',
    landShade: '#6F7466',
    landShadow: '#000000',
    stippleOpacity: 0.25,
    coast: '#B8B294',
    landLabel: '#CFC9B2',
    waterLabel: '#86AFC8',
    rasterScrimOpacity: 0.62,
  },
  admiralty: {
    sea: '#F3EAD3',
    waterLine: '#3A3326',
    waterLineOpacity: 0.7,
    land: '#E6D2A2',
    landShade: '#8D6B2F',
    landShadow: '#2A251C',
    stippleOpacity: 0.45,
    coast: '#2A251C',
    landLabel: '#2A251C',
    waterLabel: '#4B4332',
  },
  nightWatch: {
    sea: '#0B1C33',
    seaBottom: '#06101F',
    waterLine: '#C9A85C',
    waterLineOpacity: 0.55,
    land: '#1C3454',
    landShade: '#8F7A45',
    landShadow: '#000000',
    stippleOpacity: 0.25,
    coast: '#D9BC74',
    landLabel: '#E2CF9C',
    waterLabel: '#A9B9D2',
  },
  lagoon: {
    sea: '#A8EFE0',
    seaBottom: '#1DB7BE',
    waterLine: '#FFFFFF',
    waterLineOpacity: 1,
    land: '#FBE7B2',
    landShade: '#D9A441',
    landShadow: '#04505E',
    stippleOpacity: 0.45,
    coast: '#04505E',
    landLabel: '#06414D',
    waterLabel: '#033640',
  },
  sundowner: {
    sea: '#FFD9A0',
    seaBottom: '#EE7C73',
    waterLine: '#8A2A4A',
    waterLineOpacity: 0.65,
    land: '#4A1B43',
    landShade: '#B5466A',
    landShadow: '#351030',
    stippleOpacity: 0.45,
    coast: '#351030',
    landLabel: '#FFE3C2',
    waterLabel: '#5A1B3F',
    offshoreLabel: '#5A1B3F',
  },
};

/** `heightFraction` is 0 at the top of the viewport and 1 at its bottom. */
export function getSeaColor({ sea, seaBottom = sea }: ChartTheme, heightFraction: number): string {
  return blendColors(sea, seaBottom, heightFraction);
}
