import type { ReactElement } from 'react';

import type { RemoteKey } from '../../../modules/hid-device/src';
import type { TvState } from '../../tv/tvState';

import { Indicator } from './Indicator';

const KEY_LABELS: [RemoteKey, string][] = [
  ['left', 'Left'],
  ['up', 'Up'],
  ['down', 'Down'],
  ['right', 'Right'],
  ['enter', 'OK'],
  ['back', 'Back'],
  ['escape', 'Esc'],
  ['home', 'Home'],
  ['volumeDown', 'Vol −'],
  ['volumeUp', 'Vol +'],
  ['mute', 'Mute'],
  ['playPause', 'Play'],
];

const KEY_WIDTH = 69;
const KEY_PITCH = 75.2;

export function RemoteKeysTester({ state }: { state: TvState }): ReactElement {
  return (
    <g transform="translate(32 452)">
      {KEY_LABELS.map(([key, label], keyIndex) => (
        <Indicator
          key={key}
          testId={`tv-key-${key}`}
          x={KEY_WIDTH / 2 + keyIndex * KEY_PITCH}
          y={0}
          width={KEY_WIDTH}
          height={38}
          isPressed={state.remoteKeys.includes(key)}
          pressCount={state.remoteKeyPressCounts[key]}
        >
          {label}
        </Indicator>
      ))}
    </g>
  );
}
