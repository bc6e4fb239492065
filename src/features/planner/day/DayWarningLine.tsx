import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { DAY_WARNINGS, type DayWarning } from '../../../ui/dayWarnings';
import { Icon } from '../../../ui/Icon';
import { Text } from '../../../ui/Text';
import { sizes, spacing } from '../../../ui/theme';
import { useLiveDayValue } from '../state/usePlan';
import { DAY_TEXT_INDENT } from './dayMetrics';

function WarningLabel({ dayNumber, warning }: { dayNumber: number; warning: DayWarning }) {
  const isShown = useLiveDayValue(dayNumber, warning.appliesTo);
  if (!isShown) return null;
  return (
    <View style={styles.label}>
      <Icon glyph={warning.icon} color="warning" size={sizes.inlineIcon} />
      <Text variant="footnoteMedium" color="warning" style={styles.text}>
        {warning.text}
      </Text>
    </View>
  );
}

/** The warnings under a collapsed day. */
export const DayWarningLine = memo(function DayWarningLine({ dayNumber }: { dayNumber: number }) {
  return (
    <View style={styles.line}>
      {DAY_WARNINGS.map((warning) => (
        <WarningLabel key={warning.text} dayNumber={dayNumber} warning={warning} />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, paddingLeft: DAY_TEXT_INDENT },
  label: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs, paddingTop: spacing.xxs },
  text: { flexShrink: 1 },
});
