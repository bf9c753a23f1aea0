import type { Page } from '@playwright/test';
import type { StoreEnhancer } from '@reduxjs/toolkit';

type PageCounters = {
  reactCommitCount: number;
  reduxActionCount: number;
  drawCountsByCanvas: WeakMap<object, number>;
};

export type WorkCounts = {
  reactCommitCount: number;
  reduxActionCount: number;
  reportCount: number;
  /** WebGL draw calls of each visible canvas, in document order. */
  drawCounts: number[];
};

declare global {
  interface Window {
    workCounters: PageCounters;
  }
}

/** Runs in the page before the app. React and Redux Toolkit call these DevTools hooks in release builds too. */
function installPageCounters(): void {
  const counters: PageCounters = {
    reactCommitCount: 0,
    reduxActionCount: 0,
    drawCountsByCanvas: new WeakMap(),
  };

  const countActions: StoreEnhancer = (createStore) => (reducer, preloadedState) => {
    const countingReducer: typeof reducer = (state, action) => {
      counters.reduxActionCount++;
      return reducer(state, action);
    };
    return createStore(countingReducer, preloadedState);
  };

  function composeEnhancers(...enhancers: StoreEnhancer[]): StoreEnhancer {
    return (createStore) =>
      enhancers.reduceRight((inner, enhancer) => enhancer(inner), countActions(createStore));
  }

  Object.assign(window, {
    workCounters: counters,
    __REDUX_DEVTOOLS_EXTENSION_COMPOSE__: () => composeEnhancers,
    __REACT_DEVTOOLS_GLOBAL_HOOK__: {
      supportsFiber: true,
      inject: () => 1,
      onCommitFiberRoot: () => counters.reactCommitCount++,
    },
  });

  const { prototype } = WebGL2RenderingContext;
  for (const methodName of [
    'clear',
    'drawArrays',
    'drawElements',
    'drawRangeElements',
    'drawArraysInstanced',
    'drawElementsInstanced',
  ] as const) {
    const countingMethod = new Proxy(prototype[methodName], {
      apply(method, context: WebGL2RenderingContext, methodArguments) {
        counters.drawCountsByCanvas.set(
          context.canvas,
          (counters.drawCountsByCanvas.get(context.canvas) ?? 0) + 1,
        );
        return Reflect.apply(method, context, methodArguments);
      },
    });
    Object.assign(prototype, { [methodName]: countingMethod });
  }
}

/** Call before the app opens. The app's source has no instrumentation. */
export async function installWorkCounters(page: Page): Promise<void> {
  await page.addInitScript(installPageCounters);
}

export function readWorkCounts(page: Page): Promise<WorkCounts> {
  return page.evaluate(() => {
    const { reactCommitCount, reduxActionCount, drawCountsByCanvas } = window.workCounters;
    const drawCounts = [...document.querySelectorAll('canvas')]
      .filter((canvas) => canvas.checkVisibility())
      .map((canvas) => drawCountsByCanvas.get(canvas) ?? 0);
    return { reactCommitCount, reduxActionCount, reportCount: window.simulator.reports.length, drawCounts };
  });
}

/** How much each count grows while `action` runs. */
export async function countWorkDuring(page: Page, action: () => Promise<void>): Promise<WorkCounts> {
  const start = await readWorkCounts(page);
  await action();
  const end = await readWorkCounts(page);
  return {
    reactCommitCount: end.reactCommitCount - start.reactCommitCount,
    reduxActionCount: end.reduxActionCount - start.reduxActionCount,
    reportCount: end.reportCount - start.reportCount,
    drawCounts: end.drawCounts.map(
      (drawCount, canvasIndex) => drawCount - (start.drawCounts[canvasIndex] ?? 0),
    ),
  };
}
