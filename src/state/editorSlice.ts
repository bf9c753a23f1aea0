import { createSlice, type PayloadAction, type UnknownAction } from '@reduxjs/toolkit';
import undoable, { ActionCreators, excludeAction, type StateWithHistory } from 'redux-undo';

import { clearReservedAreas, isSameFrame, mirrorElements } from '../model/editing/frames';
import {
  MAX_ELEMENT_COUNT,
  type ElementFrame,
  type LayoutElement,
  type LayoutContent,
} from '../model/layout';

import type { Thunk } from './thunks';

/** The selection is part of each history entry, so undo selects the element that it restores. */
type EditorState = { draft: LayoutContent; selectedElementId: string | null };

export type EditorRootState = { editor: StateWithHistory<EditorState> };

export type ElementOptions = Partial<Pick<LayoutElement, 'binding' | 'mode' | 'tapToClick'>>;

const initialState: EditorState = { draft: { name: '', elements: [] }, selectedElementId: null };

function findElement({ draft }: EditorState, elementId: string | null): LayoutElement | undefined {
  return draft.elements.find(({ id }) => id === elementId);
}

const editorSlice = createSlice({
  name: 'editor',
  initialState,
  reducers: {
    draftLoaded: (_state, { payload }: PayloadAction<LayoutContent>) => ({ ...initialState, draft: payload }),
    nameChanged({ draft }, { payload }: PayloadAction<string>) {
      draft.name = payload;
    },
    elementSelected(state, { payload }: PayloadAction<string | null>) {
      state.selectedElementId = payload;
    },
    elementAdded(state, { payload }: PayloadAction<LayoutElement>) {
      if (state.draft.elements.length >= MAX_ELEMENT_COUNT) return;
      state.draft.elements = clearReservedAreas([...state.draft.elements, payload]);
      state.selectedElementId = payload.id;
    },
    elementRemoved(state, { payload }: PayloadAction<string>) {
      state.draft.elements = state.draft.elements.filter(({ id }) => id !== payload);
      state.selectedElementId = null;
    },
    frameChanged(state, { payload: { id, x, y, w, h } }: PayloadAction<ElementFrame & { id: string }>) {
      const element = findElement(state, id);
      if (element && !isSameFrame(element, { x, y, w, h })) Object.assign(element, { x, y, w, h });
    },
    labelChanged(state, { payload: { id, label } }: PayloadAction<{ id: string; label: string }>) {
      const element = findElement(state, id);
      if (element) element.label = label;
    },
    optionsChanged(state, { payload: { id, ...options } }: PayloadAction<ElementOptions & { id: string }>) {
      const element = findElement(state, id);
      if (!element) return;
      // The first POINTER binding reserves a second corner.
      const isNewPointer = options.binding === 'POINTER' && element.binding !== 'POINTER';
      Object.assign(element, options);
      if (isNewPointer) state.draft.elements = clearReservedAreas(state.draft.elements);
    },
    layoutMirrored({ draft }) {
      draft.elements = clearReservedAreas(mirrorElements(draft.elements));
    },
  },
});

export const {
  draftLoaded,
  nameChanged,
  elementSelected,
  elementAdded,
  elementRemoved,
  frameChanged,
  labelChanged,
  optionsChanged,
  layoutMirrored,
} = editorSlice.actions;

export const { undo: undoEdit, redo: redoEdit } = ActionCreators;

/** Consecutive keystrokes in one field have the same group, which makes them one undo step. */
function getUndoGroup(action: UnknownAction): string | null {
  if (labelChanged.match(action)) return `label:${action.payload.id}`;
  return nameChanged.match(action) ? 'name' : null;
}

export const editorReducer = undoable(editorSlice.reducer, {
  filter: excludeAction(elementSelected.type),
  syncFilter: true,
  groupBy: getUndoGroup,
});

/** Starts editing `content` with an empty history. */
export function openDraft(content: LayoutContent): Thunk {
  return (dispatch) => {
    dispatch(draftLoaded(content));
    dispatch(ActionCreators.clearHistory());
  };
}

export function selectDraft({ editor }: EditorRootState): LayoutContent {
  return editor.present.draft;
}

export function hasDraftChanges(state: EditorRootState, savedContent: LayoutContent): boolean {
  return JSON.stringify(selectDraft(state)) !== JSON.stringify(savedContent);
}

export function selectSelectedElement({ editor }: EditorRootState): LayoutElement | undefined {
  return findElement(editor.present, editor.present.selectedElementId);
}

/** Returns a new array on each call; compare it with `shallowEqual`. */
export function selectUnselectedElements({ editor: { present } }: EditorRootState): LayoutElement[] {
  return present.draft.elements.filter(({ id }) => id !== present.selectedElementId);
}

export function selectCanUndo({ editor }: EditorRootState): boolean {
  return editor.past.length > 0;
}

export function selectCanRedo({ editor }: EditorRootState): boolean {
  return editor.future.length > 0;
}
