import type { ReactElement } from 'react';

import { getMaxSteeringAngleDeg, getSteeringValue, MAX_TILT_ANGLE_DEG } from '../../input/curves';
import { useAppSelector } from '../../state/hooks';
import { selectSettings } from '../../state/settingsSlice';
import { Section } from '../../ui/Section';
import { SettingSlider } from '../common/SettingSlider';

import { TiltPreview } from './previews/TiltPreview';
import { SettingNote } from './SettingNote';

export function TiltSection(): ReactElement {
  const settings = useAppSelector(selectSettings);
  const fullLockAngleDeg = getMaxSteeringAngleDeg(settings.tiltSensitivity);
  const isFullLockReachable = fullLockAngleDeg <= MAX_TILT_ANGLE_DEG;
  const maxSteeringPercentage = Math.round(getSteeringValue(MAX_TILT_ANGLE_DEG, settings) * 100);

  return (
    <Section title="Tilt steering">
      <TiltPreview />
      <SettingSlider name="tiltSensitivity" />
      <SettingNote isWarning={!isFullLockReachable}>
        {isFullLockReachable
          ? `Full steering at ${Math.round(fullLockAngleDeg)}° of tilt.`
          : `Steering stops at ${maxSteeringPercentage}\u00A0%. Raise the sensitivity to steer all the way.`}
      </SettingNote>
      <SettingSlider name="tiltDeadZoneDeg" />
    </Section>
  );
}
