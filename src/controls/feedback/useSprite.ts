import type { SkImage } from '@shopify/react-native-skia';
import { useMemo } from 'react';
import { PixelRatio } from 'react-native';

import type { Rect } from '../../model/shapes';
import type { ArtworkContext, DrawArtwork } from '../artwork/Artwork';
import { expandShape, GLOW_MARGIN_DP } from '../artwork/primitives';
import { rasterize } from '../rasterize';

/** The props of a Skia `Image`. */
export type Sprite = Rect & { image: SkImage; fit: 'fill' };

/** Renders artwork once, so that a frame of play costs image draws only: no blur, gradient or text layout. */
export function useSprite(context: ArtworkContext, draw: DrawArtwork): Sprite {
  return useMemo(() => {
    const { x, y, width, height } = expandShape(context.shape, GLOW_MARGIN_DP);
    const image = rasterize({ x, y, width, height }, PixelRatio.get(), (canvas) => draw(canvas, context));
    return { x, y, width, height, image, fit: 'fill' };
  }, [context, draw]);
}
