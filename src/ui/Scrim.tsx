import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { colors } from './theme';

/** Dims what lies behind a panel. Not focusable: TalkBack users have the panel's close button and Back. */
export function Scrim({ onPress, isClear }: { onPress: () => void; isClear?: boolean }): ReactElement {
  return (
    <Pressable
      aria-hidden
      focusable={false}
      onPress={onPress}
      style={[styles.scrim, isClear && styles.clear]}
    />
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  clear: { opacity: 0.2 },
});
