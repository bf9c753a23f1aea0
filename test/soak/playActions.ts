import type { FakeBluetooth } from '../../dev/fakes/createFakeBluetooth';
import { createInputSession, type InputSession } from '../../src/input/createInputSession';
import type { TouchPoint } from '../../src/input/types';
import { placeControls, REFERENCE_CANVAS } from '../../src/model/geometry';
import { DEFAULT_SETTINGS } from '../../src/model/settings';
import { createLinkedRuntime } from '../fixtures/createLinkedRuntime';
import { addOffset } from '../fixtures/createSessionFixture';

import { createInputRecorder, type InputRecorder } from './createInputRecorder';
import { MAX_OUTAGE_MS, type SoakAction, type SoakLayout } from './soakActions';

const SETTLE_DURATION_MS = 500;
/** Outages that follow each other closely are one long outage, which could discard every retransmission. */
const MIN_OUTAGE_SPACING_MS = MAX_OUTAGE_MS + SETTLE_DURATION_MS;

export type SoakResult = {
  bluetooth: FakeBluetooth;
  /** Covers the time since the link last came up. */
  recorder: InputRecorder;
};

/**
 * Plays `actions` through the real runtime, releases everything as a player would, and waits 500 ms.
 * Sessions start and end as they do on the Controller screen.
 */
export async function playActions(
  firstLayout: SoakLayout,
  actions: readonly SoakAction[],
  finalOutageMs = 0,
): Promise<SoakResult> {
  const { runtime, services, clock, waitForStatus } = await createLinkedRuntime();
  const { bluetooth, activity } = services;
  const touchesByPointerId = new Map<number, TouchPoint>();
  let controls = placeControls(firstLayout.elements, REFERENCE_CANVAS, firstLayout.buttonScale);
  let recorder = createInputRecorder(runtime.reportScheduler, bluetooth);
  let session = startSession();
  let nextOutageTimeMs = 0;

  function startSession(): InputSession {
    return createInputSession({
      controls,
      screenBounds: REFERENCE_CANVAS,
      settings: DEFAULT_SETTINGS,
      scheduler: recorder.scheduler,
      clock: runtime.clock,
      playHaptic() {},
      showFeedback() {},
    });
  }

  function liftPointer(touch: TouchPoint): void {
    touchesByPointerId.delete(touch.id);
    session.handleTouches('up', [touch]);
  }

  function placePointer(phase: 'down' | 'move', touch: TouchPoint): void {
    touchesByPointerId.set(touch.id, touch);
    session.handleTouches(phase, [touch]);
  }

  function startOutage(durationMs: number): void {
    if (clock.getTimeMs() < nextOutageTimeMs) return;
    nextOutageTimeMs = clock.getTimeMs() + MIN_OUTAGE_SPACING_MS;
    bluetooth.updatePhone({ isCongested: true });
    clock.startTimer(durationMs, () => bluetooth.updatePhone({ isCongested: false }));
  }

  async function dropAndRestoreLink(): Promise<void> {
    bluetooth.dropLink();
    await waitForStatus('reconnecting');
    session.releaseAll();
    bluetooth.restoreLink();
    await waitForStatus('connected');
    recorder = createInputRecorder(runtime.reportScheduler, bluetooth);
    session = startSession();
  }

  async function performAction(action: SoakAction): Promise<void> {
    const heldTouch = 'pointerId' in action ? touchesByPointerId.get(action.pointerId) : undefined;
    switch (action.type) {
      case 'touch': {
        const shape = controls[action.controlIndex % controls.length]?.shape ?? REFERENCE_CANVAS;
        const position = addOffset(shape, shape.width * action.fraction.x, shape.height * action.fraction.y);
        return heldTouch
          ? liftPointer(heldTouch)
          : placePointer('down', { id: action.pointerId, ...position });
      }
      case 'move':
        if (heldTouch)
          placePointer('move', { ...heldTouch, ...addOffset(heldTouch, action.offset.x, action.offset.y) });
        return;
      case 'tilt':
        return session.setTiltAngle(action.angleDeg);
      case 'cancel':
        session.handleTouches('cancel', [...touchesByPointerId.values()]);
        return touchesByPointerId.clear();
      case 'switchLayout':
        session.releaseAll();
        controls = placeControls(action.layout.elements, REFERENCE_CANVAS, action.layout.buttonScale);
        session = startSession();
        return;
      case 'background':
        activity.setForeground(false);
        session.releaseAll();
        await clock.advanceByMsAsync(action.delayMs);
        return activity.setForeground(true);
      case 'dropLink':
        return dropAndRestoreLink();
      case 'outage':
        return startOutage(action.durationMs);
    }
  }

  for (const action of actions) {
    await performAction(action);
    clock.advanceByMs(action.delayMs);
  }

  if (finalOutageMs > 0) startOutage(finalOutageMs);
  for (const touch of [...touchesByPointerId.values()]) liftPointer(touch);
  session.setTiltAngle(0);
  // Only a latched toggle needs more than lifted fingers and a level phone.
  if (controls.some(({ element }) => element.mode === 'toggle')) session.releaseAll();
  clock.advanceByMs(SETTLE_DURATION_MS);
  return { bluetooth, recorder };
}
