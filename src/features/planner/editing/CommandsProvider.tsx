import { useFocusEffect } from 'expo-router';
import { createContext, useCallback, useEffect, useLayoutEffect, useState, type PropsWithChildren } from 'react';
import { useServices } from '../../../services/ServicesContext';
import { useAppStore } from '../../../store/hooks';
import { useDisplaySettings } from '../../../ui/displaySettings';
import { useShowToast } from '../../../ui/toast/ToastProvider';
import { useRequiredContext } from '../../../ui/useRequiredContext';
import { createCameraController } from '../camera/createCameraController';
import { usePlannerLayout } from '../layout/usePlannerLayout';
import { usePlannerState, type Activity } from '../state/plannerState';
import { createDayCommands } from './createDayCommands';
import { createDetourCommands } from './createDetourCommands';
import { createHistoryCommands } from './createHistoryCommands';
import { createVoyageEditor, type EditorDependencies } from './createVoyageEditor';
import { createWaypointCommands } from './createWaypointCommands';

function createCommands(dependencies: EditorDependencies) {
  const { state, cameraController } = dependencies;
  const historyCommands = createHistoryCommands(dependencies);
  const editor = createVoyageEditor(dependencies, historyCommands.undoEdit);
  return {
    ...historyCommands,
    ...createWaypointCommands(editor, dependencies),
    ...createDayCommands(editor, dependencies),
    ...createDetourCommands(editor, dependencies),
    editor,
    cameraController,
    startActivity: (activity: Activity) => state.activity.setValue(activity),
    endActivity: () => state.activity.setValue(null),
  };
}

const CommandsContext = createContext<ReturnType<typeof createCommands> | null>(null);

/** Everything that the planner's controls can do. The object never changes, so reading it causes no render. */
export const useCommands = () => useRequiredContext(CommandsContext, 'CommandsContext');

export function CommandsProvider({ children }: PropsWithChildren) {
  const store = useAppStore();
  const state = usePlannerState();
  const layout = usePlannerLayout();
  const showToast = useShowToast();
  const { playHaptic } = useServices();
  const { isMotionReduced } = useDisplaySettings();
  const [cameraController] = useState(() => createCameraController(store, { layout, isMotionReduced }));
  const [commands] = useState(() => createCommands({ store, state, cameraController, showToast, playHaptic }));

  useLayoutEffect(
    () => cameraController.updateEnvironment({ layout, isMotionReduced }),
    [cameraController, layout, isMotionReduced],
  );
  useEffect(() => cameraController.flyIn(), [cameraController]);
  // An Undo toast must not follow the user to a screen where another edit can be made.
  useFocusEffect(useCallback(() => () => showToast(null), [showToast]));

  return <CommandsContext value={commands}>{children}</CommandsContext>;
}
