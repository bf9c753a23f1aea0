import type { SkCanvas } from '@shopify/react-native-skia';

import type { LayoutElement } from '../../model/layout';
import type { Shape } from '../../model/shapes';
import { colors, controlColors, fontFamilies } from '../../ui/theme';

import type { ArtworkContext } from './Artwork';
import { drawText } from './labels';
import {
  BORDER_WIDTH_DP,
  drawChevron,
  drawRotated,
  drawShape,
  drawWithPaint,
  expandShape,
} from './primitives';

const DOT_SPACING_DP = 20;
const HINT_AREA_HEIGHT_DP = 40;
/** A narrower pad has no room for a readable hint. */
const MIN_HINT_WIDTH_DP = 150;

function getHint({ label, tapToClick, binding }: LayoutElement, shape: Shape): string {
  if (label !== '' || binding !== 'POINTER' || shape.width < MIN_HINT_WIDTH_DP) return label;
  return tapToClick ? 'Tap to click · two fingers to scroll' : 'Move the pointer';
}

function drawDots(canvas: SkCanvas, shape: Shape, bottomMargin: number): void {
  const columnCount = Math.floor(shape.width / DOT_SPACING_DP) - 1;
  const firstX = (-(columnCount - 1) * DOT_SPACING_DP) / 2;
  drawWithPaint({ color: controlColors.padDot }, (paint) => {
    for (let y = shape.y + DOT_SPACING_DP; y < shape.y + shape.height - bottomMargin; y += DOT_SPACING_DP) {
      for (let column = 0; column < columnCount; column++)
        canvas.drawCircle(firstX + column * DOT_SPACING_DP, y, 1.2, paint);
    }
  });
}

export function drawTouchpad(canvas: SkCanvas, { element, shape, fonts }: ArtworkContext): void {
  const hint = getHint(element, shape);
  drawShape(canvas, shape, { color: controlColors.pad });
  drawShape(canvas, expandShape(shape, -BORDER_WIDTH_DP / 2), {
    color: colors.outline,
    strokeWidth: BORDER_WIDTH_DP,
  });
  if (element.binding === 'SCROLL') {
    drawRotated(canvas, [0, 180], () => drawChevron(canvas, -6, 5, colors.secondaryText));
  } else {
    drawDots(canvas, shape, hint === '' ? DOT_SPACING_DP / 2 : HINT_AREA_HEIGHT_DP);
  }
  drawText(canvas, hint, fonts, {
    centerY: Math.max(shape.height / 2 - HINT_AREA_HEIGHT_DP / 2, 0),
    fontSize: 13,
    maxWidth: shape.width * 0.84,
    color: colors.secondaryText,
    fontFamily: fontFamilies.medium,
  });
}
