import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Tv from 'lucide-react-native/icons/tv';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CornerButtonShapes } from '../../model/geometry';
import type { Shape } from '../../model/shapes';
import { selectConnection } from '../../state/connectionSlice';
import { useAppSelector } from '../../state/hooks';
import { Icon, type IconComponent } from '../../ui/Icon';
import { STATUS_COLORS } from '../../ui/StatusChip';
import { colors, radii } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { STATUS_CHIPS } from '../common/connection/statusChips';

type CornerButtonProps = {
  shape: Shape;
  icon: IconComponent;
  label: string;
  onPress: () => void;
  children?: ReactNode;
};

function CornerButton({ shape, icon, label, onPress, children }: CornerButtonProps): ReactElement {
  return (
    <Touchable aria-label={label} onPress={onPress} style={[styles.target, { left: shape.x, top: shape.y }]}>
      <View style={styles.face}>
        <Icon icon={icon} size={18} color="secondaryText" />
        {children}
      </View>
    </Touchable>
  );
}

type CornerButtonsProps = { shapes: CornerButtonShapes; onMenuPress: () => void; onRemotePress: () => void };

export function CornerButtons({ shapes, onMenuPress, onRemotePress }: CornerButtonsProps): ReactElement {
  const status = useAppSelector((state) => selectConnection(state).status);
  const statusColor = colors[STATUS_COLORS[STATUS_CHIPS[status].tone].content];
  return (
    <>
      <CornerButton shape={shapes.menuHandle} icon={Ellipsis} label="Menu" onPress={onMenuPress}>
        <View style={[styles.statusDot, { backgroundColor: statusColor }]} />
      </CornerButton>
      {shapes.remoteShortcut && (
        <CornerButton shape={shapes.remoteShortcut} icon={Tv} label="TV remote" onPress={onRemotePress} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  target: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    // Gesture Handler passes a touch through a view without a background to the surface below it.
    backgroundColor: colors.background,
  },
  face: {
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.raisedSurface,
  },
  statusDot: { position: 'absolute', top: 0, right: 0, width: 8, height: 8, borderRadius: radii.pill },
});
