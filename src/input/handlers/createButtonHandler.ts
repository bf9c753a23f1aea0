import type { PlacedControl } from '../../model/geometry';
import { addPress } from '../inputState';

import { INACTIVE_FEEDBACK, type ControlHandler, type HandlerContext } from './ControlHandler';

const PRESSED_FEEDBACK = { x: 0, y: 0, isActive: true };

export function createButtonHandler({ element }: PlacedControl, context: HandlerContext): ControlHandler {
  let isTouched = false;
  let isLatched = false;
  let pressStepIndex = 0;

  function isPressed(): boolean {
    if (element.mode === 'toggle') return isLatched;
    if (element.mode !== 'turbo') return isTouched;
    const stepIndex = context.getTurboStepIndex();
    // A touch during an odd step presses at once; waiting for the phase would lose a short tap.
    return isTouched && (stepIndex % 2 === 0 || stepIndex === pressStepIndex);
  }

  return {
    handlePointer({ activePointers }) {
      const isPressDown = !isTouched && activePointers.length > 0;
      isTouched = activePointers.length > 0;
      if (!isPressDown) return;
      if (element.mode === 'toggle') isLatched = !isLatched;
      pressStepIndex = context.getTurboStepIndex();
      context.requestHaptic();
    },
    addOutput(state) {
      if (isPressed()) addPress(state, element.binding);
    },
    getFeedback: () => (isTouched || isLatched ? PRESSED_FEEDBACK : INACTIVE_FEEDBACK),
  };
}
