import type { ReactElement } from 'react';

import { Screen } from '../../ui/Screen';

export function EditorScreen(): ReactElement {
  return <Screen title="Editor">{null}</Screen>;
}
