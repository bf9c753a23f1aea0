import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Eye from 'lucide-react-native/icons/eye';
import Keyboard from 'lucide-react-native/icons/keyboard';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Settings from 'lucide-react-native/icons/settings';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DeviceBrand } from '../../model/device';
import { useRuntime } from '../../runtime/useRuntime';
import { useServices } from '../../services/ServicesContext';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { SectionTitle } from '../../ui/Section';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { radii, spacing } from '../../ui/theme';
import type { Action } from '../common/connection/ActionRow';

import { AddressForm } from './AddressForm';
import { DEVICE_GUIDES, PROBLEM_GUIDES, type Guide, type GuideAction } from './pairingGuides';
import { Steps } from './Steps';

export function HelpSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { connection } = useRuntime();
  const { hidBinding } = useServices();
  const [guide, setGuide] = useState<Guide | null>(null);
  const [isEnteringAddress, setIsEnteringAddress] = useState(false);

  function rescan(): void {
    onClose();
    connection.startScan();
  }

  function makeVisible(brand?: DeviceBrand): void {
    onClose();
    connection.pairFromHost('discoverable', brand);
  }

  function connectToAddress(address: string): void {
    onClose();
    connection.connectToAddress(address);
  }

  const actions = {
    rescan: { label: 'Rescan', icon: RotateCw, onPress: rescan },
    makeVisible: { label: 'Make this phone visible', icon: Eye, onPress: () => makeVisible(guide?.brand) },
    enterAddress: {
      label: 'Enter a Bluetooth address',
      icon: Keyboard,
      onPress: () => setIsEnteringAddress(true),
    },
    openPairings: {
      label: 'Bluetooth settings',
      icon: Settings,
      onPress: () => hidBinding.openBluetoothSettings(),
    },
  } satisfies Record<GuideAction, Action>;

  function renderRow({ label, icon, onPress }: Required<Action>): ReactElement {
    const chevron = <Icon icon={ChevronRight} color="secondaryText" />;
    return (
      <ListRow
        key={label}
        icon={icon}
        title={label}
        trailing={chevron}
        onPress={onPress}
        style={styles.row}
      />
    );
  }

  function renderGuideRow(rowGuide: Guide): ReactElement {
    return renderRow({ label: rowGuide.title, icon: rowGuide.icon, onPress: () => setGuide(rowGuide) });
  }

  if (isEnteringAddress) {
    return (
      <Sheet title="Connect by address" onClose={onClose} onBack={() => setIsEnteringAddress(false)}>
        <AddressForm onSubmit={connectToAddress} />
      </Sheet>
    );
  }

  if (guide) {
    return (
      <Sheet title={guide.title} onClose={onClose} onBack={() => setGuide(null)}>
        <Steps steps={guide.steps} />
        {guide.note !== undefined && <Text color="secondaryText">{guide.note}</Text>}
        <Button tone="primary" {...actions[guide.action]} />
        {guide.fallbackAction && <Button tone="plain" isCompact {...actions[guide.fallbackAction]} />}
      </Sheet>
    );
  }

  return (
    <Sheet title="Pairing help" onClose={onClose}>
      <View>
        {DEVICE_GUIDES.map(renderGuideRow)}
        <SectionTitle>Other ways to pair</SectionTitle>
        {[actions.makeVisible, actions.enterAddress].map(renderRow)}
        <SectionTitle>Problems</SectionTitle>
        {PROBLEM_GUIDES.map(renderGuideRow)}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.xs, paddingVertical: spacing.xs, borderRadius: radii.tile },
});
