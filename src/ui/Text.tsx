import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { colors, typography, type ColorName, type TextVariant } from './theme';

type TextProps = NativeTextProps & {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
  'aria-live'?: 'polite' | 'assertive';
};

export function Text({
  variant = 'body',
  color = 'text',
  isCentered,
  'aria-live': liveRegion,
  style,
  ...props
}: TextProps): ReactElement {
  return (
    <NativeText
      // Unlike `View`, React Native's `Text` does not translate `aria-live`.
      accessibilityLiveRegion={liveRegion}
      style={[typography[variant], { color: colors[color] }, isCentered && { textAlign: 'center' }, style]}
      {...props}
    />
  );
}
