import { Manrope_500Medium } from '@expo-google-fonts/manrope/500Medium';
import { Manrope_600SemiBold } from '@expo-google-fonts/manrope/600SemiBold';
import { Manrope_800ExtraBold } from '@expo-google-fonts/manrope/800ExtraBold';

import { fontFamilies } from './theme';

export const FONT_ASSETS = {
  [fontFamilies.medium]: Manrope_500Medium,
  [fontFamilies.semiBold]: Manrope_600SemiBold,
  [fontFamilies.extraBold]: Manrope_800ExtraBold,
};
