import { memo } from 'react';
import { Polyline } from 'react-native-maps';
import { listLandSpanStrokes, listLegStrokes, sortLegsBottomToTop, type Stroke } from '../../chart/legStrokes';
import type { SceneLeg } from '../../chart/scene/buildChartScene';
import { splitAtAntimeridian, type Coordinate } from '../../domain/geo';
import { useTheme, type ColorScheme } from '../../ui/theme';
import { convertToLatLng } from './mapRegion';

function StrokedPath({ path, strokes }: { path: readonly Coordinate[]; strokes: Stroke[] }) {
  const parts = splitAtAntimeridian(path).map((part) => part.map(convertToLatLng));
  return strokes.flatMap(({ color, width, cap, dash }, strokeIndex) =>
    parts.map((coordinates, partIndex) => (
      <Polyline
        key={`${strokeIndex}-${partIndex}`}
        coordinates={coordinates}
        strokeColor={color}
        strokeWidth={width}
        lineCap={cap}
        lineDashPattern={dash}
      />
    )),
  );
}

function LegOverlay({ leg, scheme }: { leg: SceneLeg; scheme: ColorScheme }) {
  return (
    <>
      <StrokedPath path={leg.path} strokes={listLegStrokes(leg, scheme)} />
      {leg.landSpans.map((span, index) => (
        <StrokedPath key={index} path={span} strokes={listLandSpanStrokes(leg, scheme)} />
      ))}
    </>
  );
}

/** Renders once: its key covers everything that it draws. */
const StaticLegOverlay = memo(LegOverlay, () => true);

/** MapKit moves a changed polyline to the top, which would put a casing over its line. A changed leg is remounted. */
function getOverlayKey({ toWaypointId, dayNumber, emphasis, path }: SceneLeg, scheme: ColorScheme): string {
  return JSON.stringify([toWaypointId, dayNumber, emphasis, scheme, path]);
}

export const RouteOverlays = memo(function RouteOverlays({ legs }: { legs: readonly SceneLeg[] }) {
  const { scheme } = useTheme();
  return sortLegsBottomToTop(legs).map((leg) => (
    <StaticLegOverlay key={getOverlayKey(leg, scheme)} leg={leg} scheme={scheme} />
  ));
});
