import type { ReactElement } from 'react';

import { Screen } from '../../ui/Screen';

export function LayoutPickerScreen(): ReactElement {
  return <Screen title="LayoutPicker">{null}</Screen>;
}
