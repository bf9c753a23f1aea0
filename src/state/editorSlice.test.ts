import { closeToRect } from '../../test/fixtures/closeToRect';
import { createStoreFixture } from '../../test/fixtures/createStoreFixture';
import { createElementAt } from '../../test/fixtures/elements';
import { moveElement } from '../model/editing/transforms';
import { convertFrameToRect } from '../model/geometry';
import { MAX_ELEMENT_COUNT, type LayoutElement } from '../model/layout';

import type { AppStore } from './createStore';
import {
  elementAdded,
  elementRemoved,
  elementSelected,
  frameChanged,
  labelChanged,
  layoutMirrored,
  nameChanged,
  openDraft,
  optionsChanged,
  selectCanRedo,
  selectCanUndo,
  selectDraft,
  selectSelectedElement,
  undoEdit,
} from './editorSlice';

const button = createElementAt({ x: 100, y: 60, width: 60, height: 60 });

function openEditor(elements: LayoutElement[]): AppStore {
  const { store } = createStoreFixture();
  store.dispatch(openDraft({ name: 'Fighter', elements }));
  return store;
}

function getElements(store: AppStore): LayoutElement[] {
  return selectDraft(store.getState()).elements;
}

test('opening a draft forgets the history of the previous one', () => {
  const store = openEditor([button]);
  store.dispatch(layoutMirrored());

  store.dispatch(openDraft({ name: 'Other', elements: [] }));

  expect(selectCanUndo(store.getState())).toBe(false);
});

test('typing a label is one undo step', () => {
  const store = openEditor([button]);
  for (const label of ['J', 'Ju', 'Jump']) store.dispatch(labelChanged({ id: button.id, label }));

  store.dispatch(undoEdit());

  expect(getElements(store)).toEqual([button]);
});

test('typing a name is one undo step', () => {
  const store = openEditor([button]);
  for (const name of ['R', 'Re', 'Retro']) store.dispatch(nameChanged(name));

  store.dispatch(undoEdit());

  expect(selectDraft(store.getState()).name).toBe('Fighter');
});

test('selecting is not an undo step', () => {
  const store = openEditor([button]);

  store.dispatch(elementSelected(button.id));

  expect(selectCanUndo(store.getState())).toBe(false);
});

test('selecting keeps the steps that can be redone', () => {
  const store = openEditor([button]);
  store.dispatch(layoutMirrored());
  store.dispatch(undoEdit());

  store.dispatch(elementSelected(button.id));

  expect(selectCanRedo(store.getState())).toBe(true);
});

test('a drag that ends where it began is not an undo step', () => {
  const store = openEditor([button]);

  store.dispatch(frameChanged(moveElement(button, { x: 2, y: 2 }, [button])));

  expect(selectCanUndo(store.getState())).toBe(false);
});

test('undoing a deletion selects the restored element', () => {
  const store = openEditor([button]);
  store.dispatch(elementSelected(button.id));
  store.dispatch(elementRemoved(button.id));

  store.dispatch(undoEdit());

  expect(selectSelectedElement(store.getState())).toEqual(button);
});

test('a full layout accepts no further element', () => {
  const store = openEditor(
    Array.from({ length: MAX_ELEMENT_COUNT }, (_, index) => ({ ...button, id: `${index}` })),
  );

  store.dispatch(elementAdded(button));

  expect(getElements(store)).toHaveLength(MAX_ELEMENT_COUNT);
});

test('mirroring swaps left and right', () => {
  const store = openEditor([button]);

  store.dispatch(layoutMirrored());

  expect(getElements(store).map((element) => convertFrameToRect(element))).toEqual([
    closeToRect({ x: 640, y: 60, width: 60, height: 60 }),
  ]);
});

test('binding a touchpad to the pointer moves a control off the remote shortcut', () => {
  const cornerButton = createElementAt({ x: 740, y: 0, width: 60, height: 60 });
  const store = openEditor([cornerButton, { ...button, type: 'touchpad', binding: 'SCROLL' }]);

  store.dispatch(optionsChanged({ id: button.id, binding: 'POINTER' }));

  expect(convertFrameToRect(getElements(store)[0]!).x).toBeCloseTo(692);
});
