import { router } from 'expo-router';
import Calendar from 'lucide-react-native/icons/calendar';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Share from 'lucide-react-native/icons/share';
import { StyleSheet, View } from 'react-native';
import { formatDateRange, formatFullDate } from '../../../domain/format';
import { Icon } from '../../../ui/Icon';
import { IconButton } from '../../../ui/IconButton';
import { Text } from '../../../ui/Text';
import { sizes, spacing } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { useCommands } from '../editing/CommandsProvider';
import { useHasWaypoints, usePlanValue } from '../state/usePlan';
import { useVoyageMenu } from './useVoyageMenu';

// The two lines are closer than 44 points, so each one's target extends away from the other.
const NAME_HIT_SLOP = { top: 14 };
const DATE_HIT_SLOP = { bottom: 24 };

// The collapsed sheet has a fixed height. Raising it shows the same text at full size.
const SINGLE_LINE_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: 1.35 };

type VoyageTitleProps = {
  /** Follows the dates on the second line. */
  detail: string | null;
  isSingleLine?: boolean;
};

/** The voyage's name and dates, each of which opens its editor, with the Share and menu buttons. */
export function VoyageTitle({ detail, isSingleLine = false }: VoyageTitleProps) {
  const name = usePlanValue(({ voyage }) => voyage.name);
  const startDate = usePlanValue(({ voyage }) => voyage.startDate);
  const dayCount = usePlanValue(({ days }) => days.length);
  const hasWaypoints = useHasWaypoints();
  const { startActivity } = useCommands();
  const openVoyageMenu = useVoyageMenu();
  const dates = startDate === null ? 'Add a start date' : formatDateRange(startDate, dayCount);
  return (
    <View style={styles.row}>
      <View style={styles.lines}>
        <Touchable
          accessibilityLabel={`Rename voyage, ${name}`}
          hitSlop={NAME_HIT_SLOP}
          onPress={(anchor) => startActivity({ kind: 'renameVoyage', anchor })}
          style={styles.line}
        >
          <Text variant="title1" {...(isSingleLine && SINGLE_LINE_PROPS)} style={styles.text}>
            {name}
          </Text>
        </Touchable>
        <Touchable
          accessibilityLabel={startDate === null ? dates : `Change start date, ${formatFullDate(startDate)}`}
          hitSlop={DATE_HIT_SLOP}
          onPress={(anchor) => startActivity({ kind: 'editStartDate', anchor })}
          style={styles.line}
        >
          <Icon glyph={Calendar} color="accent" size={sizes.inlineIcon} />
          <Text variant="footnoteMedium" color="accent" {...(isSingleLine && SINGLE_LINE_PROPS)} style={styles.text}>
            {detail === null ? dates : `${dates} · ${detail}`}
          </Text>
        </Touchable>
      </View>
      <IconButton
        icon={Share}
        accessibilityLabel="Share"
        isDisabled={!hasWaypoints}
        onPress={() => router.navigate('/share')}
      />
      <IconButton icon={Ellipsis} accessibilityLabel="Voyage menu" onPress={openVoyageMenu} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', paddingLeft: spacing.xl, paddingRight: spacing.md },
  lines: { flex: 1 },
  line: { minHeight: 20, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  text: { flexShrink: 1 },
});
