import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { StackScreenProps } from '../../navigation/routes';
import { Screen } from '../../ui/Screen';
import { ConnectionBanner } from '../controller/ConnectionBanner';

import { RemotePad } from './RemotePad';

export function RemoteScreen({ navigation }: StackScreenProps<'Remote'>): ReactElement {
  return (
    <Screen title="TV remote" onBack={() => navigation.goBack()}>
      <View style={styles.content}>
        <RemotePad direction="column" />
        <ConnectionBanner />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, justifyContent: 'flex-end' },
});
