import shipIllustration from '../../../assets/illustrations/ship.png';
import { renderRouteImage } from '../../render/renderRouteImage';
import type { Typefaces } from '../../render/typefaces';
import type { Services } from '../../services/Services';
import { SERIF_FONT_ASSETS } from '../../ui/theme';
import { waitForPaint } from '../../ui/waitForPaint';
import type { PassagePlanAssets } from './buildPassagePlanHtml';

function encodeFontUri(bytes: Uint8Array): string {
  return `data:font/ttf;base64,${btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''))}`;
}

export async function loadPassagePlanAssets(
  readAssetBytes: Services['readAssetBytes'],
  typefaces: Typefaces,
): Promise<PassagePlanAssets> {
  const [uprightFontBytes, italicFontBytes, shipBytes] = await Promise.all([
    readAssetBytes(SERIF_FONT_ASSETS.SerifSemiBold),
    readAssetBytes(SERIF_FONT_ASSETS.SerifMediumItalic),
    readAssetBytes(shipIllustration),
  ]);
  return {
    fontUris: { upright: encodeFontUri(uprightFontBytes), italic: encodeFontUri(italicFontBytes) },
    async renderChart(chart) {
      // A chart blocks the JavaScript thread, so touches and the busy state get a frame before each one.
      await waitForPaint();
      return renderRouteImage({ ...chart, typefaces, illustrationBytes: chart.dayRoute ? undefined : shipBytes });
    },
  };
}
