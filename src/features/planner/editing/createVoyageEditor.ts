import CalendarOff from 'lucide-react-native/icons/calendar-off';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { findDetour } from '../../../catalog';
import {
  listStaleDetourLegs,
  MAX_DAY_COUNT,
  MAX_WAYPOINT_COUNT,
  refreshDetours,
  type AddResult,
  type Voyage,
} from '../../../domain/voyage';
import type { Services } from '../../../services/Services';
import type { AppStore } from '../../../store/appStore';
import { getActiveVoyage } from '../../../store/voyageList';
import type { Toast } from '../../../ui/toast/ToastProvider';
import type { CameraController } from '../camera/createCameraController';
import type { PlannerState } from '../state/plannerState';
import { DETOUR_FAILURE_MESSAGES } from './detourMessages';
import { runRouting } from './runRouting';

export type EditorDependencies = {
  store: AppStore;
  state: PlannerState;
  cameraController: CameraController;
  showToast: (toast: Toast | null) => void;
  playHaptic: Services['playHaptic'];
};

const LIMIT_TOASTS = {
  waypointLimitReached: { icon: MapPinOff, text: `Waypoint limit reached (${MAX_WAYPOINT_COUNT})` },
  dayLimitReached: { icon: CalendarOff, text: `Day limit reached (${MAX_DAY_COUNT})` },
};

/** Applies pure edits to the active voyage: one undo step each, with detours kept current and limits reported. */
export function createVoyageEditor({ store, state, showToast, playHaptic }: EditorDependencies, undoEdit: () => void) {
  const getVoyage = () => getActiveVoyage(store);

  const addUndoAction = (toast: Toast) => ({ ...toast, action: { label: 'Undo', onPress: undoEdit } });

  // Writes past the history, so that the new detours belong to the undo step of the edit that moved their ends.
  function refreshStoredDetours(): void {
    const { voyage, failures } = refreshDetours(getVoyage(), findDetour);
    if (voyage !== getVoyage()) store.voyages.setRecord(voyage);
    const [failure] = failures;
    if (!failure) return;
    const text = `${DETOUR_FAILURE_MESSAGES[failure]}. The leg is now straight.`;
    showToast(addUndoAction({ icon: TriangleAlert, text }));
  }

  /** `undoToast` is shown with an Undo action. Any earlier toast is dismissed, since its Undo would now revert this edit. */
  function applyEdit(editVoyage: (voyage: Voyage) => Voyage, undoToast?: Toast): void {
    const previousVoyage = getVoyage();
    store.history.commitEdit(editVoyage(previousVoyage));
    if (getVoyage() === previousVoyage) return;
    showToast(undoToast ? addUndoAction(undoToast) : null);
    runRouting(state, listStaleDetourLegs(getVoyage()), refreshStoredDetours);
  }

  /** Returns `false`, and tells the user, when a limit refuses the addition. */
  function applyAddition(addToVoyage: (voyage: Voyage) => AddResult): boolean {
    const result = addToVoyage(getVoyage());
    if (result.status === 'added') applyEdit(() => result.voyage);
    else showToast(LIMIT_TOASTS[result.status]);
    playHaptic(result.status === 'added' ? 'light' : 'warning');
    return result.status === 'added';
  }

  return { getVoyage, applyEdit, applyAddition };
}

export type VoyageEditor = ReturnType<typeof createVoyageEditor>;
