import { Skia, type SkCanvas, type SkPath } from '@shopify/react-native-skia';

import { DPAD_ARM_HALF_WIDTH_RATIO } from '../../model/geometry';
import type { Shape } from '../../model/shapes';
import { colors } from '../../ui/theme';

import type { ArtworkContext } from './Artwork';
import { drawText } from './labels';
import {
  drawChevron,
  drawDimple,
  drawGlow,
  drawPath,
  drawRecess,
  drawRotated,
  drawShape,
  getCapBorder,
  getCapFill,
} from './primitives';

/** As fractions of the D-pad's radius. */
const ARM_LENGTH_RATIO = 0.88;
const ARM_CORNER_RATIO = 0.11;

/** The arm that points up. */
function getArmShape(radius: number): Shape {
  const halfWidth = radius * DPAD_ARM_HALF_WIDTH_RATIO;
  const length = radius * ARM_LENGTH_RATIO;
  return {
    x: -halfWidth,
    y: -length,
    width: 2 * halfWidth,
    height: length - halfWidth,
    cornerRadius: radius * ARM_CORNER_RATIO,
  };
}

function createCrossPath(radius: number): SkPath {
  const { x: left, y: top, cornerRadius } = getArmShape(radius);
  const builder = Skia.PathBuilder.Make().moveTo(left, left);
  for (const angle of [0, Math.PI / 2, Math.PI, (3 * Math.PI) / 2]) {
    const rotate = (x: number, y: number): [number, number] => [
      x * Math.cos(angle) - y * Math.sin(angle),
      x * Math.sin(angle) + y * Math.cos(angle),
    ];
    builder
      .lineTo(...rotate(left, top + cornerRadius))
      .quadTo(...rotate(left, top), ...rotate(left + cornerRadius, top))
      .lineTo(...rotate(-left - cornerRadius, top))
      .quadTo(...rotate(-left, top), ...rotate(-left, top + cornerRadius))
      .lineTo(...rotate(-left, left));
  }
  return builder.close().build();
}

function drawArmChevron(canvas: SkCanvas, radius: number, color: string): void {
  drawChevron(canvas, -radius * 0.63, radius * 0.095, color);
}

export function drawDpad(canvas: SkCanvas, { element, shape, fonts }: ArtworkContext): void {
  const radius = shape.width / 2;
  const cross = createCrossPath(radius);
  drawRecess(canvas, radius);
  drawPath(canvas, cross, getCapFill(shape));
  drawPath(canvas, cross, getCapBorder(shape));
  cross.dispose();
  drawDimple(canvas, radius * 0.18);
  drawRotated(canvas, [0, 90, 180, 270], () => drawArmChevron(canvas, radius, colors.text));
  drawText(canvas, element.label, fonts, {
    fontSize: radius * 0.2,
    maxWidth: radius * 0.9,
    color: colors.text,
  });
}

/** The pressed upper arm; the feedback layer rotates it. */
export function drawPressedArm(canvas: SkCanvas, { shape }: ArtworkContext): void {
  const radius = shape.width / 2;
  const arm = getArmShape(radius);
  drawGlow(canvas, arm, colors.accent);
  drawShape(canvas, arm, { color: colors.accent });
  drawArmChevron(canvas, radius, colors.background);
}
