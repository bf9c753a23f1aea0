import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Tv from 'lucide-react-native/icons/tv';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CORNER_BUTTON_SIZE_DP, placeCornerButtons } from '../../../model/geometry';
import type { LayoutElement } from '../../../model/layout';
import { scaleShape, type Shape } from '../../../model/shapes';
import { getRectStyle } from '../../../ui/getRectStyle';
import { Icon, type IconComponent } from '../../../ui/Icon';
import { colors, radii } from '../../../ui/theme';

import type { StageGeometry } from './stageGeometry';

/** The Controller draws these buttons smaller than their touch targets. */
const FACE_SCALE = 0.75;

type ReservedCornerProps = { shape: Shape; icon: IconComponent; label: string };

function ReservedCorner({ shape, icon, label }: ReservedCornerProps): ReactElement {
  const face = scaleShape(shape, FACE_SCALE);
  return (
    <View accessible role="img" aria-label={label} style={[styles.face, getRectStyle(face)]}>
      <Icon icon={icon} size={face.width * 0.6} color="secondaryText" />
    </View>
  );
}

type ReservedCornersProps = { elements: readonly LayoutElement[]; geometry: StageGeometry };

/** Shows the corners that the Controller keeps for its own buttons. */
export function ReservedCorners({
  elements,
  geometry: { canvas, scale },
}: ReservedCornersProps): ReactElement {
  const { menuHandle, remoteShortcut } = placeCornerButtons(elements, canvas, CORNER_BUTTON_SIZE_DP * scale);
  return (
    <>
      <ReservedCorner shape={menuHandle} icon={Ellipsis} label="Space kept for the menu" />
      {remoteShortcut && (
        <ReservedCorner shape={remoteShortcut} icon={Tv} label="Space kept for the TV remote" />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  face: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.raisedSurface,
  },
});
