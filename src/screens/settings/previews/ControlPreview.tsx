import { useIsFocused } from '@react-navigation/native';
import { useMemo, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { ControlSurface, type ControlSurfaceHandle } from '../../../controls/ControlSurface';
import type { TouchHandler } from '../../../controls/useTouchForwarding';
import type { SessionScheduler } from '../../../input/createInputSession';
import type { Binding, ElementType } from '../../../model/bindings';
import type { PlacedControl } from '../../../model/geometry';
import type { Shape, Size } from '../../../model/shapes';
import { usePlayHaptic } from '../../../runtime/usePlayHaptic';
import { useRuntime } from '../../../runtime/useRuntime';
import { useAppSelector } from '../../../state/hooks';
import { selectSettings } from '../../../state/settingsSlice';
import { colors, radii, spacing } from '../../../ui/theme';

/** A preview sends nothing to the TV. */
const DISCARDING_SCHEDULER: SessionScheduler = {
  setGamepadState() {},
  setMouseButtons() {},
  moveMouse() {},
  clickMouseButton() {},
};

type ControlPreviewProps = {
  height: number;
  /** Memoize: a new function draws all artwork again. */
  placeControls: (size: Size) => PlacedControl[];
  /** Receives what the controls would send. Memoize: a new object releases them. */
  outputListeners?: Partial<SessionScheduler>;
  isEnabled?: boolean;
  onTouches?: TouchHandler;
  surfaceRef?: Ref<ControlSurfaceHandle>;
  /** Drawn above the controls. */
  children?: ReactNode;
};

/** The element's frame is unused, because `shape` already places the control. */
export function createPreviewControl(type: ElementType, binding: Binding, shape: Shape): PlacedControl {
  return { element: { id: binding, type, binding, label: '', x: 0, y: 0, w: 0, h: 0 }, shape };
}

/** The Controller's surface and input code with the current settings, in a small frame. */
export function ControlPreview({
  height,
  placeControls,
  outputListeners,
  isEnabled,
  onTouches,
  surfaceRef,
  children,
}: ControlPreviewProps): ReactElement {
  const { clock } = useRuntime();
  const settings = useAppSelector(selectSettings);
  const playHaptic = usePlayHaptic();
  // A tab stays mounted, and its canvases would keep their native surfaces during play.
  const isFocused = useIsFocused();
  const [width, setWidth] = useState(0);

  const controls = useMemo(() => placeControls({ width, height }), [placeControls, width, height]);
  const scheduler = useMemo(() => ({ ...DISCARDING_SCHEDULER, ...outputListeners }), [outputListeners]);

  return (
    <View
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={[styles.frame, { height }]}
    >
      {isFocused && width > 0 && (
        <ControlSurface
          ref={surfaceRef}
          controls={controls}
          size={{ width, height }}
          settings={settings}
          scheduler={scheduler}
          clock={clock}
          playHaptic={playHaptic}
          isEnabled={isEnabled}
          onTouches={onTouches}
        />
      )}
      <View aria-hidden pointerEvents="none" style={StyleSheet.absoluteFill}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    marginTop: spacing.md,
    marginHorizontal: spacing.md,
    marginBottom: spacing.sm,
    overflow: 'hidden',
    borderRadius: radii.field,
    backgroundColor: colors.thumbnail,
  },
});
