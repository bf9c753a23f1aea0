import { Skia, useTypeface, type SkTypeface, type SkTypefaceFontProvider } from '@shopify/react-native-skia';
import { createContext, useContext, useMemo, type ReactElement, type ReactNode } from 'react';

import { FONT_ASSETS } from '../ui/fonts';
import { fontFamilies } from '../ui/theme';

export type ControlFonts = { provider: SkTypefaceFontProvider; labelTypeface: SkTypeface };

const ControlFontsContext = createContext<ControlFonts | null>(null);

/** Loads the typefaces for Skia once, for all canvases and thumbnails. */
export function ControlFontsProvider({ children }: { children: ReactNode }): ReactElement {
  const labelTypeface = useTypeface(FONT_ASSETS[fontFamilies.extraBold]);
  const hintTypeface = useTypeface(FONT_ASSETS[fontFamilies.medium]);

  const fonts = useMemo(() => {
    if (!labelTypeface || !hintTypeface) return null;
    const provider = Skia.TypefaceFontProvider.Make();
    provider.registerFont(labelTypeface, fontFamilies.extraBold);
    provider.registerFont(hintTypeface, fontFamilies.medium);
    return { provider, labelTypeface };
  }, [labelTypeface, hintTypeface]);

  return <ControlFontsContext value={fonts}>{children}</ControlFontsContext>;
}

/** Null until the typefaces have loaded. */
export function useControlFonts(): ControlFonts | null {
  return useContext(ControlFontsContext);
}
