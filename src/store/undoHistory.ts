import type { Voyage } from '../domain/voyage';
import type { RecordTable } from './recordTable';

const MAX_UNDO_STEP_COUNT = 200;

/** In-memory snapshots, kept separately for each voyage. */
export type UndoHistory = {
  /** Stores `editedVoyage` as one undo step and sets its `updatedAt`. An unchanged or deleted voyage is ignored. */
  commitEdit: (editedVoyage: Voyage) => void;
  undoEdit: (voyageId: string) => void;
  redoEdit: (voyageId: string) => void;
  canUndo: (voyageId: string) => boolean;
  canRedo: (voyageId: string) => boolean;
};

type Stacks = { undo: Voyage[]; redo: Voyage[] };

/** Always later than the previous `updatedAt`, so that an edited voyage is never taken for a blank one. */
function createEditTimestamp({ updatedAt }: Voyage): string {
  return new Date(Math.max(Date.now(), Date.parse(updatedAt) + 1)).toISOString();
}

export function createUndoHistory(voyages: RecordTable<Voyage>): UndoHistory {
  const stacksByVoyageId = new Map<string, Stacks>();
  const getStacks = (voyageId: string) => stacksByVoyageId.get(voyageId) ?? { undo: [], redo: [] };

  function restoreSnapshot(voyageId: string, source: keyof Stacks, target: keyof Stacks): void {
    const stacks = getStacks(voyageId);
    const currentVoyage = voyages.getRecord(voyageId);
    const snapshot = stacks[source].pop();
    if (!currentVoyage || !snapshot) return;
    stacks[target].push(currentVoyage);
    voyages.setRecord(snapshot);
  }

  return {
    commitEdit(editedVoyage) {
      const currentVoyage = voyages.getRecord(editedVoyage.id);
      if (!currentVoyage || JSON.stringify(currentVoyage) === JSON.stringify(editedVoyage)) return;
      const undo = [...getStacks(editedVoyage.id).undo, currentVoyage].slice(-MAX_UNDO_STEP_COUNT);
      stacksByVoyageId.set(editedVoyage.id, { undo, redo: [] });
      voyages.setRecord({ ...editedVoyage, updatedAt: createEditTimestamp(currentVoyage) });
    },
    undoEdit: (voyageId) => restoreSnapshot(voyageId, 'undo', 'redo'),
    redoEdit: (voyageId) => restoreSnapshot(voyageId, 'redo', 'undo'),
    canUndo: (voyageId) => getStacks(voyageId).undo.length > 0,
    canRedo: (voyageId) => getStacks(voyageId).redo.length > 0,
  };
}
