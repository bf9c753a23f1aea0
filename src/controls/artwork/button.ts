import type { SkCanvas } from '@shopify/react-native-skia';

import { isCircle, type Shape } from '../../model/shapes';
import { colors } from '../../ui/theme';

import type { ArtworkContext } from './Artwork';
import { drawText, getBindingColor, getLabelText } from './labels';
import { drawPedalFace } from './pedal';
import { drawCap, drawGlow, drawPolyline, drawShape, expandShape } from './primitives';

const PRESSED_RIM_WIDTH_DP = 2;
const MAX_RECTANGLE_FONT_SIZE = 16;
/** A lightning bolt in a box from -1 to 1. */
// prettier-ignore
const TURBO_OUTLINE = [[0.3, -1], [-0.7, 0.2], [-0.05, 0.2], [-0.3, 1], [0.7, -0.2], [0.05, -0.2]] as const;

function getFontSize(text: string, shape: Shape): number {
  const shortSide = Math.min(shape.width, shape.height);
  if (isCircle(shape)) return shortSide * (text.length === 1 ? 0.42 : 0.29);
  return Math.min(shortSide * 0.36, MAX_RECTANGLE_FONT_SIZE);
}

/** A bolt for Turbo, and an indicator lamp for Toggle. */
function drawModeMark(canvas: SkCanvas, { element, shape }: ArtworkContext, color: string): void {
  const size = Math.min(shape.width, shape.height, 64) * 0.11;
  const centerY = shape.height / 2 - size * 1.9;
  if (element.mode === 'turbo') {
    const points = TURBO_OUTLINE.map(([x, y]) => ({ x: x * size, y: centerY + y * size }));
    drawPolyline(canvas, points, { color });
  } else if (element.mode === 'toggle') {
    const points = [-size, size].map((x) => ({ x, y: centerY }));
    drawPolyline(canvas, points, { color, strokeWidth: size * 0.6 });
  }
}

function drawFace(canvas: SkCanvas, context: ArtworkContext, labelColor: string, markColor: string): void {
  const { element, shape, fonts } = context;
  const isPedal = (element.binding === 'GAS' || element.binding === 'BRAKE') && shape.height > shape.width;
  if (isPedal) {
    drawPedalFace(canvas, context, labelColor);
  } else {
    const text = getLabelText(element);
    const fontSize = getFontSize(text, shape);
    const hasModeMark = element.mode === 'turbo' || element.mode === 'toggle';
    const centerY = hasModeMark ? -fontSize * 0.2 : 0;
    drawText(canvas, text, fonts, { centerY, fontSize, maxWidth: shape.width * 0.78, color: labelColor });
  }
  drawModeMark(canvas, context, markColor);
}

export function drawButton(canvas: SkCanvas, context: ArtworkContext): void {
  drawCap(canvas, context.shape);
  drawFace(canvas, context, getBindingColor(context.element) ?? colors.text, colors.accent);
}

export function drawPressedButton(canvas: SkCanvas, context: ArtworkContext): void {
  const color = getBindingColor(context.element) ?? colors.accent;
  drawGlow(canvas, context.shape, color);
  drawShape(canvas, expandShape(context.shape, PRESSED_RIM_WIDTH_DP), { color: colors.background });
  drawShape(canvas, context.shape, { color });
  drawFace(canvas, context, colors.background, colors.background);
}
