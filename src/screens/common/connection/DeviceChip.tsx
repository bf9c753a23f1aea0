import type { ReactElement } from 'react';

import { selectConnection } from '../../../state/connectionSlice';
import { useAppSelector } from '../../../state/hooks';
import { StatusChip } from '../../../ui/StatusChip';

import { STATUS_CHIPS } from './statusChips';

/** The connected device's name, or else the connection's status. */
export function DeviceChip(): ReactElement {
  const connection = useAppSelector(selectConnection);
  const { label, tone } = STATUS_CHIPS[connection.status];
  return (
    <StatusChip label={connection.status === 'connected' ? connection.device.name : label} tone={tone} />
  );
}
