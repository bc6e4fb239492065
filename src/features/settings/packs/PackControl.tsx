import ArrowDown from 'lucide-react-native/icons/arrow-down';
import Pause from 'lucide-react-native/icons/pause';
import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { match } from 'ts-pattern';
import { calculatePercentDone, type RegionPack } from '../../../packs/regionPack';
import { IconButton } from '../../../ui/IconButton';
import { Text } from '../../../ui/Text';
import { createStyles, radii, sizes, spacing, useTheme } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { RING_LENGTH, RING_RADIUS, RingButton } from './RingButton';
import type { PackActions } from './usePackActions';

const GLYPH_PROPS = { size: 14, strokeWidth: 2.6 };

type PackControlProps = { regionName: string; pack: RegionPack; isWaiting: boolean; actions: PackActions };

export function PackControl({ regionName, pack, isWaiting, actions }: PackControlProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const arcLength = (RING_LENGTH * calculatePercentDone(pack)) / 100;
  return match({ state: pack.state, isWaiting })
    .with({ state: 'notDownloaded' }, () => (
      <RingButton
        accessibilityLabel={`Download ${regionName}`}
        onPress={actions.requestPack}
        rings={[{ r: RING_RADIUS - 2, stroke: colors.accent, strokeWidth: 1.6 }]}
      >
        <ArrowDown color={colors.accent} {...GLYPH_PROPS} />
      </RingButton>
    ))
    .with({ state: 'downloading', isWaiting: true }, () => (
      <RingButton
        accessibilityLabel={`Cancel ${regionName}`}
        onPress={actions.pausePack}
        rings={[{ stroke: colors.iconTertiary, strokeWidth: 1.5, strokeDasharray: [1, RING_LENGTH / 18 - 1] }]}
      >
        <X color={colors.textSecondary} {...GLYPH_PROPS} />
      </RingButton>
    ))
    .with({ state: 'downloading' }, () => (
      <RingButton
        accessibilityLabel={`Pause ${regionName}`}
        onPress={actions.pausePack}
        rings={[
          { stroke: colors.separator, strokeWidth: 2.5 },
          { stroke: colors.accent, strokeWidth: 2.5, strokeDasharray: [arcLength, RING_LENGTH] },
        ]}
      >
        <Pause color={colors.accent} fill={colors.accent} size={sizes.inlineIcon} />
      </RingButton>
    ))
    .with({ state: 'paused' }, { state: 'failed' }, () => (
      <Touchable accessibilityLabel={`Retry ${regionName}`} onPress={actions.requestPack} style={styles.retryTarget}>
        <View style={styles.retryCapsule}>
          <Text variant="footnoteStrong" color="accent">
            Retry
          </Text>
        </View>
      </Touchable>
    ))
    .with({ state: 'ready' }, () => (
      <IconButton
        icon={Trash}
        accessibilityLabel={`Delete ${regionName}`}
        variant="plain"
        color="textSecondary"
        onPress={actions.confirmDeletion}
      />
    ))
    .exhaustive();
}

const useStyles = createStyles((colors) => ({
  retryTarget: { justifyContent: 'center', paddingRight: spacing.xs },
  retryCapsule: {
    paddingHorizontal: spacing.md,
    paddingVertical: 7,
    borderRadius: radii.capsule,
    backgroundColor: colors.controlFill,
  },
}));
