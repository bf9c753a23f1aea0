import Bluetooth from 'lucide-react-native/icons/bluetooth';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Trash from 'lucide-react-native/icons/trash';
import Tv from 'lucide-react-native/icons/tv';
import { useState, type ReactElement } from 'react';

import type { Device } from '../../model/device';
import { useServices } from '../../services/ServicesContext';
import { selectConnection } from '../../state/connectionSlice';
import { selectSavedDevices } from '../../state/devicesSlice';
import { useAppSelector } from '../../state/hooks';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';
import { formatLastPlayed } from '../common/connection/formatLastPlayed';
import { DEVICE_ICONS } from '../common/connection/statusContent';

import { ForgetDevicesSheet } from './ForgetDevicesSheet';

export function DevicesSection(): ReactElement {
  const { hidBinding, getDate } = useServices();
  const devices = useAppSelector(selectSavedDevices);
  const connectionState = useAppSelector(selectConnection);
  const [devicesToForget, setDevicesToForget] = useState<Device[] | null>(null);

  function describeDevice({ id, lastConnectedAt }: Device): string | undefined {
    if (connectionState.status === 'connected' && connectionState.device.id === id) return 'Connected';
    return lastConnectedAt === null ? undefined : `Played ${formatLastPlayed(lastConnectedAt, getDate())}`;
  }

  return (
    <Section title="Devices">
      {devices.length === 0 && (
        <ListRow icon={Tv} title="No saved devices" subtitle="Connect to a TV from the Play tab." />
      )}
      {devices.map((device) => (
        <ListRow
          key={device.id}
          icon={DEVICE_ICONS[device.type]}
          title={device.name}
          subtitle={describeDevice(device)}
          trailing={
            <Button
              label="Forget"
              aria-label={`Forget ${device.name}`}
              isCompact
              onPress={() => setDevicesToForget([device])}
            />
          }
        />
      ))}
      {devices.length > 1 && (
        <ListRow
          icon={Trash}
          title="Forget all devices"
          color="danger"
          onPress={() => setDevicesToForget(devices)}
        />
      )}
      <ListRow
        role="link"
        icon={Bluetooth}
        title="Bluetooth settings"
        subtitle="Remove a pairing from this phone"
        trailing={<Icon icon={ExternalLink} size={18} color="secondaryText" />}
        onPress={() => hidBinding.openBluetoothSettings()}
      />
      {devicesToForget && (
        <ForgetDevicesSheet devices={devicesToForget} onClose={() => setDevicesToForget(null)} />
      )}
    </Section>
  );
}
