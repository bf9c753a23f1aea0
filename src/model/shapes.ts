export type Point = { x: number; y: number };
export type Size = { width: number; height: number };

/** `x` and `y` are the top-left corner. */
export type Rect = Point & Size;

/** A rounded rectangle. A circle is a square whose `cornerRadius` is half its width. */
export type Shape = Rect & { cornerRadius: number };

export function clamp(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

export function getCenter(rect: Rect): Point {
  return { x: rect.x + rect.width / 2, y: rect.y + rect.height / 2 };
}

export function getDistance(first: Point, second: Point): number {
  const deltaX = first.x - second.x;
  const deltaY = first.y - second.y;
  return Math.sqrt(deltaX * deltaX + deltaY * deltaY);
}

export function createCircle(center: Point, diameter: number): Shape {
  const radius = diameter / 2;
  return {
    x: center.x - radius,
    y: center.y - radius,
    width: diameter,
    height: diameter,
    cornerRadius: radius,
  };
}

export function isCircle(shape: Shape): boolean {
  return shape.width === shape.height && shape.cornerRadius === shape.width / 2;
}

/** The shortest distance between the outlines of two shapes; negative when they overlap. */
export function getGap(first: Shape, second: Shape): number {
  const radiusSum = first.cornerRadius + second.cornerRadius;
  const gapX = Math.max(first.x - second.x - second.width, second.x - first.x - first.width) + radiusSum;
  const gapY = Math.max(first.y - second.y - second.height, second.y - first.y - first.height) + radiusSum;
  const outerDistance = Math.hypot(Math.max(gapX, 0), Math.max(gapY, 0));
  const innerDistance = Math.min(Math.max(gapX, gapY), 0);
  return outerDistance + innerDistance - radiusSum;
}

/** The distance from a point to the outline of `shape`; negative inside it. */
export function getDistanceToShape(point: Point, shape: Shape): number {
  return getGap({ x: point.x, y: point.y, width: 0, height: 0, cornerRadius: 0 }, shape);
}

/** Scales `shape` about its centre. */
export function scaleShape(shape: Shape, scale: number): Shape {
  const center = getCenter(shape);
  const width = shape.width * scale;
  const height = shape.height * scale;
  return {
    x: center.x - width / 2,
    y: center.y - height / 2,
    width,
    height,
    cornerRadius: shape.cornerRadius * scale,
  };
}

/** Moves `rect` by the shortest distance that puts it inside `bounds`. */
export function shiftInside<RectType extends Rect>(rect: RectType, bounds: Rect): RectType {
  return {
    ...rect,
    x: clamp(rect.x, bounds.x, bounds.x + bounds.width - rect.width),
    y: clamp(rect.y, bounds.y, bounds.y + bounds.height - rect.height),
  };
}
