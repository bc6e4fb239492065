import { Image } from 'expo-image';
import { useEffect, useMemo, useState } from 'react';
import { StyleSheet, View, type LayoutChangeEvent, type StyleProp, type ViewStyle } from 'react-native';
import { CHART_THEMES, type ChartTheme } from '../../render/chartThemes';
import { renderThumbnail, type ThumbnailSubject } from '../../render/renderThumbnail';
import { useTheme } from '../../ui/theme';
import { getCachedThumbnail, requestThumbnail } from './thumbnailQueue';

type ChartThumbnailProps = {
  /** Must be referentially stable. */
  subject: ThumbnailSubject;
  /** Defaults to the light or dark chart, following the appearance. */
  theme?: ChartTheme;
  /** Must give the view a size. */
  style?: StyleProp<ViewStyle>;
};

export function ChartThumbnail({ subject, theme: themeOverride, style }: ChartThumbnailProps) {
  const { scheme } = useTheme();
  const theme = themeOverride ?? CHART_THEMES[scheme];
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const [renderedUri, setRenderedUri] = useState<string>();
  const key = useMemo(() => JSON.stringify([width, height, theme, subject]), [width, height, theme, subject]);

  useEffect(() => {
    if (width === 0 || height === 0) return;
    const renderUri = () => renderThumbnail(subject, { width, height }, theme);
    return requestThumbnail({ key, renderUri, onRendered: setRenderedUri });
  }, [key, width, height, theme, subject]);

  const handleLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent) =>
    setSize({ width: Math.round(layout.width), height: Math.round(layout.height) });
  const uri = getCachedThumbnail(key) ?? renderedUri;
  return (
    <View
      aria-hidden
      testID="chart-thumbnail"
      onLayout={handleLayout}
      style={[styles.frame, { backgroundColor: theme.sea }, style]}
    >
      {uri !== undefined && <Image source={{ uri }} cachePolicy="none" style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { overflow: 'hidden' } });
