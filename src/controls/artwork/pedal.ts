import type { SkCanvas } from '@shopify/react-native-skia';

import { colors, controlColors } from '../../ui/theme';

import type { ArtworkContext } from './Artwork';
import { drawText, getBindingColor, getLabelText } from './labels';
import { drawCap, drawGlow, drawPolyline, drawShape, expandShape } from './primitives';

/** Positions as fractions of the height, from the top. */
const LABEL_POSITION = 0.17;
const GROOVE_POSITIONS = [0.36, 0.485, 0.61, 0.735, 0.86];

export function drawPedalFace(
  canvas: SkCanvas,
  { element, shape, fonts }: ArtworkContext,
  labelColor: string,
): void {
  drawText(canvas, getLabelText(element), fonts, {
    centerY: shape.y + shape.height * LABEL_POSITION,
    fontSize: Math.min(shape.height * 0.16, 19),
    maxWidth: shape.width * 0.78,
    color: labelColor,
  });
  for (const position of GROOVE_POSITIONS) {
    const points = [-0.28, 0.28].map((x) => ({ x: x * shape.width, y: shape.y + shape.height * position }));
    drawPolyline(canvas, points, {
      color: controlColors.groove,
      opacity: 0.8,
      strokeWidth: shape.height * 0.03,
    });
  }
}

export function drawPedal(canvas: SkCanvas, context: ArtworkContext): void {
  drawCap(canvas, context.shape);
  drawPedalFace(canvas, context, getBindingColor(context.element) ?? colors.text);
}

/** The idle pedal on its glow. */
export function drawGlowingPedal(canvas: SkCanvas, context: ArtworkContext): void {
  drawGlow(canvas, context.shape, getBindingColor(context.element) ?? colors.accent);
  drawPedal(canvas, context);
}

/** The fully pressed pedal, which the feedback layer reveals from the bottom up. */
export function drawPedalFill(canvas: SkCanvas, context: ArtworkContext): void {
  drawShape(canvas, expandShape(context.shape, -4), {
    color: getBindingColor(context.element) ?? colors.accent,
  });
  drawPedalFace(canvas, context, colors.background);
}
