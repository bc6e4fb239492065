import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { getItemAt } from '../../../domain/collections';
import type { Rect } from '../../../domain/geo';
import { renameWaypoint, setStopDuration, type Stop } from '../../../domain/voyage';
import { Divider } from '../../../ui/Divider';
import { FormSheet } from '../../../ui/sheet/FormSheet';
import { TextField } from '../../../ui/TextField';
import { findTextError, WAYPOINT_NAME_RULE } from '../../../ui/textRules';
import { spacing } from '../../../ui/theme';
import type { Anchor } from '../../../ui/Touchable';
import { useStableCallback } from '../../../ui/useStableCallback';
import { useCommands } from '../editing/CommandsProvider';
import { usePlan } from '../state/usePlan';
import { NameSuggestion } from './NameSuggestion';
import { TimeAshorePicker } from './TimeAshorePicker';
import { WaypointActions } from './WaypointActions';

export function WaypointSheet({ stop, anchor }: { stop: Stop; anchor: Anchor }) {
  const { editor, cameraController, endActivity } = useCommands();
  const { waypoint, pinNumber, displayName } = stop;
  const { legs, stops, schedule } = getItemAt(usePlan().days, stop.dayNumber - 1);
  const legIndex = legs.findIndex((leg) => leg.to === stop);
  const legTimes = schedule.legTimes[legIndex];
  const isLastOfDay = stop === stops.at(-1);

  const [nameText, setNameText] = useState(displayName);
  const [ashoreMinutes, setAshoreMinutes] = useState(waypoint.stopDurationMinutes);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const nameError = findTextError(nameText, WAYPOINT_NAME_RULE);
  const isNameChanged = nameText !== displayName;
  // An untouched "WP n" stays a default name, which follows the pin's number.
  const name = isNameChanged ? nameText : waypoint.name;
  const [pinFrame] = useState(() => cameraController.getPinFrame(waypoint));
  const uncoverPin = useStableCallback((sheetFrame: Rect) => cameraController.uncoverPin(waypoint, sheetFrame));

  /** Saves the fields and closes the sheet. Returns `false`, with the sheet open, when the name is invalid. */
  function submitForm(): boolean {
    setHasSubmitted(true);
    if (nameError) return false;
    editor.applyEdit((voyage) =>
      setStopDuration(renameWaypoint(voyage, waypoint.id, name), waypoint.id, ashoreMinutes),
    );
    endActivity();
    return true;
  }

  return (
    <FormSheet
      title={`Waypoint ${pinNumber}`}
      submitLabel="Save"
      anchor={anchor}
      fallbackAnchorFrame={pinFrame}
      hasChanges={isNameChanged || ashoreMinutes !== waypoint.stopDurationMinutes}
      onSubmit={submitForm}
      onCancel={endActivity}
      onFrameChange={uncoverPin}
    >
      <TextField
        accessibilityLabel="Waypoint name"
        autoCapitalize="words"
        selectTextOnFocus={waypoint.name === null}
        value={nameText}
        maxLength={WAYPOINT_NAME_RULE.maxLength}
        errorMessage={hasSubmitted ? nameError : null}
        onChangeText={setNameText}
        onSubmitEditing={submitForm}
      />
      <NameSuggestion coordinate={waypoint} onSuggest={setNameText} />
      {legTimes && !isLastOfDay && (
        <TimeAshorePicker
          arrivalMinuteOfDay={legTimes.arrivalMinuteOfDay}
          minutes={ashoreMinutes}
          onChange={setAshoreMinutes}
        />
      )}
      <Divider style={styles.divider} />
      <WaypointActions
        waypoint={waypoint}
        name={name}
        canEndDay={!isLastOfDay}
        hasDetour={legs[legIndex]?.isDetour ?? false}
        submitForm={submitForm}
        anchor={anchor}
      />
    </FormSheet>
  );
}

const styles = StyleSheet.create({ divider: { marginTop: spacing.xs, marginBottom: spacing.lg } });
