import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { colors, radii, spacing, type ColorName } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

type ListRowProps = Omit<TouchableProps, 'children'> & {
  icon: IconComponent;
  title: string;
  subtitle?: ReactNode;
  color?: ColorName;
  trailing?: ReactNode;
  /** Truncates the title and the subtitle, which keeps the row's height constant. */
  isSingleLine?: boolean;
};

/** A row of a card or a sheet. It is a button only when it has `onPress`. */
export function ListRow({
  icon,
  title,
  subtitle,
  color,
  trailing,
  isSingleLine,
  style,
  ...props
}: ListRowProps): ReactElement {
  const content = (
    <>
      <View style={styles.iconTile}>
        <Icon icon={icon} color={color} />
      </View>
      <View style={styles.text}>
        <Text variant="heading" color={color} numberOfLines={isSingleLine ? 1 : 2}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="secondaryText" numberOfLines={isSingleLine ? 1 : undefined}>
            {subtitle}
          </Text>
        )}
      </View>
      {trailing}
    </>
  );
  if (!props.onPress) return <View style={[styles.row, style]}>{content}</View>;
  return (
    <Touchable style={[styles.row, style]} {...props}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  iconTile: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.field,
    backgroundColor: colors.raisedSurface,
  },
  text: { flex: 1 },
});
