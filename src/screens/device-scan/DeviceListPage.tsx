import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState, type ReactElement } from 'react';
import { SectionList, StyleSheet } from 'react-native';

import type { ListedDevice } from '../../connection/listedDevice';
import { selectListedDevices } from '../../state/connectionSlice';
import { useAppSelector } from '../../state/hooks';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { Screen, screenContentStyle } from '../../ui/Screen';
import { Card, SectionTitle } from '../../ui/Section';
import { spacing } from '../../ui/theme';

import { DeviceRow } from './DeviceRow';
import { HelpSheet } from './HelpSheet';
import { ScanHeader } from './ScanHeader';
import { DEVICE_SCAN_TITLE } from './StatusPage';

/** The default of 21 screen heights would mount every row of a crowded scan. */
const RENDERED_SCREEN_COUNT = 5;

type DeviceListPageProps = {
  /** Null when the scan has ended. */
  endTimeMs: number | null;
  onBack: () => void;
};

/** A paired device is listed whether or not the scan finds it. */
function isFoundByScan({ isPaired, isOnNetwork, signalLevel }: ListedDevice): boolean {
  return !isPaired || isOnNetwork || signalLevel !== null;
}

function findDuplicateNames(devices: readonly ListedDevice[]): Set<string | null> {
  const seenNames = new Set<string>();
  const duplicateNames = new Set<string | null>();
  for (const { name } of devices) {
    if (name !== null) (seenNames.has(name) ? duplicateNames : seenNames).add(name);
  }
  return duplicateNames;
}

export function DeviceListPage({ endTimeMs, onBack }: DeviceListPageProps): ReactElement {
  const devices = useAppSelector(selectListedDevices);
  const [isHelpOpen, setIsHelpOpen] = useState(false);
  const duplicateNames = useMemo(() => findDuplicateNames(devices), [devices]);

  const sections = [
    { key: 'Paired', data: devices.filter(({ isPaired }) => isPaired) },
    { key: 'Nearby', data: devices.filter(({ isPaired }) => !isPaired) },
  ].filter(({ data }) => data.length > 0);
  const hasFoundNothing = endTimeMs === null && !devices.some(isFoundByScan);

  return (
    <Screen
      title={DEVICE_SCAN_TITLE}
      onBack={onBack}
      footer={<Button label="My TV isn't listed" onPress={() => setIsHelpOpen(true)} />}
    >
      <SectionList
        testID="device-list"
        sections={sections}
        windowSize={RENDERED_SCREEN_COUNT}
        contentContainerStyle={screenContentStyle}
        ListHeaderComponent={<ScanHeader endTimeMs={endTimeMs} />}
        renderSectionHeader={({ section }) => <SectionTitle>{section.key}</SectionTitle>}
        renderItem={({ item, index, section }) => (
          <DeviceRow
            device={item}
            hasDuplicateName={duplicateNames.has(item.name)}
            isFirst={index === 0}
            isLast={index === section.data.length - 1}
          />
        )}
        ListFooterComponent={
          hasFoundNothing ? (
            <Card style={styles.emptyCard}>
              <Notice
                icon={SearchX}
                iconColor="secondaryText"
                message="No devices found — make sure the TV's Bluetooth is on and discoverable."
              />
            </Card>
          ) : undefined
        }
      />
      {isHelpOpen && <HelpSheet onClose={() => setIsHelpOpen(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  emptyCard: { marginTop: spacing.lg },
});
