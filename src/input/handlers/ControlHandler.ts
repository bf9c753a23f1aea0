import type { Rect } from '../../model/shapes';
import type { ReportScheduler } from '../createReportScheduler';
import type { InputState } from '../inputState';
import type { Pointer } from '../pointer';
import type { ControlFeedback, InputSettings } from '../types';

export type ControlPointerEvent = {
  /** For a button, `down` and `up` also mean that the pointer slid onto it or off it. */
  phase: 'down' | 'move' | 'up';
  pointer: Pointer;
  /** The control's pointers after the event, oldest first. */
  activePointers: readonly Pointer[];
  timeMs: number;
};

/** The input rules of one control. A new handler is in its released state. */
export type ControlHandler = {
  /** Absent for a control that takes no touches. */
  handlePointer?(event: ControlPointerEvent): void;
  /** Adds what the control holds now. */
  addOutput(state: InputState): void;
  getFeedback(): ControlFeedback;
};

/** What a handler can use of its session. */
export type HandlerContext = {
  settings: InputSettings;
  screenBounds: Rect;
  mouse: Pick<ReportScheduler, 'moveMouse' | 'clickMouseButton'>;
  getTurboStepIndex(): number;
  getSteeringFeedback(): ControlFeedback;
  /** Requests made during one touch event play as one tick, after the report. */
  requestHaptic(): void;
};

export const INACTIVE_FEEDBACK: ControlFeedback = { x: 0, y: 0, isActive: false };
