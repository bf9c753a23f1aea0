import type { Clock, HidDeviceBinding, HidDeviceEvents } from '../../../modules/hid-device/src';
import { createListenerSet } from '../createListenerSet';

type EventName = keyof HidDeviceEvents;
type Emit = <Name extends EventName>(eventName: Name, event: HidDeviceEvents[Name]) => void;

export type EventEmitter = Pick<HidDeviceBinding, 'addListener'> & {
  /** Delivers the event in a later task, as the native module does. Events keep their order. */
  emit: Emit;
  emitNow: Emit;
  getListenerCount(): number;
};

export function createEventEmitter(clock: Clock): EventEmitter {
  const registrations = createListenerSet<{ eventName: EventName; listener: (event: never) => void }>();

  const emitNow: Emit = (eventName, event) => {
    for (const registration of registrations.getAll()) {
      if (registration.eventName === eventName) registration.listener(event as never);
    }
  };

  return {
    addListener: (eventName, listener) => registrations.add({ eventName, listener }),
    emit(eventName, event) {
      clock.startTimer(0, () => emitNow(eventName, event));
    },
    emitNow,
    getListenerCount: () => registrations.getCount(),
  };
}
