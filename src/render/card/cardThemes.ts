import { CHART_THEMES, type ChartTheme } from '../chartThemes';

export type CardTheme = {
  id: string;
  name: string;
  chart: ChartTheme;
  defaultIllustrationId: string;
  routeColor: string;
  /** Also the colour of the pins' symbols. */
  casingColor: string;
  ornamentColor: string;
  nameColor: string;
  /** A graduated border and rhumb lines. */
  hasFrame: boolean;
  panel: {
    inset: number;
    radius: number;
    fill: string;
    opacity: number;
    rule: 'double' | 'accent' | 'none';
    /** `capitals` also centres the heading of a post. */
    titleStyle: 'roman' | 'italic' | 'capitals';
    textColor: string;
    accentColor: string;
  };
};

export const CARD_THEMES = [
  {
    id: 'admiralty',
    name: 'Admiralty',
    chart: CHART_THEMES.admiralty,
    defaultIllustrationId: 'ship',
    routeColor: '#B3261E',
    casingColor: '#FAF5E6',
    ornamentColor: '#2A251C',
    nameColor: '#2A251C',
    hasFrame: true,
    panel: {
      inset: 26,
      radius: 0,
      fill: '#FAF5E6',
      opacity: 0.84,
      rule: 'double',
      titleStyle: 'capitals',
      textColor: '#2A251C',
      accentColor: '#B3261E',
    },
  },
  {
    id: 'nightWatch',
    name: 'Night Watch',
    chart: CHART_THEMES.nightWatch,
    defaultIllustrationId: 'octopus',
    routeColor: '#FFF3D0',
    casingColor: '#06101F',
    ornamentColor: '#D9BC74',
    nameColor: '#F7EFD9',
    hasFrame: true,
    panel: {
      inset: 22,
      radius: 4,
      fill: '#09162A',
      opacity: 0.84,
      rule: 'accent',
      titleStyle: 'roman',
      textColor: '#F7EFD9',
      accentColor: '#D9BC74',
    },
  },
  {
    id: 'lagoon',
    name: 'Lagoon',
    chart: CHART_THEMES.lagoon,
    defaultIllustrationId: 'island',
    routeColor: '#D9341F',
    casingColor: '#FFFFFF',
    ornamentColor: '#033F4B',
    nameColor: '#033640',
    hasFrame: false,
    panel: {
      inset: 22,
      radius: 24,
      fill: '#FFFFFF',
      opacity: 0.82,
      rule: 'none',
      titleStyle: 'roman',
      textColor: '#033640',
      accentColor: '#B52A18',
    },
  },
  {
    id: 'sundowner',
    name: 'Sundowner',
    chart: CHART_THEMES.sundowner,
    defaultIllustrationId: 'cocktail',
    routeColor: '#FFFBF2',
    casingColor: '#4A1B43',
    ornamentColor: '#5A1B3F',
    nameColor: '#381036',
    hasFrame: false,
    panel: {
      inset: 22,
      radius: 14,
      fill: '#381036',
      opacity: 0.84,
      rule: 'none',
      titleStyle: 'italic',
      textColor: '#FFF1DF',
      accentColor: '#FFC58A',
    },
  },
] as const satisfies readonly CardTheme[];
