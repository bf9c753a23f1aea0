import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Dimensions } from 'react-native';

import { startTiltTracking } from '../../input/startTiltTracking';
import type { StackScreenProps } from '../../navigation/routes';
import { useRuntime } from '../../runtime/useRuntime';
import { useServices } from '../../services/ServicesContext';
import { useIsInForeground } from '../../services/useIsInForeground';

/** Time to put both hands back on the phone after tapping the menu. */
const CALIBRATION_DELAY_MS = 1500;

type TiltSteeringOptions = {
  hasTilt: boolean;
  isPlaying: boolean;
  /** Receives the angle relative to the calibrated zero. */
  onAngle: (degrees: number) => void;
};

type TiltSteering = { isCalibrating: boolean; startCalibration: () => void };

/** Runs the sensor while a layout with tilt is played, and locks the landscape side so that steering cannot flip it. */
export function useTiltSteering({ hasTilt, isPlaying, onAngle }: TiltSteeringOptions): TiltSteering {
  const navigation = useNavigation<StackScreenProps<'Controller'>['navigation']>();
  const { motionSensors } = useServices();
  const { clock } = useRuntime();
  const isInForeground = useIsInForeground();
  const [isCalibrating, setIsCalibrating] = useState(false);
  const zeroAngleRef = useRef(0);

  const handleAngle = useEffectEvent((degrees: number) => {
    if (isCalibrating) zeroAngleRef.current = degrees;
    onAngle(degrees - zeroAngleRef.current);
  });

  useEffect(() => {
    if (!hasTilt || !isPlaying || !isInForeground) return;
    const subscription = startTiltTracking({
      motionSensors,
      clock,
      onAngle: (degrees) => handleAngle(degrees),
      isWindowLandscape: () => Dimensions.get('window').width > Dimensions.get('window').height,
      onLandscapeSide: (side) =>
        navigation.setOptions({ orientation: side === 90 ? 'landscape_right' : 'landscape_left' }),
    });
    return () => subscription.remove();
  }, [hasTilt, isPlaying, isInForeground, motionSensors, clock, navigation]);

  useEffect(() => {
    if (!hasTilt) navigation.setOptions({ orientation: 'landscape' });
  }, [hasTilt, navigation]);

  useEffect(() => {
    if (!isCalibrating) return;
    const timer = clock.startTimer(CALIBRATION_DELAY_MS, () => setIsCalibrating(false));
    return () => timer.remove();
  }, [isCalibrating, clock]);

  return { isCalibrating, startCalibration: () => setIsCalibrating(true) };
}
