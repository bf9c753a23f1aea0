import { createCircle, getDistanceToShape, getGap, shiftInside } from './shapes';

const SQUARE = { x: 0, y: 0, width: 100, height: 100, cornerRadius: 0 };

test('measures the gap between circles along the line through their centres', () => {
  expect(getGap(createCircle({ x: 0, y: 0 }, 20), createCircle({ x: 30, y: 40 }, 20))).toBeCloseTo(30);
});

test('gives a negative gap for overlapping shapes', () => {
  expect(getGap(SQUARE, { ...SQUARE, x: 90 })).toBe(-10);
});

test('gives a negative distance for a point inside a shape', () => {
  expect(getDistanceToShape({ x: 50, y: 20 }, SQUARE)).toBe(-20);
});

test('treats a point beyond a rounded corner as outside', () => {
  expect(getDistanceToShape({ x: 1, y: 1 }, { ...SQUARE, cornerRadius: 20 })).toBeGreaterThan(0);
});

test('shifts a rectangle inside the bounds without resizing it', () => {
  expect(shiftInside({ x: 95, y: -5, width: 10, height: 10 }, SQUARE)).toEqual({
    x: 90,
    y: 0,
    width: 10,
    height: 10,
  });
});
