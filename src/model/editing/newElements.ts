import { BINDINGS_BY_ELEMENT_TYPE, type Binding, type ElementType } from '../bindings';
import { getReservedAreas, REFERENCE_CANVAS } from '../geometry';
import { hasBinding, type LayoutElement } from '../layout';
import { PRESETS } from '../presets';
import { getCenter, getDistance, getGap, type Point, type Shape, type Size } from '../shapes';

import { convertRectToFrame, getReferenceShape, placeElement } from './frames';

const DEFAULT_SIZES: Record<ElementType, Size> = {
  button: { width: 56, height: 56 },
  stick: { width: 132, height: 132 },
  dpad: { width: 124, height: 124 },
  touchpad: { width: 240, height: 140 },
  trigger: { width: 80, height: 130 },
  tilt: { width: 140, height: 140 },
};

const SCROLL_STRIP_SIZE: Size = { width: 56, height: 140 };

const FREE_GAP_DP = 12;
const EDGE_MARGIN_DP = 6;
const SEARCH_STEP_DP = 20;

/** The first binding that no element has yet, so that four new buttons are A, B, X and Y. */
function chooseBinding(type: ElementType, elements: readonly LayoutElement[]): Binding {
  const bindings = BINDINGS_BY_ELEMENT_TYPE[type];
  return bindings.find((binding) => !hasBinding(elements, binding)) ?? bindings[0];
}

/** Where Classic has this binding, so that a layout built with taps alone is playable. */
function getPreferredCenter(binding: Binding): Point {
  const classicElement = PRESETS.classic.elements.find((element) => element.binding === binding);
  return getCenter(classicElement ? getReferenceShape(classicElement) : REFERENCE_CANVAS);
}

/** The coordinates that are a whole number of search steps from `origin`, and inside the margins of `0..max`. */
function listSearchCoordinates(origin: number, max: number): number[] {
  const first = origin - Math.floor((origin - EDGE_MARGIN_DP) / SEARCH_STEP_DP) * SEARCH_STEP_DP;
  const count = Math.floor((max - EDGE_MARGIN_DP - first) / SEARCH_STEP_DP) + 1;
  return Array.from({ length: count }, (_, index) => first + index * SEARCH_STEP_DP);
}

/** Moves `element` to the nearest position that is clear of `elements`, or else to the least covered one. */
function moveToFreePosition(element: LayoutElement, elements: readonly LayoutElement[]): LayoutElement {
  const shape = getReferenceShape(element);
  const reservedAreas = getReservedAreas([element, ...elements]);
  const obstacles = [...elements.map(getReferenceShape), ...reservedAreas];

  const candidates: Shape[] = listSearchCoordinates(shape.y, REFERENCE_CANVAS.height - shape.height)
    .flatMap((y) =>
      listSearchCoordinates(shape.x, REFERENCE_CANVAS.width - shape.width).map((x) => ({ ...shape, x, y })),
    )
    .sort((first, second) => getDistance(first, shape) - getDistance(second, shape));

  let best = { shape, gap: -Infinity };
  for (const candidate of candidates) {
    const gap = Math.min(...obstacles.map((obstacle) => getGap(candidate, obstacle)));
    if (gap > best.gap) best = { shape: candidate, gap };
    if (gap >= FREE_GAP_DP) break;
  }
  return placeElement(element, best.shape, reservedAreas);
}

/** A new element with a binding, at a free position among `elements`. */
export function createElement(
  id: string,
  type: ElementType,
  elements: readonly LayoutElement[],
): LayoutElement {
  const binding = chooseBinding(type, elements);
  const size = binding === 'SCROLL' ? SCROLL_STRIP_SIZE : DEFAULT_SIZES[type];
  const center = getPreferredCenter(binding);
  const frame = convertRectToFrame({ x: center.x - size.width / 2, y: center.y - size.height / 2, ...size });
  const element: LayoutElement = { id, type, binding, label: '', ...frame };
  return moveToFreePosition(binding === 'POINTER' ? { ...element, tapToClick: true } : element, elements);
}

/** A copy of `element` at the nearest free position among `elements`. */
export function duplicateElement(
  id: string,
  element: LayoutElement,
  elements: readonly LayoutElement[],
): LayoutElement {
  return moveToFreePosition({ ...element, id }, elements);
}
