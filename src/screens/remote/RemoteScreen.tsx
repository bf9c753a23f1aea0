import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { StackScreenProps } from '../../navigation/routes';
import { selectConnection } from '../../state/connectionSlice';
import { useAppSelector } from '../../state/hooks';
import { Screen } from '../../ui/Screen';
import { spacing } from '../../ui/theme';
import { ConnectionBanner } from '../common/connection/ConnectionBanner';
import { DeviceChip } from '../common/connection/DeviceChip';
import { RemotePad } from '../common/remote-pad/RemotePad';

export function RemoteScreen({ navigation }: StackScreenProps<'Remote'>): ReactElement {
  const isConnected = useAppSelector(selectConnection).status === 'connected';
  return (
    <Screen title="TV remote" onBack={() => navigation.goBack()}>
      <View style={styles.content}>
        <View aria-hidden={!isConnected} style={[styles.device, !isConnected && styles.behindBanner]}>
          <DeviceChip />
        </View>
        <RemotePad direction="column" />
        <ConnectionBanner isInsideSafeArea />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, justifyContent: 'space-evenly' },
  device: { flexDirection: 'row', justifyContent: 'center', paddingHorizontal: spacing.lg },
  behindBanner: { opacity: 0 },
});
