import { useEffect, useLayoutEffect, useState, type ReactElement } from 'react';

import type { StackScreenProps } from '../../navigation/routes';
import { openDraft, selectDraft } from '../../state/editorSlice';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { selectCustomLayouts } from '../../state/layoutsSlice';
import { removeUnsavedDraft, restoreUnsavedDraft, storeUnsavedDraft } from '../../state/unsavedDrafts';

import { Editor } from './Editor';

export function EditorScreen({ navigation, route }: StackScreenProps<'Editor'>): ReactElement {
  const layoutId = route.params?.layoutId;
  const dispatch = useAppDispatch();
  const customLayouts = useAppSelector(selectCustomLayouts);
  const draft = useAppSelector(selectDraft);

  // Read once: after Save, the layout's own name must not count as taken while the screen closes.
  const [{ savedContent, otherNames }] = useState(() => {
    const layout = customLayouts.find(({ id }) => id === layoutId);
    return {
      savedContent: { name: layout?.name ?? '', elements: layout?.elements ?? [] },
      otherNames: customLayouts.filter((other) => other !== layout).map(({ name }) => name),
    };
  });

  useLayoutEffect(() => {
    dispatch(openDraft(savedContent));
    dispatch(restoreUnsavedDraft(layoutId));
  }, [dispatch, layoutId, savedContent]);

  useEffect(() => {
    dispatch(storeUnsavedDraft(layoutId, savedContent));
  }, [dispatch, layoutId, savedContent, draft]);

  function exitEditor(): void {
    dispatch(removeUnsavedDraft(layoutId));
    navigation.goBack();
  }

  return (
    <Editor
      layoutId={layoutId}
      savedContent={savedContent}
      otherNames={otherNames}
      onTest={(draftElements) => navigation.navigate('Controller', { draftElements })}
      onExit={exitEditor}
    />
  );
}
