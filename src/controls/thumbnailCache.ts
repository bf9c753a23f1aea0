import { ImageFormat, Skia } from '@shopify/react-native-skia';

import { placeControls, REFERENCE_CANVAS } from '../model/geometry';
import type { LayoutElement } from '../model/layout';
import { colors } from '../ui/theme';

import type { ControlFonts } from './ControlFonts';
import { drawIdleControl } from './drawControl';
import { rasterize } from './rasterize';

type Elements = readonly LayoutElement[];

/** JPEG encodes about four times faster than PNG. */
const JPEG_QUALITY = 95;

// Elements are immutable, so an edit makes a new key and the old image is collected with the old array.
const thumbnailsByElements = new WeakMap<Elements, { pixelWidth: number; uri: string }>();

/** The cached image of any size, to show at once. */
export function getCachedThumbnail(elements: Elements): string | undefined {
  return thumbnailsByElements.get(elements)?.uri;
}

/** A data URI that is at least `pixelWidth` wide. */
export function renderThumbnail(elements: Elements, pixelWidth: number, fonts: ControlFonts): string {
  const cachedThumbnail = thumbnailsByElements.get(elements);
  if (cachedThumbnail && cachedThumbnail.pixelWidth >= pixelWidth) return cachedThumbnail.uri;

  const image = rasterize(REFERENCE_CANVAS, pixelWidth / REFERENCE_CANVAS.width, (canvas) => {
    canvas.clear(Skia.Color(colors.thumbnail));
    for (const control of placeControls(elements, REFERENCE_CANVAS, 1))
      drawIdleControl(canvas, control, fonts);
  });
  const uri = `data:image/jpeg;base64,${image.encodeToBase64(ImageFormat.JPEG, JPEG_QUALITY)}`;
  image.dispose();
  thumbnailsByElements.set(elements, { pixelWidth, uri });
  return uri;
}
