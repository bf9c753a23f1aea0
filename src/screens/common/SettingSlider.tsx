import type { ReactElement } from 'react';

import { SETTING_RANGES, type NumericSettingName } from '../../model/settings';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { changeSettings } from '../../state/settingsSlice';
import { SliderRow } from '../../ui/SliderRow';

function formatPercentage(fraction: number): string {
  return `${Math.round(fraction * 100)} %`;
}

const DISPLAYS_BY_SETTING: Record<
  NumericSettingName,
  { label: string; formatValue: (value: number) => string }
> = {
  buttonScale: { label: 'Button size', formatValue: formatPercentage },
  stickDeadZone: { label: 'Stick dead zone', formatValue: formatPercentage },
  pointerSpeed: { label: 'Pointer speed', formatValue: String },
  tiltSensitivity: { label: 'Tilt sensitivity', formatValue: String },
  tiltDeadZoneDeg: { label: 'Tilt dead zone', formatValue: (degrees) => `${degrees}°` },
};

export function SettingSlider({ name }: { name: NumericSettingName }): ReactElement {
  const dispatch = useAppDispatch();
  const value = useAppSelector((state) => state.settings[name]);
  const { label, formatValue } = DISPLAYS_BY_SETTING[name];
  return (
    <SliderRow
      label={label}
      valueText={formatValue(value)}
      value={value}
      range={SETTING_RANGES[name]}
      onChange={(newValue) => dispatch(changeSettings({ [name]: newValue }))}
    />
  );
}
