import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useBackListener } from '../services/useBackListener';

import { SafeArea } from './SafeArea';
import { Scrim } from './Scrim';
import { colors, radii, spacing } from './theme';

type OverlayProps = {
  onClose: () => void;
  /** `side` is the right edge. */
  placement: 'center' | 'side';
  /** Leaves the screen behind the panel undimmed, for a change that shows live. */
  isScrimClear?: boolean;
  panelStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
};

/**
 * A panel above a full-screen screen, in the same window, so that the system bars stay hidden. Mount it as
 * the screen's last child, and set `aria-hidden` on what it covers.
 */
export function Overlay({
  onClose,
  placement,
  isScrimClear,
  panelStyle,
  children,
}: OverlayProps): ReactElement {
  useBackListener(onClose);
  return (
    <View style={StyleSheet.absoluteFill}>
      <Scrim isClear={isScrimClear} onPress={onClose} />
      <SafeArea pointerEvents="box-none" style={[styles.area, styles[placement]]}>
        <View role="dialog" style={[styles.panel, panelStyle]}>
          {children}
        </View>
      </SafeArea>
    </View>
  );
}

const styles = StyleSheet.create({
  // A column: in a row, Yoga would stretch a panel that contains a scroll view to the full height.
  area: { flex: 1, justifyContent: 'center', margin: spacing.sm },
  center: { alignItems: 'center' },
  side: { alignItems: 'flex-end' },
  panel: {
    flexShrink: 1,
    width: 380,
    maxWidth: '100%',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
});
