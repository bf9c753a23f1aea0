import type { Subscription } from '../../modules/hid-device/src';

export type ListenerSet<Listener> = {
  add(listener: Listener): Subscription;
  /** A copy, oldest first, so that a listener can unsubscribe while the list is being called. */
  getAll(): Listener[];
  getCount(): number;
};

export function createListenerSet<Listener>(): ListenerSet<Listener> {
  const registrations = new Set<{ listener: Listener }>();

  return {
    add(listener) {
      const registration = { listener };
      registrations.add(registration);
      return { remove: () => registrations.delete(registration) };
    },
    getAll: () => [...registrations].map(({ listener }) => listener),
    getCount: () => registrations.size,
  };
}
