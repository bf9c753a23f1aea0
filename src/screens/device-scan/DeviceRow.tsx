import Wifi from 'lucide-react-native/icons/wifi';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_SIGNAL_LEVEL, type ListedDevice } from '../../connection/listedDevice';
import { needsPairingFromHost } from '../../connection/scanOperations';
import { useRuntime } from '../../runtime/useRuntime';
import { useServices } from '../../services/ServicesContext';
import { Icon } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { Text } from '../../ui/Text';
import { colors, radii } from '../../ui/theme';
import { formatLastPlayed } from '../common/connection/formatLastPlayed';
import { DEVICE_ICONS } from '../common/connection/statusContent';

const SIGNAL_BAR_HEIGHTS_DP = [5, 8, 11, 15];
/** The last two bytes, which tell devices of one name apart. */
const ADDRESS_SUFFIX_LENGTH = 5;

type DeviceRowProps = { device: ListedDevice; hasDuplicateName: boolean; isFirst: boolean; isLast: boolean };

function SignalBars({ level }: { level: number }): ReactElement {
  return (
    <View style={styles.bars}>
      {SIGNAL_BAR_HEIGHTS_DP.map((height, index) => (
        <View key={height} style={[styles.bar, { height }, index < level && styles.filledBar]} />
      ))}
    </View>
  );
}

function getSource({ isOnBluetooth, isOnNetwork, lastConnectedAt }: ListedDevice): string {
  if (!isOnBluetooth) return 'Wi-Fi';
  return isOnNetwork && lastConnectedAt === null ? 'Bluetooth and Wi-Fi' : 'Bluetooth';
}

function getHint(device: ListedDevice): string | null {
  if (needsPairingFromHost(device)) return 'Pair from the TV';
  return device.address === null ? 'Pair over Bluetooth' : null;
}

export const DeviceRow = memo(function DeviceRow({
  device,
  hasDuplicateName,
  isFirst,
  isLast,
}: DeviceRowProps): ReactElement {
  const { connection } = useRuntime();
  const { getDate } = useServices();
  const { name, address, signalLevel, lastConnectedAt } = device;

  const title = name ?? 'Unnamed device';
  const hint = getHint(device);
  const details = [
    getSource(device),
    name === null && address,
    hasDuplicateName && address !== null && `address …${address.slice(-ADDRESS_SUFFIX_LENGTH)}`,
    lastConnectedAt !== null && `played ${formatLastPlayed(lastConnectedAt, getDate())}`,
  ].filter(Boolean);
  const signal = signalLevel !== null && `signal ${signalLevel} of ${MAX_SIGNAL_LEVEL}`;

  return (
    <ListRow
      icon={DEVICE_ICONS[device.type]}
      title={title}
      subtitle={
        <>
          {details.join(' · ')}
          {hint !== null && ' · '}
          <Text variant="caption" color="accent">
            {hint}
          </Text>
        </>
      }
      // A row that grew with a late detail would move the rows below it.
      isSingleLine
      trailing={
        signalLevel === null ? (
          device.isOnNetwork && <Icon icon={Wifi} size={20} color="secondaryText" />
        ) : (
          <SignalBars level={signalLevel} />
        )
      }
      aria-label={[title, ...details, hint, signal].filter(Boolean).join(', ')}
      onPress={() => connection.connectListedDevice(device)}
      style={[styles.row, isFirst && styles.firstRow, isLast && styles.lastRow]}
    />
  );
});

const styles = StyleSheet.create({
  row: { backgroundColor: colors.surface },
  firstRow: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  lastRow: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: 2, paddingRight: 2 },
  bar: { width: 3, borderRadius: radii.pill, backgroundColor: colors.divider },
  filledBar: { backgroundColor: colors.text },
});
