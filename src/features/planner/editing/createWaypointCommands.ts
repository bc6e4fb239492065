import Trash from 'lucide-react-native/icons/trash';
import type { Coordinate } from '../../../domain/geo';
import {
  addWaypoint,
  buildRoute,
  createWaypoint,
  deleteWaypoint,
  findStop,
  insertWaypoint,
  moveWaypoint,
  renameWaypoint,
} from '../../../domain/voyage';
import type { EditorDependencies, VoyageEditor } from './createVoyageEditor';

export function createWaypointCommands(editor: VoyageEditor, { state, playHaptic }: EditorDependencies) {
  return {
    /** Appends to the selected day. Returns `false` at the waypoint limit. */
    addWaypoint(coordinate: Coordinate, name: string | null = null): boolean {
      const dayId = state.plan.getValue().selectedDay.day.id;
      return editor.applyAddition((voyage) => addWaypoint(voyage, dayId, createWaypoint(coordinate, name)));
    },
    insertWaypoint(nextWaypointId: string, coordinate: Coordinate, name: string | null = null): boolean {
      return editor.applyAddition((voyage) => insertWaypoint(voyage, nextWaypointId, createWaypoint(coordinate, name)));
    },
    /** A waypoint that is moved to a named place takes `placeName`. */
    moveWaypoint(waypointId: string, coordinate: Coordinate, placeName: string | null = null) {
      editor.applyEdit((voyage) => {
        const movedVoyage = moveWaypoint(voyage, waypointId, coordinate);
        return placeName === null ? movedVoyage : renameWaypoint(movedVoyage, waypointId, placeName);
      });
      playHaptic('light');
    },
    deleteWaypoint(waypointId: string) {
      const stop = findStop(buildRoute(editor.getVoyage().days), waypointId);
      if (!stop) return;
      state.activity.setValue(null);
      editor.applyEdit((voyage) => deleteWaypoint(voyage, waypointId), {
        icon: Trash,
        text: `Deleted ${stop.displayName}`,
      });
      playHaptic('medium');
    },
  };
}
