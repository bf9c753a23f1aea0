import type { ReactElement } from 'react';

import type { AdapterState } from '../../../modules/hid-device/src';
import type { FakePhone } from '../../fakes/bluetooth/phone';
import type { FakeBluetooth } from '../../fakes/createFakeBluetooth';
import type { SimulatorOptions } from '../../phone/Simulator';
import { usePolledData } from '../usePolledValue';

import { Group, Select, Switch } from './fields';

const ADAPTER_LABELS: Record<AdapterState, string> = { on: 'On', off: 'Off', absent: 'No adapter' };

const PERMISSION_LABELS: Record<FakePhone['permission'], string> = {
  granted: 'Granted',
  undetermined: 'Not asked yet',
  denied: 'Denied',
  blocked: 'Denied for good',
};

const API_LEVEL_LABELS: Record<string, string> = {
  28: '9 (API 28)',
  29: '10 (API 29)',
  30: '11 (API 30)',
  31: '12 (API 31)',
  32: '12L (API 32)',
  33: '13 (API 33)',
  34: '14 (API 34)',
  35: '15 (API 35)',
  36: '16 (API 36)',
};

const SWITCHES = [
  ['hasWifi', 'Wi-Fi'],
  ['hasHidProfile', 'Has the HID profile'],
  ['isProfileHeldByOtherApp', 'Another app holds the profile'],
  ['hasFalseRegisterResult', 'registerApp wrongly returns false'],
  ['isCongested', 'Congestion discards reports'],
  ['acceptsPermissionDialog', 'Allow the permission dialog'],
  ['acceptsEnableDialog', 'Allow the turn-on dialog'],
  ['acceptsDiscoverableDialog', 'Allow the visibility dialog'],
] as const satisfies [keyof FakePhone, string][];

type PhoneGroupProps = { bluetooth: FakeBluetooth; onRestart: (changes: SimulatorOptions) => void };

export function PhoneGroup({ bluetooth, onRestart }: PhoneGroupProps): ReactElement {
  const phone = usePolledData(bluetooth.getPhone);

  return (
    <Group title="Phone's Bluetooth">
      <Select
        label="Adapter"
        labelsByValue={ADAPTER_LABELS}
        value={phone.adapterState}
        onChange={(adapterState) => bluetooth.updatePhone({ adapterState })}
      />
      <Select
        label="Permission"
        labelsByValue={PERMISSION_LABELS}
        value={phone.permission}
        // Android ends the app's process when a permission is revoked.
        onChange={(permission) =>
          permission === 'granted'
            ? bluetooth.updatePhone({ permission })
            : onRestart({ phone: { permission } })
        }
      />
      <Select
        label="Android"
        labelsByValue={API_LEVEL_LABELS}
        value={String(phone.apiLevel)}
        onChange={(apiLevel) => onRestart({ phone: { apiLevel: Number(apiLevel) } })}
      />
      {SWITCHES.map(([property, label]) => (
        <Switch
          key={property}
          label={label}
          isOn={phone[property]}
          onChange={(isOn) => bluetooth.updatePhone({ [property]: isOn })}
        />
      ))}
    </Group>
  );
}
