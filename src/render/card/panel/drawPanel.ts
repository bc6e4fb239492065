import { BlurStyle, ClipOp, Skia, TileMode, type SkCanvas } from '@shopify/react-native-skia';
import memoizeOne from 'memoize-one';
import type { Rect } from '../../../domain/geo';
import { drawAnchor } from '../../ornament/drawAnchor';
import { drawRoundedRect, withPaint } from '../../paint';
import { expandRect } from '../../rects';
import { drawText } from '../../text';
import type { CardDesign } from '../cardDesign';
import type { CardTheme } from '../cardThemes';
import type { PanelLayout } from './layoutPanel';

const BACKDROP_BLUR_SIGMA = 2;
const SHADOW = { color: '#000000', opacity: 0.16, offsetY: 3, blurSigma: 6 };
const ANCHOR_SIZE = 10;

function blurBackdrop(canvas: SkCanvas, rect: Rect, radius: number): void {
  const blur = Skia.ImageFilter.MakeBlur(BACKDROP_BLUR_SIGMA, BACKDROP_BLUR_SIGMA, TileMode.Clamp);
  canvas.save();
  canvas.clipRRect({ rect, rx: radius, ry: radius }, ClipOp.Intersect, false);
  // The clip bounds the layer. The native binding keeps a dangling pointer to bounds given as a plain object.
  canvas.saveLayer(undefined, null, blur);
  canvas.restore();
  canvas.restore();
  blur.dispose();
}

/** A native mask filter has no `dispose` method, so one filter is reused. */
const getShadowFilter = memoizeOne(() => Skia.MaskFilter.MakeBlur(BlurStyle.Normal, SHADOW.blurSigma, true));

/** Draws only outside `rect`, because the panel is translucent. */
function drawShadow(canvas: SkCanvas, rect: Rect, radius: number): void {
  const roundedRect = { rect, rx: radius, ry: radius };
  canvas.save();
  canvas.clipRRect(roundedRect, ClipOp.Difference, false);
  canvas.translate(0, SHADOW.offsetY);
  withPaint(SHADOW, (paint) => {
    paint.setMaskFilter(getShadowFilter());
    canvas.drawRRect(roundedRect, paint);
  });
  canvas.restore();
}

function drawBackground(canvas: SkCanvas, rect: Rect, panel: CardTheme['panel']): void {
  const { radius, rule } = panel;
  blurBackdrop(canvas, rect, radius);
  drawRoundedRect(canvas, rect, radius, { color: panel.fill, opacity: panel.opacity });
  if (rule === 'none') drawShadow(canvas, rect, radius);
  if (rule === 'accent') drawRoundedRect(canvas, rect, radius, { color: panel.accentColor, strokeWidth: 0.8 });
  if (rule === 'double') {
    drawRoundedRect(canvas, rect, radius, { color: panel.textColor, strokeWidth: 1.1 });
    drawRoundedRect(canvas, expandRect(rect, -4), radius, { color: panel.textColor, strokeWidth: 0.6 });
  }
}

/** Draws everything in the panel but the caption. */
export function drawPanel(canvas: SkCanvas, layout: PanelLayout, { theme, typefaces }: CardDesign): void {
  drawBackground(canvas, layout.rect, theme.panel);
  canvas.save();
  canvas.translate(layout.contentLeft, layout.rect.y);
  for (const { height, texts = [], bars = [], anchorCenters = [] } of layout.sections) {
    for (const text of texts) drawText(canvas, typefaces, text);
    for (const { rect, ...paint } of bars) drawRoundedRect(canvas, rect, rect.height / 2, paint);
    for (const center of anchorCenters) drawAnchor(canvas, center, ANCHOR_SIZE, theme.panel.accentColor);
    canvas.translate(0, height);
  }
  canvas.restore();
}
