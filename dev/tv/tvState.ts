import type { GamepadButton, RemoteKey } from '../../modules/hid-device/src';

/** Clockwise from up, in the order of the hat switch's values. */
export const HAT_DIRECTIONS = [
  'up',
  'upRight',
  'right',
  'downRight',
  'down',
  'downLeft',
  'left',
  'upLeft',
] as const;

export type HatDirection = (typeof HAT_DIRECTIONS)[number];
export type MouseButton = 'left' | 'right' | 'middle';
export type AxisName = 'lx' | 'ly' | 'rx' | 'ry' | 'lt' | 'rt';

/** What the TV considers held or deflected. Lists are in usage order. */
export type TvHeldInput = Record<AxisName, number> & {
  buttons: GamepadButton[];
  hat: HatDirection | null;
  mouseButtons: MouseButton[];
  remoteKeys: RemoteKey[];
};

export type TvState = TvHeldInput & {
  /** Sums of all relative movement, not limited to a screen. */
  pointerX: number;
  pointerY: number;
  wheel: number;
  /** How often each input went from released to pressed. An input that was never pressed is absent. */
  buttonPressCounts: Partial<Record<GamepadButton, number>>;
  mouseClickCounts: Partial<Record<MouseButton, number>>;
  remoteKeyPressCounts: Partial<Record<RemoteKey, number>>;
};

export const NOTHING_HELD: TvHeldInput = {
  buttons: [],
  hat: null,
  lx: 0,
  ly: 0,
  rx: 0,
  ry: 0,
  lt: 0,
  rt: 0,
  mouseButtons: [],
  remoteKeys: [],
};

export const INITIAL_TV_STATE: TvState = {
  ...NOTHING_HELD,
  pointerX: 0,
  pointerY: 0,
  wheel: 0,
  buttonPressCounts: {},
  mouseClickCounts: {},
  remoteKeyPressCounts: {},
};
