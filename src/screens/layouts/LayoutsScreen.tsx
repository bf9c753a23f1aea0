import type { ReactElement } from 'react';

import { Screen } from '../../ui/Screen';

export function LayoutsScreen(): ReactElement {
  return <Screen title="Layouts">{null}</Screen>;
}
