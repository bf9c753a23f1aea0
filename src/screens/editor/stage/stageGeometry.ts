import { ELEMENT_TYPES, type ElementType } from '../../../model/bindings';
import { CORNERS, getCornerPoint, type Corner } from '../../../model/editing/transforms';
import { convertFrameToRect, fitCanvas, getElementShape, REFERENCE_CANVAS } from '../../../model/geometry';
import type { LayoutElement } from '../../../model/layout';
import {
  getCenter,
  getDistance,
  getDistanceToShape,
  shiftInside,
  type Point,
  type Rect,
  type Size,
} from '../../../model/shapes';
import { sizes, spacing } from '../../../ui/theme';

export const HANDLE_RADIUS_DP = 5;

/** The handles' hit areas keep this far apart, which leaves room between them to drag the smallest control. */
const MIN_SELECTION_SIZE_DP = 44;
/** The handles are drawn closer together, so that they do not cover the neighbouring controls. */
export const MIN_DRAWN_SELECTION_SIZE_DP = 32;
const SELECTION_PADDING_DP = 3;
const HANDLE_HIT_RADIUS_DP = sizes.touchTarget / 2;
const CONTROL_HIT_SLOP_DP = 20;

/** The stage holds the canvas and the palette. All rectangles are in dp of the stage. */
export type StageGeometry = {
  bounds: Rect;
  canvas: Rect;
  palette: Rect;
  /** Stage dp per dp of the reference canvas. */
  scale: number;
};

export type TouchTarget =
  | { kind: 'palette'; type: ElementType }
  /** A tap on a handle selects `elementBelow`, the control that the handle covers. */
  | { kind: 'handle'; element: LayoutElement; corner: Corner; elementBelow: LayoutElement | undefined }
  | { kind: 'control'; element: LayoutElement }
  | { kind: 'background' };

export function getStageGeometry({ width, height }: Size): StageGeometry {
  const contentWidth = width - 2 * spacing.sm;
  const paletteY = height - sizes.touchTarget - spacing.xs;
  const canvasArea = { x: spacing.sm, y: spacing.sm, width: contentWidth, height: paletteY - 2 * spacing.sm };
  const canvas = fitCanvas(canvasArea);
  return {
    bounds: { x: 0, y: 0, width, height },
    canvas,
    palette: { x: canvas.x, y: paletteY, width: canvas.width, height: sizes.touchTarget },
    scale: canvas.width / REFERENCE_CANVAS.width,
  };
}

/** The rectangle around `element` whose corners are the resize handles. It stays on the stage, above the palette. */
export function getSelectionRect(
  element: LayoutElement,
  { bounds, canvas, palette }: StageGeometry,
  minSize: number = MIN_SELECTION_SIZE_DP,
): Rect {
  const rect = convertFrameToRect(element, canvas);
  const center = getCenter(rect);
  const width = Math.max(rect.width + 2 * SELECTION_PADDING_DP, minSize);
  const height = Math.max(rect.height + 2 * SELECTION_PADDING_DP, minSize);
  return shiftInside(
    { x: center.x - width / 2, y: center.y - height / 2, width, height },
    {
      x: HANDLE_RADIUS_DP,
      y: HANDLE_RADIUS_DP,
      width: bounds.width - 2 * HANDLE_RADIUS_DP,
      height: palette.y - HANDLE_RADIUS_DP - SELECTION_PADDING_DP,
    },
  );
}

/** The smallest control under `point`, so that one inside another stays reachable, or else the nearest. */
function findControl(
  point: Point,
  elements: readonly LayoutElement[],
  canvas: Rect,
): LayoutElement | undefined {
  return elements
    .map((element) => ({
      element,
      distance: Math.max(getDistanceToShape(point, getElementShape(element, canvas)), 0),
      area: element.w * element.h,
    }))
    .filter(({ distance }) => distance <= CONTROL_HIT_SLOP_DP)
    .reverse() // Of equal controls, the last one is drawn on top.
    .sort((first, second) => first.distance - second.distance || first.area - second.area)[0]?.element;
}

function findPaletteType(point: Point, palette: Rect): ElementType | undefined {
  if (point.y < palette.y) return undefined;
  return ELEMENT_TYPES[Math.floor(((point.x - palette.x) / palette.width) * ELEMENT_TYPES.length)];
}

function findCorner(point: Point, selectionRect: Rect, maxDistance: number): Corner | undefined {
  const hitRadius = Math.min(HANDLE_HIT_RADIUS_DP, maxDistance);
  return CORNERS.find((corner) => getDistance(point, getCornerPoint(selectionRect, corner)) < hitRadius);
}

/** A handle wins over a control or the palette where `point` is nearer to it than to their centre. */
export function findTouchTarget(
  point: Point,
  geometry: StageGeometry,
  elements: readonly LayoutElement[],
  selectedElement: LayoutElement | undefined,
): TouchTarget {
  const { canvas, palette } = geometry;
  const type = findPaletteType(point, palette);
  const element = type ? undefined : findControl(point, elements, canvas);

  if (selectedElement) {
    const paletteDistance = Math.abs(getCenter(palette).y - point.y);
    const controlDistance = element
      ? getDistance(point, getCenter(convertFrameToRect(element, canvas)))
      : Infinity;
    const selectionRect = getSelectionRect(selectedElement, geometry);
    const corner = findCorner(point, selectionRect, Math.min(paletteDistance, controlDistance));
    if (corner) return { kind: 'handle', element: selectedElement, corner, elementBelow: element };
  }
  if (type) return { kind: 'palette', type };
  return element ? { kind: 'control', element } : { kind: 'background' };
}
