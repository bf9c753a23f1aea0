import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Gamepad from 'lucide-react-native/icons/gamepad-2';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../ui/Icon';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/theme';

export function EmptyCanvas({ error }: { error: string | undefined }): ReactElement {
  return (
    <View pointerEvents="none" style={styles.content}>
      <Icon icon={error ? CircleAlert : Gamepad} size={36} color={error ? 'danger' : 'accent'} />
      <Text role={error ? 'alert' : 'heading'} aria-live="polite" variant="action" isCentered>
        {error ?? 'Build your own controller'}
      </Text>
      <Text variant="caption" color="secondaryText" isCentered>
        Tap a control below, or drag it up here.
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xs, padding: spacing.sm },
});
