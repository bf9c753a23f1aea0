import { createStoreFixture } from '../../test/fixtures/createStoreFixture';
import { createCustomLayout } from '../../test/fixtures/layouts';

import { createStore } from './createStore';
import { labelChanged, nameChanged, openDraft, optionsChanged, selectDraft, undoEdit } from './editorSlice';
import { deleteLayout, renameLayout } from './layoutsSlice';
import { restoreUnsavedDraft, storeUnsavedDraft } from './unsavedDrafts';

const LAYOUT = createCustomLayout('Fighter');
const SAVED_CONTENT = { name: LAYOUT.name, elements: LAYOUT.elements };

function createEditingFixture() {
  const { store, services } = createStoreFixture({ layouts: [LAYOUT] });
  store.dispatch(openDraft(SAVED_CONTENT));
  return {
    store,
    services,
    applyEdit(action) {
      store.dispatch(action);
      store.dispatch(storeUnsavedDraft(LAYOUT.id, SAVED_CONTENT));
    },
    reopenAfterRestart(layoutId) {
      const restartedStore = createStore(services);
      restartedStore.dispatch(openDraft(SAVED_CONTENT));
      restartedStore.dispatch(restoreUnsavedDraft(layoutId));
      return restartedStore;
    },
  };
}

test('restores a draft that could not be saved yet', () => {
  const { store, applyEdit, reopenAfterRestart } = createEditingFixture();
  applyEdit(nameChanged(''));
  applyEdit(labelChanged({ id: 'A', label: 'Far too long' }));
  applyEdit(optionsChanged({ id: 'B', binding: null }));

  const restartedStore = reopenAfterRestart(LAYOUT.id);

  expect(selectDraft(restartedStore.getState())).toEqual(selectDraft(store.getState()));
});

test('undoes a restored draft to the saved layout', () => {
  const { applyEdit, reopenAfterRestart } = createEditingFixture();
  applyEdit(nameChanged('Boxer'));
  const restartedStore = reopenAfterRestart(LAYOUT.id);

  restartedStore.dispatch(undoEdit());

  expect(selectDraft(restartedStore.getState())).toEqual(SAVED_CONTENT);
});

test('does not restore a draft into another layout', () => {
  const { applyEdit, reopenAfterRestart } = createEditingFixture();
  applyEdit(nameChanged('Boxer'));

  expect(selectDraft(reopenAfterRestart(undefined).getState())).toEqual(SAVED_CONTENT);
});

test('removes the stored draft when its edits are undone', () => {
  const { services, applyEdit } = createEditingFixture();
  applyEdit(nameChanged('Boxer'));

  applyEdit(undoEdit());

  expect(services.keyValueStore.getAllKeys()).toEqual([`layout/${LAYOUT.id}`]);
});

test('restores the draft of a renamed layout under the new name', () => {
  const { store, applyEdit, reopenAfterRestart } = createEditingFixture();
  applyEdit(labelChanged({ id: 'A', label: 'Punch' }));
  const { elements } = selectDraft(store.getState());

  store.dispatch(renameLayout(LAYOUT, 'Brawler'));

  expect(selectDraft(reopenAfterRestart(LAYOUT.id).getState())).toEqual({ name: 'Brawler', elements });
});

test('removes the stored draft of a deleted layout', () => {
  const { store, services, applyEdit } = createEditingFixture();
  applyEdit(nameChanged('Boxer'));

  store.dispatch(deleteLayout(LAYOUT.id));

  expect(services.keyValueStore.getAllKeys()).toEqual([]);
});
