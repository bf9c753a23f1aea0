import type { ReactElement } from 'react';

import type { Simulator } from '../../phone/Simulator';
import { usePolledData, usePolledValue } from '../usePolledValue';

import { Group, Slider, Switch } from './fields';

const FLAT_RECLINE_DEG = 90;

export function SensorGroup({ simulator }: { simulator: Simulator }): ReactElement {
  const { motionSensors } = simulator;
  const motion = usePolledData(motionSensors.getState);
  const landscapeSide = usePolledValue(simulator.getLandscapeSide);

  return (
    <Group title="Sensors">
      <Switch
        label="Gyroscope"
        isOn={motion.hasGyroscope}
        onChange={(hasGyroscope) => motionSensors.update({ hasGyroscope })}
      />
      <Switch
        label="Other landscape side"
        isOn={landscapeSide === -90}
        onChange={(isOn) => simulator.setLandscapeSide(isOn ? -90 : 90)}
      />
      <Slider
        label="Recline"
        min={0}
        max={FLAT_RECLINE_DEG}
        valueDeg={motion.reclineDeg}
        onChange={(reclineDeg) => motionSensors.update({ reclineDeg })}
      />
    </Group>
  );
}
