import {
  useCallback,
  useEffect,
  useImperativeHandle,
  useMemo,
  useRef,
  type ReactElement,
  type Ref,
} from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { makeMutable } from 'react-native-reanimated';

import type { Clock } from '../../modules/hid-device/src';
import { createInputSession, type InputSession, type SessionScheduler } from '../input/createInputSession';
import type { InputSettings } from '../input/types';
import type { PlacedControl } from '../model/geometry';
import { getCenter, type Size } from '../model/shapes';
import { useInterruptionListener } from '../services/useInterruptionListener';

import { ControlAccessibilityView } from './ControlAccessibilityView';
import { ControlCanvases } from './ControlCanvases';
import { IDLE_FEEDBACK, showFeedback } from './feedback/FeedbackValue';
import { useTouchForwarding, type TouchHandler } from './useTouchForwarding';

/** Outside the range of Android's pointer IDs. */
const ACCESSIBILITY_POINTER_ID = -1;

export type ControlSurfaceHandle = Pick<InputSession, 'setTiltAngle'>;

type ControlSurfaceProps = {
  /** Memoize: a new array draws all artwork again. */
  controls: readonly PlacedControl[];
  size: Size;
  settings: InputSettings;
  scheduler: SessionScheduler;
  clock: Clock;
  playHaptic: () => void;
  /** A disabled surface has released everything, and ignores touches and tilt. */
  isEnabled?: boolean;
  /** Called after the input path has handled the touches. */
  onTouches?: TouchHandler;
  ref?: Ref<ControlSurfaceHandle>;
};

/** Playable controls. A touch causes no React render: it goes to the input session and to shared values. */
export function ControlSurface({
  controls,
  size: { width, height },
  settings,
  scheduler,
  clock,
  playHaptic,
  isEnabled = true,
  onTouches,
  ref,
}: ControlSurfaceProps): ReactElement {
  const sessionRef = useRef<InputSession | null>(null);
  const animatedControls = useMemo(
    () => controls.map((control) => ({ ...control, feedback: makeMutable(IDLE_FEEDBACK) })),
    [controls],
  );

  useEffect(() => {
    if (!isEnabled) return;
    const session = createInputSession({
      controls: animatedControls,
      screenBounds: { x: 0, y: 0, width, height },
      settings,
      scheduler,
      clock,
      playHaptic,
      showFeedback(controlIndex, feedback) {
        const control = animatedControls[controlIndex];
        if (control) showFeedback(control.feedback, control.element.type, feedback);
      },
    });
    sessionRef.current = session;
    return () => {
      sessionRef.current = null;
      session.releaseAll();
    };
  }, [isEnabled, animatedControls, width, height, settings, scheduler, clock, playHaptic]);

  useInterruptionListener(() => sessionRef.current?.releaseAll());
  useImperativeHandle(
    ref,
    () => ({ setTiltAngle: (degrees) => sessionRef.current?.setTiltAngle(degrees) }),
    [],
  );

  const handleTouches = useCallback<TouchHandler>(
    (phase, touches) => {
      sessionRef.current?.handleTouches(phase, touches);
      onTouches?.(phase, touches);
    },
    [onTouches],
  );
  const gesture = useTouchForwarding(handleTouches);

  function tapControl({ shape }: PlacedControl): void {
    const touches = [{ id: ACCESSIBILITY_POINTER_ID, ...getCenter(shape) }];
    handleTouches('down', touches);
    handleTouches('up', touches);
  }

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={{ width, height }}>
        <ControlCanvases controls={animatedControls} width={width} height={height} />
        {controls.map((control) => (
          <ControlAccessibilityView
            key={control.element.id}
            control={control}
            isEnabled={isEnabled}
            onActivate={() => tapControl(control)}
          />
        ))}
      </View>
    </GestureDetector>
  );
}
