import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { Text } from '../../ui/Text';
import { colors, radii, sizes, spacing } from '../../ui/theme';

const ARROW_SIZE_DP = 12;

type CalloutProps = { message: string; style: ViewStyle; arrowStyle: ViewStyle };

function Callout({ message, style, arrowStyle }: CalloutProps): ReactElement {
  return (
    <View style={[styles.callout, style]}>
      <View style={[styles.arrow, arrowStyle]} />
      <Text role="alert" aria-live="polite" variant="small">
        {message}
      </Text>
    </View>
  );
}

type FieldErrorsProps = { nameError: string | undefined; labelError: string | undefined };

/**
 * Floats over the top of the canvas, below the name field and left of the label field. A landscape keyboard
 * leaves about 130 dp, which has no room for an error below the label field.
 */
export function FieldErrors({ nameError, labelError }: FieldErrorsProps): ReactElement {
  return (
    <View pointerEvents="none" style={styles.row}>
      {nameError !== undefined && (
        <Callout message={nameError} style={styles.nameCallout} arrowStyle={styles.upArrow} />
      )}
      {labelError !== undefined && (
        <Callout message={labelError} style={styles.labelCallout} arrowStyle={styles.rightArrow} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    position: 'absolute',
    top: spacing.sm,
    left: sizes.touchTarget + spacing.xs,
    right: spacing.xs,
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.sm,
  },
  callout: {
    flexShrink: 1,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.field,
    backgroundColor: colors.dangerBanner,
  },
  nameCallout: { marginRight: 'auto' },
  labelCallout: { marginLeft: 'auto', marginTop: spacing.lg },
  arrow: {
    position: 'absolute',
    width: ARROW_SIZE_DP,
    height: ARROW_SIZE_DP,
    transform: [{ rotate: '45deg' }],
    backgroundColor: colors.dangerBanner,
  },
  upArrow: { top: -spacing.xs, left: spacing.lg },
  rightArrow: { top: 10, right: -spacing.xs },
});
