import { createElementAt } from '../../../../test/fixtures/elements';
import { CORNERS, getCornerPoint } from '../../../model/editing/transforms';
import { convertFrameToRect } from '../../../model/geometry';
import type { LayoutElement } from '../../../model/layout';
import { getCenter, type Point } from '../../../model/shapes';

import { findTouchTarget, getSelectionRect, getStageGeometry, HANDLE_RADIUS_DP } from './stageGeometry';

/** The stage of a 640 × 360 phone. */
const geometry = getStageGeometry({ width: 424, height: 308 });
const smallest = createElementAt({ x: 300, y: 150, width: 40, height: 18 });

function getStageCenter(element: LayoutElement): Point {
  return getCenter(convertFrameToRect(element, geometry.canvas));
}

test.each(CORNERS)('the smallest control resizes from 20 dp beyond its handle at %j', (corner) => {
  const handle = getCornerPoint(getSelectionRect(smallest, geometry), corner);
  const point = { x: handle.x + 14 * corner.x, y: handle.y + 14 * corner.y };

  expect(findTouchTarget(point, geometry, [smallest], smallest)).toMatchObject({ kind: 'handle', corner });
});

test.each(CORNERS)('the smallest control moves from 14 dp off its centre towards %j', (corner) => {
  const center = getStageCenter(smallest);
  const point = { x: center.x + 10 * corner.x, y: center.y + 10 * corner.y };

  expect(findTouchTarget(point, geometry, [smallest], smallest).kind).toBe('control');
});

test('the handles of a control in the corner of the canvas stay on the stage', () => {
  const rect = getSelectionRect({ ...smallest, x: 0, y: 0 }, geometry);

  expect(Math.min(rect.x, rect.y)).toBeGreaterThanOrEqual(HANDLE_RADIUS_DP);
});

describe('with the smallest control selected at the bottom of a canvas that reaches the palette', () => {
  const wideGeometry = getStageGeometry({ width: 584, height: 308 });
  const selected = { ...smallest, y: 1 - smallest.h };
  const handle = getCornerPoint(getSelectionRect(selected, wideGeometry), { x: 1, y: 1 });

  test('a touch just below a handle resizes', () => {
    const point = { x: handle.x, y: handle.y + 10 };

    expect(findTouchTarget(point, wideGeometry, [selected], selected).kind).toBe('handle');
  });

  test('a touch on the middle of the palette adds a control', () => {
    const point = { x: handle.x, y: getCenter(wideGeometry.palette).y };

    expect(findTouchTarget(point, wideGeometry, [selected], selected).kind).toBe('palette');
  });
});

test("a neighbour beside the selected control's handle can be selected", () => {
  const selected = createElementAt({ x: 650, y: 200, width: 56, height: 56 });
  const neighbor = createElementAt({ x: 704, y: 146, width: 56, height: 56 });

  const target = findTouchTarget(getStageCenter(neighbor), geometry, [selected, neighbor], selected);

  expect(target).toEqual({ kind: 'control', element: neighbor });
});

test('a small control under a large one can be selected', () => {
  const touchpad = createElementAt({ x: 200, y: 80, width: 300, height: 200 }, { type: 'touchpad' });

  const target = findTouchTarget(getStageCenter(smallest), geometry, [smallest, touchpad], undefined);

  expect(target).toEqual({ kind: 'control', element: smallest });
});
