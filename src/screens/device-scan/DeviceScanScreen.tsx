import { useEffect, useLayoutEffect, type ReactElement } from 'react';

import type { StackScreenProps } from '../../navigation/routes';
import { useRuntime } from '../../runtime/useRuntime';
import { selectAvailability, selectConnection } from '../../state/connectionSlice';
import { useAppSelector } from '../../state/hooks';
import { RecoveryButton } from '../common/connection/RecoveryButton';
import { CHECKING_CONTENT, getBlockerContent } from '../common/connection/statusContent';

import { ConnectingPage, FailurePage } from './AttemptPages';
import { DeviceListPage } from './DeviceListPage';
import { SearchPage } from './SearchPage';
import { StatusPage } from './StatusPage';

export function DeviceScanScreen({ navigation }: StackScreenProps<'DeviceScan'>): ReactElement {
  const { connection } = useRuntime();
  const availability = useAppSelector(selectAvailability);
  const state = useAppSelector(selectConnection);

  // Before the first paint, which would otherwise show the previous scan.
  useLayoutEffect(() => {
    if (availability !== 'ready') return;
    connection.startScan();
    return connection.stopScan;
  }, [availability, connection]);

  useEffect(() => {
    const subscription = connection.onState(({ status }) => {
      if (status !== 'connected') return;
      subscription.remove();
      const isOpenedFromHome = navigation.getState().routes.at(-2)?.name === 'Tabs';
      if (isOpenedFromHome) navigation.replace('LayoutPicker');
      else navigation.goBack();
    });
    return () => subscription.remove();
  }, [connection, navigation]);

  const goBack = (): void => navigation.goBack();

  if (availability === 'checking') return <StatusPage content={CHECKING_CONTENT} onBack={goBack} />;
  if (availability !== 'ready') {
    return (
      <StatusPage
        content={getBlockerContent(availability)}
        onBack={goBack}
        footer={<RecoveryButton reason={availability} />}
      />
    );
  }

  switch (state.status) {
    case 'idle':
      return <DeviceListPage endTimeMs={null} onBack={goBack} />;
    case 'scanning':
      if (state.search.method !== 'scan') return <SearchPage search={state.search} />;
      return <DeviceListPage endTimeMs={state.search.endTimeMs} onBack={goBack} />;
    case 'failed':
      return <FailurePage state={state} />;
    default:
      return <ConnectingPage state={state} />;
  }
}
