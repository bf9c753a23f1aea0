import { Skia, type SkCanvas, type SkImage } from '@shopify/react-native-skia';

import type { Rect } from '../model/shapes';

/** Renders the area `bounds` of a drawing on the CPU. Unlike a GPU texture, the image works on any thread. */
export function rasterize(bounds: Rect, pixelsPerUnit: number, draw: (canvas: SkCanvas) => void): SkImage {
  const pixelWidth = Math.ceil(bounds.width * pixelsPerUnit);
  const pixelHeight = Math.ceil(bounds.height * pixelsPerUnit);
  const surface = Skia.Surface.Make(pixelWidth, pixelHeight);
  if (!surface) throw new Error(`cannot allocate a surface of ${pixelWidth} x ${pixelHeight} pixels`);
  const canvas = surface.getCanvas();
  canvas.clear(Skia.Color('transparent'));
  canvas.scale(pixelWidth / bounds.width, pixelHeight / bounds.height);
  canvas.translate(-bounds.x, -bounds.y);
  draw(canvas);
  const image = surface.makeImageSnapshot();
  surface.dispose();
  return image;
}
