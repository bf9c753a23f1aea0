import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { colors, radii, spacing } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

type SwitchRowProps = Pick<TouchableProps, 'style'> & {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
};

/** The whole row is the switch. React Native's `Switch` has the thin Material 2 track, so this one is drawn. */
export function SwitchRow({ label, isOn, onChange, style }: SwitchRowProps): ReactElement {
  return (
    <Touchable role="switch" aria-checked={isOn} onPress={() => onChange(!isOn)} style={[styles.row, style]}>
      <Text variant="heading" style={styles.label}>
        {label}
      </Text>
      <View style={[styles.track, isOn && styles.trackOn]}>
        <View style={[styles.thumb, isOn && styles.thumbOn]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.lg },
  label: { flex: 1 },
  track: {
    width: 48,
    padding: 2,
    borderWidth: 2,
    borderColor: colors.outline,
    borderRadius: radii.pill,
    backgroundColor: colors.raisedSurface,
  },
  trackOn: { alignItems: 'flex-end', borderColor: colors.accent, backgroundColor: colors.accent },
  thumb: { width: 20, height: 20, borderRadius: radii.pill, backgroundColor: colors.secondaryText },
  thumbOn: { backgroundColor: colors.onAccent },
});
