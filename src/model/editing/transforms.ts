import { convertFrameToRect, getReservedAreas, isAlwaysRound, REFERENCE_CANVAS } from '../geometry';
import { MAX_ELEMENT_SIZE, MIN_ELEMENT_SIZE, type LayoutElement } from '../layout';
import { clamp, getCenter, type Point, type Rect, type Size } from '../shapes';

import { placeElement } from './frames';
import { findSnapTarget, getSpan, roundToGrid, snapPosition, type Axis } from './snapping';

/** The direction of a corner from the centre: -1 is left or up, 1 is right or down. */
export type Corner = { x: -1 | 1; y: -1 | 1 };

export const CORNERS: readonly Corner[] = [
  { x: -1, y: -1 },
  { x: 1, y: -1 },
  { x: -1, y: 1 },
  { x: 1, y: 1 },
];

/** A resized button becomes a circle while its sides differ by less than this fraction of the longer one. */
const CIRCLE_SNAP_RATIO = 0.18;

const MIN_DIAMETER_DP = MIN_ELEMENT_SIZE * REFERENCE_CANVAS.width;

export function getCornerPoint(rect: Rect, corner: Corner): Point {
  return { x: corner.x < 0 ? rect.x : rect.x + rect.width, y: corner.y < 0 ? rect.y : rect.y + rect.height };
}

export function getNeighborRects(element: LayoutElement, elements: readonly LayoutElement[]): Rect[] {
  return elements.filter(({ id }) => id !== element.id).map((neighbor) => convertFrameToRect(neighbor));
}

function getOffsetRect(element: LayoutElement, offset: Point): Rect {
  const rect = convertFrameToRect(element);
  return { ...rect, x: rect.x + offset.x, y: rect.y + offset.y };
}

/** Moves `element` by `offset` dp, and snaps it to the other `elements` and to the grid. */
export function moveElement(
  element: LayoutElement,
  offset: Point,
  elements: readonly LayoutElement[],
): LayoutElement {
  const rect = snapPosition(getOffsetRect(element, offset), getNeighborRects(element, elements));
  return placeElement(element, rect, getReservedAreas([element, ...elements]));
}

/** Moves `element` by exactly `offset` dp, as far as the canvas allows. */
export function nudgeElement(
  element: LayoutElement,
  offset: Point,
  elements: readonly LayoutElement[],
): LayoutElement {
  return placeElement(element, getOffsetRect(element, offset), getReservedAreas(elements));
}

type LengthRules = { min: number; max: number; snapTargets: number[] };

/** The lengths that one axis can have while its `anchor` edge stays fixed and the other lies in `direction`. */
function getLengthRules(axis: Axis, anchor: number, direction: -1 | 1, references: Rect[]): LengthRules {
  const canvasLength = getSpan(REFERENCE_CANVAS, axis).length;
  return {
    min: MIN_ELEMENT_SIZE * canvasLength,
    max: Math.min(MAX_ELEMENT_SIZE * canvasLength, direction < 0 ? anchor : canvasLength - anchor),
    snapTargets: references
      .map((reference) => getSpan(reference, axis))
      .flatMap(({ start, end, length }) => [length, direction < 0 ? anchor - start : end - anchor]),
  };
}

function snapLength(length: number, { min, max, snapTargets }: LengthRules): number {
  return clamp(findSnapTarget(length, snapTargets) ?? roundToGrid(length), min, Math.max(min, max));
}

function shouldBeRound(element: LayoutElement, { width, height }: Size): boolean {
  if (isAlwaysRound(element)) return true;
  if (element.type !== 'button') return false;
  const longSide = Math.max(width, height);
  const isNearlySquare = Math.abs(width - height) < longSide * CIRCLE_SNAP_RATIO;
  return isNearlySquare || longSide <= MIN_DIAMETER_DP / 2;
}

/** Drags `corner` by `offset` dp while the opposite corner stays. Sizes snap to neighbours and to the grid. */
export function resizeElement(
  element: LayoutElement,
  corner: Corner,
  offset: Point,
  elements: readonly LayoutElement[],
): LayoutElement {
  const rect = convertFrameToRect(element);
  // The element's own size is a snap target too, so that a drag along one axis leaves the other unchanged.
  const references = [rect, ...getNeighborRects(element, elements)];
  const anchor = getCornerPoint(rect, { x: corner.x < 0 ? 1 : -1, y: corner.y < 0 ? 1 : -1 });
  const widthRules = getLengthRules('x', anchor.x, corner.x, references);
  const heightRules = getLengthRules('y', anchor.y, corner.y, references);
  const dragged = { width: rect.width + offset.x * corner.x, height: rect.height + offset.y * corner.y };

  const diameter = snapLength((dragged.width + dragged.height) / 2, {
    min: MIN_DIAMETER_DP,
    max: Math.min(widthRules.max, heightRules.max),
    snapTargets: references.map(({ width }) => width),
  });
  const { width, height } = shouldBeRound(element, dragged)
    ? { width: diameter, height: diameter }
    : { width: snapLength(dragged.width, widthRules), height: snapLength(dragged.height, heightRules) };

  const x = corner.x < 0 ? anchor.x - width : anchor.x;
  const y = corner.y < 0 ? anchor.y - height : anchor.y;
  return placeElement(element, { x, y, width, height }, getReservedAreas(elements));
}

/** Scales `element` about its centre. It keeps its proportions, so the first size limit stops both axes. */
export function scaleElement(
  element: LayoutElement,
  factor: number,
  elements: readonly LayoutElement[],
): LayoutElement {
  const rect = convertFrameToRect(element);
  const center = getCenter(rect);
  const allowedFactor = clamp(
    factor,
    MIN_ELEMENT_SIZE / Math.min(element.w, element.h),
    MAX_ELEMENT_SIZE / Math.max(element.w, element.h),
  );
  const width = rect.width * allowedFactor;
  const height = rect.height * allowedFactor;
  const scaledRect = { x: center.x - width / 2, y: center.y - height / 2, width, height };
  return placeElement(element, scaledRect, getReservedAreas(elements));
}
