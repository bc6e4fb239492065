import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import MoveUpRight from 'lucide-react-native/icons/move-up-right';
import Plus from 'lucide-react-native/icons/plus';
import Route from 'lucide-react-native/icons/route';
import { View } from 'react-native';
import { checkLegForLand } from '../../../catalog';
import { clampNumber, convertCoordinateToScreen, getRectCenter, type Coordinate } from '../../../domain/geo';
import type { Leg } from '../../../domain/voyage';
import { Button } from '../../../ui/Button';
import { FadeInView } from '../../../ui/FadeInView';
import { Icon, type IconGlyph } from '../../../ui/Icon';
import { ModalLayer } from '../../../ui/sheet/ModalLayer';
import { createStyles, radii, shadows, sizes, spacing } from '../../../ui/theme';
import { useCommands } from '../editing/CommandsProvider';
import { usePlannerLayout } from '../layout/usePlannerLayout';

const CALLOUT_WIDTH = 200;
const MARKER_DIAMETER = 24;

/** The choices for a tap at `coordinate` on a leg of the selected day. */
export function LegCallout({ leg, coordinate }: { leg: Leg; coordinate: Coordinate }) {
  const styles = useStyles();
  const commands = useCommands();
  const { size, visibleFrame } = usePlannerLayout();
  const arrivalWaypointId = leg.to.waypoint.id;
  const point = convertCoordinateToScreen(coordinate, commands.cameraController.getViewport());
  const left = clampNumber(point.x - CALLOUT_WIDTH / 2, spacing.sm, size.width - CALLOUT_WIDTH - spacing.sm);
  const isAbovePoint = point.y > getRectCenter(visibleFrame).y;
  const position = isAbovePoint
    ? { left, bottom: size.height - point.y + MARKER_DIAMETER }
    : { left, top: point.y + MARKER_DIAMETER };

  const renderChoice = (label: string, icon: IconGlyph, applyChoice: () => void) => (
    <Button
      label={label}
      icon={icon}
      variant="primary"
      style={styles.choice}
      onPress={() => {
        commands.endActivity();
        applyChoice();
      }}
    />
  );

  return (
    <ModalLayer onDismiss={commands.endActivity}>
      <View style={[styles.marker, { left: point.x - MARKER_DIAMETER / 2, top: point.y - MARKER_DIAMETER / 2 }]}>
        <Icon glyph={Plus} color="onPrimary" size={sizes.inlineIcon} />
      </View>
      <FadeInView style={[styles.callout, position]}>
        {renderChoice('Insert waypoint', MapPinPlus, () => commands.insertWaypoint(arrivalWaypointId, coordinate))}
        {renderChoice('Add as next stop', Plus, () => commands.addWaypoint(coordinate))}
        {leg.isDetour &&
          renderChoice('Make leg straight', MoveUpRight, () => commands.straightenLeg(arrivalWaypointId))}
        {checkLegForLand(leg).status === 'crossesLand' &&
          renderChoice('Route around land', Route, () => commands.routeLeg(arrivalWaypointId))}
      </FadeInView>
    </ModalLayer>
  );
}

const useStyles = createStyles((colors) => ({
  marker: {
    position: 'absolute',
    width: MARKER_DIAMETER,
    height: MARKER_DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.capsule,
    borderWidth: 2,
    borderColor: colors.routeCasing,
    backgroundColor: colors.primaryFill,
    boxShadow: shadows.control,
  },
  callout: {
    position: 'absolute',
    width: CALLOUT_WIDTH,
    borderRadius: radii.popover,
    borderCurve: 'continuous',
    backgroundColor: colors.primaryFill,
    boxShadow: shadows.toast,
  },
  choice: { justifyContent: 'flex-start', gap: spacing.md },
}));
