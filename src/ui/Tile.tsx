import type { ReactElement } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';

import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { colors, radii, spacing, type ColorName } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

type TileProps = Omit<TouchableProps, 'children'> & {
  icon: IconComponent;
  iconColor?: ColorName;
  label: string;
};

/** Lays tiles out three to a row. */
export const tileGridStyle: ViewStyle = { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm };

export function Tile({ icon, iconColor, label, style, ...props }: TileProps): ReactElement {
  return (
    <Touchable aria-label={label} style={[styles.tile, style]} {...props}>
      <Icon icon={icon} color={iconColor} />
      <Text variant="small" isCentered>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexBasis: '28%',
    minHeight: 80,
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.xs,
    // Centres a tile with one line of text, and keeps the icons level when a neighbour's text wraps.
    paddingTop: 18,
    borderRadius: radii.tile,
    backgroundColor: colors.raisedSurface,
  },
});
