import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { colors, radii, sizes, spacing, type ColorName } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

const TONES = {
  primary: { background: colors.accent, content: 'onAccent' },
  secondary: { background: colors.raisedSurface, content: 'text' },
  danger: { background: colors.dangerSurface, content: 'danger' },
  plain: { background: 'transparent', content: 'accent' },
} as const satisfies Record<string, { background: string; content: ColorName }>;

type ButtonProps = Omit<TouchableProps, 'children'> & {
  label: string;
  icon?: IconComponent;
  /** A screen has at most one `primary` button. */
  tone?: keyof typeof TONES;
  /** 48 dp high instead of 56 dp, with smaller text. */
  isCompact?: boolean;
};

export function Button({
  label,
  icon,
  tone = 'secondary',
  isCompact,
  style,
  ...props
}: ButtonProps): ReactElement {
  const { background, content } = TONES[tone];
  return (
    <Touchable
      aria-label={label}
      style={[
        styles.pill,
        isCompact ? styles.compact : styles.regular,
        { backgroundColor: background },
        style,
      ]}
      {...props}
    >
      {icon && <Icon icon={icon} size={isCompact ? 18 : 22} color={content} />}
      <Text variant={isCompact ? 'label' : 'action'} color={content} isCentered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  regular: { minHeight: sizes.primaryAction, paddingHorizontal: spacing.xl },
  compact: { paddingHorizontal: spacing.lg },
  label: { flexShrink: 1 },
});
