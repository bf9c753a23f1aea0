import type { UnknownAction } from '@reduxjs/toolkit';
import * as fc from 'fast-check';

import { createStoreFixture } from '../../test/fixtures/createStoreFixture';
import { BINDINGS_BY_ELEMENT_TYPE, ELEMENT_TYPES } from '../model/bindings';
import { getReferenceShape } from '../model/editing/frames';
import { createElement, duplicateElement } from '../model/editing/newElements';
import { CORNERS, moveElement, nudgeElement, resizeElement, scaleElement } from '../model/editing/transforms';
import { convertFrameToRect, getReservedAreas, isAlwaysRound } from '../model/geometry';
import { BUTTON_MODES, type LayoutElement } from '../model/layout';
import { elementSchema } from '../model/layoutSchema';
import { PRESET_LAYOUTS } from '../model/presets';
import { getGap } from '../model/shapes';

import {
  editorReducer,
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
  selectCanUndo,
  selectDraft,
  undoEdit,
  type EditorRootState,
} from './editorSlice';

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

/** Calls the reducer directly: the store's development middleware would traverse the history on every action. */
function applyAction({ editor }: EditorRootState, action: UnknownAction): EditorRootState {
  return { editor: editorReducer(editor, action) };
}

function applyEdit(state: EditorRootState, edit: Edit): EditorRootState {
  return applyAction(state, createAction(edit, selectDraft(state).elements));
}

function createInitialState(elements: LayoutElement[]): EditorRootState {
  const { store } = createStoreFixture();
  store.dispatch(openDraft({ name: 'Fighter', elements }));
  return store.getState();
}

function assertAfterEachEdit(check: (elements: LayoutElement[]) => void): void {
  const property = fc.property(startArbitrary, editsArbitrary, (start, edits) => {
    let state = createInitialState(start);
    for (const edit of edits) {
      state = applyEdit(state, edit);
      check(selectDraft(state).elements);
    }
  });
  fc.assert(property, PARAMETERS);
}

function assertAfterAllEdits(check: (state: EditorRootState, start: LayoutElement[]) => void): void {
  const property = fc.property(startArbitrary, editsArbitrary, (start, edits) => {
    check(edits.reduce(applyEdit, createInitialState(start)), start);
  });
  fc.assert(property, PARAMETERS);
}

describe('any sequence of edits', () => {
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
    assertAfterAllEdits((endState, start) => {
      let state = endState;
      while (selectCanUndo(state)) state = applyAction(state, undoEdit());

      expect(selectDraft(state)).toEqual({ name: 'Fighter', elements: start });
    });
  });

  test('redoes to its end', () => {
    assertAfterAllEdits((endState) => {
      let state = endState;
      let stepCount = 0;
      for (; selectCanUndo(state); stepCount++) state = applyAction(state, undoEdit());
      for (; stepCount > 0; stepCount--) state = applyAction(state, redoEdit());

      expect(selectDraft(state)).toEqual(selectDraft(endState));
    });
  });
});
