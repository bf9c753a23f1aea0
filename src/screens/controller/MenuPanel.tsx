import Crosshair from 'lucide-react-native/icons/crosshair';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import LogOut from 'lucide-react-native/icons/log-out';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Tv from 'lucide-react-native/icons/tv';
import Unplug from 'lucide-react-native/icons/unplug';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useRuntime } from '../../runtime/useRuntime';
import { selectConnection } from '../../state/connectionSlice';
import { useAppSelector } from '../../state/hooks';
import { Button } from '../../ui/Button';
import { spacing } from '../../ui/theme';
import { Tile, tileGridStyle } from '../../ui/Tile';

export type PanelName = 'menu' | 'layouts' | 'remote' | 'adjust';

type MenuPanelProps = {
  isTestingDraft: boolean;
  onOpenPanel: (panel: PanelName) => void;
  onRecalibrate?: () => void;
  onExit: () => void;
  onClose: () => void;
};

export function MenuPanel({
  isTestingDraft,
  onOpenPanel,
  onRecalibrate,
  onExit,
  onClose,
}: MenuPanelProps): ReactElement {
  const { connection } = useRuntime();
  const canDisconnect = useAppSelector((state) => selectConnection(state).status !== 'idle');

  function recalibrate(): void {
    onRecalibrate?.();
    onClose();
  }

  function disconnect(): void {
    connection.disconnect();
    onExit();
  }

  return (
    <ScrollView contentContainerStyle={styles.content}>
      <View style={tileGridStyle}>
        {!isTestingDraft && (
          <Tile icon={LayoutGrid} label="Switch layout" onPress={() => onOpenPanel('layouts')} />
        )}
        <Tile icon={Tv} label="TV remote" onPress={() => onOpenPanel('remote')} />
        <Tile icon={SlidersHorizontal} label="Adjust" onPress={() => onOpenPanel('adjust')} />
        {onRecalibrate && <Tile icon={Crosshair} label="Recalibrate tilt" onPress={recalibrate} />}
        {canDisconnect && <Tile icon={Unplug} iconColor="danger" label="Disconnect" onPress={disconnect} />}
        <Tile icon={LogOut} label={isTestingDraft ? 'Back to editor' : 'Exit'} onPress={onExit} />
      </View>
      <Button tone="primary" label="Resume" onPress={onClose} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs },
});
