import Check from 'lucide-react-native/icons/check';
import CircleArrowDown from 'lucide-react-native/icons/circle-arrow-down';
import Compass from 'lucide-react-native/icons/compass';
import MapIcon from 'lucide-react-native/icons/map';
import Satellite from 'lucide-react-native/icons/satellite';
import { Fragment } from 'react';
import { ScrollView, View } from 'react-native';
import type { Rect } from '../../../domain/geo';
import { useServices } from '../../../services/ServicesContext';
import { Divider } from '../../../ui/Divider';
import { FadeInView } from '../../../ui/FadeInView';
import { Icon, type IconGlyph } from '../../../ui/Icon';
import { ModalLayer } from '../../../ui/sheet/ModalLayer';
import { Text } from '../../../ui/Text';
import { addHairline, createStyles, radii, shadows, spacing } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { useObservable } from '../../../ui/useObservable';
import type { ChartLayer, ChartSource } from '../chart/useChartSource';
import { useCommands } from '../editing/CommandsProvider';
import { usePlannerLayout } from '../layout/usePlannerLayout';
import { usePlannerState } from '../state/plannerState';

const POPOVER_WIDTH = 252;

type LayerOption = { layer: ChartLayer; icon: IconGlyph; title: string; subtitle: string; isDisabled?: boolean };

function listLayerOptions({ isOnline, hasReadyPack }: ChartSource, hasAppleMap: boolean): LayerOption[] {
  const onlineSubtitle = hasAppleMap ? 'Apple Maps' : 'On iPad and iPhone only';
  const appleMapState = {
    subtitle: isOnline ? onlineSubtitle : 'Needs a connection',
    isDisabled: !isOnline || !hasAppleMap,
  };
  const options: LayerOption[] = [
    { layer: 'map', icon: MapIcon, title: 'Map', ...appleMapState },
    { layer: 'satellite', icon: Satellite, title: 'Satellite', ...appleMapState },
    { layer: 'chart', icon: Compass, title: 'Chart', subtitle: 'Built in · works offline' },
    { layer: 'downloaded', icon: CircleArrowDown, title: 'Downloaded map', subtitle: 'Works offline' },
  ];
  return options.filter(({ layer }) => layer !== 'downloaded' || hasReadyPack);
}

function LayerRow({ option, isSelected, onPress }: { option: LayerOption; isSelected: boolean; onPress: () => void }) {
  const styles = useStyles();
  const { icon, title, subtitle, isDisabled } = option;
  return (
    <Touchable
      accessibilityRole="radio"
      accessibilityLabel={`${title}, ${subtitle}`}
      aria-checked={isSelected}
      isDisabled={isDisabled}
      onPress={onPress}
      style={styles.row}
    >
      <Icon glyph={icon} color={isDisabled ? 'iconTertiary' : 'textPrimary'} />
      <View style={styles.labels}>
        <Text variant={isSelected ? 'bodyStrong' : 'bodyMedium'} style={isDisabled && styles.dimmed}>
          {title}
        </Text>
        <Text variant="footnote" color="textSecondary">
          {subtitle}
        </Text>
      </View>
      {isSelected && <Icon glyph={Check} />}
    </Touchable>
  );
}

/** Opens above `buttonFrame` while the user chooses a layer. */
export function LayersPopover({ source, buttonFrame }: { source: ChartSource; buttonFrame: Rect }) {
  const styles = useStyles();
  const { OnlineMap } = useServices();
  const { endActivity } = useCommands();
  const { size, visibleFrame } = usePlannerLayout();
  const activity = useObservable(usePlannerState().activity);
  if (activity?.kind !== 'chooseLayer') return null;

  function handleChoice(layer: ChartLayer) {
    source.chooseLayer(layer);
    endActivity();
  }

  const position = {
    left: buttonFrame.x + buttonFrame.width - POPOVER_WIDTH,
    bottom: size.height - buttonFrame.y + spacing.sm,
    maxHeight: buttonFrame.y - visibleFrame.y - spacing.lg,
  };
  return (
    <ModalLayer anchor={activity.anchor} onDismiss={endActivity}>
      <FadeInView style={[styles.popover, position]}>
        <ScrollView alwaysBounceVertical={false}>
          {listLayerOptions(source, OnlineMap !== null).map((option, index) => (
            <Fragment key={option.layer}>
              {index > 0 && <Divider style={styles.divider} />}
              <LayerRow
                option={option}
                isSelected={option.layer === source.shownLayer}
                onPress={() => handleChoice(option.layer)}
              />
            </Fragment>
          ))}
        </ScrollView>
      </FadeInView>
    </ModalLayer>
  );
}

const useStyles = createStyles((colors) => ({
  popover: {
    position: 'absolute',
    width: POPOVER_WIDTH,
    borderRadius: radii.popover,
    borderCurve: 'continuous',
    backgroundColor: colors.surface,
    boxShadow: addHairline(shadows.panel, colors.border),
  },
  // A disabled row stays opaque, so that the reason in its subtitle keeps full contrast.
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    opacity: 1,
  },
  labels: { flex: 1, paddingVertical: spacing.sm },
  dimmed: { opacity: 0.5 },
  divider: { marginLeft: 48 },
}));
