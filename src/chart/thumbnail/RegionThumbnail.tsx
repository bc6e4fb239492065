import { useMemo } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { Region } from '../../catalog';
import { getCorners } from '../../domain/geo';
import { ChartThumbnail } from './ChartThumbnail';

export function RegionThumbnail({ region, style }: { region: Region; style?: StyleProp<ViewStyle> }) {
  const subject = useMemo(() => ({ coordinates: getCorners(region.focusBbox), paddingRatio: 0 }), [region]);
  return <ChartThumbnail subject={subject} style={style} />;
}
