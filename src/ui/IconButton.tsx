import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconComponent } from './Icon';
import { radii, type ColorName } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

type IconButtonProps = Omit<TouchableProps, 'children'> & {
  icon: IconComponent;
  /** Read by TalkBack. */
  label: string;
  color?: ColorName;
};

export function IconButton({ icon, label, color, style, ...props }: IconButtonProps): ReactElement {
  return (
    <Touchable aria-label={label} style={[styles.circle, style]} {...props}>
      <Icon icon={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
