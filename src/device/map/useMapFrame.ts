import { useMemo } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Insets, Size } from '../../domain/geo';
import type { RegionFrame } from './mapRegion';

/** Keeps the region valid while the sheet covers the whole chart. */
const MIN_REGION_HEIGHT = 44;

/**
 * The map ends at the top of the sheet, so Apple's logo and legal link stay visible above it. MapKit lays out its
 * region inside the safe area of that frame.
 */
export function useMapFrame({ width, height }: Size, coveredInsets: Insets): RegionFrame & { mapHeight: number } {
  const { top, right, bottom, left } = useSafeAreaInsets();
  const mapHeight = Math.max(height - coveredInsets.bottom, top + MIN_REGION_HEIGHT);
  return useMemo(
    () => ({
      mapHeight,
      size: { width, height },
      insets: { top, right, left, bottom: Math.max(bottom, height - mapHeight) },
    }),
    [mapHeight, width, height, top, right, bottom, left],
  );
}
