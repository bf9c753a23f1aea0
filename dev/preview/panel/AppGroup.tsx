import type { ReactElement } from 'react';

import { DEFAULT_HOSTS, generateHosts } from '../../fakes/bluetooth/hosts';
import { DEFAULT_PHONE } from '../../fakes/bluetooth/phone';
import type { Simulator, SimulatorOptions } from '../../phone/Simulator';
import { usePolledValue } from '../usePolledValue';

import { Action, ActionRow, Group, Switch } from './fields';

const SKIPPED_SECONDS = 15;
const GENERATED_HOST_COUNT = 200;

type AppGroupProps = { simulator: Simulator; onRestart: (changes: SimulatorOptions) => void };

export function AppGroup({ simulator, onRestart }: AppGroupProps): ReactElement {
  const { activity, bluetooth, keyValueStore } = simulator;
  const failsWrites = usePolledValue(() => keyValueStore.failsWrites);

  function reinstallApp(): void {
    localStorage.clear();
    onRestart({ phone: DEFAULT_PHONE, hosts: DEFAULT_HOSTS });
  }

  function removeTask(): void {
    activity.setForeground(false);
    bluetooth.removeTask();
  }

  return (
    <>
      <Group title="System">
        <Switch
          label="Storage writes fail"
          isOn={failsWrites}
          onChange={(isOn) => Object.assign(keyValueStore, { failsWrites: isOn })}
        />
        <ActionRow>
          <Action
            label={`Skip ${SKIPPED_SECONDS} s`}
            onClick={() => simulator.skipTimeMs(SKIPPED_SECONDS * 1000)}
          />
          <Action label="Lose focus" onClick={activity.loseFocus} />
          <Action label="Swipe app away" onClick={removeTask} />
        </ActionRow>
      </Group>
      <Group title="Restart the app">
        <ActionRow>
          <Action label="As it is" onClick={() => onRestart({})} />
          <Action label="Fresh install" onClick={reinstallApp} />
          <Action label="Default devices" onClick={() => onRestart({ hosts: DEFAULT_HOSTS })} />
          <Action label="No devices" onClick={() => onRestart({ hosts: [] })} />
          <Action
            label={`${GENERATED_HOST_COUNT} more devices`}
            onClick={() => onRestart({ hosts: [...DEFAULT_HOSTS, ...generateHosts(GENERATED_HOST_COUNT)] })}
          />
        </ActionRow>
      </Group>
    </>
  );
}
