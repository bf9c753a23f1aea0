import type { SkCanvas } from '@shopify/react-native-skia';

import type { ElementType } from '../model/bindings';
import type { PlacedControl } from '../model/geometry';
import { getCenter, type Size } from '../model/shapes';
import { controlColors } from '../ui/theme';

import type { ArtworkContext, DrawArtwork } from './artwork/Artwork';
import { drawButton } from './artwork/button';
import { drawDpad } from './artwork/dpad';
import { drawPedal } from './artwork/pedal';
import { drawShape } from './artwork/primitives';
import { drawKnob, drawStickWell } from './artwork/stick';
import { drawTouchpad } from './artwork/touchpad';
import { drawWheel, drawWheelMount } from './artwork/wheel';
import type { ControlFonts } from './ControlFonts';

const ARTWORK_BY_TYPE: Record<ElementType, { drawStaticPart: DrawArtwork; drawMovingPart?: DrawArtwork }> = {
  button: { drawStaticPart: drawButton },
  stick: { drawStaticPart: drawStickWell, drawMovingPart: drawKnob },
  dpad: { drawStaticPart: drawDpad },
  touchpad: { drawStaticPart: drawTouchpad },
  trigger: { drawStaticPart: drawPedal },
  tilt: { drawStaticPart: drawWheelMount, drawMovingPart: drawWheel },
};

export function createArtworkContext({ element, shape }: PlacedControl, fonts: ControlFonts): ArtworkContext {
  return { element, fonts, shape: { ...shape, x: -shape.width / 2, y: -shape.height / 2 } };
}

function drawAtControl(
  canvas: SkCanvas,
  control: PlacedControl,
  fonts: ControlFonts,
  draw: DrawArtwork,
): void {
  const center = getCenter(control.shape);
  canvas.save();
  canvas.translate(center.x, center.y);
  draw(canvas, createArtworkContext(control, fonts));
  canvas.restore();
}

/** Draws the part of a control that never changes during play. */
export function drawStaticControl(canvas: SkCanvas, control: PlacedControl, fonts: ControlFonts): void {
  drawAtControl(canvas, control, fonts, ARTWORK_BY_TYPE[control.element.type].drawStaticPart);
}

/** Draws a whole control as it looks untouched. */
export function drawIdleControl(canvas: SkCanvas, control: PlacedControl, fonts: ControlFonts): void {
  const { drawMovingPart } = ARTWORK_BY_TYPE[control.element.type];
  drawStaticControl(canvas, control, fonts);
  if (drawMovingPart) drawAtControl(canvas, control, fonts, drawMovingPart);
}

export function drawBackdrop(canvas: SkCanvas, { width, height }: Size): void {
  const area = { x: 0, y: 0, width, height, cornerRadius: 0 };
  drawShape(canvas, area, { color: { direction: 'radial', colors: controlColors.backdrop, bounds: area } });
}
