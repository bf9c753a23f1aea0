import { findGuides } from './snapping';

const neighbor = { x: 500, y: 40, width: 100, height: 100 };

test('an aligned centre gives one guide, although equal sizes align the edges too', () => {
  expect(findGuides({ ...neighbor, x: 100 }, [neighbor])).toEqual([{ axis: 'y', position: 90 }]);
});

test('an aligned edge gives a guide', () => {
  const rect = { x: 560, y: 250, width: 40, height: 40 };

  expect(findGuides(rect, [neighbor])).toEqual([{ axis: 'x', position: 600 }]);
});

test("the canvas's centre gives a guide", () => {
  expect(findGuides({ x: 380, y: 10, width: 40, height: 40 }, [])).toEqual([{ axis: 'x', position: 400 }]);
});

test('a rectangle that aligns with nothing has no guide', () => {
  expect(findGuides({ x: 100, y: 250, width: 40, height: 40 }, [neighbor])).toEqual([]);
});
