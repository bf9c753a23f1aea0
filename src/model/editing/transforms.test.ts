import { closeToRect } from '../../../test/fixtures/closeToRect';
import { createElementAt } from '../../../test/fixtures/elements';
import { convertFrameToRect } from '../geometry';
import { isCircle } from '../shapes';

import { getReferenceShape } from './frames';
import { moveElement, nudgeElement, resizeElement, scaleElement } from './transforms';

const BOTTOM_RIGHT = { x: 1, y: 1 } as const;
const TOP_LEFT = { x: -1, y: -1 } as const;

const button = createElementAt({ x: 100, y: 60, width: 60, height: 60 });
const stick = createElementAt({ x: 100, y: 60, width: 100, height: 100 }, { type: 'stick', binding: 'LS' });

describe('moveElement', () => {
  test('snaps the centre to the grid', () => {
    const moved = moveElement(button, { x: 23, y: 17 }, [button]);

    expect(convertFrameToRect(moved)).toEqual(closeToRect({ x: 120, y: 80, width: 60, height: 60 }));
  });

  test("prefers a neighbour's centre line to the grid", () => {
    const neighbor = createElementAt({ x: 500, y: 203, width: 100, height: 100 });

    const moved = moveElement(button, { x: 0, y: 158 }, [button, neighbor]);

    expect(convertFrameToRect(moved).y).toBeCloseTo(223);
  });

  test("snaps to a neighbour's edge", () => {
    const neighbor = createElementAt({ x: 500, y: 203, width: 100, height: 100 });

    const moved = moveElement(button, { x: 0, y: 147 }, [button, neighbor]);

    expect(convertFrameToRect(moved).y).toBeCloseTo(203);
  });

  test('stops at the edge of the canvas', () => {
    expect(moveElement(button, { x: -900, y: -900 }, [button])).toMatchObject({ x: 0, y: 0 });
  });

  test('stops beside the menu handle', () => {
    const moved = moveElement(button, { x: 900, y: 900 }, [button]);

    expect(convertFrameToRect(moved)).toEqual(closeToRect({ x: 692, y: 300, width: 60, height: 60 }));
  });

  test('allows the top right corner in a layout without a pointer', () => {
    const moved = moveElement(button, { x: 900, y: -900 }, [button]);

    expect(convertFrameToRect(moved)).toEqual(closeToRect({ x: 740, y: 0, width: 60, height: 60 }));
  });

  test('keeps a pointer touchpad that is not yet in the layout clear of the remote shortcut', () => {
    const touchpad = { ...button, type: 'touchpad', binding: 'POINTER' } as const;

    const moved = moveElement(touchpad, { x: 900, y: -900 }, []);

    expect(convertFrameToRect(moved)).toEqual(closeToRect({ x: 692, y: 0, width: 60, height: 60 }));
  });
});

describe('resizeElement', () => {
  test('keeps the opposite corner fixed', () => {
    const resized = resizeElement(button, TOP_LEFT, { x: -60, y: 10 }, [button]);

    expect(convertFrameToRect(resized)).toEqual(closeToRect({ x: 40, y: 70, width: 120, height: 50 }));
  });

  test('keeps a stick round under a horizontal drag', () => {
    const resized = resizeElement(stick, BOTTOM_RIGHT, { x: 80, y: 0 }, [stick]);

    expect(convertFrameToRect(resized)).toEqual(closeToRect({ x: 100, y: 60, width: 140, height: 140 }));
  });

  test('makes a nearly square button exactly round', () => {
    const wideButton = createElementAt({ x: 100, y: 60, width: 120, height: 40 });

    const resized = resizeElement(wideButton, BOTTOM_RIGHT, { x: -36, y: 33 }, [wideButton]);

    expect(isCircle(getReferenceShape(resized))).toBe(true);
  });

  test("snaps to a neighbour's size", () => {
    const neighbor = createElementAt({ x: 500, y: 200, width: 84, height: 84 });

    const resized = resizeElement(button, BOTTOM_RIGHT, { x: 20, y: 18 }, [button, neighbor]);

    expect(convertFrameToRect(resized).width).toBeCloseTo(84);
  });

  test('keeps an off-grid width under a vertical drag', () => {
    const bumper = createElementAt({ x: 100, y: 60, width: 84, height: 42 });

    const resized = resizeElement(bumper, BOTTOM_RIGHT, { x: 2, y: 100 }, [bumper]);

    expect(convertFrameToRect(resized).width).toBeCloseTo(84);
  });

  test('stops at the smallest circle when the corner passes its opposite', () => {
    const resized = resizeElement(button, BOTTOM_RIGHT, { x: -200, y: -150 }, [button]);

    expect(convertFrameToRect(resized)).toEqual(closeToRect({ x: 100, y: 60, width: 40, height: 40 }));
  });

  test('stops growing at the edge of the canvas', () => {
    const resized = resizeElement(stick, TOP_LEFT, { x: -500, y: -500 }, [stick]);

    expect(convertFrameToRect(resized)).toEqual(closeToRect({ x: 40, y: 0, width: 160, height: 160 }));
  });
});

test('nudgeElement does not snap', () => {
  const nudged = nudgeElement(button, { x: 3, y: 0 }, [button]);

  expect(convertFrameToRect(nudged).x).toBeCloseTo(103);
});

test('scaleElement keeps a circle round at the size limit', () => {
  const scaled = scaleElement(stick, 10, [stick]);

  expect(convertFrameToRect(scaled)).toEqual(closeToRect({ x: 42, y: 2, width: 216, height: 216 }));
});
