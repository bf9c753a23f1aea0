import type { ReactElement } from 'react';

import { Screen } from '../../ui/Screen';

export function RemoteScreen(): ReactElement {
  return <Screen title="Remote">{null}</Screen>;
}
