import type { Clock } from '../../../modules/hid-device/src';

import type { EventEmitter } from './createEventEmitter';
import type { FakeHost } from './hosts';
import type { FakePhone } from './phone';

/** The state that all parts of the fake share. `phone` and the hosts are updated in place. */
export type Environment = {
  clock: Clock;
  events: EventEmitter;
  phone: FakePhone;
  hostsByAddress: Map<string, FakeHost>;
};
