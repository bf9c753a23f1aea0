import type { ReactElement } from 'react';
import { View, type AccessibilityActionEvent } from 'react-native';

import { GRID_STEP_DP } from '../../../model/editing/snapping';
import { nudgeElement, scaleElement } from '../../../model/editing/transforms';
import { convertFrameToRect } from '../../../model/geometry';
import type { LayoutElement } from '../../../model/layout';
import { elementSelected, frameChanged } from '../../../state/editorSlice';
import { useAppDispatch } from '../../../state/hooks';
import { getRectStyle } from '../../../ui/getRectStyle';
import { describeElement } from '../controlText';
import type { ElementErrors } from '../validateDraft';

import type { StageGeometry } from './stageGeometry';

const MOVE_STEP_DP = 2 * GRID_STEP_DP;
const SCALE_STEP = 1.15;

type EditAction = {
  name: string;
  label: string;
  apply: (element: LayoutElement, elements: readonly LayoutElement[]) => LayoutElement;
};

function createMoveAction(name: string, label: string, x: number, y: number): EditAction {
  const offset = { x: x * MOVE_STEP_DP, y: y * MOVE_STEP_DP };
  return { name, label, apply: (element, elements) => nudgeElement(element, offset, elements) };
}

function createScaleAction(name: string, label: string, factor: number): EditAction {
  return { name, label, apply: (element, elements) => scaleElement(element, factor, elements) };
}

const EDIT_ACTIONS = [
  createMoveAction('moveLeft', 'Move left', -1, 0),
  createMoveAction('moveRight', 'Move right', 1, 0),
  createMoveAction('moveUp', 'Move up', 0, -1),
  createMoveAction('moveDown', 'Move down', 0, 1),
  createScaleAction('enlarge', 'Make larger', SCALE_STEP),
  createScaleAction('shrink', 'Make smaller', 1 / SCALE_STEP),
];

const ACCESSIBILITY_ACTIONS = [
  { name: 'activate' },
  ...EDIT_ACTIONS.map(({ name, label }) => ({ name, label })),
];

type ControlTargetProps = {
  element: LayoutElement;
  elements: readonly LayoutElement[];
  geometry: StageGeometry;
  isSelected: boolean;
  errors: ElementErrors | undefined;
};

/** Stands for a drawn control in TalkBack. Touches go to the stage's gesture. */
export function ControlTarget({
  element,
  elements,
  geometry,
  isSelected,
  errors,
}: ControlTargetProps): ReactElement {
  const dispatch = useAppDispatch();
  const error = errors?.binding ?? errors?.label;
  const description = describeElement(element);

  function handleAction({ nativeEvent: { actionName } }: AccessibilityActionEvent): void {
    dispatch(elementSelected(element.id));
    const action = EDIT_ACTIONS.find(({ name }) => name === actionName);
    if (action) dispatch(frameChanged(action.apply(element, elements)));
  }

  return (
    <View
      accessible
      role="button"
      aria-label={error ? `${description}. ${error}` : description}
      aria-selected={isSelected}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={handleAction}
      testID={`element-${element.binding ?? 'unbound'}`}
      style={getRectStyle(convertFrameToRect(element, geometry.canvas))}
    />
  );
}
