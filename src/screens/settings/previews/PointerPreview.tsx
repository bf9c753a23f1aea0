import MousePointer2 from 'lucide-react-native/icons/mouse-pointer-2';
import { useMemo, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import type { TouchHandler } from '../../../controls/useTouchForwarding';
import type { MouseMovement } from '../../../input/scheduler/createMouseChannel';
import type { PlacedControl } from '../../../model/geometry';
import { clamp, type Point, type Size } from '../../../model/shapes';
import { Icon } from '../../../ui/Icon';
import { colors, radii, spacing } from '../../../ui/theme';

import { ControlPreview, createPreviewControl } from './ControlPreview';

const PREVIEW_HEIGHT_DP = 124;
const PADDING_DP = spacing.md;
const TV_SIZE_DP: Size = { width: 112, height: 63 };
/** The miniature TV stands for a screen that is 1280 mouse counts wide. */
const DP_PER_MOUSE_COUNT = TV_SIZE_DP.width / 1280;
const CURSOR_SIZE_DP = 14;
const MAX_CURSOR_POSITION: Point = {
  x: TV_SIZE_DP.width - CURSOR_SIZE_DP,
  y: TV_SIZE_DP.height - CURSOR_SIZE_DP,
};
const INITIAL_CURSOR_POSITION: Point = { x: MAX_CURSOR_POSITION.x / 2, y: MAX_CURSOR_POSITION.y / 2 };

function placeTouchpad({ width, height }: Size): PlacedControl[] {
  return [
    createPreviewControl('touchpad', 'POINTER', {
      x: PADDING_DP,
      y: PADDING_DP,
      width: width - TV_SIZE_DP.width - 3 * PADDING_DP,
      height: height - 2 * PADDING_DP,
      cornerRadius: radii.field,
    }),
  ];
}

/** A touchpad that moves the pointer of a miniature TV. */
export function PointerPreview({ onTouches }: { onTouches: TouchHandler }): ReactElement {
  // A write to a shared value is asynchronous on the JS thread, so movement accumulates in a ref.
  const latestPositionRef = useRef(INITIAL_CURSOR_POSITION);
  const cursorPosition = useSharedValue(INITIAL_CURSOR_POSITION);
  const cursorStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: cursorPosition.get().x }, { translateY: cursorPosition.get().y }],
  }));

  const outputListeners = useMemo(
    () => ({
      moveMouse({ dx, dy }: MouseMovement) {
        const { x, y } = latestPositionRef.current;
        latestPositionRef.current = {
          x: clamp(x + dx * DP_PER_MOUSE_COUNT, 0, MAX_CURSOR_POSITION.x),
          y: clamp(y + dy * DP_PER_MOUSE_COUNT, 0, MAX_CURSOR_POSITION.y),
        };
        cursorPosition.set(latestPositionRef.current);
      },
    }),
    [cursorPosition],
  );

  return (
    <ControlPreview
      height={PREVIEW_HEIGHT_DP}
      placeControls={placeTouchpad}
      outputListeners={outputListeners}
      onTouches={onTouches}
    >
      <View style={styles.tv}>
        <View style={styles.tvScreen}>
          <Animated.View testID="preview-cursor" style={[styles.cursor, cursorStyle]}>
            <Icon icon={MousePointer2} size={CURSOR_SIZE_DP} color="accent" />
          </Animated.View>
        </View>
        <View style={styles.tvStand} />
      </View>
    </ControlPreview>
  );
}

const styles = StyleSheet.create({
  tv: {
    flex: 1,
    alignSelf: 'flex-end',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    marginRight: PADDING_DP,
  },
  tvScreen: {
    ...TV_SIZE_DP,
    borderWidth: 1.5,
    borderColor: colors.outline,
    borderRadius: spacing.sm,
    backgroundColor: colors.accentSurface,
  },
  tvStand: { width: 40, height: 3, borderRadius: radii.pill, backgroundColor: colors.outline },
  cursor: { width: CURSOR_SIZE_DP },
});
