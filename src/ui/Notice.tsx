import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { colors, radii, spacing, type ColorName } from './theme';

type NoticeProps = {
  icon: IconComponent;
  iconColor?: ColorName;
  title?: string;
  message: string;
  /** The next actions. */
  children?: ReactNode;
};

/** An empty, waiting or error state: what happened, and what to do next. */
export function Notice({ icon, iconColor = 'accent', title, message, children }: NoticeProps): ReactElement {
  return (
    <View style={styles.notice}>
      <View style={styles.badge}>
        <Icon icon={icon} size={26} color={iconColor} />
      </View>
      {title !== undefined && (
        <Text role="heading" variant="action" isCentered>
          {title}
        </Text>
      )}
      <Text color="secondaryText" isCentered aria-live="polite">
        {message}
      </Text>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { alignItems: 'center', gap: spacing.sm, padding: spacing.lg },
  badge: { padding: spacing.lg, borderRadius: radii.pill, backgroundColor: colors.raisedSurface },
  actions: { alignSelf: 'stretch', gap: spacing.sm, paddingTop: spacing.sm },
});
