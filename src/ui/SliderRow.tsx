import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { NumericRange } from '../model/settings';

import { Text } from './Text';
import { colors, radii, sizes, spacing } from './theme';

const THUMB_SIZE_DP = 22;
/** The native slider keeps about this padding at each end of its track. */
const TRACK_INSET_DP = 12;

type SliderRowProps = {
  label: string;
  valueText: string;
  value: number;
  range: NumericRange;
  onChange: (value: number) => void;
};

export function SliderRow({ label, valueText, value, range, onChange }: SliderRowProps): ReactElement {
  const filledFraction = (value - range.min) / (range.max - range.min);
  return (
    <View style={styles.row}>
      <View aria-hidden style={styles.heading}>
        <Text variant="heading" style={styles.label}>
          {label}
        </Text>
        <Text variant="heading" color="secondaryText">
          {valueText}
        </Text>
      </View>
      <View style={styles.control}>
        {/* The native track is a hairline whose height cannot be set, so it is transparent above this one. */}
        <View style={styles.track}>
          <View style={[styles.filledTrack, { width: `${filledFraction * 100}%` }]} />
        </View>
        <Slider
          accessibilityLabel={`${label}, ${valueText}`}
          minimumValue={range.min}
          maximumValue={range.max}
          step={range.step}
          value={value}
          // Steps are multiples of 0.01, and the native slider reports them in single precision.
          onValueChange={(newValue) => onChange(Math.round(newValue * 100) / 100)}
          minimumTrackTintColor="transparent"
          maximumTrackTintColor="transparent"
          thumbTintColor={colors.text}
          thumbSize={THUMB_SIZE_DP}
          style={styles.slider}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  heading: { flexDirection: 'row', gap: spacing.sm },
  label: { flex: 1 },
  control: { justifyContent: 'center', marginHorizontal: -TRACK_INSET_DP, marginTop: -spacing.xs },
  track: {
    position: 'absolute',
    left: TRACK_INSET_DP,
    right: TRACK_INSET_DP,
    height: 6,
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.divider,
  },
  filledTrack: { height: '100%', backgroundColor: colors.accent },
  // This styles a wrapper. Only as a row does it stretch the native slider, which takes the touches, to its height.
  slider: { flexDirection: 'row', height: sizes.touchTarget },
});
