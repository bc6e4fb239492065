import { useEffect, useMemo, useState } from 'react';
import { fitCaption } from '../../render/card/caption';
import { layoutCard, type CardLayout } from '../../render/card/layoutCard';
import { renderCardLayer } from '../../render/card/renderCard';
import { useServices } from '../../services/ServicesContext';
import { waitForPaint } from '../../ui/waitForPaint';
import type { CardEditor } from './useCardEditor';

export type CardLayer = { layout: CardLayout; uri: string };

/**
 * Renders the card without its caption. The previous layer stays until the next one is ready, and typing renders a
 * new one only when the caption needs another height.
 */
export function useCardLayer({ design, caption, illustration }: CardEditor) {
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
      setLayer({ layout, uri: renderCardLayer(layout, illustrationBytes) });
      setHasFailed(false);
    }
    renderLayer().catch(() => isCurrent && setHasFailed(true));
    return () => {
      isCurrent = false;
    };
  }, [design, illustration, fontSize, lineCount, readAssetBytes, retryCount]);

  function retryRendering(): void {
    setHasFailed(false);
    setRetryCount(retryCount + 1);
  }

  return { layer, hasFailed, retryRendering };
}
