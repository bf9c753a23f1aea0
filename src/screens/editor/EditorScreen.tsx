import { useLayoutEffect, useState, type ReactElement } from 'react';

import { createUniqueNameSchema } from '../../model/layoutNames';
import type { StackScreenProps } from '../../navigation/routes';
import { openDraft } from '../../state/editorSlice';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { selectCustomLayouts, type LayoutContent } from '../../state/layoutsSlice';

import { Editor } from './Editor';

const DEFAULT_NAME = 'My layout';

function createEmptyContent(otherNames: readonly string[]): LayoutContent {
  const nameSchema = createUniqueNameSchema(otherNames);
  let name = DEFAULT_NAME;
  for (let number = 2; !nameSchema.safeParse(name).success; number++) name = `${DEFAULT_NAME} ${number}`;
  return { name, elements: [] };
}

export function EditorScreen({ navigation, route }: StackScreenProps<'Editor'>): ReactElement {
  const layoutId = route.params?.layoutId;
  const dispatch = useAppDispatch();
  const customLayouts = useAppSelector(selectCustomLayouts);

  // Read once: after Save, the layout's own name must not count as taken while the screen closes.
  const [{ savedContent, otherNames }] = useState(() => {
    const layout = customLayouts.find(({ id }) => id === layoutId);
    const names = customLayouts.filter((other) => other !== layout).map(({ name }) => name);
    const content = layout ? { name: layout.name, elements: layout.elements } : createEmptyContent(names);
    return { savedContent: content, otherNames: names };
  });

  useLayoutEffect(() => {
    dispatch(openDraft(savedContent));
  }, [dispatch, savedContent]);

  return (
    <Editor
      layoutId={layoutId}
      savedContent={savedContent}
      otherNames={otherNames}
      onTest={(draftElements) => navigation.navigate('Controller', { draftElements })}
      onExit={() => navigation.goBack()}
    />
  );
}
