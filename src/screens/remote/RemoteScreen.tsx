import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { StackScreenProps } from '../../navigation/routes';
import { Screen } from '../../ui/Screen';
import { spacing } from '../../ui/theme';
import { ConnectionBanner } from '../controller/ConnectionBanner';
import { DeviceChip } from '../shared/connection/DeviceChip';

import { RemotePad } from './RemotePad';

export function RemoteScreen({ navigation }: StackScreenProps<'Remote'>): ReactElement {
  return (
    <Screen title="TV remote" onBack={() => navigation.goBack()}>
      <View style={styles.content}>
        <View style={styles.device}>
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
});
