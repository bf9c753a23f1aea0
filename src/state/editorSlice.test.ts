import * as fc from 'fast-check';

import { closeToRect } from '../../test/fixtures/closeToRect';
import { createStoreFixture } from '../../test/fixtures/createStoreFixture';
import { createElementAt } from '../../test/fixtures/elements';
import { BINDINGS_BY_ELEMENT_TYPE, ELEMENT_TYPES } from '../model/bindings';
import { getReferenceShape } from '../model/editing/frames';
import { createElement, duplicateElement } from '../model/editing/newElements';
import { CORNERS, moveElement, nudgeElement, resizeElement, scaleElement } from '../model/editing/transforms';
import { convertFrameToRect, getReservedAreas, isAlwaysRound } from '../model/geometry';
import { BUTTON_MODES, MAX_ELEMENT_COUNT, type LayoutElement } from '../model/layout';
import { elementSchema } from '../model/layoutSchema';
import { PRESET_LAYOUTS } from '../model/presets';
import { getGap } from '../model/shapes';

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
  redoEdit,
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

describe('any sequence of edits', () => {
  const coordinate = fc.double({ min: -1000, max: 1000, noNaN: true });

  const editArbitrary = fc.record({
    // prettier-ignore
    kind: fc.constantFrom(
      'add', 'duplicate', 'remove', 'select', 'move', 'nudge', 'resize', 'scale', 'mirror', 'bind', 'mode',
      'label', 'name', 'undo', 'redo',
    ),
    id: fc.uuid(),
    elementIndex: fc.nat(),
    bindingIndex: fc.nat(),
    type: fc.constantFrom(...ELEMENT_TYPES),
    corner: fc.constantFrom(...CORNERS),
    mode: fc.constantFrom(...BUTTON_MODES),
    offset: fc.oneof(
      fc.record({ x: coordinate, y: coordinate }),
      fc.record({ x: fc.integer({ min: -800, max: 800 }), y: fc.integer({ min: -360, max: 360 }) }),
    ),
    factor: fc.double({ min: 0.1, max: 10, noNaN: true }),
    text: fc.string({ maxLength: 8 }),
  });
  type Edit = typeof editArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

  const startArbitrary = fc.constantFrom([], ...PRESET_LAYOUTS.map(({ elements }) => elements));
  const editsArbitrary = fc.array(editArbitrary, { maxLength: 40, size: 'max' });
  const PARAMETERS = { seed: 5, numRuns: 100 };

  function createAction(edit: Edit, elements: LayoutElement[]) {
    const element = elements[edit.elementIndex % elements.length];
    if (!element) return elementAdded(createElement(edit.id, edit.type, elements));
    const { id } = element;
    const bindings = BINDINGS_BY_ELEMENT_TYPE[element.type];
    return {
      add: () => elementAdded(createElement(edit.id, edit.type, elements)),
      duplicate: () => elementAdded(duplicateElement(edit.id, element, elements)),
      remove: () => elementRemoved(id),
      select: () => elementSelected(id),
      move: () => frameChanged(moveElement(element, edit.offset, elements)),
      nudge: () => frameChanged(nudgeElement(element, edit.offset, elements)),
      resize: () => frameChanged(resizeElement(element, edit.corner, edit.offset, elements)),
      scale: () => frameChanged(scaleElement(element, edit.factor, elements)),
      mirror: () => layoutMirrored(),
      bind: () => optionsChanged({ id, binding: bindings[edit.bindingIndex % bindings.length] }),
      mode: () => optionsChanged({ id, mode: edit.mode }),
      label: () => labelChanged({ id, label: edit.text }),
      name: () => nameChanged(edit.text),
      undo: undoEdit,
      redo: redoEdit,
    }[edit.kind]();
  }

  function assertAfterEachEdit(check: (elements: LayoutElement[]) => void): void {
    const property = fc.property(startArbitrary, editsArbitrary, (start, edits) => {
      const store = openEditor(start);
      for (const edit of edits) {
        store.dispatch(createAction(edit, getElements(store)));
        check(getElements(store));
      }
    });
    fc.assert(property, PARAMETERS);
  }

  function assertAfterAllEdits(check: (store: AppStore, start: LayoutElement[]) => void): void {
    const property = fc.property(startArbitrary, editsArbitrary, (start, edits) => {
      const store = openEditor(start);
      for (const edit of edits) store.dispatch(createAction(edit, getElements(store)));
      check(store, start);
    });
    fc.assert(property, PARAMETERS);
  }

  test('stays within the bounds and sizes that storage accepts', () => {
    assertAfterEachEdit((elements) => {
      expect(elements.filter((element) => !elementSchema.safeParse(element).success)).toEqual([]);
    });
  });

  test("leaves the Controller's corner buttons uncovered", () => {
    assertAfterEachEdit((elements) => {
      const gaps = getReservedAreas(elements).flatMap((area) =>
        elements.map((element) => getGap(getReferenceShape(element), area)),
      );
      expect(Math.min(...gaps)).toBeGreaterThan(-0.001);
    });
  });

  test('keeps the frames of round controls square', () => {
    assertAfterEachEdit((elements) => {
      const rects = elements.filter(isAlwaysRound).map((element) => convertFrameToRect(element));
      expect(rects.filter(({ width, height }) => Math.abs(width - height) > 0.001)).toEqual([]);
    });
  });

  test('undoes to its start', () => {
    assertAfterAllEdits((store, start) => {
      while (selectCanUndo(store.getState())) store.dispatch(undoEdit());

      expect(selectDraft(store.getState())).toEqual({ name: 'Fighter', elements: start });
    });
  });

  test('redoes to its end', () => {
    assertAfterAllEdits((store) => {
      const end = selectDraft(store.getState());
      let stepCount = 0;
      for (; selectCanUndo(store.getState()); stepCount++) store.dispatch(undoEdit());

      for (; stepCount > 0; stepCount--) store.dispatch(redoEdit());

      expect(selectDraft(store.getState())).toEqual(end);
    });
  });
});
