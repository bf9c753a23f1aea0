import * as fc from 'fast-check';

import type { LayoutElement } from '../../src/model/layout';
import { PRESET_LAYOUTS } from '../../src/model/presets';
import type { Point } from '../../src/model/shapes';
import { layoutArbitrary } from '../fixtures/layoutArbitrary';

export const MAX_OUTAGE_MS = 100;
const POINTER_COUNT = 5;

export type SoakLayout = { elements: readonly LayoutElement[]; buttonScale: number };

export type SoakAction = { delayMs: number } & (
  | /** Lifts the pointer if it is down, and otherwise puts it on or near a control. `fraction` spans its bounds. */
    { type: 'touch'; pointerId: number; controlIndex: number; fraction: Point }
  | { type: 'move'; pointerId: number; offset: Point }
  | { type: 'tilt'; angleDeg: number }
  | { type: 'switchLayout'; layout: SoakLayout }
  | { type: 'outage'; durationMs: number }
  | { type: 'cancel' | 'background' | 'dropLink' }
);

function createPointArbitrary(min: number, max: number): fc.Arbitrary<Point> {
  const coordinate = fc
    .integer({ min: Math.round(min * 100), max: Math.round(max * 100) })
    .map((hundredths) => hundredths / 100);
  return fc.record({ x: coordinate, y: coordinate });
}

const delayMs = fc.oneof(fc.nat(3), fc.nat(20), fc.nat(120));
const pointerId = fc.nat(POINTER_COUNT - 1);

export const soakLayoutArbitrary: fc.Arbitrary<SoakLayout> = fc.record({
  elements: fc.oneof(fc.constantFrom(...PRESET_LAYOUTS), layoutArbitrary).map(({ elements }) => elements),
  buttonScale: fc.constantFrom(0.7, 1, 1.5),
});

function createWeightedAction<Type extends SoakAction['type'], Properties>(
  weight: number,
  type: Type,
  properties: { [Name in keyof Properties]: fc.Arbitrary<Properties[Name]> },
): fc.WeightedArbitrary<Properties & { type: Type; delayMs: number }> {
  const arbitrary = fc
    .tuple(fc.record<Properties>(properties), delayMs)
    .map(([values, actionDelayMs]) => ({ ...values, type, delayMs: actionDelayMs }));
  return { weight, arbitrary };
}

const PLAY_ACTIONS = [
  createWeightedAction(60, 'touch', {
    pointerId,
    controlIndex: fc.nat(23),
    fraction: createPointArbitrary(-0.1, 1.1),
  }),
  createWeightedAction(60, 'move', {
    pointerId,
    offset: fc.oneof(
      createPointArbitrary(-3, 3),
      createPointArbitrary(-40, 40),
      createPointArbitrary(-400, 400),
    ),
  }),
  createWeightedAction(10, 'tilt', { angleDeg: fc.integer({ min: -90, max: 90 }) }),
  createWeightedAction(2, 'switchLayout', { layout: soakLayoutArbitrary }),
  createWeightedAction(2, 'cancel', {}),
  createWeightedAction(1, 'background', {}),
  createWeightedAction(1, 'dropLink', {}),
];

const OUTAGE_ACTION = createWeightedAction(10, 'outage', {
  durationMs: fc.integer({ min: 1, max: MAX_OUTAGE_MS }),
});

const ARRAY_CONSTRAINTS: fc.ArrayConstraints = { maxLength: 200, size: 'max' };

export const actionsArbitrary: fc.Arbitrary<SoakAction[]> = fc.array(
  fc.oneof(...PLAY_ACTIONS),
  ARRAY_CONSTRAINTS,
);

export const actionsWithOutagesArbitrary: fc.Arbitrary<SoakAction[]> = fc.array(
  fc.oneof(...PLAY_ACTIONS, OUTAGE_ACTION),
  ARRAY_CONSTRAINTS,
);
