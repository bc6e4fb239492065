import { createSeededStore } from '../../test/support/seedStore';
import { buildVoyage } from '../../test/support/voyageBuilders';
import { renameVoyage, setSpeed } from '../domain/voyage';
import { updateViewState } from './appStore';
import { deleteVoyage, getActiveVoyage, listSavedVoyages, openNewVoyage } from './voyageList';

const buildEmptyVoyage = (name) => buildVoyage([[]], { name });

describe('the voyage list', () => {
  it('leaves out a blank voyage', () => {
    const store = createSeededStore();
    openNewVoyage(store);
    expect(listSavedVoyages(store)).toEqual([]);
  });

  it('includes an untitled voyage once it is edited', () => {
    const store = createSeededStore();
    openNewVoyage(store);
    store.history.commitEdit(setSpeed(getActiveVoyage(store), 8));
    expect(listSavedVoyages(store)).toHaveLength(1);
  });

  it('gives a new voyage the default speed', () => {
    const store = createSeededStore({ settings: { defaultSpeedKnots: 7.5 } });
    openNewVoyage(store);
    expect(getActiveVoyage(store).speedKnots).toBe(7.5);
  });

  it('opens another voyage when the active one is deleted', () => {
    const store = createSeededStore({ voyages: [buildEmptyVoyage('Active'), buildEmptyVoyage('Other')] });
    deleteVoyage(store, getActiveVoyage(store).id);
    expect(getActiveVoyage(store).name).toBe('Other');
  });
});

describe('the undo history', () => {
  const voyage = buildEmptyVoyage('First');

  it('ignores an edit that changes nothing', () => {
    const store = createSeededStore({ voyages: [voyage] });
    store.history.commitEdit(renameVoyage(voyage, 'First'));
    expect(store.history.canUndo(voyage.id)).toBe(false);
  });

  it('does not take a camera move for an edit', () => {
    const store = createSeededStore({ voyages: [voyage] });
    updateViewState(store, voyage.id, { lastCameraLat: 1, lastCameraLon: 2, lastCameraZoom: 3 });
    expect(getActiveVoyage(store)).toBe(voyage);
  });

  it('clears redo at a new edit', () => {
    const store = createSeededStore({ voyages: [voyage] });
    store.history.commitEdit(renameVoyage(voyage, 'Second'));
    store.history.undoEdit(voyage.id);
    store.history.commitEdit(renameVoyage(voyage, 'Third'));
    expect(store.history.canRedo(voyage.id)).toBe(false);
  });

  it('does not recreate a deleted voyage from a late edit', () => {
    const store = createSeededStore({ voyages: [voyage] });
    deleteVoyage(store, voyage.id);
    store.history.commitEdit(renameVoyage(voyage, 'Second'));
    expect(listSavedVoyages(store)).toEqual([]);
  });
});
