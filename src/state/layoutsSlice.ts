import { createEntityAdapter, createSelector, createSlice, type EntityState } from '@reduxjs/toolkit';

import type { Layout, LayoutContent } from '../model/layout';
import { createCopyName } from '../model/layoutNames';
import { CLASSIC_LAYOUT_ID, PRESET_LAYOUTS, PRESETS } from '../model/presets';
import type { Settings } from '../model/settings';

import { changeSettings } from './settingsSlice';
import { attemptWrite, type Thunk } from './thunks';
import { removeUnsavedDraft, renameUnsavedDraft } from './unsavedDrafts';

type LayoutsState = EntityState<Layout, string> & {
  /** Stored layouts that this version cannot read. They stay in storage. */
  unreadableCount: number;
};

type State = { layouts: LayoutsState; settings: Settings };

export const layoutsAdapter = createEntityAdapter<Layout>({
  sortComparer: (first, second) =>
    Date.parse(second.createdAt) - Date.parse(first.createdAt) || first.name.localeCompare(second.name),
});

export const layoutsSlice = createSlice({
  name: 'layouts',
  initialState: layoutsAdapter.getInitialState({ unreadableCount: 0 }),
  reducers: {
    layoutSaved: layoutsAdapter.setOne,
    layoutsAdded: layoutsAdapter.addMany,
    layoutRemoved: layoutsAdapter.removeOne,
  },
});

/** Custom layouts, newest first. */
export const { selectAll: selectCustomLayouts } = layoutsAdapter.getSelectors(
  (state: State) => state.layouts,
);

export const selectCustomLayoutNames = createSelector([selectCustomLayouts], (layouts) =>
  layouts.map(({ name }) => name),
);

export function selectUnreadableLayoutCount(state: State): number {
  return state.layouts.unreadableCount;
}

export function selectLayoutById(state: State, layoutId: string): Layout | undefined {
  return PRESET_LAYOUTS.find(({ id }) => id === layoutId) ?? state.layouts.entities[layoutId];
}

export function selectCurrentLayout(state: State): Layout {
  return selectLayoutById(state, state.settings.currentLayoutId) ?? PRESETS.classic;
}

/** Updates the custom layout `layoutId`, or creates one. Returns the layout, or null when the write failed. */
export function saveLayout(
  { name, elements }: LayoutContent,
  layoutId?: string,
): Thunk<Layout | null, State> {
  return (dispatch, getState, { services }) => {
    const id = layoutId ?? services.createUuid();
    const updatedAt = services.getDate().toISOString();
    const createdAt = getState().layouts.entities[id]?.createdAt ?? updatedAt;
    const layout: Layout = {
      id,
      name: name.trim(),
      kind: 'custom',
      presetKey: null,
      elements,
      createdAt,
      updatedAt,
    };
    if (!dispatch(attemptWrite((storage) => storage.layouts.save(layout), "Couldn't save the layout.")))
      return null;
    dispatch(layoutsSlice.actions.layoutSaved(layout));
    return layout;
  };
}

/** Also renames the layout's unsaved draft, which would restore the old name. Returns null when the write failed. */
export function renameLayout({ id, elements }: Layout, name: string): Thunk<Layout | null, State> {
  return (dispatch) => {
    const layout = dispatch(saveLayout({ name, elements }, id));
    if (layout) dispatch(renameUnsavedDraft(id, layout.name));
    return layout;
  };
}

/** Saves a custom copy of a preset or a custom layout. Returns it, or null when the write failed. */
export function duplicateLayout({ name, elements }: LayoutContent): Thunk<Layout | null, State> {
  return (dispatch, getState) =>
    dispatch(saveLayout({ name: createCopyName(name, selectCustomLayoutNames(getState())), elements }));
}

export function deleteLayout(layoutId: string): Thunk<void, State> {
  return (dispatch, getState) => {
    if (!dispatch(attemptWrite((storage) => storage.layouts.remove(layoutId), "Couldn't delete the layout.")))
      return;
    dispatch(layoutsSlice.actions.layoutRemoved(layoutId));
    dispatch(removeUnsavedDraft(layoutId));
    if (getState().settings.currentLayoutId === layoutId) {
      dispatch(changeSettings({ currentLayoutId: CLASSIC_LAYOUT_ID }));
    }
  };
}
