import { useMemo } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { getCorners } from '../../domain/geo';
import type { VoyageRoute } from '../../domain/voyage';
import { buildThumbnailOverlay, type ThumbnailSubject } from '../../render/renderThumbnail';
import { listOverlayCoordinates } from '../../render/route/routeOverlay';
import { useTheme } from '../../ui/theme';
import { ChartThumbnail } from './ChartThumbnail';

type RouteThumbnailProps = {
  route: VoyageRoute;
  /** The number of the day whose colour every leg takes. */
  colorDayNumber?: number;
  style?: StyleProp<ViewStyle>;
};

const ROUTE_PADDING_RATIO = 0.11;
/** A voyage without waypoints shows the North Atlantic, from the Caribbean to the Mediterranean. */
const EMPTY_ROUTE_SUBJECT: ThumbnailSubject = { coordinates: getCorners([-85, 8, 30, 50]), paddingRatio: 0 };

export function RouteThumbnail({ route, colorDayNumber, style }: RouteThumbnailProps) {
  const { scheme } = useTheme();
  const subject = useMemo(() => {
    if (route.stops.length === 0) return EMPTY_ROUTE_SUBJECT;
    const overlay = buildThumbnailOverlay(route, scheme, colorDayNumber);
    return { coordinates: listOverlayCoordinates(overlay), paddingRatio: ROUTE_PADDING_RATIO, overlay };
  }, [route, scheme, colorDayNumber]);
  return <ChartThumbnail subject={subject} style={style} />;
}
