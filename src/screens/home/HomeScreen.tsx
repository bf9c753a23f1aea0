import { useNavigation } from '@react-navigation/native';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import type { ConnectionState } from '../../connection/connectionState';
import { selectAvailability, selectConnection } from '../../state/connectionSlice';
import { useAppSelector } from '../../state/hooks';
import { Button } from '../../ui/Button';
import { Screen, ScreenScrollView } from '../../ui/Screen';
import { StatusChip } from '../../ui/StatusChip';
import { spacing } from '../../ui/theme';
import { RecoveryButton } from '../common/connection/RecoveryButton';
import { STATUS_CHIPS } from '../common/connection/statusChips';
import { useStartConnecting } from '../common/connection/useStartConnecting';

import { CancelButton } from './CancelButton';
import { CurrentLayoutCard } from './CurrentLayoutCard';
import { HomeStatus } from './HomeStatus';

const WAITING_CHIP = { label: 'Waiting for TV', tone: 'pending' } as const;
const MIN_HEIGHT_FOR_LARGE_CARD_DP = 740;

function MainButton({ state }: { state: ConnectionState }): ReactElement {
  const navigation = useNavigation();
  const availability = useAppSelector(selectAvailability);
  const startConnecting = useStartConnecting();

  if (availability === 'unsupported' || availability === 'checking') {
    return <Button label="Connect" tone="primary" disabled />;
  }
  switch (state.status) {
    case 'connected':
      return (
        <Button label="Start" icon={Play} tone="primary" onPress={() => navigation.navigate('Controller')} />
      );
    case 'connecting':
    case 'reconnecting':
      return <CancelButton />;
    case 'failed':
      return <RecoveryButton reason={state.reason} />;
    default:
      return <Button label="Connect" tone="primary" onPress={startConnecting} />;
  }
}

export function HomeScreen(): ReactElement {
  const state = useAppSelector(selectConnection);
  const { height, fontScale } = useWindowDimensions();
  const isShort = height < MIN_HEIGHT_FOR_LARGE_CARD_DP * fontScale;
  const availability = useAppSelector(selectAvailability);
  const hasLongMessage = state.status === 'failed' || availability === 'unsupported';
  const chip =
    state.status === 'failed' && state.isWaitingForHost ? WAITING_CHIP : STATUS_CHIPS[state.status];

  return (
    <Screen title="Play" headerAction={<StatusChip {...chip} />} footer={<MainButton state={state} />}>
      <ScreenScrollView contentContainerStyle={styles.content}>
        <HomeStatus state={state} />
        <CurrentLayoutCard isCompact={isShort || hasLongMessage} />
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: spacing.sm },
});
