import { isBlocker, type ConnectionState } from '../connection/connectionState';
import type { Connection } from '../connection/createConnection';
import { BLOCKER_DESCRIPTIONS, describeFailure } from '../connection/describeFailure';
import type { Services } from '../services/Services';

function getToast(previousState: ConnectionState, state: ConnectionState): string | null {
  if (state.status === 'connected') return `Connected to ${state.device.name}`;
  if (previousState.status === 'connected') return `Disconnected from ${previousState.device.name}`;
  // Reconnection can fail on any screen, also on one that does not show the connection.
  if (previousState.status === 'reconnecting' && state.status === 'failed')
    return describeFailure(state).title;
  return null;
}

function getAnnouncement(previousState: ConnectionState, state: ConnectionState): string | null {
  if (state.status === 'failed') {
    const { title, message } = describeFailure(state);
    return `${title}. ${message}`;
  }
  if (state.status === previousState.status) return null;
  if (state.status === 'connecting') return `Connecting to ${state.device.name}`;
  if (state.status === 'reconnecting') return 'Reconnecting';
  if (state.status === 'scanning') return 'Searching';
  return previousState.status === 'scanning' ? 'Search ended' : null;
}

/** Shows toasts, and tells TalkBack the changes that no toast covers. */
export function notifyConnectionChanges(connection: Connection, services: Services): void {
  let previousState = connection.getState();
  connection.onState((state) => {
    const toast = getToast(previousState, state);
    if (toast !== null) services.showToast(toast);
    const announcement = getAnnouncement(previousState, state);
    if (announcement !== null) services.announce(announcement);
    previousState = state;
  });

  let previousAvailability = connection.availabilityMonitor.getAvailability();
  connection.availabilityMonitor.onChange((availability) => {
    // The check at launch is no change, and a blocker that ends a connection is announced as its failure.
    const needsAnnouncement =
      previousAvailability !== 'checking' && connection.getState().status !== 'failed';
    if (needsAnnouncement && isBlocker(availability))
      services.announce(BLOCKER_DESCRIPTIONS[availability].title);
    previousAvailability = availability;
  });
}
