import { createElementAt } from '../../../../test/fixtures/elements';
import type { TouchPhase } from '../../../input/types';
import { createElement } from '../../../model/editing/newElements';
import { convertFrameToRect } from '../../../model/geometry';
import { getCenter, type Point } from '../../../model/shapes';

import { createDragSession, type DragContext } from './createDragSession';
import { getStageGeometry } from './stageGeometry';

/** Its canvas is 800 × 360 at (8, 8), and its palette starts at y = 376. */
const geometry = getStageGeometry({ width: 816, height: 428 });
const button = createElementAt({ x: 100, y: 60, width: 60, height: 60 });
const neighbor = createElementAt({ x: 500, y: 223, width: 60, height: 60 });

const BUTTON_CENTER = { x: 138, y: 98 };
const PALETTE_BUTTON = { x: 50, y: 400 };

function createFixture(overrides: Partial<DragContext> = {}) {
  const elements = [button, neighbor];
  const callbacks = {
    showActiveControl: jest.fn(),
    playHaptic: jest.fn(),
    onSelect: jest.fn(),
    onAdd: jest.fn(),
    onFrameChange: jest.fn(),
  };
  const session = createDragSession();
  session.setContext({
    geometry,
    elements,
    selectedElement: button,
    prepareElement: (type) => createElement('new', type, elements),
    ...callbacks,
    ...overrides,
  });
  const touch = (phase: TouchPhase, point: Point, id = 0) => session.handleTouches(phase, [{ ...point, id }]);
  const drag = (start: Point, ...points: Point[]) => {
    touch('down', start);
    for (const point of points) touch('move', point);
  };
  return { ...callbacks, touch, drag };
}

test('a drag reports one change, on release', () => {
  const { drag, touch, onFrameChange } = createFixture();
  drag(BUTTON_CENTER, { x: 160, y: 98 }, { x: 238, y: 98 });
  expect(onFrameChange).not.toHaveBeenCalled();

  touch('up', { x: 238, y: 98 });

  expect(onFrameChange.mock.calls).toEqual([[{ ...button, x: 0.25 }]]);
});

test('a touch that stays within the slop moves nothing', () => {
  const { drag, touch, onFrameChange } = createFixture();

  drag(BUTTON_CENTER, { x: 142, y: 101 });
  touch('up', { x: 142, y: 101 });

  expect(onFrameChange).not.toHaveBeenCalled();
});

test('a tap on a handle selects the control below it', () => {
  const coveredButton = createElementAt({ x: 155, y: 115, width: 60, height: 60 });
  const { touch, onSelect } = createFixture({ elements: [button, coveredButton] });

  touch('down', { x: 176, y: 136 });
  touch('up', { x: 176, y: 136 });

  expect(onSelect).toHaveBeenLastCalledWith(coveredButton.id);
});

test('a tap on the background clears the selection', () => {
  const { touch, onSelect } = createFixture();

  touch('down', { x: 400, y: 30 });

  expect(onSelect.mock.calls).toEqual([[null]]);
});

test("a drag onto a neighbour's axis shows a guide", () => {
  const { drag, showActiveControl } = createFixture();

  drag(BUTTON_CENTER, { x: 238, y: 257 });

  expect(showActiveControl.mock.lastCall[0].guides).toEqual([{ axis: 'y', position: expect.closeTo(253) }]);
});

test('reaching a guide plays one tick', () => {
  const { drag, playHaptic } = createFixture();

  drag(BUTTON_CENTER, { x: 238, y: 130 }, { x: 238, y: 257 }, { x: 260, y: 259 });

  expect(playHaptic).toHaveBeenCalledTimes(1);
});

test('a cancelled drag puts the control back', () => {
  const { drag, touch, showActiveControl, onFrameChange } = createFixture();
  drag(BUTTON_CENTER, { x: 238, y: 98 });

  touch('cancel', { x: 238, y: 98 });

  expect(showActiveControl.mock.lastCall[0].element).toEqual(button);
  expect(onFrameChange).not.toHaveBeenCalled();
});

test('a second finger does not disturb a drag', () => {
  const { drag, touch, onFrameChange } = createFixture();
  drag(BUTTON_CENTER, { x: 238, y: 98 });

  for (const phase of ['down', 'move', 'up'] as const) touch(phase, { x: 538, y: 261 }, 1);
  touch('up', { x: 238, y: 98 });

  expect(onFrameChange.mock.calls).toEqual([[{ ...button, x: 0.25 }]]);
});

test('a control from the palette is added under the finger', () => {
  const { drag, touch, onAdd } = createFixture();

  drag(PALETTE_BUTTON, { x: 308, y: 148 });
  touch('up', { x: 308, y: 148 });

  const center = getCenter(convertFrameToRect(onAdd.mock.lastCall[0]));
  expect(center).toEqual({ x: expect.closeTo(300), y: expect.closeTo(140) });
});

test('a control that is dragged back to the palette is not added', () => {
  const { drag, touch, onAdd } = createFixture();

  drag(PALETTE_BUTTON, { x: 308, y: 148 }, { x: 308, y: 400 });
  touch('up', { x: 308, y: 400 });

  expect(onAdd).not.toHaveBeenCalled();
});

test('the palette adds nothing to a full layout', () => {
  const { touch, onAdd } = createFixture({ prepareElement: () => null });

  touch('down', PALETTE_BUTTON);
  touch('up', PALETTE_BUTTON);

  expect(onAdd).not.toHaveBeenCalled();
});
