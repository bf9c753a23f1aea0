import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { hasBinding, type LayoutElement } from '../../model/layout';
import { SettingSlider } from '../common/SettingSlider';

/** The settings that affect the layout in play. */
export function AdjustPanel({ elements }: { elements: readonly LayoutElement[] }): ReactElement {
  const hasTilt = hasBinding(elements, 'STEER');
  return (
    <ScrollView>
      <SettingSlider name="buttonScale" />
      {elements.some(({ type }) => type === 'stick') && <SettingSlider name="stickDeadZone" />}
      {hasBinding(elements, 'POINTER') && <SettingSlider name="pointerSpeed" />}
      {hasTilt && <SettingSlider name="tiltSensitivity" />}
      {hasTilt && <SettingSlider name="tiltDeadZoneDeg" />}
    </ScrollView>
  );
}
