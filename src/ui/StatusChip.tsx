import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { colors, radii, spacing, type ColorName } from './theme';

export const STATUS_COLORS = {
  neutral: { content: 'secondaryText', background: 'surface' },
  pending: { content: 'warning', background: 'warningSurface' },
  success: { content: 'accent', background: 'accentSurface' },
  failure: { content: 'danger', background: 'dangerSurface' },
} as const satisfies Record<string, { content: ColorName; background: ColorName }>;

export type StatusTone = keyof typeof STATUS_COLORS;

export function StatusChip({ label, tone }: { label: string; tone: StatusTone }): ReactElement {
  const { content, background } = STATUS_COLORS[tone];
  return (
    <View role="status" style={[styles.chip, { backgroundColor: colors[background] }]}>
      <View style={[styles.dot, { backgroundColor: colors[content] }]} />
      <Text variant="label" color={content} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radii.pill,
  },
  dot: { width: 8, height: 8, borderRadius: radii.pill },
  label: { flexShrink: 1 },
});
