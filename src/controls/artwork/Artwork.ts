import type { SkCanvas } from '@shopify/react-native-skia';

import type { LayoutElement } from '../../model/layout';
import type { Shape } from '../../model/shapes';
import type { ControlFonts } from '../ControlFonts';

/** What one control's artwork is drawn from. `shape` is centred on the origin. */
export type ArtworkContext = { element: LayoutElement; shape: Shape; fonts: ControlFonts };

export type DrawArtwork = (canvas: SkCanvas, context: ArtworkContext) => void;
