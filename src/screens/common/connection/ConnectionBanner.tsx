import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import BluetoothSearching from 'lucide-react-native/icons/bluetooth-searching';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { FailedState } from '../../../connection/connectionState';
import { selectConnection } from '../../../state/connectionSlice';
import { useAppSelector } from '../../../state/hooks';
import { Button } from '../../../ui/Button';
import { Icon, type IconComponent } from '../../../ui/Icon';
import { Text } from '../../../ui/Text';
import { colors, radii, sizes, spacing } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';

import { getFailureContent, RECONNECTING_MESSAGE } from './statusContent';
import { useRecoveryAction } from './useRecoveryAction';
import { useStartConnecting } from './useStartConnecting';

const MAX_CARD_WIDTH_DP = 420;
/** Larger text would widen the button into Touchpad's left click button. */
const CONNECT_BUTTON_MAX_FONT_SCALE = 1.1;

function Pill({ icon, text, color }: { icon: IconComponent; text: string; color: string }): ReactElement {
  return (
    <View role="status" style={[styles.pill, { backgroundColor: color }]}>
      <Icon icon={icon} size={20} />
      <Text variant="heading" numberOfLines={2} style={styles.shrinking}>
        {text}
      </Text>
    </View>
  );
}

function FailureCard({ state }: { state: FailedState }): ReactElement {
  const { icon, tone, title, message } = getFailureContent(state);
  const action = useRecoveryAction(state.reason, 'Reconnect');
  return (
    <View role="status" style={styles.card}>
      <View style={styles.cardHeader}>
        <Icon icon={icon} color={tone === 'failure' ? 'danger' : 'warning'} />
        <Text variant="action" style={styles.shrinking}>
          {title}
        </Text>
      </View>
      <Text variant="caption" color="secondaryText">
        {message}
      </Text>
      <Button tone="primary" isCompact style={styles.cardButton} {...action} />
    </View>
  );
}

function ConnectButton(): ReactElement {
  const startConnecting = useStartConnecting();
  return (
    <Touchable
      aria-label="Not connected, trying the controls. Connect"
      onPress={startConnecting}
      style={styles.connectButton}
    >
      <Text variant="small" color="secondaryText" maxFontSizeMultiplier={CONNECT_BUTTON_MAX_FONT_SCALE}>
        Not connected
      </Text>
      <Text variant="label" color="accent" maxFontSizeMultiplier={CONNECT_BUTTON_MAX_FONT_SCALE}>
        Connect
      </Text>
    </Touchable>
  );
}

type ConnectionBannerProps = {
  /** Offers Connect in place of the failure's card. */
  isFailureHidden?: boolean;
  /** For a parent that already keeps clear of the system bars. */
  isInsideSafeArea?: boolean;
};

/** Mount it after the surface that it covers. Only the banner itself takes touches. */
export function ConnectionBanner({
  isFailureHidden,
  isInsideSafeArea,
}: ConnectionBannerProps): ReactElement | null {
  const state = useAppSelector(selectConnection);
  const { top, right, bottom, left } = useSafeAreaInsets();
  if (state.status === 'connected') return null;

  const isIdle = state.status === 'idle' || state.status === 'scanning' || isFailureHidden;
  return (
    <View
      testID="connection-banner"
      style={[
        styles.area,
        !isInsideSafeArea && { top, right, bottom, left },
        isIdle ? styles.cornerArea : styles.topArea,
      ]}
    >
      {isIdle && <ConnectButton />}
      {state.status === 'connecting' && (
        <Pill icon={BluetoothSearching} text={`Connecting to ${state.device.name}…`} color={colors.divider} />
      )}
      {state.status === 'reconnecting' && (
        <Pill icon={BluetoothOff} text={RECONNECTING_MESSAGE} color={colors.dangerBanner} />
      )}
      {state.status === 'failed' && !isFailureHidden && <FailureCard state={state} />}
    </View>
  );
}

const styles = StyleSheet.create({
  area: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    pointerEvents: 'box-none',
  },
  topArea: { alignItems: 'center', paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  // Every preset leaves the bottom left corner free.
  cornerArea: { alignItems: 'flex-start', justifyContent: 'flex-end', padding: spacing.xs },
  shrinking: { flexShrink: 1 },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  card: {
    width: '100%',
    maxWidth: MAX_CARD_WIDTH_DP,
    gap: spacing.sm,
    padding: spacing.lg,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.card,
    backgroundColor: colors.raisedSurface,
  },
  cardHeader: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  cardButton: { marginTop: spacing.xs },
  connectButton: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.tile,
    backgroundColor: colors.raisedSurface,
  },
});
