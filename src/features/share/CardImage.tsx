import { Image } from 'expo-image';
import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { renderCaptionLayer } from '../../render/card/renderCard';
import type { CardLayer } from './useCardLayer';

/** Memoized, so that a keystroke does not send the large data URI to the native view again. */
const LayerImage = memo(function LayerImage({ uri }: { uri: string }) {
  return <Image source={{ uri }} cachePolicy="none" contentFit="fill" style={StyleSheet.absoluteFill} />;
});

function describeCard({ layout: { design } }: CardLayer, caption: string): string {
  const { title, subtitle, distance, duration } = design.content;
  const parts = [`${design.theme.name} ${design.format} preview`, title, subtitle, distance, duration, caption];
  return parts.filter((part) => part !== '').join(', ');
}

/** `scale` is the number of screen points per point of the card. */
export function CardImage({ layer, caption, scale }: { layer: CardLayer; caption: string; scale: number }) {
  const { uri, rect } = useMemo(() => renderCaptionLayer(layer.layout, caption), [layer, caption]);
  const captionFrame = {
    left: rect.x * scale,
    top: rect.y * scale,
    width: rect.width * scale,
    height: rect.height * scale,
  };
  return (
    <View
      accessible
      accessibilityRole="image"
      accessibilityLabel={describeCard(layer, caption)}
      accessibilityIgnoresInvertColors
      style={StyleSheet.absoluteFill}
    >
      <LayerImage uri={layer.uri} />
      <View style={[styles.caption, captionFrame]}>
        <LayerImage uri={uri} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ caption: { position: 'absolute' } });
