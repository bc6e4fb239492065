import Merge from 'lucide-react-native/icons/merge';
import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { addDay, createDay, deleteDay, insertDayAfter, mergeWithNextDay, returnToBase } from '../../../domain/voyage';
import { updateViewState } from '../../../store/appStore';
import type { EditorDependencies, VoyageEditor } from './createVoyageEditor';

export function createDayCommands(
  editor: VoyageEditor,
  { store, state, cameraController, showToast, playHaptic }: EditorDependencies,
) {
  function storeSelection(selectedDayId: string | null): void {
    updateViewState(store, editor.getVoyage().id, { selectedDayId });
  }

  function selectDay(dayId: string): void {
    storeSelection(dayId);
    cameraController.fitDay(dayId);
    playHaptic('selection');
  }

  return {
    selectDay,

    addDay() {
      const newDay = createDay();
      if (editor.applyAddition((voyage) => addDay(voyage, newDay))) storeSelection(newDay.id);
    },
    insertDayAfter(dayId: string) {
      const newDay = createDay();
      if (editor.applyAddition((voyage) => insertDayAfter(voyage, dayId, newDay))) storeSelection(newDay.id);
    },
    mergeWithNextDay(dayId: string) {
      const result = mergeWithNextDay(editor.getVoyage(), dayId);
      if (result.status === 'merged') editor.applyEdit(() => result.voyage, { icon: Merge, text: 'Merged two days' });
      if (result.status === 'noteLimitReached')
        showToast({ icon: TriangleAlert, text: 'The two notes are too long to merge. Shorten one first.' });
    },
    deleteDay(dayId: string) {
      state.activity.setValue(null);
      const { days } = editor.getVoyage();
      const dayIndex = days.findIndex(({ id }) => id === dayId);
      editor.applyEdit((voyage) => deleteDay(voyage, dayId), { icon: Trash, text: `Deleted Day ${dayIndex + 1}` });
      storeSelection(days[dayIndex - 1]?.id ?? null);
      playHaptic('medium');
    },
    returnToBase() {
      const lastDay = editor.getVoyage().days.at(-1);
      if (lastDay && editor.applyAddition(returnToBase)) selectDay(lastDay.id);
    },
  };
}
