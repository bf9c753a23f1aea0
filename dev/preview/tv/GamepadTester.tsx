import type { ReactElement } from 'react';

import { MAX_AXIS_VALUE, MAX_TRIGGER_VALUE, type GamepadButton } from '../../../modules/hid-device/src';
import { colors, controlColors } from '../../../src/ui/theme';
import { HAT_DIRECTIONS, type HatDirection, type TvState } from '../../tv/tvState';

import { Indicator } from './Indicator';
import styles from './Tv.module.css';

type ButtonPlacement = {
  button: GamepadButton;
  x: number;
  y: number;
  width: number;
  height: number;
  color?: string;
};

const FACE_BUTTON = { width: 46, height: 46 };
const BUMPER = { y: 36, width: 80, height: 32 };
const MENU_BUTTON = { y: 108, width: 84, height: 30 };
const EXTRA_BUTTONS = ['B7', 'B8', 'B9', 'B10', 'B11', 'B12'] as const;

const BUTTON_PLACEMENTS: ButtonPlacement[] = [
  { button: 'LB', x: 216, ...BUMPER },
  { button: 'RB', x: 424, ...BUMPER },
  { button: 'SELECT', x: 272, ...MENU_BUTTON },
  { button: 'START', x: 368, ...MENU_BUTTON },
  { button: 'Y', x: 540, y: 102, ...FACE_BUTTON, color: controlColors.faceButtons.Y },
  { button: 'X', x: 496, y: 146, ...FACE_BUTTON, color: controlColors.faceButtons.X },
  { button: 'B', x: 584, y: 146, ...FACE_BUTTON, color: controlColors.faceButtons.B },
  { button: 'A', x: 540, y: 190, ...FACE_BUTTON, color: controlColors.faceButtons.A },
  ...EXTRA_BUTTONS.map((button, index) => ({ button, x: 170 + index * 60, y: 310, width: 52, height: 26 })),
];

const STICK_RADIUS = 56;
const STICK_TRAVEL = 34;
const TRIGGER_WIDTH = 140;
const HAT_STEP_DEG = 360 / HAT_DIRECTIONS.length;

type StickProps = { x: number; y: number; side: 'left' | 'right'; state: TvState };

function Stick({ x, y, side, state }: StickProps): ReactElement {
  const [axisX, axisY] = side === 'left' ? [state.lx, state.ly] : [state.rx, state.ry];
  const button = side === 'left' ? 'L3' : 'R3';

  return (
    <g transform={`translate(${x} ${y})`} data-active={axisX !== 0 || axisY !== 0} className={styles.stick}>
      <circle className={styles.recess} r={STICK_RADIUS} />
      <Indicator
        testId={`tv-button-${button}`}
        x={(axisX / MAX_AXIS_VALUE) * STICK_TRAVEL}
        y={(axisY / MAX_AXIS_VALUE) * STICK_TRAVEL}
        {...FACE_BUTTON}
        isPressed={state.buttons.includes(button)}
        pressCount={state.buttonPressCounts[button]}
      >
        {button}
      </Indicator>
      <text className={styles.value} y={STICK_RADIUS + 16} data-testid={`tv-${side}-stick`}>
        {axisX}, {axisY}
      </text>
    </g>
  );
}

function Trigger({ x, label, value }: { x: number; label: string; value: number }): ReactElement {
  return (
    <g transform={`translate(${x} 20)`}>
      <text className={styles.triggerLabel} y={8} data-testid={`tv-trigger-${label}`}>
        {label}: {value}
      </text>
      <rect className={styles.track} y={22} width={TRIGGER_WIDTH} height={10} rx={5} />
      <rect
        fill={colors.accent}
        y={22}
        width={(value / MAX_TRIGGER_VALUE) * TRIGGER_WIDTH}
        height={10}
        rx={5}
      />
    </g>
  );
}

function Hat({ x, y, direction }: { x: number; y: number; direction: HatDirection | null }): ReactElement {
  return (
    <g transform={`translate(${x} ${y})`} data-testid="tv-hat" data-direction={direction}>
      <circle className={styles.recess} r={STICK_RADIUS} />
      {HAT_DIRECTIONS.map((arrowDirection, index) => (
        <path
          key={arrowDirection}
          className={styles.arrow}
          d={index % 2 === 0 ? 'M0 -46 L12 -27 H-12 Z' : 'M0 -44 L6 -34 H-6 Z'}
          transform={`rotate(${index * HAT_STEP_DEG})`}
          data-pressed={arrowDirection === direction}
        />
      ))}
    </g>
  );
}

export function GamepadTester({ state }: { state: TvState }): ReactElement {
  return (
    <g transform="translate(32 78)">
      <rect className={styles.card} width={640} height={338} rx={20} />
      <Trigger x={20} label="LT" value={state.lt} />
      <Trigger x={480} label="RT" value={state.rt} />
      <Stick x={92} y={146} side="left" state={state} />
      <Hat x={232} y={206} direction={state.hat} />
      <Stick x={400} y={206} side="right" state={state} />
      {BUTTON_PLACEMENTS.map(({ button, ...placement }) => (
        <Indicator
          key={button}
          testId={`tv-button-${button}`}
          isPressed={state.buttons.includes(button)}
          pressCount={state.buttonPressCounts[button]}
          {...placement}
        >
          {button}
        </Indicator>
      ))}
    </g>
  );
}
