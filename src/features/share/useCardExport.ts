import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { createFileName } from '../../domain/format';
import { encodeCardPng, renderCardPng } from '../../render/card/renderCard';
import { useServices } from '../../services/ServicesContext';
import { useShowToast } from '../../ui/toast/ToastProvider';
import type { Anchor } from '../../ui/Touchable';
import { useStableCallback } from '../../ui/useStableCallback';
import { waitForPaint } from '../../ui/waitForPaint';
import type { CardEditor } from './useCardEditor';

export function useCardExport({ voyage, design, caption, illustration, preview }: CardEditor) {
  const { sharing, readAssetBytes, playHaptic } = useServices();
  const showToast = useShowToast();
  const [isExporting, setIsExporting] = useState(false);

  async function renderPng(): Promise<Uint8Array> {
    const { layer, isLayerCurrent } = preview;
    if (layer && isLayerCurrent) return encodeCardPng(layer.layout, layer.image, caption);
    return renderCardPng(design, caption, illustration ? await readAssetBytes(illustration.asset) : null);
  }

  // The callback is stable, so Retry exports the card as it is by then.
  const shareCard = useStableCallback(async (anchor: Anchor) => {
    const contents = await renderPng();
    playHaptic('success');
    await sharing.shareFile({ fileName: createFileName(voyage.name, 'png'), contents }, anchor);
  });

  async function exportCard(anchor: Anchor): Promise<void> {
    Keyboard.dismiss();
    setIsExporting(true);
    await waitForPaint();
    try {
      await shareCard(anchor);
    } catch {
      const action = { label: 'Retry', onPress: () => exportCard(anchor) };
      showToast({ icon: TriangleAlert, text: "Couldn't export the card", action });
    }
    setIsExporting(false);
  }

  return { isExporting, exportCard };
}
