import type { SkCanvas } from '@shopify/react-native-skia';

import { scaleShape } from '../../model/shapes';
import { colors, controlColors } from '../../ui/theme';

import type { ArtworkContext } from './Artwork';
import { drawText } from './labels';
import {
  drawCap,
  drawChevron,
  drawCircle,
  drawDimple,
  drawPolyline,
  drawRecess,
  drawRotated,
  drawTopArc,
} from './primitives';

/** The knob's diameter as a fraction of the stick's. */
export const KNOB_RATIO = 0.6;

const DIRECTION_ARC_DEGREES = 90;

export function drawStickWell(canvas: SkCanvas, { element, shape }: ArtworkContext): void {
  const radius = shape.width / 2;
  drawRecess(canvas, radius);
  drawRotated(canvas, [0, 90, 180, 270], () => {
    if (element.binding === 'DPAD') {
      drawChevron(canvas, -radius * 0.82, radius * 0.08, colors.secondaryText);
    } else {
      const points = [-0.92, -0.85].map((y) => ({ x: 0, y: y * radius }));
      drawPolyline(canvas, points, { color: colors.outline, strokeWidth: 2 });
    }
  });
}

export function drawKnob(canvas: SkCanvas, { element, shape, fonts }: ArtworkContext): void {
  const knob = scaleShape(shape, KNOB_RATIO);
  const dimpleRadius = knob.width * 0.34;
  drawCap(canvas, knob);
  drawDimple(canvas, dimpleRadius);
  drawCircle(canvas, dimpleRadius, { color: controlColors.groove, strokeWidth: 1 });
  drawText(canvas, element.label, fonts, {
    fontSize: knob.width * 0.2,
    maxWidth: knob.width * 0.6,
    color: colors.secondaryText,
  });
}

export function drawKnobRing(canvas: SkCanvas, { shape }: ArtworkContext): void {
  drawCircle(canvas, (shape.width * KNOB_RATIO) / 2 - 0.5, { color: colors.accent, strokeWidth: 2 });
}

/** Marks an upward deflection; the feedback layer rotates it. */
export function drawDirectionArc(canvas: SkCanvas, { shape }: ArtworkContext): void {
  const radius = shape.width / 2;
  drawTopArc(canvas, radius, DIRECTION_ARC_DEGREES, {
    color: colors.accent,
    opacity: 0.8,
    strokeWidth: 16,
    blurSigma: 9,
  });
  drawTopArc(canvas, radius, DIRECTION_ARC_DEGREES, { color: colors.accent, strokeWidth: 3 });
}
