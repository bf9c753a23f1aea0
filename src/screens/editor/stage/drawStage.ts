import { ClipOp, PointMode, type SkCanvas } from '@shopify/react-native-skia';

import { drawPolyline, drawShape, drawWithPaint, expandShape } from '../../../controls/artwork/primitives';
import type { ControlFonts } from '../../../controls/ControlFonts';
import { drawBackdrop, drawIdleControl } from '../../../controls/drawControl';
import { getReferenceShape } from '../../../model/editing/frames';
import { GRID_STEP_DP, type Guide } from '../../../model/editing/snapping';
import { CORNERS, getCornerPoint } from '../../../model/editing/transforms';
import { REFERENCE_CANVAS } from '../../../model/geometry';
import type { LayoutElement } from '../../../model/layout';
import { createCircle, type Point } from '../../../model/shapes';
import { colors, controlColors, radii } from '../../../ui/theme';

import type { ActiveControl } from './createDragSession';
import {
  getSelectionRect,
  HANDLE_RADIUS_DP,
  MIN_DRAWN_SELECTION_SIZE_DP,
  type StageGeometry,
} from './stageGeometry';

/** Every second grid line has dots; all of them would look like a texture. */
const DOT_SPACING_DP = 2 * GRID_STEP_DP;

const GRID_DOTS: Point[] = [];
for (let x = DOT_SPACING_DP; x < REFERENCE_CANVAS.width; x += DOT_SPACING_DP) {
  for (let y = DOT_SPACING_DP; y < REFERENCE_CANVAS.height; y += DOT_SPACING_DP) GRID_DOTS.push({ x, y });
}

export type DrawContext = {
  geometry: StageGeometry;
  fonts: ControlFonts;
  invalidElementIds: ReadonlySet<string>;
};

/** Runs `draw` in the coordinates of the reference canvas, so that controls look as they do when played. */
function drawInReferenceSpace(canvas: SkCanvas, geometry: StageGeometry, draw: () => void): void {
  canvas.save();
  canvas.translate(geometry.canvas.x, geometry.canvas.y);
  canvas.scale(geometry.scale, geometry.scale);
  draw();
  canvas.restore();
}

function drawControl(canvas: SkCanvas, element: LayoutElement, context: DrawContext): void {
  const shape = getReferenceShape(element);
  const isInvalid = context.invalidElementIds.has(element.id);
  drawInReferenceSpace(canvas, context.geometry, () => {
    if (isInvalid) drawShape(canvas, expandShape(shape, 6), { color: colors.danger, blurSigma: 10 });
    drawIdleControl(canvas, { element, shape }, context.fonts);
    if (isInvalid) drawShape(canvas, shape, { color: colors.danger, strokeWidth: 3 });
  });
}

function drawGrid(canvas: SkCanvas, geometry: StageGeometry): void {
  const outline = { ...geometry.canvas, cornerRadius: radii.field };
  canvas.save();
  canvas.clipRRect({ rect: geometry.canvas, rx: radii.field, ry: radii.field }, ClipOp.Intersect, true);
  drawInReferenceSpace(canvas, geometry, () => {
    drawBackdrop(canvas, REFERENCE_CANVAS);
    drawWithPaint({ color: controlColors.padDot, strokeWidth: 1.75 / geometry.scale }, (paint) =>
      canvas.drawPoints(PointMode.Points, GRID_DOTS, paint),
    );
  });
  canvas.restore();
  drawShape(canvas, outline, { color: controlColors.recessBorder, strokeWidth: 1 });
}

/** Draws what does not change during a drag: the grid and the controls that are not selected. */
export function drawStaticLayer(
  canvas: SkCanvas,
  elements: readonly LayoutElement[],
  context: DrawContext,
): void {
  drawGrid(canvas, context.geometry);
  for (const element of elements) drawControl(canvas, element, context);
}

function drawGuide(canvas: SkCanvas, { axis, position }: Guide, geometry: StageGeometry): void {
  const { x, y, width, height } = geometry.canvas;
  const offset = position * geometry.scale;
  const ends =
    axis === 'x'
      ? [
          { x: x + offset, y },
          { x: x + offset, y: y + height },
        ]
      : [
          { x, y: y + offset },
          { x: x + width, y: y + offset },
        ];
  drawPolyline(canvas, ends, { color: colors.accent, opacity: 0.8, strokeWidth: 1 });
}

function drawSelection(canvas: SkCanvas, element: LayoutElement, context: DrawContext): void {
  const color = context.invalidElementIds.has(element.id) ? colors.danger : colors.accent;
  const rect = getSelectionRect(element, context.geometry, MIN_DRAWN_SELECTION_SIZE_DP);
  drawShape(canvas, { ...rect, cornerRadius: 0 }, { color, strokeWidth: 1 });
  for (const corner of CORNERS) {
    const handle = createCircle(getCornerPoint(rect, corner), 2 * HANDLE_RADIUS_DP);
    drawShape(canvas, handle, { color });
    drawShape(canvas, expandShape(handle, -1.5), { color: colors.text });
  }
}

/** Draws the active control with its guides and handles. */
export function drawActiveLayer(canvas: SkCanvas, control: ActiveControl, context: DrawContext): void {
  for (const guide of control.guides) drawGuide(canvas, guide, context.geometry);
  drawControl(canvas, control.element, context);
  if (!control.isOffCanvas) drawSelection(canvas, control.element, context);
}
