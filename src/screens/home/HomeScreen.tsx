import type { ReactElement } from 'react';

import { Screen } from '../../ui/Screen';

export function HomeScreen(): ReactElement {
  return <Screen title="Play">{null}</Screen>;
}
