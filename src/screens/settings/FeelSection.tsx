import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { HapticStrength } from '../../model/settings';
import { useServices } from '../../services/ServicesContext';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { changeSettings, selectSettings } from '../../state/settingsSlice';
import { Section } from '../../ui/Section';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { SwitchRow } from '../../ui/SwitchRow';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';

const STRENGTH_OPTIONS = [
  { value: 'light', label: 'Light' },
  { value: 'medium', label: 'Medium' },
  { value: 'heavy', label: 'Heavy' },
] as const;

export function FeelSection(): ReactElement {
  const dispatch = useAppDispatch();
  const { haptics } = useServices();
  const { hapticsOn, hapticStrength, keepAwake } = useAppSelector(selectSettings);

  function switchHaptics(isOn: boolean): void {
    dispatch(changeSettings({ hapticsOn: isOn }));
    if (isOn) haptics.playTick(hapticStrength);
  }

  function chooseStrength(strength: HapticStrength): void {
    dispatch(changeSettings({ hapticStrength: strength }));
    haptics.playTick(strength);
  }

  return (
    <Section title="Feel">
      <SwitchRow label="Haptics" isOn={hapticsOn} onChange={switchHaptics} />
      <View style={styles.strength}>
        <SegmentedControl
          label="Haptic strength"
          options={STRENGTH_OPTIONS}
          value={hapticStrength}
          onChange={chooseStrength}
          disabled={!hapticsOn}
        />
        <Text variant="caption" color="secondaryText">
          Feel nothing? Turn on touch feedback in your phone&apos;s vibration settings.
        </Text>
      </View>
      <SwitchRow
        label="Keep screen on"
        isOn={keepAwake}
        onChange={(isOn) => dispatch(changeSettings({ keepAwake: isOn }))}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  strength: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
