import { CARD_PIXEL_RATIO, CARD_SIZES, type CardFormat } from '../../render/card/cardDesign';

/** "1080 × 1350 PNG" */
export function formatPixelSize(format: CardFormat): string {
  const { width, height } = CARD_SIZES[format];
  return `${width * CARD_PIXEL_RATIO} × ${height * CARD_PIXEL_RATIO} PNG`;
}
