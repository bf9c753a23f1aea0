import type { Clock, HidDeviceBinding, HidDeviceEvents } from '../../../modules/hid-device/src';

type EventName = keyof HidDeviceEvents;
type Emit = <Name extends EventName>(eventName: Name, event: HidDeviceEvents[Name]) => void;

export type EventEmitter = Pick<HidDeviceBinding, 'addListener'> & {
  /** Delivers the event in a later task, as the native module does. Events keep their order. */
  emit: Emit;
  emitNow: Emit;
  getListenerCount(): number;
};

export function createEventEmitter(clock: Clock): EventEmitter {
  const registrations = new Set<{ eventName: EventName; listener: (event: never) => void }>();

  const emitNow: Emit = (eventName, event) => {
    for (const registration of [...registrations]) {
      if (registration.eventName === eventName) registration.listener(event as never);
    }
  };

  return {
    addListener(eventName, listener) {
      const registration = { eventName, listener };
      registrations.add(registration);
      return { remove: () => registrations.delete(registration) };
    },
    emit(eventName, event) {
      clock.startTimer(0, () => emitNow(eventName, event));
    },
    emitNow,
    getListenerCount: () => registrations.size,
  };
}
