import House from 'lucide-react-native/icons/house';
import StepForward from 'lucide-react-native/icons/step-forward';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Volume1 from 'lucide-react-native/icons/volume-1';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { colors, spacing } from '../../../ui/theme';
import { Tile, tileGridStyle } from '../../../ui/Tile';

import { ArrowRing } from './ArrowRing';
import { useRemoteKeys } from './useRemoteKeys';

/** The ring's diameter: a fraction of the window's height, up to a limit in dp. */
const RING_SIZES = { row: { heightRatio: 0.62, max: 224 }, column: { heightRatio: 0.38, max: 300 } };

/** The TV remote's keys. It never scrolls: a key is sent on touch-down, before a scroll could cancel it. */
export function RemotePad({ direction }: { direction: 'row' | 'column' }): ReactElement {
  const remoteKeys = useRemoteKeys();
  const { height } = useSafeAreaFrame();
  const { heightRatio, max } = RING_SIZES[direction];
  const tiles = [
    { key: remoteKeys.backKey, label: 'Back', icon: Undo2 },
    { key: 'home', label: 'Home', icon: House },
    { key: 'playPause', label: 'Play/Pause', icon: StepForward },
    { key: 'volumeDown', label: 'Volume down', icon: Volume1 },
    { key: 'mute', label: 'Mute', icon: VolumeX },
    { key: 'volumeUp', label: 'Volume up', icon: Volume2 },
  ] as const;

  return (
    <View role="group" aria-label="TV remote" style={[styles.pad, { flexDirection: direction }]}>
      <ArrowRing diameter={Math.min(height * heightRatio, max)} remoteKeys={remoteKeys} />
      <View style={[tileGridStyle, styles[direction]]}>
        {tiles.map(({ key, label, icon }) => (
          <Tile
            key={key}
            icon={icon}
            iconColor={remoteKeys.heldKey === key ? 'accent' : 'text'}
            label={label}
            style={remoteKeys.heldKey === key && styles.heldTile}
            {...remoteKeys.getKeyProps(key)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pad: { alignItems: 'center', gap: spacing.xl, padding: spacing.lg, paddingTop: 0 },
  row: { flex: 1 },
  column: { alignSelf: 'stretch' },
  heldTile: { backgroundColor: colors.accentSurface },
});
