import type { ReactElement } from 'react';

import type { Simulator } from '../phone/Simulator';

import { Action, ActionRow, Slider } from './panel/fields';
import styles from './panel/panel.module.css';
import { usePolledValue } from './usePolledValue';

const MAX_TILT_DEG = 90;

type PhoneControlsProps = { simulator: Simulator; isLandscape: boolean };

/** What a player does with the phone itself. */
export function PhoneControls({ simulator, isLandscape }: PhoneControlsProps): ReactElement {
  const { activity, motionSensors } = simulator;
  const tiltAngleDeg = usePolledValue(() => motionSensors.getState().tiltAngleDeg);

  return (
    <>
      <ActionRow>
        <Action label="Back" onClick={simulator.pressBack} />
        <Action label="Home" onClick={() => activity.setForeground(false)} />
        <Slider
          label="Tilt"
          min={-MAX_TILT_DEG}
          max={MAX_TILT_DEG}
          valueDeg={tiltAngleDeg}
          onChange={simulator.setTiltAngle}
        />
        {isLandscape && <Action label="Level" onClick={() => simulator.setTiltAngle(0)} />}
      </ActionRow>
      {isLandscape && (
        <p className={styles.hint}>
          Hold <kbd>Shift</kbd> for more fingers: each click or drag stays down until you let go of the key.
        </p>
      )}
    </>
  );
}
