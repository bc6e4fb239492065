import { Image } from 'expo-image';
import { useEffect, useMemo, useState } from 'react';
import { StyleSheet, View, type LayoutChangeEvent, type StyleProp, type ViewStyle } from 'react-native';
import { CHART_THEMES } from '../../render/chartThemes';
import { renderThumbnail, type ThumbnailSubject } from '../../render/renderThumbnail';
import { useTheme } from '../../ui/theme';
import { getCachedThumbnail, requestThumbnail } from './thumbnailQueue';

/** `subject` must be referentially stable, and `style` must give the view a size. */
export function ChartThumbnail({ subject, style }: { subject: ThumbnailSubject; style?: StyleProp<ViewStyle> }) {
  const { scheme } = useTheme();
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const [renderedUri, setRenderedUri] = useState<string>();
  const key = useMemo(() => JSON.stringify([width, height, scheme, subject]), [width, height, scheme, subject]);

  useEffect(() => {
    if (width === 0 || height === 0) return;
    const render = () => renderThumbnail(subject, { width, height }, scheme);
    return requestThumbnail({ key, render, onRendered: setRenderedUri });
  }, [key, width, height, scheme, subject]);

  const handleLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent) =>
    setSize({ width: Math.round(layout.width), height: Math.round(layout.height) });
  const uri = getCachedThumbnail(key) ?? renderedUri;
  return (
    <View
      aria-hidden
      testID="chart-thumbnail"
      onLayout={handleLayout}
      style={[styles.frame, { backgroundColor: CHART_THEMES[scheme].sea }, style]}
    >
      {uri !== undefined && <Image source={{ uri }} cachePolicy="none" style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { overflow: 'hidden' } });
