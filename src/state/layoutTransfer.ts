import type { Layout } from '../model/layout';
import { renameConflictingLayouts } from '../model/layoutNames';
import { PRESET_LAYOUTS } from '../model/presets';
import type { Files } from '../services/Services';
import {
  createExportFiles,
  MAX_IMPORT_BYTES,
  MAX_IMPORT_MEGABYTES,
  parseLayoutFile,
  type LayoutFileResult,
} from '../storage/layoutFile';

import type { RootState } from './createStore';
import { layoutsSlice, selectCustomLayoutNames } from './layoutsSlice';
import type { Thunk } from './thunks';

export type ImportOutcome =
  | { status: 'imported'; layouts: Layout[]; renamedCount: number }
  | { status: 'failed'; failureMessage: string }
  | { status: 'cancelled' };

const TOO_LARGE: LayoutFileResult = {
  failureMessage: `This file is larger than ${MAX_IMPORT_MEGABYTES} MB. Choose a file that was exported from TV Gamepad.`,
};

/** Opens the share sheet once for each file. */
export function exportLayouts(layouts: readonly Layout[], title: string): Thunk<Promise<void>> {
  return async (_dispatch, _getState, { services }) => {
    try {
      for (const { fileName, text } of createExportFiles(layouts, title)) {
        await services.files.shareJsonFile(fileName, text);
      }
    } catch {
      services.showToast("Couldn't export. Free up some storage and try again.");
    }
  };
}

/** Resolves to null when the player cancels. */
async function pickLayoutFile(files: Files): Promise<LayoutFileResult | null> {
  try {
    const file = await files.pickFile();
    if (!file) return null;
    return file.sizeBytes > MAX_IMPORT_BYTES ? TOO_LARGE : parseLayoutFile(await file.readBytes());
  } catch {
    return { failureMessage: "This file couldn't be opened. Save it on this phone, then choose it again." };
  }
}

/** Adds all of `incomingLayouts` or none, and changes no existing record. */
function addLayouts(incomingLayouts: readonly Layout[]): Thunk<ImportOutcome, RootState> {
  return (dispatch, getState, { services, storage }) => {
    const usedIds = new Set([...PRESET_LAYOUTS.map(({ id }) => id), ...storage.layouts.getAllIds()]);
    const renamedLayouts = renameConflictingLayouts(incomingLayouts, selectCustomLayoutNames(getState()));
    const layouts = renamedLayouts.map((layout) => {
      const id = usedIds.has(layout.id) ? services.createUuid() : layout.id;
      usedIds.add(id);
      return { ...layout, id };
    });

    try {
      storage.layouts.addAll(layouts);
    } catch {
      return {
        status: 'failed',
        failureMessage: "The layouts couldn't be saved. Free up some storage and try again.",
      };
    }
    dispatch(layoutsSlice.actions.layoutsAdded(layouts));
    const renamedCount = layouts.filter(({ name }, index) => name !== incomingLayouts[index]?.name).length;
    return { status: 'imported', layouts, renamedCount };
  };
}

/** Asks the player for a file, and adds its layouts. */
export function importLayouts(): Thunk<Promise<ImportOutcome>, RootState> {
  return async (dispatch, _getState, { services }) => {
    const result = await pickLayoutFile(services.files);
    if (!result) return { status: 'cancelled' };
    if ('failureMessage' in result) return { status: 'failed', failureMessage: result.failureMessage };
    return dispatch(addLayouts(result.layouts));
  };
}
