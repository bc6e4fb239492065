import type { SkImage } from '@shopify/react-native-skia';
import { useEffect, useMemo, useState } from 'react';
import { fitCaption } from '../../render/card/caption';
import type { CardDesign } from '../../render/card/cardDesign';
import { layoutCard, type CardLayout } from '../../render/card/layoutCard';
import { encodePreviewUri, renderCardImage } from '../../render/card/renderCard';
import { useServices } from '../../services/ServicesContext';
import { waitForPaint } from '../../ui/waitForPaint';
import type { CardIllustration } from './illustrations';

export type CardLayer = { layout: CardLayout; fontSize: number; lineCount: number; image: SkImage; uri: string };

/**
 * Renders the card without its caption. The previous layer stays until the next one is ready, and typing renders a
 * new one only when the caption needs another height. `design` must change identity whenever `illustration` does.
 */
export function useCardLayer(design: CardDesign, caption: string, illustration: CardIllustration | undefined) {
  const { readAssetBytes } = useServices();
  const [layer, setLayer] = useState<CardLayer | null>(null);
  const [hasFailed, setHasFailed] = useState(false);
  const [retryCount, setRetryCount] = useState(0);
  const { fontSize, lineCount } = useMemo(() => fitCaption(caption, design), [caption, design]);

  useEffect(() => {
    let isCurrent = true;
    async function renderLayer(): Promise<void> {
      const illustrationBytes = illustration ? await readAssetBytes(illustration.asset) : null;
      await waitForPaint();
      if (!isCurrent) return;
      const layout = layoutCard(design, { fontSize, lineCount });
      const image = renderCardImage(layout, illustrationBytes);
      setLayer({ layout, fontSize, lineCount, image, uri: encodePreviewUri(image) });
      setHasFailed(false);
    }
    renderLayer().catch(() => isCurrent && setHasFailed(true));
    return () => {
      isCurrent = false;
    };
  }, [design, illustration, fontSize, lineCount, readAssetBytes, retryCount]);

  useEffect(() => () => layer?.image.dispose(), [layer]);

  function retryRendering(): void {
    setHasFailed(false);
    setRetryCount(retryCount + 1);
  }

  const isLayerCurrent =
    layer?.layout.design === design && layer.fontSize === fontSize && layer.lineCount === lineCount;
  return { layer, isLayerCurrent, hasFailed, retryRendering };
}
