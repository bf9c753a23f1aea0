import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../ui/Icon';
import { Text } from '../../../ui/Text';
import { colors, radii } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';

import type { RemoteKeys } from './useRemoteKeys';

/** In the reading order of a 2 x 2 grid that is rotated 45 degrees clockwise. */
const ARROWS = [
  { key: 'up', label: 'Up', icon: ChevronUp },
  { key: 'right', label: 'Right', icon: ChevronRight },
  { key: 'left', label: 'Left', icon: ChevronLeft },
  { key: 'down', label: 'Down', icon: ChevronDown },
] as const;

type ArrowRingProps = { diameter: number; remoteKeys: RemoteKeys };

/** Four arrow sectors around OK. */
export function ArrowRing({
  diameter,
  remoteKeys: { heldKey, isEnabled, getKeyProps },
}: ArrowRingProps): ReactElement {
  return (
    <View style={[styles.ring, !isEnabled && styles.disabledRing, { width: diameter, height: diameter }]}>
      <View style={styles.sectors}>
        {ARROWS.map(({ key, label, icon }) => (
          <Touchable
            key={key}
            aria-label={label}
            style={[styles.sector, heldKey === key && styles.held]}
            {...getKeyProps(key)}
          >
            <View style={styles.upright}>
              <Icon icon={icon} size={28} color={heldKey === key ? 'onAccent' : 'text'} />
            </View>
          </Touchable>
        ))}
      </View>
      <View style={styles.center}>
        <Touchable style={[styles.okButton, heldKey === 'enter' && styles.held]} {...getKeyProps('enter')}>
          <Text variant="action" color={heldKey === 'enter' ? 'onAccent' : 'accent'}>
            OK
          </Text>
        </Touchable>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.pill,
    backgroundColor: colors.raisedSurface,
  },
  disabledRing: { borderColor: colors.divider, backgroundColor: colors.surface },
  sectors: {
    position: 'absolute',
    inset: 0,
    flexDirection: 'row',
    flexWrap: 'wrap',
    transform: [{ rotate: '45deg' }],
  },
  sector: { width: '50%', height: '50%', alignItems: 'center', justifyContent: 'center' },
  upright: { transform: [{ rotate: '-45deg' }] },
  center: { width: '40%', height: '40%', borderRadius: radii.pill, backgroundColor: colors.background },
  okButton: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.pill,
  },
  held: { backgroundColor: colors.accent },
});
