import { ImageFormat, type SkCanvas } from '@shopify/react-native-skia';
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

export function renderCardPng(design: CardDesign, caption: string, illustrationBytes: Uint8Array | null): Uint8Array {
  const layout = layoutCard(design, fitCaption(caption, design));
  const image = renderImage(layout.chart.viewport, CARD_PIXEL_RATIO, (canvas) => {
    drawCardWithoutCaption(canvas, layout, illustrationBytes);
    drawCaption(canvas, caption, layout.panel.captionSlot, design);
  });
  const pngBytes = image.encodeToBytes();
  image.dispose();
  return pngBytes;
}

/** The lower layer of the live preview, as a data URI. JPEG encodes several times faster than PNG. */
export function renderCardLayer(layout: CardLayout, illustrationBytes: Uint8Array | null): string {
  const image = renderImage(layout.chart.viewport, CARD_PIXEL_RATIO, (canvas) =>
    drawCardWithoutCaption(canvas, layout, illustrationBytes),
  );
  const base64 = image.encodeToBase64(ImageFormat.JPEG, PREVIEW_JPEG_QUALITY);
  image.dispose();
  return `data:image/jpeg;base64,${base64}`;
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
