import type { Size } from '../../domain/geo';
import type { Typefaces } from '../typefaces';
import type { CardContent } from './cardContent';
import type { CardTheme } from './cardThemes';

export type CardFormat = 'post' | 'story';

/** Everything that a card is drawn from, apart from its caption. */
export type CardDesign = {
  content: CardContent;
  theme: CardTheme;
  format: CardFormat;
  hasIllustration: boolean;
  typefaces: Typefaces;
};

/** In points. */
export const CARD_SIZES: Record<CardFormat, Size> = {
  post: { width: 540, height: 675 },
  story: { width: 540, height: 960 },
};
export const CARD_PIXEL_RATIO = 2;

const PANEL_PADDINGS: Record<CardFormat, number> = { post: 21, story: 27 };

/** The width inside the log panel's padding. */
export function getContentWidth({ format, theme }: CardDesign): number {
  return CARD_SIZES[format].width - 2 * (theme.panel.inset + PANEL_PADDINGS[format]);
}

export function isHeadingCentered({ format, theme }: CardDesign): boolean {
  return format === 'post' && theme.panel.titleStyle === 'capitals';
}
