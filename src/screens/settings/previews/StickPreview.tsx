import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_AXIS_VALUE, type GamepadReport } from '../../../../modules/hid-device/src';
import type { TouchHandler } from '../../../controls/useTouchForwarding';
import { createCircle, type Size } from '../../../model/shapes';
import { useAppSelector } from '../../../state/hooks';
import { selectSettings } from '../../../state/settingsSlice';
import { Text } from '../../../ui/Text';
import { colors, radii, spacing } from '../../../ui/theme';

import { ControlPreview, createPreviewControl } from './ControlPreview';

const PREVIEW_HEIGHT_DP = 164;
/** At a button size of 100 %. Both controls fit a 320 dp screen at 150 %. */
const STICK_DIAMETER_DP = 92;
const BUTTON_DIAMETER_DP = 56;
/** Fractions of the preview's width. */
const STICK_CENTER_X = 0.31;
const BUTTON_CENTER_X = 0.78;

/** A stick and a button at the chosen size, with the dead zone drawn on the stick. */
export function StickPreview({ onTouches }: { onTouches: TouchHandler }): ReactElement {
  const { buttonScale, stickDeadZone } = useAppSelector(selectSettings);
  const [outputPercentage, setOutputPercentage] = useState(0);

  const placeControls = useCallback(
    ({ width, height }: Size) => [
      createPreviewControl(
        'stick',
        'LS',
        createCircle({ x: width * STICK_CENTER_X, y: height / 2 }, STICK_DIAMETER_DP * buttonScale),
      ),
      createPreviewControl(
        'button',
        'A',
        createCircle({ x: width * BUTTON_CENTER_X, y: height / 2 }, BUTTON_DIAMETER_DP * buttonScale),
      ),
    ],
    [buttonScale],
  );

  const outputListeners = useMemo(
    () => ({
      setGamepadState({ lx, ly }: GamepadReport) {
        setOutputPercentage(Math.round(Math.min(Math.hypot(lx, ly) / MAX_AXIS_VALUE, 1) * 100));
      },
    }),
    [],
  );

  const deadZoneDiameter = STICK_DIAMETER_DP * buttonScale * stickDeadZone;
  return (
    <ControlPreview
      height={PREVIEW_HEIGHT_DP}
      placeControls={placeControls}
      outputListeners={outputListeners}
      onTouches={onTouches}
    >
      {stickDeadZone > 0 && (
        <View style={styles.stickArea}>
          <View style={[styles.deadZone, { width: deadZoneDiameter, height: deadZoneDiameter }]} />
        </View>
      )}
      <Text variant="small" color={outputPercentage > 0 ? 'accent' : 'secondaryText'} style={styles.output}>
        Stick sends {outputPercentage} %
      </Text>
    </ControlPreview>
  );
}

const styles = StyleSheet.create({
  stickArea: { flex: 1, width: `${STICK_CENTER_X * 200}%`, alignItems: 'center', justifyContent: 'center' },
  deadZone: { borderWidth: 1.5, borderColor: colors.warning, borderRadius: radii.pill },
  output: { position: 'absolute', right: spacing.md, bottom: spacing.sm, fontVariant: ['tabular-nums'] },
});
