import { useEffect, useRef, useState } from 'react';

import type { RemoteKey } from '../../../../modules/hid-device/src';
import { usePlayHaptic } from '../../../runtime/usePlayHaptic';
import { useRuntime } from '../../../runtime/useRuntime';
import { useInterruptionListener } from '../../../services/useInterruptionListener';
import { selectConnection } from '../../../state/connectionSlice';
import { useAppSelector } from '../../../state/hooks';
import type { TouchableProps } from '../../../ui/Touchable';

export type RemoteKeyProps = Pick<TouchableProps, 'disabled' | 'onPressIn' | 'onPressOut' | 'onPress'>;

export type RemoteKeys = {
  heldKey: RemoteKey | null;
  isEnabled: boolean;
  backKey: RemoteKey;
  /** Makes a `Touchable` hold `key` while it is pressed, so that the TV repeats it. */
  getKeyProps(key: RemoteKey): RemoteKeyProps;
};

export function useRemoteKeys(): RemoteKeys {
  const { reportScheduler } = useRuntime();
  const playHaptic = usePlayHaptic();
  const { status, device } = useAppSelector(selectConnection);
  const [heldKey, setHeldKey] = useState<RemoteKey | null>(null);
  const isEnabled = status === 'connected';
  const hasPressedInRef = useRef(false);

  function releaseKey(): void {
    reportScheduler.setRemoteKeys([]);
    setHeldKey(null);
  }

  function pressKey(key: RemoteKey): void {
    // Pressable delays the onPressOut of a short tap, and drops it when the next tap comes first.
    reportScheduler.setRemoteKeys([]);
    reportScheduler.setRemoteKeys([key]);
    playHaptic();
    setHeldKey(key);
  }

  useInterruptionListener(releaseKey);
  useEffect(() => () => reportScheduler.setRemoteKeys([]), [reportScheduler]);

  return {
    heldKey,
    isEnabled,
    // LG TVs ignore the Consumer page's Back.
    backKey: device?.brand === 'lg' ? 'escape' : 'back',
    getKeyProps: (key) => ({
      disabled: !isEnabled,
      onPressIn: () => {
        hasPressedInRef.current = true;
        pressKey(key);
      },
      onPressOut: releaseKey,
      // An activation without a touch, such as TalkBack's, has no press-in.
      onPress: () => {
        if (!hasPressedInRef.current) {
          pressKey(key);
          releaseKey();
        }
        hasPressedInRef.current = false;
      },
    }),
  };
}
