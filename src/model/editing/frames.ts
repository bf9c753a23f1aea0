import { convertFrameToRect, getElementShape, getReservedAreas, REFERENCE_CANVAS } from '../geometry';
import { MAX_ELEMENT_SIZE, MIN_ELEMENT_SIZE, type ElementFrame, type LayoutElement } from '../layout';
import { clamp, shiftInside, type Rect, type Shape } from '../shapes';

/** The nearest frame that satisfies the layout's size limits and bounds. */
export function convertRectToFrame(rect: Rect): ElementFrame {
  const w = clamp(rect.width / REFERENCE_CANVAS.width, MIN_ELEMENT_SIZE, MAX_ELEMENT_SIZE);
  const h = clamp(rect.height / REFERENCE_CANVAS.height, MIN_ELEMENT_SIZE, MAX_ELEMENT_SIZE);
  return {
    x: clamp(rect.x / REFERENCE_CANVAS.width, 0, 1 - w),
    y: clamp(rect.y / REFERENCE_CANVAS.height, 0, 1 - h),
    w,
    h,
  };
}

export function getReferenceShape(element: LayoutElement): Shape {
  return getElementShape(element, REFERENCE_CANVAS);
}

/** Absorbs the floating-point error of converting between frames and rectangles. */
export const TOLERANCE_DP = 1e-6;

/** Moves `rect` out of a right-hand corner's `area`, sideways or vertically, whichever is shorter. */
function shiftOutOfCorner(rect: Rect, area: Rect): Rect {
  const isTopCorner = area.y === REFERENCE_CANVAS.y;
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
  const allowedRect = reservedAreas.reduce(shiftOutOfCorner, shiftInside(rect, REFERENCE_CANVAS));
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
  return keys.every((key) => Math.abs(first[key] - second[key]) * REFERENCE_CANVAS.width < TOLERANCE_DP);
}

export function mirrorElements(elements: readonly LayoutElement[]): LayoutElement[] {
  return elements.map((element) => ({ ...element, x: Math.max(1 - element.x - element.w, 0) }));
}
