import type { LayoutContent } from '../model/layout';
import type { Storage } from '../storage/createStorage';

import { draftLoaded, hasDraftChanges, selectDraft, type EditorRootState } from './editorSlice';
import type { Thunk } from './thunks';

// Android can end the process or recreate the activity without notice, so the editor stores each edit.

/** `layoutId` is undefined for a new layout. */
function getDraftId(layoutId: string | undefined): string {
  return layoutId ?? 'new';
}

/** A failed write shows no error here, where it would repeat on every edit. Save reports it. */
function writeDrafts(write: (drafts: Storage['unsavedDrafts']) => void): Thunk {
  return (_dispatch, _getState, { storage }) => {
    try {
      write(storage.unsavedDrafts);
    } catch (error) {
      console.warn('write to unsavedDrafts failed', error);
    }
  };
}

export function removeUnsavedDraft(layoutId: string | undefined): Thunk {
  return writeDrafts((drafts) => drafts.remove(getDraftId(layoutId)));
}

export function renameUnsavedDraft(layoutId: string, name: string): Thunk {
  return writeDrafts((drafts) => {
    const draft = drafts.load(layoutId);
    if (draft) drafts.save({ ...draft, name });
  });
}

/** Stores the editor's draft while it differs from `savedContent`. */
export function storeUnsavedDraft(
  layoutId: string | undefined,
  savedContent: LayoutContent,
): Thunk<void, EditorRootState> {
  return (dispatch, getState) => {
    const draft = { id: getDraftId(layoutId), ...selectDraft(getState()) };
    if (hasDraftChanges(getState(), savedContent)) dispatch(writeDrafts((drafts) => drafts.save(draft)));
    else dispatch(removeUnsavedDraft(layoutId));
  };
}

/** Applies the stored draft, if there is one, as an edit that can be undone. */
export function restoreUnsavedDraft(layoutId: string | undefined): Thunk {
  return (dispatch, _getState, { services, storage }) => {
    const draft = storage.unsavedDrafts.load(getDraftId(layoutId));
    if (!draft) return;
    dispatch(draftLoaded({ name: draft.name, elements: draft.elements }));
    services.showToast('Your unsaved changes are back');
  };
}
