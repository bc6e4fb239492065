import { ChartLegend } from '../../../chart/ChartLegend';
import { COASTLINE_CREDIT } from '../../../domain/disclaimer';
import type { Rect } from '../../../domain/geo';
import { useSetting } from '../../../store/hooks';
import { useObservable } from '../../../ui/useObservable';
import type { ChartSource } from '../chart/useChartSource';
import { useCommands } from '../editing/CommandsProvider';
import { createFrameStyle } from './FloatingSurface';

function listCredits({ mapStyle, packTiles }: ChartSource): string[] {
  // Apple's map carries its own attribution.
  if (mapStyle) return [];
  return packTiles?.attribution ? [COASTLINE_CREDIT, packTiles.attribution] : [COASTLINE_CREDIT];
}

export function PlannerLegend({ frame, source }: { frame: Rect; source: ChartSource }) {
  const camera = useObservable(useCommands().cameraController.camera);
  return (
    <ChartLegend
      camera={camera}
      unit={useSetting('unit')}
      credits={listCredits(source)}
      style={createFrameStyle(frame)}
    />
  );
}
