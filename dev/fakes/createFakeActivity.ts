import type { Activity } from '../../src/services/Services';

import type { FakeBluetooth } from './createFakeBluetooth';
import { createListenerSet } from './createListenerSet';

export type FakeActivity = Activity & {
  /** Leaving the foreground also takes the focus, and removes a registration that has no service. */
  setForeground(isInForeground: boolean): void;
  loseFocus(): void;
  /** Runs the Back listeners, newest first. Returns whether one consumed the event. */
  pressBack(): boolean;
  getListenerCount(): number;
};

export function createFakeActivity(bluetooth: FakeBluetooth): FakeActivity {
  const foregroundListeners = createListenerSet<(isInForeground: boolean) => void>();
  const focusLossListeners = createListenerSet<() => void>();
  const backListeners = createListenerSet<() => boolean>();

  function loseFocus(): void {
    for (const listener of focusLossListeners.getAll()) listener();
  }

  return {
    isInForeground: () => bluetooth.getPhone().isInForeground,
    addForegroundListener: foregroundListeners.add,
    addFocusLossListener: focusLossListeners.add,
    addBackListener: backListeners.add,
    setForeground(isInForeground) {
      if (isInForeground === bluetooth.getPhone().isInForeground) return;
      if (!isInForeground) loseFocus();
      bluetooth.updatePhone({ isInForeground });
      for (const listener of foregroundListeners.getAll()) listener(isInForeground);
    },
    loseFocus,
    pressBack: () =>
      backListeners
        .getAll()
        .reverse()
        .some((listener) => listener()),
    getListenerCount: () =>
      foregroundListeners.getCount() + focusLossListeners.getCount() + backListeners.getCount(),
  };
}
