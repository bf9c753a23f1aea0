import type { ConnectionStatus } from '../../../connection/connectionState';
import type { StatusTone } from '../../../ui/StatusChip';

export const STATUS_CHIPS: Record<ConnectionStatus, { label: string; tone: StatusTone }> = {
  idle: { label: 'Not connected', tone: 'neutral' },
  scanning: { label: 'Searching', tone: 'pending' },
  connecting: { label: 'Connecting', tone: 'pending' },
  connected: { label: 'Connected', tone: 'success' },
  reconnecting: { label: 'Reconnecting', tone: 'pending' },
  failed: { label: 'Not connected', tone: 'failure' },
};
