import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Layout, LayoutElement } from '../../model/layout';
import { useBackListener } from '../../services/useBackListener';
import { useAppDispatch } from '../../state/hooks';
import { changeSettings } from '../../state/settingsSlice';
import { IconButton } from '../../ui/IconButton';
import { Overlay } from '../../ui/Overlay';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';
import { DeviceChip } from '../common/connection/DeviceChip';
import { LayoutGrid } from '../common/layout-grid/LayoutGrid';
import { RemotePad } from '../common/remote-pad/RemotePad';

import { AdjustPanel } from './AdjustPanel';
import { MenuPanel, type PanelName } from './MenuPanel';

const PANELS: Record<PanelName, { title?: string; width: number; height?: '100%' }> = {
  menu: { width: 372 },
  layouts: { title: 'Switch layout', width: 600, height: '100%' },
  remote: { title: 'TV remote', width: 600 },
  adjust: { title: 'Adjust', width: 300 },
};

type ControllerOverlayProps = {
  initialPanel: PanelName;
  elements: readonly LayoutElement[];
  isTestingDraft: boolean;
  /** Absent when there is no tilt to recalibrate. */
  onRecalibrate?: () => void;
  onExit: () => void;
  onClose: () => void;
};

export function ControllerOverlay({
  initialPanel,
  elements,
  ...menuProps
}: ControllerOverlayProps): ReactElement {
  const dispatch = useAppDispatch();
  const [panel, setPanel] = useState(initialPanel);
  const { title, width, height } = PANELS[panel];
  const canGoBack = panel !== initialPanel;
  useBackListener(() => setPanel(initialPanel), canGoBack);

  function switchLayout(layout: Layout): void {
    dispatch(changeSettings({ currentLayoutId: layout.id }));
    menuProps.onClose();
  }

  return (
    <Overlay
      placement="side"
      isScrimClear={panel === 'adjust'}
      panelStyle={{ width, height }}
      onClose={menuProps.onClose}
    >
      <View style={[styles.header, !canGoBack && styles.indentedHeader]}>
        {canGoBack && (
          <IconButton icon={ArrowLeft} label="Back to menu" onPress={() => setPanel(initialPanel)} />
        )}
        <View style={styles.heading}>
          {title !== undefined && (
            <Text role="heading" variant="action" style={styles.title}>
              {title}
            </Text>
          )}
          {(panel === 'menu' || panel === 'remote') && <DeviceChip />}
        </View>
        <IconButton icon={X} label="Close" color="secondaryText" onPress={menuProps.onClose} />
      </View>
      {panel === 'menu' && <MenuPanel onOpenPanel={setPanel} {...menuProps} />}
      {panel === 'layouts' && <LayoutGrid onSelect={switchLayout} />}
      {panel === 'remote' && <RemotePad direction="row" />}
      {panel === 'adjust' && <AdjustPanel elements={elements} />}
    </Overlay>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', padding: spacing.xs },
  title: { flexShrink: 0 },
  indentedHeader: { paddingLeft: spacing.lg },
  heading: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
