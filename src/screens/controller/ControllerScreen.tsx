import type { ReactElement } from 'react';

import { Screen } from '../../ui/Screen';

export function ControllerScreen(): ReactElement {
  return <Screen title="Controller">{null}</Screen>;
}
