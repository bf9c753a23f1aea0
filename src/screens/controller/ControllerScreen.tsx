import { useIsFocused } from '@react-navigation/native';
import { useDeferredValue, useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ControlSurface, type ControlSurfaceHandle } from '../../controls/ControlSurface';
import { placeControls, placeCornerButtons } from '../../model/geometry';
import { hasBinding } from '../../model/layout';
import type { StackScreenProps } from '../../navigation/routes';
import { usePlayHaptic } from '../../runtime/usePlayHaptic';
import { useRuntime } from '../../runtime/useRuntime';
import { useBackListener } from '../../services/useBackListener';
import { selectConnection } from '../../state/connectionSlice';
import { useAppSelector } from '../../state/hooks';
import { selectCurrentLayout } from '../../state/layoutsSlice';
import { selectSettings } from '../../state/settingsSlice';
import { colors } from '../../ui/theme';
import { ConnectionBanner } from '../common/connection/ConnectionBanner';

import { CalibrationPrompt } from './CalibrationPrompt';
import { ControllerOverlay } from './ControllerOverlay';
import { CornerButtons } from './CornerButtons';
import { createTouchActivityTracker } from './createTouchActivityTracker';
import type { PanelName } from './MenuPanel';
import { usePlayWindow } from './usePlayWindow';
import { useScreenArea } from './useScreenArea';
import { useTiltSteering } from './useTiltSteering';

export function ControllerScreen({ navigation, route }: StackScreenProps<'Controller'>): ReactElement {
  const { clock, reportScheduler } = useRuntime();
  const playHaptic = usePlayHaptic();
  const isFocused = useIsFocused();
  const settings = useAppSelector(selectSettings);
  const currentLayout = useAppSelector(selectCurrentLayout);
  const connection = useAppSelector(selectConnection);
  const [initialConnection] = useState(connection);
  const { size, safeArea } = useScreenArea();
  const [openPanel, setOpenPanel] = useState<PanelName | null>(null);
  const [touchActivity] = useState(() => createTouchActivityTracker(clock));
  const surfaceRef = useRef<ControlSurfaceHandle>(null);

  const isTestingDraft = route.params !== undefined;
  const elements = route.params?.draftElements ?? currentLayout.elements;
  const hasTilt = hasBinding(elements, 'STEER');
  // A failure from before this screen opened does not keep the player from trying the controls.
  const isEarlierFailure = connection.status === 'failed' && connection === initialConnection;
  const isLinkLost =
    connection.status === 'reconnecting' || (connection.status === 'failed' && !isEarlierFailure);
  const isPlaying = isFocused && !isLinkLost && openPanel === null;

  // Deferred, so that the size slider keeps following the finger while the artwork is drawn again.
  const buttonScale = useDeferredValue(settings.buttonScale);
  const controls = useMemo(
    () => placeControls(elements, safeArea, buttonScale),
    [elements, safeArea, buttonScale],
  );

  const { isCalibrating, startCalibration } = useTiltSteering({
    hasTilt,
    isPlaying,
    onAngle: (degrees) => surfaceRef.current?.setTiltAngle(degrees),
  });
  usePlayWindow({ isFocused, keepAwake: settings.keepAwake });
  useBackListener(() => setOpenPanel('menu'), isFocused && openPanel === null && !isTestingDraft);

  return (
    <View style={styles.screen}>
      {/* Not flattened: a change of `aria-hidden` would reattach the canvases, and destroy their surfaces. */}
      <View collapsable={false} aria-hidden={openPanel !== null} style={StyleSheet.absoluteFill}>
        <ControlSurface
          ref={surfaceRef}
          controls={controls}
          size={size}
          settings={settings}
          scheduler={reportScheduler}
          clock={clock}
          playHaptic={playHaptic}
          isEnabled={isPlaying}
          onTouches={touchActivity.recordTouches}
        />
        {isLinkLost && <View pointerEvents="none" style={styles.dimming} />}
        {openPanel === null && (
          <>
            <CornerButtons
              shapes={placeCornerButtons(elements, safeArea)}
              onMenuPress={() => touchActivity.isIdle() && setOpenPanel('menu')}
              onRemotePress={() => setOpenPanel('remote')}
            />
            <ConnectionBanner isFailureHidden={isEarlierFailure} />
          </>
        )}
        {isCalibrating && <CalibrationPrompt />}
      </View>
      {openPanel !== null && (
        <ControllerOverlay
          initialPanel={openPanel}
          elements={elements}
          isTestingDraft={isTestingDraft}
          onRecalibrate={hasTilt && !isLinkLost ? startCalibration : undefined}
          onExit={() => navigation.goBack()}
          onClose={() => setOpenPanel(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
  dimming: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
});
