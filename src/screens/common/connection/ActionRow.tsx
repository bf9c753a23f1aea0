import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../ui/Button';
import type { IconComponent } from '../../../ui/Icon';
import { colors } from '../../../ui/theme';

/** The props of a `Button`. */
export type Action = { label: string; icon?: IconComponent; onPress(): void };

/** Secondary actions, side by side while they fit. */
export function ActionRow({ actions }: { actions: readonly Action[] }): ReactElement {
  return (
    <View style={styles.row}>
      {actions.map((action) => (
        <Button key={action.label} isCompact style={styles.button} {...action} />
      ))}
    </View>
  );
}

// Slightly tighter than the spacing steps, so that three actions fit a 360 dp screen.
const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: 6 },
  button: { gap: 6, paddingHorizontal: 10, backgroundColor: colors.surface },
});
