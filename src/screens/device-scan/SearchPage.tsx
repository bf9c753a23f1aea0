import BluetoothSearching from 'lucide-react-native/icons/bluetooth-searching';
import Settings from 'lucide-react-native/icons/settings';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Search } from '../../connection/connectionState';
import { useRuntime } from '../../runtime/useRuntime';
import { useServices } from '../../services/ServicesContext';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';

import { MENU_PATHS } from './pairingGuides';
import { StatusPage } from './StatusPage';
import { Steps } from './Steps';
import { useRemainingSeconds } from './useRemainingSeconds';

type HostSearch = Exclude<Search, { method: 'scan' }>;

function getInstructions(
  search: HostSearch,
  phoneName: string | null,
): { title: string; message: string; steps: string[] } {
  const openMenu = `On the TV, open ${search.brand ? MENU_PATHS[search.brand] : 'the Bluetooth pairing screen'}.`;
  switch (search.method) {
    case 'name':
      return {
        title: search.name,
        message: 'Make it discoverable to pair over Bluetooth.',
        steps: [openMenu, 'Leave that screen open. The phone connects as soon as the TV appears.'],
      };
    case 'discoverable':
      return {
        title: 'Pair from the TV',
        message:
          phoneName === null ? 'The TV has to find this phone.' : `This phone appears as “${phoneName}”.`,
        steps: [
          openMenu,
          `Select ${phoneName === null ? 'this phone' : `“${phoneName}”`}.`,
          'Accept on both devices.',
        ],
      };
    case 'systemSettings':
      return {
        title: 'Pair in Bluetooth settings',
        message: 'This Android version pairs new TVs there.',
        steps: [
          openMenu,
          'In Bluetooth settings, choose Pair new device, then the TV.',
          'Come back to this app.',
        ],
      };
  }
}

function Countdown({ endTimeMs, label }: { endTimeMs: number; label: string }): ReactElement {
  const seconds = useRemainingSeconds(endTimeMs);
  return <>{`${label} · ${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')} left`}</>;
}

/** Shown while the phone waits for the player to do something on the TV. */
export function SearchPage({ search }: { search: HostSearch }): ReactElement {
  const { startScan } = useRuntime().connection;
  const { hidBinding } = useServices();
  const { method, endTimeMs } = search;
  const { steps, ...text } = getInstructions(search, hidBinding.getAdapterName());
  const isDiscoverable = method === 'discoverable';

  return (
    <StatusPage
      content={{
        ...text,
        icon: isDiscoverable ? Smartphone : BluetoothSearching,
        tone: 'success',
        isPulsing: true,
      }}
      onBack={startScan}
      footer={
        <>
          <Text role="timer" variant="label" color="secondaryText" isCentered style={styles.countdown}>
            {endTimeMs === null ? (
              'Getting ready…'
            ) : (
              <Countdown endTimeMs={endTimeMs} label={isDiscoverable ? 'Visible' : 'Waiting for the TV'} />
            )}
          </Text>
          {method === 'systemSettings' ? (
            <Button
              label="Bluetooth settings"
              icon={Settings}
              tone="primary"
              // The TV has to read the HID service record while it bonds, and that needs the registration.
              disabled={endTimeMs === null}
              onPress={() => hidBinding.openBluetoothSettings()}
            />
          ) : (
            <Button label="Cancel" onPress={startScan} />
          )}
        </>
      }
    >
      <Card style={styles.card}>
        <Steps steps={steps} />
      </Card>
    </StatusPage>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg },
  countdown: { fontVariant: ['tabular-nums'] },
});
