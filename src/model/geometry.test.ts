import { fitCanvas, getElementShape, placeControls, placeCornerButtons, REFERENCE_CANVAS } from './geometry';
import { elementsSchema } from './layoutSchema';
import { PRESET_LAYOUTS, PRESETS } from './presets';
import { getGap, isCircle } from './shapes';

const TOLERANCE_DP = 1e-6;
const SCREEN_SIZES = [
  [640, 360],
  [800, 360],
  [915, 412],
  [1024, 768],
];
const BUTTON_SCALES = [0.7, 1, 1.5];

function findControlsOutside(controls, area) {
  return controls.filter(
    ({ shape }) =>
      Math.min(
        shape.x - area.x,
        shape.y - area.y,
        area.x + area.width - shape.x - shape.width,
        area.y + area.height - shape.y - shape.height,
      ) < -TOLERANCE_DP,
  );
}

function getControlWidth(binding, buttonScale) {
  const controls = placeControls(PRESETS.classic.elements, REFERENCE_CANVAS, buttonScale);
  return controls.find(({ element }) => element.binding === binding).shape.width;
}

test('centres an undistorted canvas in a taller area', () => {
  expect(fitCanvas({ x: 10, y: 0, width: 400, height: 380 })).toEqual({
    x: 10,
    y: 100,
    width: 400,
    height: 180,
  });
});

test('keeps a stick round in a frame that is not square', () => {
  const stick = { ...PRESETS.arcade.elements.find(({ type }) => type === 'stick'), w: 0.5, h: 0.25 };

  expect(isCircle(getElementShape(stick, REFERENCE_CANVAS))).toBe(true);
});

test.each(['A', 'B', 'X', 'Y'])("grows Classic's %s button to the full 130 %%", (binding) => {
  expect(getControlWidth(binding, 1.3) / getControlWidth(binding, 1)).toBeCloseTo(1.3);
});

test('stops growing a button at its neighbour', () => {
  expect(getControlWidth('A', 1.5) / getControlWidth('A', 1)).toBeLessThan(1.4);
});

test('keeps growing a control that has room after others have stopped', () => {
  expect(getControlWidth('LT', 1.35)).toBeGreaterThan(getControlWidth('LT', 1.3));
});

describe.each(PRESET_LAYOUTS)('$name', ({ elements }) => {
  const cases = SCREEN_SIZES.flatMap(([width, height]) =>
    BUTTON_SCALES.map((buttonScale) => {
      const area = { x: 0, y: 0, width, height };
      return { width, height, buttonScale, area, controls: placeControls(elements, area, buttonScale) };
    }),
  );

  test('satisfies the rules of a custom layout', () => {
    expect(elementsSchema.safeParse(elements).error).toBeUndefined();
  });

  describe.each(cases)('at $width x $height and scale $buttonScale', ({ area, controls }) => {
    test('has no overlap among its controls and the corner buttons', () => {
      const cornerShapes = Object.values(placeCornerButtons(elements, area)).filter(Boolean);
      const shapes = [...controls.map(({ shape }) => shape), ...cornerShapes];
      const gaps = shapes.flatMap((shape, index) =>
        shapes.slice(index + 1).map((other) => getGap(shape, other)),
      );

      expect(Math.min(...gaps)).toBeGreaterThan(0);
    });

    test('stays in the safe area', () => {
      expect(findControlsOutside(controls, area)).toEqual([]);
    });

    test("keeps each control's proportions", () => {
      for (const { element, shape } of controls) {
        const referenceShape = getElementShape(element, REFERENCE_CANVAS);
        expect(shape.height / shape.width).toBeCloseTo(referenceShape.height / referenceShape.width);
        expect(shape.cornerRadius / shape.width).toBeCloseTo(
          referenceShape.cornerRadius / referenceShape.width,
        );
      }
    });
  });

  test.each([
    { side: 'the left', area: { x: 48, y: 0, width: 752, height: 360 } },
    { side: 'the right', area: { x: 0, y: 0, width: 752, height: 360 } },
    { side: 'both sides', area: { x: 48, y: 0, width: 704, height: 360 } },
  ])('stays clear of a 48 dp notch on $side at 150 %%', ({ area }) => {
    expect(findControlsOutside(placeControls(elements, area, 1.5), area)).toEqual([]);
  });
});
