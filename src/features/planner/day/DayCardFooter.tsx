import Ellipsis from 'lucide-react-native/icons/ellipsis';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import PenLine from 'lucide-react-native/icons/pen-line';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../../services/ServicesContext';
import { Icon } from '../../../ui/Icon';
import { IconButton } from '../../../ui/IconButton';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/theme';
import { Touchable, type Anchor } from '../../../ui/Touchable';
import { useCommands } from '../editing/CommandsProvider';
import { DAY_CARD_PADDING, DAY_GUTTER_WIDTH } from './dayMetrics';

/** Beside a longer note the two buttons are stacked, to leave it more width. */
const MAX_SHORT_NOTE_LENGTH = 70;

type DayCardFooterProps = { dayId: string; dayNumber: number; note: string };

/** The day's note, the button that adds a waypoint without the chart, and the day menu. */
export const DayCardFooter = memo(function DayCardFooter({ dayId, dayNumber, note }: DayCardFooterProps) {
  const commands = useCommands();
  const { dialogs } = useServices();

  function openDayMenu(anchor: Anchor) {
    const hasNextDay = dayNumber < commands.editor.getVoyage().days.length;
    const items = [
      { label: 'Insert day after', onSelect: () => commands.insertDayAfter(dayId) },
      ...(hasNextDay ? [{ label: 'Merge with next day', onSelect: () => commands.mergeWithNextDay(dayId) }] : []),
      { label: 'Delete day', isDestructive: true, onSelect: () => commands.deleteDay(dayId) },
    ];
    dialogs.showMenu({ items, anchor });
  }

  return (
    <View style={styles.footer}>
      <Touchable
        accessibilityLabel={note ? `Edit note, ${note}` : 'Add a note'}
        onPress={(anchor) => commands.startActivity({ kind: 'editNote', anchor })}
        style={styles.note}
      >
        <View style={styles.gutter}>
          <Icon glyph={PenLine} color="textSecondary" size={18} />
        </View>
        <Text variant={note ? 'note' : 'body'} color="textSecondary" style={styles.noteText}>
          {note || 'Add a note'}
        </Text>
      </Touchable>
      <View style={note.length <= MAX_SHORT_NOTE_LENGTH && styles.buttonRow}>
        <IconButton
          icon={MapPinPlus}
          accessibilityLabel="Add waypoint"
          variant="plain"
          color="textSecondary"
          onPress={(anchor) => commands.startActivity({ kind: 'search', purpose: { kind: 'add' }, anchor })}
        />
        <IconButton
          icon={Ellipsis}
          accessibilityLabel="Day menu"
          variant="plain"
          color="textSecondary"
          onPress={openDayMenu}
        />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', alignItems: 'flex-start' },
  note: { flex: 1, flexDirection: 'row', gap: spacing.md, paddingLeft: DAY_CARD_PADDING, paddingVertical: spacing.md },
  gutter: { width: DAY_GUTTER_WIDTH, alignItems: 'center' },
  buttonRow: { flexDirection: 'row' },
  noteText: { flex: 1 },
});
