import type { SkCanvas } from '@shopify/react-native-skia';
import { getRectCenter, type Size } from '../../domain/geo';
import { getSeaColor, type ChartTheme } from '../chartThemes';
import { centerLines, drawText } from '../text';
import type { Typefaces } from '../typefaces';
import type { PlaceLabel } from './labelCandidates';

type LetteringStyle = { theme: ChartTheme; typefaces: Typefaces; viewport: Size };

function getLabelColor({ kind, isOnLand }: PlaceLabel, theme: ChartTheme): string {
  if (kind === 'bay') return theme.waterLabel;
  return isOnLand ? theme.landLabel : (theme.offshoreLabel ?? theme.landLabel);
}

export function drawLettering(
  canvas: SkCanvas,
  labels: readonly PlaceLabel[],
  { theme, typefaces, viewport }: LetteringStyle,
): void {
  for (const label of labels) {
    const center = getRectCenter(label.rect);
    const text = centerLines(label.lines, { ...label.font, color: getLabelColor(label, theme) }, center);
    const haloColor = label.isOnLand ? theme.land : getSeaColor(theme, center.y / viewport.height);
    drawText(canvas, typefaces, { ...text, haloColor });
  }
}
