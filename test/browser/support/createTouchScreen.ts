import type { CDPSession, Locator, Page } from '@playwright/test';

import type { Point, Rect } from '../../../src/model/shapes';

/** A locator stands for its centre. Points are in the top page's CSS pixels, also inside an iframe. */
export type TouchTarget = Locator | Point;

export type Finger = {
  moveTo(target: TouchTarget, stepCount?: number): Promise<void>;
  moveBy(offset: Point, stepCount?: number): Promise<void>;
  lift(): Promise<void>;
};

/** Real multi-touch input, through the DevTools protocol. */
export type TouchScreen = {
  /** Puts one more finger down and holds it. */
  press(target: TouchTarget): Promise<Finger>;
  /** Taps with one finger for each target, all at once and without moving. */
  tap(...targets: TouchTarget[]): Promise<void>;
  drag(start: TouchTarget, end: TouchTarget, stepCount?: number): Promise<void>;
  /** Moves every held finger by the same offset. */
  moveAllBy(offset: Point, stepCount?: number): Promise<void>;
  liftAll(): Promise<void>;
  /** The system takes the touches over, as for an edge swipe. */
  cancelAll(): Promise<void>;
};

type TouchPoint = Point & { id: number };

const DEFAULT_STEP_COUNT = 5;

export async function getBounds(locator: Locator): Promise<Rect> {
  await locator.waitFor();
  const bounds = await locator.boundingBox();
  if (!bounds) throw new Error(`${locator} has no bounding box`);
  return bounds;
}

/** The point at a fraction of the locator's width and height; by default its centre. */
export async function getPoint(locator: Locator, fraction: Point = { x: 0.5, y: 0.5 }): Promise<Point> {
  const { x, y, width, height } = await getBounds(locator);
  return { x: x + width * fraction.x, y: y + height * fraction.y };
}

async function resolveTarget(target: TouchTarget): Promise<Point> {
  return 'boundingBox' in target ? getPoint(target) : target;
}

export function createTouchScreen(page: Page, session: CDPSession): TouchScreen {
  const heldPoints = new Set<TouchPoint>();
  let lastTouchId = 0;

  // touchStart and touchMove list every held point; touchEnd lists the points to release.
  async function dispatchTouches(
    type: 'touchStart' | 'touchMove' | 'touchEnd' | 'touchCancel',
    points: Iterable<TouchPoint>,
  ): Promise<void> {
    await session.send('Input.dispatchTouchEvent', { type, touchPoints: [...points] });
  }

  function addPoint({ x, y }: Point): TouchPoint {
    const point = { x, y, id: ++lastTouchId };
    heldPoints.add(point);
    return point;
  }

  async function movePoints(
    points: TouchPoint[],
    offset: Point,
    stepCount = DEFAULT_STEP_COUNT,
  ): Promise<void> {
    for (let stepIndex = 0; stepIndex < stepCount; stepIndex++) {
      for (const point of points) {
        point.x += offset.x / stepCount;
        point.y += offset.y / stepCount;
      }
      await dispatchTouches('touchMove', heldPoints);
    }
  }

  async function liftPoints(points: TouchPoint[]): Promise<void> {
    for (const point of points) heldPoints.delete(point);
    await dispatchTouches('touchEnd', points);
  }

  async function press(target: TouchTarget): Promise<Finger> {
    const point = addPoint(await resolveTarget(target));
    await dispatchTouches('touchStart', heldPoints);
    return {
      async moveTo(endTarget, stepCount) {
        const end = await resolveTarget(endTarget);
        await movePoints([point], { x: end.x - point.x, y: end.y - point.y }, stepCount);
      },
      moveBy: (offset, stepCount) => movePoints([point], offset, stepCount),
      lift: () => liftPoints([point]),
    };
  }

  return {
    press,
    async tap(...targets) {
      const points = (await Promise.all(targets.map(resolveTarget))).map(addPoint);
      // On a slow machine, drawing the press can take longer than the maximum duration of a tap.
      const pause = await page.evaluateHandle(() => window.simulator.pauseTime());
      await Promise.all([dispatchTouches('touchStart', heldPoints), liftPoints(points)]);
      await pause.evaluate((subscription) => subscription.remove());
    },
    async drag(start, end, stepCount) {
      const finger = await press(start);
      await finger.moveTo(end, stepCount);
      await finger.lift();
    },
    moveAllBy: (offset, stepCount) => movePoints([...heldPoints], offset, stepCount),
    liftAll: () => liftPoints([...heldPoints]),
    async cancelAll() {
      heldPoints.clear();
      await dispatchTouches('touchCancel', []);
    },
  };
}
