import { hasBinding, type ElementFrame, type LayoutElement } from './layout';
import { createCircle, getCenter, getGap, scaleShape, shiftInside, type Rect, type Shape } from './shapes';

/** The 20:9 canvas, in dp, on which presets, artwork and the editing rules are specified. */
export const REFERENCE_CANVAS: Rect = { x: 0, y: 0, width: 800, height: 360 };

/** The touch target of the menu handle and of the remote shortcut. */
export const CORNER_BUTTON_SIZE_DP = 48;

/** Half the width of a D-pad arm, as a fraction of the D-pad's radius. */
export const DPAD_ARM_HALF_WIDTH_RATIO = 0.3;

/** A trigger sends its maximum from this fraction of its height upwards. */
export const TRIGGER_FULL_DEPTH_RATIO = 0.6;

const MIN_GAP_DP = 2;
const GROWTH_STEP = 0.01;
/** A button whose width and height differ by less than this fraction is a circle. */
const CIRCLE_TOLERANCE = 0.02;
/** A button up to this height on the reference canvas has fully rounded ends. */
const MAX_PILL_HEIGHT_DP = 36;
const CORNER_RADIUS_RATIO = 0.34;
const MAX_CORNER_RADIUS_DP = 24;

/** An element with the outline, in dp, at which it is drawn and touched. */
export type PlacedControl = { element: LayoutElement; shape: Shape };

/** The largest 20:9 rectangle that is centred in `area`. */
export function fitCanvas(area: Rect): Rect {
  const scale = Math.min(area.width / REFERENCE_CANVAS.width, area.height / REFERENCE_CANVAS.height);
  const width = REFERENCE_CANVAS.width * scale;
  const height = REFERENCE_CANVAS.height * scale;
  return { x: area.x + (area.width - width) / 2, y: area.y + (area.height - height) / 2, width, height };
}

export function convertFrameToRect({ x, y, w, h }: ElementFrame, canvas: Rect = REFERENCE_CANVAS): Rect {
  return {
    x: canvas.x + x * canvas.width,
    y: canvas.y + y * canvas.height,
    width: w * canvas.width,
    height: h * canvas.height,
  };
}

export function isAlwaysRound({ type }: Pick<LayoutElement, 'type'>): boolean {
  return type === 'stick' || type === 'dpad' || type === 'tilt';
}

/** The outline of `element` on `canvas` at a button size of 100 %. */
export function getElementShape(element: LayoutElement, canvas: Rect): Shape {
  const rect = convertFrameToRect(element, canvas);
  const shortSide = Math.min(rect.width, rect.height);
  const isSquare = Math.abs(rect.width - rect.height) < shortSide * CIRCLE_TOLERANCE;
  if (isAlwaysRound(element) || (element.type === 'button' && isSquare)) {
    return createCircle(getCenter(rect), shortSide);
  }
  const canvasScale = canvas.width / REFERENCE_CANVAS.width;
  const cornerRadius =
    shortSide <= MAX_PILL_HEIGHT_DP * canvasScale
      ? shortSide / 2
      : Math.min(shortSide * CORNER_RADIUS_RATIO, MAX_CORNER_RADIUS_DP * canvasScale);
  return { ...rect, cornerRadius };
}

export type CornerButtonShapes = {
  menuHandle: Shape;
  /** Null unless the layout moves the pointer. */
  remoteShortcut: Shape | null;
};

/** The Controller's own buttons, in the right-hand corners of `area`. */
export function placeCornerButtons(
  elements: readonly LayoutElement[],
  area: Rect,
  diameter: number = CORNER_BUTTON_SIZE_DP,
): CornerButtonShapes {
  const x = area.x + area.width - diameter / 2;
  return {
    menuHandle: createCircle({ x, y: area.y + area.height - diameter / 2 }, diameter),
    remoteShortcut: hasBinding(elements, 'POINTER')
      ? createCircle({ x, y: area.y + diameter / 2 }, diameter)
      : null,
  };
}

/** The areas that the Controller's own buttons take when it plays `elements`. */
export function getReservedAreas(elements: readonly LayoutElement[], area: Rect = REFERENCE_CANVAS): Shape[] {
  const { menuHandle, remoteShortcut } = placeCornerButtons(elements, area);
  return remoteShortcut ? [menuHandle, remoteShortcut] : [menuHandle];
}

/**
 * Places the elements on the canvas that fits `safeArea`. Above a `buttonScale` of 1 all controls grow
 * together about their centres, and each stops where it would touch a neighbour or a corner button.
 */
export function placeControls(
  elements: readonly LayoutElement[],
  safeArea: Rect,
  buttonScale: number,
): PlacedControl[] {
  const canvas = fitCanvas(safeArea);
  const obstacles = getReservedAreas(elements, safeArea);
  const controls = elements.map((element) => ({
    element,
    shape: scaleShape(getElementShape(element, canvas), Math.min(buttonScale, 1)),
  }));

  let growingControls = controls;
  let scale = 1;
  while (scale < buttonScale && growingControls.length > 0) {
    scale = Math.min(scale + GROWTH_STEP, buttonScale);
    const grownControls: PlacedControl[] = [];
    for (const control of growingControls) {
      const shape = shiftInside(scaleShape(getElementShape(control.element, canvas), scale), safeArea);
      const isClear = (other: Shape): boolean => getGap(shape, other) >= MIN_GAP_DP;
      if (obstacles.every(isClear) && controls.every((other) => other === control || isClear(other.shape))) {
        control.shape = shape;
        grownControls.push(control);
      }
    }
    growingControls = grownControls;
  }
  return controls;
}
