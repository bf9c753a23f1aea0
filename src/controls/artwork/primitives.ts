import {
  BlurStyle,
  PaintStyle,
  Skia,
  StrokeCap,
  StrokeJoin,
  TileMode,
  type SkCanvas,
  type SkPaint,
  type SkPath,
  type SkRRect,
} from '@shopify/react-native-skia';

import { createCircle, getCenter, type Point, type Rect, type Shape } from '../../model/shapes';
import { controlColors } from '../../ui/theme';

const ORIGIN: Point = { x: 0, y: 0 };
export const BORDER_WIDTH_DP = 1.25;
/** How far a glow reaches beyond its outline: wider than a thumb that covers a face button. */
export const GLOW_MARGIN_DP = 40;

const GLOW_SIGMA_DP = 12;
const GLOW_SPREAD_DP = 6;

export type Gradient = { direction: 'vertical' | 'radial'; colors: readonly string[]; bounds: Rect };

export type PaintOptions = {
  color: string | Gradient;
  opacity?: number;
  /** Absent for a fill. */
  strokeWidth?: number;
  blurSigma?: number;
};

function applyGradient(paint: SkPaint, { direction, colors, bounds }: Gradient): void {
  const stops = colors.map((color) => Skia.Color(color));
  const center = getCenter(bounds);
  const top = { x: center.x, y: bounds.y };
  const bottom = { x: center.x, y: bounds.y + bounds.height };
  const shader =
    direction === 'vertical'
      ? Skia.Shader.MakeLinearGradient(top, bottom, stops, null, TileMode.Clamp)
      : Skia.Shader.MakeRadialGradient(center, bounds.width / 2, stops, null, TileMode.Clamp);
  paint.setShader(shader);
  shader.dispose();
}

/** Runs `draw` with a temporary paint. */
export function drawWithPaint(options: PaintOptions, draw: (paint: SkPaint) => void): void {
  const { color, opacity = 1, strokeWidth, blurSigma } = options;
  const paint = Skia.Paint();
  if (typeof color === 'string') paint.setColor(Skia.Color(color));
  else applyGradient(paint, color);
  paint.setAlphaf(opacity);
  if (strokeWidth !== undefined) {
    paint.setStyle(PaintStyle.Stroke);
    paint.setStrokeWidth(strokeWidth);
    paint.setStrokeCap(StrokeCap.Round);
    paint.setStrokeJoin(StrokeJoin.Round);
  }
  if (blurSigma !== undefined)
    paint.setMaskFilter(Skia.MaskFilter.MakeBlur(BlurStyle.Normal, blurSigma, true));
  draw(paint);
  paint.dispose();
}

export function convertToRoundedRect({ x, y, width, height, cornerRadius }: Shape): SkRRect {
  return { rect: { x, y, width, height }, rx: cornerRadius, ry: cornerRadius };
}

export function drawShape(canvas: SkCanvas, shape: Shape, options: PaintOptions): void {
  drawWithPaint(options, (paint) => canvas.drawRRect(convertToRoundedRect(shape), paint));
}

export function drawCircle(canvas: SkCanvas, radius: number, options: PaintOptions): void {
  drawWithPaint(options, (paint) => canvas.drawCircle(0, 0, radius, paint));
}

export function drawPath(canvas: SkCanvas, path: SkPath, options: PaintOptions): void {
  drawWithPaint(options, (paint) => canvas.drawPath(path, paint));
}

/** Draws the points as one line or, without a `strokeWidth`, as a filled polygon. */
export function drawPolyline(canvas: SkCanvas, points: Point[], options: PaintOptions): void {
  const path = Skia.Path.Polygon(points, false);
  drawPath(canvas, path, options);
  path.dispose();
}

/** An arc about the origin, centred on the top of the circle. */
export function drawTopArc(
  canvas: SkCanvas,
  radius: number,
  sweepDegrees: number,
  options: PaintOptions,
): void {
  const oval = Skia.XYWHRect(-radius, -radius, 2 * radius, 2 * radius);
  drawWithPaint(options, (paint) => canvas.drawArc(oval, -90 - sweepDegrees / 2, sweepDegrees, false, paint));
}

/** A chevron that points up, centred on (0, `centerY`). */
export function drawChevron(canvas: SkCanvas, centerY: number, halfWidth: number, color: string): void {
  const points = [
    { x: -halfWidth, y: centerY + halfWidth / 2 },
    { x: 0, y: centerY - halfWidth / 2 },
    { x: halfWidth, y: centerY + halfWidth / 2 },
  ];
  drawPolyline(canvas, points, { color, strokeWidth: halfWidth * 0.4 });
}

/** Runs `draw` once for each rotation about the origin. */
export function drawRotated(canvas: SkCanvas, anglesDegrees: readonly number[], draw: () => void): void {
  for (const angle of anglesDegrees) {
    canvas.save();
    canvas.rotate(angle, 0, 0);
    draw();
    canvas.restore();
  }
}

export function expandShape(shape: Shape, distance: number): Shape {
  return {
    x: shape.x - distance,
    y: shape.y - distance,
    width: shape.width + 2 * distance,
    height: shape.height + 2 * distance,
    cornerRadius: Math.max(shape.cornerRadius + distance, 0),
  };
}

export function getCapFill(bounds: Rect): PaintOptions {
  return { color: { direction: 'vertical', colors: controlColors.fill, bounds } };
}

export function getCapBorder(bounds: Rect): PaintOptions {
  return {
    color: { direction: 'vertical', colors: controlColors.border, bounds },
    strokeWidth: BORDER_WIDTH_DP,
  };
}

/** A raised surface: shadow, gradient and border. A blur on the shadow would double the drawing time. */
export function drawCap(canvas: SkCanvas, shape: Shape): void {
  drawShape(
    canvas,
    { ...expandShape(shape, 1), y: shape.y + 1.5 },
    { color: controlColors.shadow, opacity: 0.5 },
  );
  drawShape(canvas, shape, getCapFill(shape));
  drawShape(canvas, expandShape(shape, -BORDER_WIDTH_DP / 2), getCapBorder(shape));
}

/** The round well in which a stick or a D-pad sits. */
export function drawRecess(canvas: SkCanvas, radius: number): void {
  const [innerColor, outerColor] = controlColors.recess;
  const colors = [innerColor, innerColor, outerColor];
  drawCircle(canvas, radius, {
    color: { direction: 'radial', colors, bounds: createCircle(ORIGIN, 2 * radius) },
  });
  drawCircle(canvas, radius - BORDER_WIDTH_DP / 2, {
    color: controlColors.recessBorder,
    strokeWidth: BORDER_WIDTH_DP,
  });
}

export function drawDimple(canvas: SkCanvas, radius: number): void {
  const bounds = createCircle(ORIGIN, 2 * radius);
  drawCircle(canvas, radius, { color: { direction: 'radial', colors: controlColors.dimple, bounds } });
}

export function drawGlow(canvas: SkCanvas, shape: Shape, color: string): void {
  drawShape(canvas, expandShape(shape, GLOW_SPREAD_DP), { color, opacity: 0.75, blurSigma: GLOW_SIGMA_DP });
}
