import { useFocusEffect } from '@react-navigation/native';
import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import { useCallback, useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ControlSurfaceHandle } from '../../../controls/ControlSurface';
import { startTiltTracking } from '../../../input/startTiltTracking';
import type { PlacedControl } from '../../../model/geometry';
import { createCircle, type Size } from '../../../model/shapes';
import { useRuntime } from '../../../runtime/useRuntime';
import { useServices } from '../../../services/ServicesContext';
import { useInterruptionListener } from '../../../services/useInterruptionListener';
import { Button } from '../../../ui/Button';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/theme';

import { ControlPreview, createPreviewControl } from './ControlPreview';

const PREVIEW_HEIGHT_DP = 164;
const WHEEL_DIAMETER_DP = 144;

function placeWheel({ width, height }: Size): PlacedControl[] {
  return [
    createPreviewControl('tilt', 'STEER', createCircle({ x: width / 2, y: height / 2 }, WHEEL_DIAMETER_DP)),
  ];
}

/** The steering wheel. Its sensor runs from "Try tilt" until Stop, an interruption or leaving the screen. */
export function TiltPreview(): ReactElement {
  const { motionSensors } = useServices();
  const { clock } = useRuntime();
  const surfaceRef = useRef<ControlSurfaceHandle>(null);
  const [isTracking, setIsTracking] = useState(false);

  useInterruptionListener(() => setIsTracking(false));
  useFocusEffect(useCallback(() => () => setIsTracking(false), []));

  useEffect(() => {
    if (!isTracking) return;
    const subscription = startTiltTracking({
      motionSensors,
      clock,
      onAngle: (angleDeg) => surfaceRef.current?.setTiltAngle(angleDeg),
      // Settings is locked to portrait, so the preview steers in that orientation and has no side to lock.
      isWindowLandscape: () => true,
      onLandscapeSide() {},
    });
    return () => subscription.remove();
  }, [isTracking, motionSensors, clock]);

  return (
    <>
      <View pointerEvents="none">
        <ControlPreview
          height={PREVIEW_HEIGHT_DP}
          placeControls={placeWheel}
          isEnabled={isTracking}
          surfaceRef={surfaceRef}
        />
      </View>
      <View style={styles.prompt}>
        <Text variant="caption" color="secondaryText" aria-live="polite" style={styles.promptText}>
          {isTracking ? 'Turn the phone like a wheel.' : 'See how far the wheel steers as you tilt.'}
        </Text>
        <Button
          label={isTracking ? 'Stop' : 'Try tilt'}
          icon={isTracking ? Square : Play}
          isCompact
          onPress={() => setIsTracking(!isTracking)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  prompt: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    paddingBottom: spacing.sm,
  },
  promptText: { flex: 1 },
});
