import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { useAppSelector } from '../../state/hooks';
import { selectCustomLayouts } from '../../state/layoutsSlice';

const NO_IDS: ReadonlySet<string> = new Set();

type NewLayouts = { newLayoutIds: ReadonlySet<string>; clearNewLayoutIds: () => void };

/** The custom layouts that the latest save, duplication or import added, until the player leaves the screen. */
export function useNewLayoutIds(): NewLayouts {
  const isFocused = useIsFocused();
  const layouts = useAppSelector(selectCustomLayouts);
  const [previousLayouts, setPreviousLayouts] = useState(layouts);
  const [newLayoutIds, setNewLayoutIds] = useState(NO_IDS);

  if (layouts !== previousLayouts) {
    const previousIds = new Set(previousLayouts.map(({ id }) => id));
    const addedIds = layouts.map(({ id }) => id).filter((id) => !previousIds.has(id));
    setPreviousLayouts(layouts);
    if (addedIds.length > 0) setNewLayoutIds(new Set(addedIds));
  }

  const clearNewLayoutIds = useCallback(() => setNewLayoutIds(NO_IDS), []);
  useFocusEffect(useCallback(() => clearNewLayoutIds, [clearNewLayoutIds]));

  // A hidden list cannot scroll, so a layout saved in the editor is reported on return.
  return { newLayoutIds: isFocused ? newLayoutIds : NO_IDS, clearNewLayoutIds };
}
