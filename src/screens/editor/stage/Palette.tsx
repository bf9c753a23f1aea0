import Circle from 'lucide-react-native/icons/circle';
import GamepadDirectional from 'lucide-react-native/icons/gamepad-directional';
import Gauge from 'lucide-react-native/icons/gauge';
import Joystick from 'lucide-react-native/icons/joystick';
import Rotate3d from 'lucide-react-native/icons/rotate-3d';
import Touchpad from 'lucide-react-native/icons/touchpad';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ELEMENT_TYPES, type ElementType } from '../../../model/bindings';
import type { Rect } from '../../../model/shapes';
import { getRectStyle } from '../../../ui/getRectStyle';
import { Icon, type IconComponent } from '../../../ui/Icon';
import { Text } from '../../../ui/Text';
import { colors, radii } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { TYPE_NAMES } from '../controlText';

const ICONS: Record<ElementType, IconComponent> = {
  button: Circle,
  stick: Joystick,
  dpad: GamepadDirectional,
  touchpad: Touchpad,
  trigger: Gauge,
  tilt: Rotate3d,
};

const ACCESSIBILITY_ACTIONS = [{ name: 'activate' }];

type PaletteProps = { rect: Rect; isFull: boolean; onAdd: (type: ElementType) => void };

/**
 * The stage's gesture handles taps and drags, and expects items of equal width. `onAdd` serves TalkBack;
 * an `onPress` would add a second control after each tap.
 */
export function Palette({ rect, isFull, onAdd }: PaletteProps): ReactElement {
  return (
    <View style={[styles.palette, getRectStyle(rect)]}>
      {ELEMENT_TYPES.map((type) => (
        <Touchable
          key={type}
          aria-label={`Add ${TYPE_NAMES[type]}`}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={() => onAdd(type)}
          style={[styles.item, isFull && styles.unavailable]}
        >
          <Icon icon={ICONS[type]} size={20} />
          <Text
            variant="small"
            color="secondaryText"
            numberOfLines={1}
            adjustsFontSizeToFit
            style={styles.name}
          >
            {TYPE_NAMES[type]}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  palette: { flexDirection: 'row', borderRadius: radii.tile, backgroundColor: colors.surface },
  item: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    overflow: 'visible',
    borderRadius: radii.tile,
  },
  // At large text sizes "Touchpad" extends into the items beside it, whose names are short.
  name: { minWidth: '140%', textAlign: 'center', pointerEvents: 'none', letterSpacing: -0.2 },
  unavailable: { opacity: 0.4 },
});
