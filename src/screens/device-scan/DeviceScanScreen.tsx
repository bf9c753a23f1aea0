import type { ReactElement } from 'react';

import { Screen } from '../../ui/Screen';

export function DeviceScanScreen(): ReactElement {
  return <Screen title="DeviceScan">{null}</Screen>;
}
