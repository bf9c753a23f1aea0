import type { Clock } from '../../modules/hid-device/src';
import type { ElementType } from '../model/bindings';
import type { PlacedControl } from '../model/geometry';
import type { Rect } from '../model/shapes';

import { createPointerRouter } from './createPointerRouter';
import type { ReportScheduler } from './createReportScheduler';
import { createSteering } from './createSteering';
import { createTurboPhase } from './createTurboPhase';
import { INACTIVE_FEEDBACK, type ControlHandler, type HandlerContext } from './handlers/ControlHandler';
import { createButtonHandler } from './handlers/createButtonHandler';
import { createDpadHandler } from './handlers/createDpadHandler';
import { createStickHandler } from './handlers/createStickHandler';
import { createTiltHandler } from './handlers/createTiltHandler';
import { createTouchpadHandler } from './handlers/createTouchpadHandler';
import { createTriggerHandler } from './handlers/createTriggerHandler';
import { createGamepadReport, createNeutralState } from './inputState';
import type { ControlFeedback, InputSettings, TouchPhase, TouchPoint } from './types';

/** The part of the scheduler that a session drives. */
export type SessionScheduler = Pick<
  ReportScheduler,
  'setGamepadState' | 'setMouseButtons' | 'moveMouse' | 'clickMouseButton'
>;

export type InputSessionOptions = {
  /** In drawing order: a later control is on top. */
  controls: readonly PlacedControl[];
  /** The area that a finger can reach, in the coordinates of the touches. */
  screenBounds: Rect;
  settings: InputSettings;
  scheduler: SessionScheduler;
  clock: Clock;
  playHaptic(): void;
  /** Called only on change. Every control starts inactive, with `x` and `y` at 0. */
  showFeedback(controlIndex: number, feedback: ControlFeedback): void;
};

/** Plays one layout with one set of settings. */
export type InputSession = {
  /** `touches` are the changed pointers. A cancel releases everything, as `releaseAll` does. */
  handleTouches(phase: TouchPhase, touches: readonly TouchPoint[]): void;
  /** `angleDeg` is calibrated, and positive clockwise. */
  setTiltAngle(angleDeg: number): void;
  /** Releases every control and forgets every pointer. The session then holds no timer, and stays usable. */
  releaseAll(): void;
};

const HANDLER_FACTORIES: Record<
  ElementType,
  (control: PlacedControl, context: HandlerContext) => ControlHandler
> = {
  button: createButtonHandler,
  stick: createStickHandler,
  dpad: createDpadHandler,
  touchpad: createTouchpadHandler,
  trigger: createTriggerHandler,
  tilt: createTiltHandler,
};

function isSameFeedback(first: ControlFeedback, second: ControlFeedback): boolean {
  return first.isActive === second.isActive && first.x === second.x && first.y === second.y;
}

export function createInputSession(options: InputSessionOptions): InputSession {
  const { controls, screenBounds, settings, scheduler, clock, playHaptic, showFeedback } = options;
  const turboControlIndices = controls.flatMap(({ element }, controlIndex) =>
    element.type === 'button' && element.mode === 'turbo' ? [controlIndex] : [],
  );
  const turboPhase = createTurboPhase(clock, sendState);
  const shownFeedbacks: ControlFeedback[] = [];
  let steering = createSteering(settings);
  let isHapticRequested = false;

  const context: HandlerContext = {
    settings,
    screenBounds,
    mouse: scheduler,
    getTurboStepIndex: turboPhase.getStepIndex,
    getSteeringFeedback: () => steering.getFeedback(),
    requestHaptic() {
      isHapticRequested = true;
    },
  };
  let handlers = createHandlers();
  const router = createPointerRouter(controls, (controlIndex, event) =>
    handlers[controlIndex]?.handlePointer?.(event),
  );

  function createHandlers(): ControlHandler[] {
    return controls.map((control) => HANDLER_FACTORIES[control.element.type](control, context));
  }

  function sendState(): void {
    const state = createNeutralState();
    for (const handler of handlers) handler.addOutput(state);
    scheduler.setGamepadState(createGamepadReport(state));
    scheduler.setMouseButtons(state.mouseButtons);
  }

  function showChangedFeedback(): void {
    handlers.forEach((handler, controlIndex) => {
      const feedback = handler.getFeedback();
      if (isSameFeedback(feedback, shownFeedbacks[controlIndex] ?? INACTIVE_FEEDBACK)) return;
      shownFeedbacks[controlIndex] = feedback;
      showFeedback(controlIndex, feedback);
    });
  }

  /** The report goes first, because the haptic and the drawing each cost a native call. */
  function publishChanges(): void {
    turboPhase.setRunning(turboControlIndices.some(router.isControlTouched));
    sendState();
    if (isHapticRequested) {
      isHapticRequested = false;
      playHaptic();
    }
    showChangedFeedback();
  }

  function releaseAll(): void {
    router.reset();
    steering = createSteering(settings);
    handlers = createHandlers();
    publishChanges();
  }

  return {
    handleTouches(phase, touches) {
      if (phase === 'cancel') {
        releaseAll();
        return;
      }
      const timeMs = clock.getTimeMs();
      for (const touch of touches) router.handleTouch(phase, touch, timeMs);
      publishChanges();
    },
    setTiltAngle(angleDeg) {
      if (steering.setAngle(angleDeg)) publishChanges();
    },
    releaseAll,
  };
}
