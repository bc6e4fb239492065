import AnchorIcon from 'lucide-react-native/icons/anchor';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import Move from 'lucide-react-native/icons/move';
import MoveUpRight from 'lucide-react-native/icons/move-up-right';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { StyleSheet, View } from 'react-native';
import { cleanText, endDayAtWaypoint, type Waypoint } from '../../../domain/voyage';
import { Button } from '../../../ui/Button';
import type { IconGlyph } from '../../../ui/Icon';
import { spacing } from '../../../ui/theme';
import type { Anchor } from '../../../ui/Touchable';
import { useCommands } from '../editing/CommandsProvider';

type WaypointActionsProps = {
  waypoint: Waypoint;
  /** The name in the sheet's field, which may not be saved yet. */
  name: string | null;
  canEndDay: boolean;
  hasDetour: boolean;
  /** Runs before every action but Delete, so that typed text is kept. `false` cancels the action. */
  submitForm: () => boolean;
  anchor: Anchor;
};

export function WaypointActions({ waypoint, name, canEndDay, hasDetour, submitForm, anchor }: WaypointActionsProps) {
  const commands = useCommands();
  const waypointId = waypoint.id;

  const renderAction = (label: string, icon: IconGlyph, performAction: () => void) => (
    <Button label={label} icon={icon} onPress={() => submitForm() && performAction()} style={styles.button} />
  );

  return (
    <View style={styles.actions}>
      {canEndDay &&
        renderAction('End day here', AnchorIcon, () =>
          commands.editor.applyAddition((voyage) => endDayAtWaypoint(voyage, waypointId)),
        )}
      {renderAction('Move', Move, () => commands.startActivity({ kind: 'moveWaypoint', waypointId }))}
      <Button
        label="Delete"
        icon={Trash}
        color="danger"
        onPress={() => commands.deleteWaypoint(waypointId)}
        style={styles.button}
      />

      {renderAction('Add as next stop', Plus, () => commands.addWaypoint(waypoint, name && cleanText(name)))}
      {renderAction('Insert before', MapPinPlus, () =>
        commands.startActivity({ kind: 'search', purpose: { kind: 'insert', waypointId }, anchor }),
      )}
      {hasDetour && renderAction('Make leg straight', MoveUpRight, () => commands.straightenLeg(waypointId))}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, maxWidth: '100%', paddingHorizontal: spacing.md },
});
