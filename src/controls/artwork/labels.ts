import { Skia, type SkCanvas, type SkParagraph } from '@shopify/react-native-skia';

import type { Binding } from '../../model/bindings';
import type { LayoutElement } from '../../model/layout';
import { colors, controlColors, fontFamilies } from '../../ui/theme';
import type { ControlFonts } from '../ControlFonts';

const LABELS_BY_BINDING: Partial<Record<Binding, string>> = { LCLICK: 'LEFT', RCLICK: 'RIGHT' };
const COLORS_BY_BINDING: Partial<Record<Binding, string>> = {
  ...controlColors.faceButtons,
  BRAKE: colors.danger,
};

/** Wide enough that no label wraps. */
const LAYOUT_WIDTH_DP = 2000;

export function getLabelText({ label, binding }: LayoutElement): string {
  if (label !== '') return label;
  return binding === null ? '?' : (LABELS_BY_BINDING[binding] ?? binding);
}

/** The colour that identifies the binding, if it has one. */
export function getBindingColor({ binding }: LayoutElement): string | undefined {
  return binding === null ? undefined : COLORS_BY_BINDING[binding];
}

type TextOptions = {
  centerY?: number;
  fontSize: number;
  /** Longer text is scaled down to this width. */
  maxWidth: number;
  color: string;
  fontFamily?: string;
};

// A paragraph, unlike `drawText`, shapes any script and falls back to the phone's fonts.
function createParagraph(text: string, fonts: ControlFonts, options: TextOptions): SkParagraph {
  const { fontSize, color, fontFamily = fontFamilies.extraBold } = options;
  const builder = Skia.ParagraphBuilder.Make({ maxLines: 1 }, fonts.provider);
  builder.pushStyle({ fontFamilies: [fontFamily], fontSize, color: Skia.Color(color) });
  const paragraph = builder.addText(text).build();
  paragraph.layout(LAYOUT_WIDTH_DP);
  return paragraph;
}

/** Draws one line of text, centred on (0, `centerY`). */
export function drawText(canvas: SkCanvas, text: string, fonts: ControlFonts, options: TextOptions): void {
  if (text.trim() === '') return;
  const paragraph = createParagraph(text, fonts, options);
  const width = paragraph.getLongestLine();
  const scale = Math.min(1, options.maxWidth / width);
  canvas.save();
  canvas.translate(0, options.centerY ?? 0);
  canvas.scale(scale, scale);
  paragraph.paint(canvas, -width / 2, -paragraph.getHeight() / 2);
  canvas.restore();
  paragraph.dispose();
}
