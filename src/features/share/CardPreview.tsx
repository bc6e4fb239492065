import { useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { CARD_SIZES } from '../../render/card/cardDesign';
import { Button } from '../../ui/Button';
import { Text } from '../../ui/Text';
import { shadows, spacing } from '../../ui/theme';
import { CardImage } from './CardImage';
import { formatPixelSize } from './formatPixelSize';
import type { CardEditor } from './useCardEditor';

const CORNER_RADIUS = 4;
const SIZE_LABEL_HEIGHT = 36;

/** Fills its parent with the largest preview that fits. */
export function CardPreview({ editor, hasSizeLabel = false }: { editor: CardEditor; hasSizeLabel?: boolean }) {
  const { layer, hasFailed, retryRendering } = editor.preview;
  const [area, setArea] = useState({ width: 0, height: 0 });
  const { format, theme } = layer?.layout.design ?? editor.design;
  const { width, height } = CARD_SIZES[format];
  const availableHeight = Math.max(area.height - (hasSizeLabel ? SIZE_LABEL_HEIGHT : 0), 0);
  const scale = Math.min(area.width / width, availableHeight / height);

  return (
    <View style={styles.area} onLayout={({ nativeEvent }) => setArea(nativeEvent.layout)}>
      {hasFailed ? (
        <>
          <Text accessibilityRole="alert" variant="title3">
            {"Couldn't draw the preview"}
          </Text>
          <Button label="Try again" variant="raised" onPress={retryRendering} />
        </>
      ) : (
        <View
          style={[styles.shadow, { width: width * scale, height: height * scale, backgroundColor: theme.chart.sea }]}
        >
          <View style={styles.card}>
            {layer ? (
              <CardImage layer={layer} caption={editor.caption} scale={scale} />
            ) : (
              <ActivityIndicator accessibilityLabel="Drawing the card" color={theme.ornamentColor} />
            )}
          </View>
        </View>
      )}
      {hasSizeLabel && !hasFailed && (
        <Text variant="footnote" color="textSecondary">
          {formatPixelSize(format)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.lg },
  shadow: { borderRadius: CORNER_RADIUS, boxShadow: shadows.panel },
  card: { flex: 1, justifyContent: 'center', borderRadius: CORNER_RADIUS, overflow: 'hidden' },
});
