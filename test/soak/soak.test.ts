import * as fc from 'fast-check';

import { NOTHING_HELD } from '../../dev/tv/tvState';
import { REPORT_INTERVAL_MS } from '../../src/input/createReportScheduler';

import { playActions, type SoakResult } from './playActions';
import {
  actionsArbitrary,
  actionsWithOutagesArbitrary,
  MAX_OUTAGE_MS,
  soakLayoutArbitrary,
} from './soakActions';

const PARAMETERS = {
  seed: Number(process.env.SOAK_SEED ?? 1),
  numRuns: Number(process.env.SOAK_RUN_COUNT ?? 200),
};
/** The remainder that rounding leaves unsent, plus floating-point error. */
const MAX_MOVEMENT_ERROR = 0.5 + 1e-6;

jest.setTimeout(PARAMETERS.numRuns * 1000);

function assertAfterRandomPlay(checkResult: (result: SoakResult) => void): Promise<void> {
  return fc.assert(
    fc.asyncProperty(soakLayoutArbitrary, actionsArbitrary, async (layout, actions) =>
      checkResult(await playActions(layout, actions)),
    ),
    PARAMETERS,
  );
}

test('every press arrives while the link is up', () =>
  assertAfterRandomPlay(({ recorder }) => {
    expect(recorder.getReceivedPressCounts()).toEqual(recorder.getExpectedPressCounts());
  }));

test('pointer and wheel distance is conserved up to the backlog limit', () =>
  assertAfterRandomPlay(({ recorder }) => {
    expect(recorder.getMovementError()).toBeLessThanOrEqual(MAX_MOVEMENT_ERROR);
  }));

test('the TV ends with nothing held', () =>
  assertAfterRandomPlay(({ bluetooth }) => {
    expect(bluetooth.getTvState()).toMatchObject(NOTHING_HELD);
  }));

test('no two reports are closer than 8 ms', () =>
  assertAfterRandomPlay(({ bluetooth: { reports } }) => {
    const intervalsMs = reports.map(
      ({ timeMs }, index) => timeMs - (reports[index - 1]?.timeMs ?? -Infinity),
    );
    expect(Math.min(...intervalsMs)).toBeGreaterThanOrEqual(REPORT_INTERVAL_MS);
  }));

test('nothing is held 500 ms after the last release when outages of up to 100 ms discard reports', () =>
  fc.assert(
    fc.asyncProperty(
      soakLayoutArbitrary,
      actionsWithOutagesArbitrary,
      fc.nat(MAX_OUTAGE_MS),
      async (layout, actions, finalOutageMs) => {
        const { bluetooth } = await playActions(layout, actions, finalOutageMs);

        expect(bluetooth.getTvState()).toMatchObject(NOTHING_HELD);
      },
    ),
    PARAMETERS,
  ));
