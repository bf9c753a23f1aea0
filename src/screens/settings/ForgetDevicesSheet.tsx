import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';

import type { Device } from '../../model/device';
import { useServices } from '../../services/ServicesContext';
import { selectConnection } from '../../state/connectionSlice';
import { forgetDevice } from '../../state/devicesSlice';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { Button } from '../../ui/Button';
import { Confirmation } from '../../ui/Confirmation';
import { Sheet } from '../../ui/Sheet';

/** Android gives an app no way to remove a bond. */
const PAIRING_NOTE = "The pairing itself stays until you remove it in your phone's Bluetooth settings.";

type ForgetDevicesSheetProps = { devices: readonly Device[]; onClose: () => void };

export function ForgetDevicesSheet({ devices, onClose }: ForgetDevicesSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const { hidBinding } = useServices();
  const { device: activeDevice, status } = useAppSelector(selectConnection);
  const includesConnectedDevice = status === 'connected' && devices.some(({ id }) => id === activeDevice?.id);
  const singleDevice = devices.length === 1 ? devices[0] : undefined;

  function forgetDevices(): void {
    for (const { id } of devices) dispatch(forgetDevice(id));
    onClose();
  }

  return (
    <Sheet title={singleDevice ? `Forget “${singleDevice.name}”?` : 'Forget all devices?'} onClose={onClose}>
      <Confirmation
        message={includesConnectedDevice ? `This disconnects you. ${PAIRING_NOTE}` : PAIRING_NOTE}
        confirmLabel={singleDevice ? 'Forget device' : `Forget ${devices.length} devices`}
        onConfirm={forgetDevices}
        onCancel={onClose}
      >
        <Button
          role="link"
          label="Open Bluetooth settings"
          icon={ExternalLink}
          tone="plain"
          isCompact
          onPress={() => hidBinding.openBluetoothSettings()}
        />
      </Confirmation>
    </Sheet>
  );
}
