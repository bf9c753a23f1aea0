import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getBindingName } from '../model/bindings';
import type { PlacedControl } from '../model/geometry';
import { getRectStyle } from '../ui/getRectStyle';

const ACTIVATE_ACTIONS = [{ name: 'activate' }];

type ControlAccessibilityViewProps = { control: PlacedControl; isEnabled: boolean; onActivate: () => void };

/** Stands for a control of the canvas in the accessibility tree, at the control's drawn bounds. */
export function ControlAccessibilityView({
  control: { element, shape },
  isEnabled,
  onActivate,
}: ControlAccessibilityViewProps): ReactElement {
  const bindingName = element.binding === null ? 'Unassigned' : getBindingName(element.binding);
  const isPressable = element.type === 'button' || element.type === 'trigger';
  return (
    <View
      accessible
      testID={`control-${element.binding}`}
      role={isPressable ? 'button' : 'img'}
      aria-label={element.label === '' ? bindingName : `${element.label}, ${bindingName}`}
      aria-disabled={!isEnabled}
      accessibilityActions={isPressable ? ACTIVATE_ACTIONS : undefined}
      onAccessibilityAction={onActivate}
      style={getRectStyle(shape)}
    />
  );
}
