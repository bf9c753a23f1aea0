import { useEffect, useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';

import { Icon, type IconComponent } from '../../../ui/Icon';
import { STATUS_COLORS, type StatusTone } from '../../../ui/StatusChip';
import { colors, radii } from '../../../ui/theme';

/** Radii, as fractions of the drawing's size. */
const CORE_RADIUS = 0.2;
const RINGS = [
  { radius: 0.32, opacity: 0.34 },
  { radius: 0.45, opacity: 0.14 },
];
const PULSE_DURATION_MS = 1800;

type StatusGraphicProps = { icon: IconComponent; tone: StatusTone; size: number; isPulsing?: boolean };

/** A ring that travels outwards. With "remove animations" on, Reanimated leaves it at its invisible end. */
function Pulse({ color }: { color: string }): ReactElement {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(
      withRepeat(withTiming(1, { duration: PULSE_DURATION_MS, easing: Easing.out(Easing.quad) }), -1),
    );
  }, [progress]);

  const animatedStyle = useAnimatedStyle(() => ({
    opacity: 1 - progress.get(),
    transform: [{ scale: 2 * CORE_RADIUS + (1 - 2 * CORE_RADIUS) * progress.get() }],
  }));
  return <Animated.View style={[styles.pulse, { borderColor: color }, animatedStyle]} />;
}

export function StatusGraphic({ icon, tone, size, isPulsing }: StatusGraphicProps): ReactElement {
  const gradientId = useId();
  const colorName = STATUS_COLORS[tone].content;
  const color = colors[colorName];
  const center = { cx: size / 2, cy: size / 2 };

  return (
    <View aria-hidden style={[styles.frame, { width: size, height: size }]}>
      <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
        <Defs>
          <RadialGradient id={gradientId}>
            <Stop offset={0.3} stopColor={color} stopOpacity={0.18} />
            <Stop offset={1} stopColor={color} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Circle {...center} r={size / 2} fill={`url(#${gradientId})`} />
        {RINGS.map(({ radius, opacity }) => (
          <Circle
            key={radius}
            {...center}
            r={radius * size}
            fill="none"
            stroke={color}
            strokeOpacity={opacity}
          />
        ))}
        <Circle
          {...center}
          r={CORE_RADIUS * size}
          fill={colors.raisedSurface}
          stroke={color}
          strokeWidth={1.5}
        />
      </Svg>
      {isPulsing && <Pulse color={color} />}
      <View>
        <Icon icon={icon} size={Math.round(CORE_RADIUS * size * 0.95)} color={colorName} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center' },
  pulse: { position: 'absolute', inset: 0, borderWidth: 2, borderRadius: radii.pill },
});
