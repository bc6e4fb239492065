import { ImageFormat, type SkCanvas, type SkImage } from '@shopify/react-native-skia';
import type { Rect } from '../../domain/geo';
import { drawAnnotatedChart } from '../annotatedChart/drawAnnotatedChart';
import { drawGraduatedBorder } from '../ornament/drawGraduatedBorder';
import { expandRect } from '../rects';
import { renderImage, renderPngDataUri } from '../renderImage';
import { drawCaption, fitCaption } from './caption';
import { CARD_PIXEL_RATIO, type CardDesign } from './cardDesign';
import { layoutCard, type CardLayout } from './layoutCard';
import { drawPanel } from './panel/drawPanel';

const BORDER_INSET = 7;
const PREVIEW_JPEG_QUALITY = 95;
/** Italics and emoji extend beyond the caption's line boxes. */
const CAPTION_OVERHANG = 6;

function drawCardWithoutCaption(
  canvas: SkCanvas,
  { design, panel, chart }: CardLayout,
  illustrationBytes: Uint8Array | null,
): void {
  const { chart: theme, ornamentColor, nameColor, hasFrame } = design.theme;
  drawAnnotatedChart(canvas, chart, {
    theme,
    typefaces: design.typefaces,
    pixelRatio: CARD_PIXEL_RATIO,
    ornamentColor,
    nameColor,
    hasRhumbLines: hasFrame,
    illustrationBytes,
  });
  if (hasFrame)
    drawGraduatedBorder(canvas, chart.viewport, { inset: BORDER_INSET, color: ornamentColor, marginColor: theme.sea });
  drawPanel(canvas, panel, design);
}

/** The card without its caption, which the preview and the export share. The caller disposes the image. */
export function renderCardImage(layout: CardLayout, illustrationBytes: Uint8Array | null): SkImage {
  return renderImage(layout.chart.viewport, CARD_PIXEL_RATIO, (canvas) =>
    drawCardWithoutCaption(canvas, layout, illustrationBytes),
  );
}

/** Adds `caption` to `cardImage`, the result of `renderCardImage` for `layout`. */
export function encodeCardPng({ design, panel, chart }: CardLayout, cardImage: SkImage, caption: string): Uint8Array {
  const image = renderImage(chart.viewport, CARD_PIXEL_RATIO, (canvas) => {
    canvas.save();
    canvas.scale(1 / CARD_PIXEL_RATIO, 1 / CARD_PIXEL_RATIO);
    canvas.drawImage(cardImage, 0, 0);
    canvas.restore();
    drawCaption(canvas, caption, panel.captionSlot, design);
  });
  const pngBytes = image.encodeToBytes();
  image.dispose();
  return pngBytes;
}

export function renderCardPng(design: CardDesign, caption: string, illustrationBytes: Uint8Array | null): Uint8Array {
  const layout = layoutCard(design, fitCaption(caption, design));
  const cardImage = renderCardImage(layout, illustrationBytes);
  const pngBytes = encodeCardPng(layout, cardImage, caption);
  cardImage.dispose();
  return pngBytes;
}

/** The lower layer of the live preview, as a data URI. JPEG encodes several times faster than PNG. */
export function encodePreviewUri(cardImage: SkImage): string {
  return `data:image/jpeg;base64,${cardImage.encodeToBase64(ImageFormat.JPEG, PREVIEW_JPEG_QUALITY)}`;
}

/** The upper layer of the live preview, which is all that a keystroke redraws. `rect` is its area on the card. */
export function renderCaptionLayer({ design, panel }: CardLayout, caption: string): { uri: string; rect: Rect } {
  const rect = expandRect(panel.captionSlot.rect, CAPTION_OVERHANG);
  const uri = renderPngDataUri(rect, CARD_PIXEL_RATIO, (canvas) => {
    canvas.translate(-rect.x, -rect.y);
    drawCaption(canvas, caption, panel.captionSlot, design);
  });
  return { uri, rect };
}
