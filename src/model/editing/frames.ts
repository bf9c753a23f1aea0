import { getElementShape, placeCornerButtons, REFERENCE_CANVAS } from '../geometry';
import { MAX_ELEMENT_SIZE, MIN_ELEMENT_SIZE, type ElementFrame, type LayoutElement } from '../layout';
import { clamp, shiftInside, type Rect, type Shape } from '../shapes';

/** The editing rules measure in dp on this rectangle, where both axes have the same scale. */
export const CANVAS_RECT: Rect = { x: 0, y: 0, ...REFERENCE_CANVAS };

export function convertFrameToRect({ x, y, w, h }: ElementFrame, canvas: Rect = CANVAS_RECT): Rect {
  return {
    x: canvas.x + x * canvas.width,
    y: canvas.y + y * canvas.height,
    width: w * canvas.width,
    height: h * canvas.height,
  };
}

/** The nearest frame that satisfies the layout's size limits and bounds. */
export function convertRectToFrame(rect: Rect): ElementFrame {
  const w = clamp(rect.width / CANVAS_RECT.width, MIN_ELEMENT_SIZE, MAX_ELEMENT_SIZE);
  const h = clamp(rect.height / CANVAS_RECT.height, MIN_ELEMENT_SIZE, MAX_ELEMENT_SIZE);
  return {
    x: clamp(rect.x / CANVAS_RECT.width, 0, 1 - w),
    y: clamp(rect.y / CANVAS_RECT.height, 0, 1 - h),
    w,
    h,
  };
}

export function getReferenceShape(element: LayoutElement): Shape {
  return getElementShape(element, CANVAS_RECT);
}

/** The areas that the Controller's own buttons take when it plays `elements`. */
export function getReservedAreas(elements: readonly LayoutElement[]): Shape[] {
  const { menuHandle, remoteShortcut } = placeCornerButtons(elements, CANVAS_RECT);
  return remoteShortcut ? [menuHandle, remoteShortcut] : [menuHandle];
}

/** Absorbs the floating-point error of converting between frames and rectangles. */
export const TOLERANCE_DP = 1e-6;

/** Moves `rect` out of a right-hand corner's `area`, sideways or vertically, whichever is shorter. */
function shiftOutOfCorner(rect: Rect, area: Rect): Rect {
  const isTopCorner = area.y === CANVAS_RECT.y;
  const overlapX = rect.x + rect.width - area.x;
  const overlapY = isTopCorner ? area.y + area.height - rect.y : rect.y + rect.height - area.y;
  if (Math.min(overlapX, overlapY) <= TOLERANCE_DP) return rect;
  if (overlapX <= overlapY) return { ...rect, x: rect.x - overlapX };
  return { ...rect, y: isTopCorner ? rect.y + overlapY : rect.y - overlapY };
}

/** Moves `element` to `rect`, or to the nearest position on the canvas that is outside `reservedAreas`. */
export function placeElement(
  element: LayoutElement,
  rect: Rect,
  reservedAreas: readonly Rect[],
): LayoutElement {
  const allowedRect = reservedAreas.reduce(shiftOutOfCorner, shiftInside(rect, CANVAS_RECT));
  return { ...element, ...convertRectToFrame(allowedRect) };
}

/** Moves the elements that cover one of the Controller's own buttons. The others keep their identity. */
export function clearReservedAreas(elements: readonly LayoutElement[]): LayoutElement[] {
  const reservedAreas = getReservedAreas(elements);
  return elements.map((element) => {
    const rect = convertFrameToRect(element);
    const isClear = reservedAreas.every((area) => shiftOutOfCorner(rect, area) === rect);
    return isClear ? element : placeElement(element, rect, reservedAreas);
  });
}

export function isSameFrame(first: ElementFrame, second: ElementFrame): boolean {
  const keys = ['x', 'y', 'w', 'h'] as const;
  return keys.every((key) => Math.abs(first[key] - second[key]) * CANVAS_RECT.width < TOLERANCE_DP);
}

export function mirrorElements(elements: readonly LayoutElement[]): LayoutElement[] {
  return elements.map((element) => ({ ...element, x: Math.max(1 - element.x - element.w, 0) }));
}
