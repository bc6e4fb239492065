import { useIsFocused } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';
import { usePackTiles } from '../../../packs/usePackTiles';
import { useServices } from '../../../services/ServicesContext';
import { updateSettings } from '../../../store/appStore';
import { useAppStore, useSetting } from '../../../store/hooks';
import type { Settings } from '../../../store/schemas';
import { useObservable } from '../../../ui/useObservable';
import { usePlannerState } from '../state/plannerState';
import { useDebouncedConnectivity } from './useDebouncedConnectivity';

export const MAP_READY_TIMEOUT_MS = 10_000;

export type ChartLayer = Settings['chartLayer'];
type MapStatus = 'loading' | 'ready' | 'timedOut';

/** Decides which chart is on screen from the chosen layer, the connection and whether Apple's map has loaded. */
export function useChartSource() {
  const services = useServices();
  const store = useAppStore();
  const chosenLayer = useSetting('chartLayer');
  const readyPackTiles = usePackTiles();
  const isFocused = useIsFocused();
  const isDraggingPin = useObservable(usePlannerState().isDraggingPin);
  const isOnline = useDebouncedConnectivity(isDraggingPin);
  const [mapStatus, setMapStatus] = useState<MapStatus>('loading');
  // The map is mounted anew, with a new timeout, when the connection returns.
  if (!isOnline && mapStatus !== 'loading') setMapStatus('loading');

  const isMapReachable = isOnline && mapStatus !== 'timedOut';
  const isMapChosen = chosenLayer === 'map' || chosenLayer === 'satellite';
  const mapStyle = services.OnlineMap && isMapReachable && isMapChosen ? chosenLayer : null;
  const packTiles = mapStyle || chosenLayer === 'chart' ? null : readyPackTiles;
  const shownLayer: ChartLayer = mapStyle ?? (packTiles ? 'downloaded' : 'chart');

  // MapKit does not render under another screen, so the timeout runs only while the planner is focused.
  const isWaitingForMap = mapStyle !== null && mapStatus === 'loading' && isFocused && !isDraggingPin;
  useEffect(() => {
    if (!isWaitingForMap) return;
    const timeoutId = setTimeout(() => setMapStatus('timedOut'), MAP_READY_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [isWaitingForMap]);

  const markMapReady = useCallback(() => setMapStatus('ready'), []);

  function chooseLayer(chartLayer: ChartLayer): void {
    updateSettings(store, { chartLayer });
    if (mapStyle === null) setMapStatus('loading');
  }

  return {
    shownLayer,
    mapStyle,
    packTiles,
    hasReadyPack: readyPackTiles !== null,
    isOnline,
    isMapReachable,
    markMapReady,
    chooseLayer,
  };
}

export type ChartSource = ReturnType<typeof useChartSource>;
