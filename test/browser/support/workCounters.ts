import type { Page } from '@playwright/test';

export type WorkCounts = {
  reactCommitCount: number;
  reduxActionCount: number;
  /** The number of canvases on which something was drawn. */
  drawnCanvasCount: number;
};

declare global {
  interface Window {
    takeWorkCounts(): WorkCounts;
  }
}

/** Counts the page's work through the hooks of the React and Redux DevTools. Call it before the app opens. */
export async function installWorkCounters(page: Page): Promise<void> {
  await page.addInitScript(() => {
    type Reducer = (state: unknown, action: unknown) => unknown;
    type StoreCreator = (reducer: Reducer, state: unknown) => unknown;
    type Enhancer = (createStore: StoreCreator) => StoreCreator;

    let reactCommitCount = 0;
    let reduxActionCount = 0;
    const drawnCanvases = new Set<unknown>();

    const countActions: Enhancer = (createStore) => (reducer, preloadedState) =>
      createStore((state, action) => {
        reduxActionCount += 1;
        return reducer(state, action);
      }, preloadedState);

    function composeWithCounter(...enhancers: Enhancer[]): Enhancer {
      return (createStore) =>
        enhancers.reduceRight((inner, enhancer) => enhancer(inner), countActions(createStore));
    }

    Object.assign(window, {
      __REACT_DEVTOOLS_GLOBAL_HOOK__: {
        supportsFiber: true,
        inject: () => 1,
        onCommitFiberRoot: () => (reactCommitCount += 1),
      },
      __REDUX_DEVTOOLS_EXTENSION_COMPOSE__: () => composeWithCounter,
    });

    // Skia clears a canvas at the start of every frame that it draws.
    const { clear } = WebGL2RenderingContext.prototype;
    WebGL2RenderingContext.prototype.clear = function (mask) {
      drawnCanvases.add(this.canvas);
      clear.call(this, mask);
    };

    window.takeWorkCounts = () => {
      const counts = { reactCommitCount, reduxActionCount, drawnCanvasCount: drawnCanvases.size };
      reactCommitCount = 0;
      reduxActionCount = 0;
      drawnCanvases.clear();
      return counts;
    };
  });
}

/** The work since the previous call. */
export function takeWorkCounts(page: Page): Promise<WorkCounts> {
  return page.evaluate(() => window.takeWorkCounts());
}
