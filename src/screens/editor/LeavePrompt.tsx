import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '../../ui/Button';
import { Overlay } from '../../ui/Overlay';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';

type LeavePromptProps = { onSave: () => void; onDiscard: () => void; onClose: () => void };

export function LeavePrompt({ onSave, onDiscard, onClose }: LeavePromptProps): ReactElement {
  return (
    <Overlay placement="center" onClose={onClose} panelStyle={styles.panel}>
      <ScrollView contentContainerStyle={styles.content}>
        <Text role="heading" variant="title">
          Save your changes?
        </Text>
        <Text color="secondaryText">If you leave without saving, they are lost.</Text>
        <View style={styles.actions}>
          <Button label="Discard" tone="danger" isCompact onPress={onDiscard} style={styles.action} />
          <Button label="Keep editing" isCompact onPress={onClose} style={styles.action} />
          <Button label="Save" tone="primary" isCompact onPress={onSave} style={styles.action} />
        </View>
      </ScrollView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  panel: { width: 440 },
  content: { gap: spacing.xs, padding: spacing.xl },
  actions: { flexDirection: 'row', gap: spacing.sm, paddingTop: spacing.lg },
  action: { flexGrow: 1 },
});
