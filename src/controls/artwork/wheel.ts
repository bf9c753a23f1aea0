import { Skia, type SkCanvas } from '@shopify/react-native-skia';

import { scaleShape } from '../../model/shapes';
import { colors, controlColors } from '../../ui/theme';

import type { ArtworkContext } from './Artwork';
import { drawText } from './labels';
import { BORDER_WIDTH_DP, drawCap, drawCircle, drawRotated, drawTopArc, drawWithPaint } from './primitives';

export const GAUGE_SWEEP_DEGREES = 120;

/** As fractions of the control's radius. */
export const WHEEL_RATIOS = {
  gauge: 0.97,
  gaugeWidth: 0.055,
  rimOuter: 0.8,
  rimInner: 0.63,
  hub: 0.28,
  spoke: 0.085,
};

/** The track of the steering gauge, and the label. */
export function drawWheelMount(canvas: SkCanvas, { element, shape, fonts }: ArtworkContext): void {
  const radius = shape.width / 2;
  drawTopArc(canvas, radius * WHEEL_RATIOS.gauge, GAUGE_SWEEP_DEGREES, {
    color: colors.divider,
    strokeWidth: radius * WHEEL_RATIOS.gaugeWidth,
  });
  drawText(canvas, element.label, fonts, {
    centerY: radius * 0.92,
    fontSize: radius * 0.13,
    maxWidth: radius,
    color: colors.secondaryText,
  });
}

export function drawWheel(canvas: SkCanvas, { shape }: ArtworkContext): void {
  const radius = shape.width / 2;
  const outerRadius = radius * WHEEL_RATIOS.rimOuter;
  const innerRadius = radius * WHEEL_RATIOS.rimInner;
  const rimWidth = outerRadius - innerRadius;
  const spokeHalfWidth = radius * WHEEL_RATIOS.spoke;
  const spoke = Skia.XYWHRect(-spokeHalfWidth, 0, 2 * spokeHalfWidth, innerRadius);
  const centerMark = Skia.XYWHRect(-rimWidth * 0.22, -outerRadius, rimWidth * 0.44, rimWidth);

  drawWithPaint({ color: controlColors.wheel }, (paint) => {
    drawRotated(canvas, [-90, 0, 90], () => canvas.drawRect(spoke, paint));
  });
  drawCircle(canvas, innerRadius + rimWidth / 2, { color: controlColors.wheel, strokeWidth: rimWidth });
  drawCircle(canvas, outerRadius, { color: colors.outline, strokeWidth: BORDER_WIDTH_DP });
  drawCircle(canvas, innerRadius, { color: colors.outline, strokeWidth: BORDER_WIDTH_DP });
  drawWithPaint({ color: colors.accent }, (paint) => canvas.drawRect(centerMark, paint));
  drawCap(canvas, scaleShape(shape, WHEEL_RATIOS.hub));
}
