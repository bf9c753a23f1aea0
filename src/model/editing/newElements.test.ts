import { createElementAt } from '../../../test/fixtures/elements';
import { ELEMENT_TYPES, type ElementType } from '../bindings';
import { MAX_ELEMENT_COUNT, type LayoutElement } from '../layout';
import { elementsSchema } from '../layoutSchema';
import { PRESETS } from '../presets';
import { getGap } from '../shapes';

import { getReferenceShape, isSameFrame } from './frames';
import { createElement, duplicateElement } from './newElements';

function createElements(types: readonly ElementType[]): LayoutElement[] {
  return types.reduce<LayoutElement[]>(
    (elements, type, index) => [...elements, createElement(`element-${index}`, type, elements)],
    [],
  );
}

function getSmallestGap(elements: readonly LayoutElement[]): number {
  const shapes = elements.map(getReferenceShape);
  return Math.min(
    ...shapes.flatMap((shape, index) => shapes.slice(0, index).map((other) => getGap(shape, other))),
  );
}

test('new controls take the first unused binding of their type', () => {
  const elements = createElements(['button', 'stick', 'button', 'stick', 'button', 'button']);

  expect(elements.map(({ binding }) => binding)).toEqual(['A', 'LS', 'B', 'RS', 'X', 'Y']);
});

test('a stick and four buttons land where Classic has them', () => {
  const elements = createElements(['stick', 'button', 'button', 'button', 'button']);

  const matches = elements.filter((element) =>
    PRESETS.classic.elements.some(
      (other) => other.binding === element.binding && isSameFrame(other, element),
    ),
  );
  expect(matches).toHaveLength(5);
});

test('one control of each type fits without overlap', () => {
  expect(getSmallestGap(createElements(ELEMENT_TYPES))).toBeGreaterThan(0);
});

test('24 buttons fit without overlap', () => {
  expect(getSmallestGap(createElements(Array(MAX_ELEMENT_COUNT).fill('button')))).toBeGreaterThan(0);
});

test('a control is still valid when no position is free', () => {
  const elements = createElements(Array(MAX_ELEMENT_COUNT).fill('touchpad'));

  expect(elementsSchema.safeParse(elements).error).toBeUndefined();
});

test('a new pointer touchpad clicks on a tap', () => {
  expect(createElement('new', 'touchpad', [])).toMatchObject({ binding: 'POINTER', tapToClick: true });
});

describe('duplicateElement', () => {
  const original = createElementAt(
    { x: 100, y: 100, width: 80, height: 40 },
    { label: 'Fire', mode: 'turbo' },
  );

  test('copies everything except the ID and the position', () => {
    const { x, y } = original;

    expect({ ...duplicateElement('copy', original, [original]), x, y }).toEqual({ ...original, id: 'copy' });
  });

  test('puts the copy next to the original', () => {
    const gap = getSmallestGap([original, duplicateElement('copy', original, [original])]);

    expect(gap).toBeCloseTo(20);
  });
});
