import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';

/** Explains the slider above it. */
export function SettingNote({
  children,
  isWarning,
}: {
  children: string;
  isWarning?: boolean;
}): ReactElement {
  return (
    <Text
      variant="caption"
      color={isWarning ? 'warning' : 'secondaryText'}
      aria-live="polite"
      style={styles.note}
    >
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
