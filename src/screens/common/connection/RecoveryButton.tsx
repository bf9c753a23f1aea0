import type { ReactElement } from 'react';

import type { FailureReason } from '../../../connection/connectionState';
import { Button } from '../../../ui/Button';

import { useRecoveryAction } from './useRecoveryAction';

export function RecoveryButton({ reason }: { reason: FailureReason }): ReactElement {
  return <Button tone="primary" {...useRecoveryAction(reason)} />;
}
