import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import { useState, type ReactElement } from 'react';

import type { ConnectionState, FailedState } from '../../connection/connectionState';
import { useRuntime } from '../../runtime/useRuntime';
import { useServices } from '../../services/ServicesContext';
import { Button } from '../../ui/Button';
import { ListRow } from '../../ui/ListRow';
import { Card } from '../../ui/Section';
import { ActionRow } from '../common/connection/ActionRow';
import { RecoveryButton } from '../common/connection/RecoveryButton';
import {
  DEVICE_ICONS,
  getDeviceContent,
  getFailureContent,
  getUnpairActions,
} from '../common/connection/statusContent';

import { HelpSheet } from './HelpSheet';
import { StatusPage } from './StatusPage';

type ConnectingPageProps = {
  state: Extract<ConnectionState, { status: 'connecting' | 'connected' | 'reconnecting' }>;
};

export function ConnectingPage({ state }: ConnectingPageProps): ReactElement {
  const { startScan } = useRuntime().connection;
  return (
    <StatusPage
      content={getDeviceContent(state)}
      onBack={startScan}
      footer={<Button label="Cancel" onPress={startScan} />}
    />
  );
}

export function FailurePage({ state }: { state: FailedState }): ReactElement {
  const { startScan, connect } = useRuntime().connection;
  const { hidBinding } = useServices();
  const [isHelpOpen, setIsHelpOpen] = useState(false);

  const help = { label: 'Help', icon: CircleQuestionMark, onPress: () => setIsHelpOpen(true) };

  return (
    <StatusPage
      content={getFailureContent(state)}
      onBack={startScan}
      footer={
        <>
          {!state.candidates && <RecoveryButton reason={state.reason} />}
          <Button label="Back to the list" tone="plain" onPress={startScan} />
        </>
      }
    >
      {state.candidates ? (
        <Card>
          {state.candidates.map((device) => (
            <ListRow
              key={device.id}
              icon={DEVICE_ICONS[device.type]}
              title={device.name}
              subtitle={device.id}
              onPress={() => connect(device)}
            />
          ))}
        </Card>
      ) : (
        <ActionRow actions={[...getUnpairActions(state.reason, hidBinding), help]} />
      )}
      {isHelpOpen && <HelpSheet onClose={() => setIsHelpOpen(false)} />}
    </StatusPage>
  );
}
