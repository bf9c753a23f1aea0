import BluetoothSearching from 'lucide-react-native/icons/bluetooth-searching';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useRuntime } from '../../runtime/useRuntime';
import { Button } from '../../ui/Button';
import { ListRow } from '../../ui/ListRow';
import { Card } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { sizes, spacing } from '../../ui/theme';
import { StatusGraphic } from '../common/connection/StatusGraphic';

import { useRemainingSeconds } from './useRemainingSeconds';

const GRAPHIC_HEIGHT_FRACTION = 0.17;

function Progress({ endTimeMs }: { endTimeMs: number }): ReactElement {
  return (
    <Text role="timer" variant="label" color="secondaryText" style={styles.progress}>
      Searching · {useRemainingSeconds(endTimeMs)} s left
    </Text>
  );
}

/** Has the same height during and after the scan, so that the rows below stay in place. */
export function ScanHeader({ endTimeMs }: { endTimeMs: number | null }): ReactElement {
  const { connection, hidDevice } = useRuntime();
  const { height } = useWindowDimensions();
  const isScanning = endTimeMs !== null;

  return (
    <View style={styles.header}>
      <StatusGraphic
        icon={BluetoothSearching}
        tone={isScanning ? 'success' : 'neutral'}
        size={Math.round(height * GRAPHIC_HEIGHT_FRACTION)}
        isPulsing={isScanning}
      />
      <Text variant="heading" isCentered>
        Open your TV&apos;s pairing screen
      </Text>
      <View style={styles.status}>
        {isScanning ? (
          <Progress endTimeMs={endTimeMs} />
        ) : (
          <Button label="Rescan" icon={RotateCw} isCompact onPress={connection.startScan} />
        )}
      </View>
      {!hidDevice.canDiscoverBluetooth() && (
        <Card style={styles.card}>
          <ListRow
            icon={Settings}
            color="accent"
            title="Pair a new TV"
            subtitle="On this Android version, you pair it in Bluetooth settings."
            onPress={() => connection.pairFromHost('systemSettings')}
          />
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center' },
  status: { height: sizes.touchTarget, justifyContent: 'center', marginTop: spacing.sm },
  progress: { fontVariant: ['tabular-nums'] },
  card: { alignSelf: 'stretch', marginTop: spacing.sm },
});
