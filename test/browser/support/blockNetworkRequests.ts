import type { BrowserContext, Request } from '@playwright/test';

/** Each matches a whole path with its query, so that a request for an app file cannot carry data. */
const APP_FILE_PATTERNS = [
  /^\/(\?phone)?$/,
  /^\/_expo\/static\/[^?]+\.(js|css)$/,
  /^\/assets\/[^?]+\.ttf$/,
  /^\/canvaskit\.wasm$/,
];

function isAppFileRequest(request: Request, previewOrigin: string): boolean {
  const { origin, pathname, search } = new URL(request.url());
  return (
    request.method() === 'GET' &&
    origin === previewOrigin &&
    APP_FILE_PATTERNS.some((pattern) => pattern.test(pathname + search))
  );
}

/** Blocks every request except for the app's own page, bundle, fonts and WebAssembly, and reports its URL. */
export async function blockNetworkRequests(
  context: BrowserContext,
  previewOrigin: string,
  onBlocked: (url: string) => void,
): Promise<void> {
  await context.route('**/*', (route, request) => {
    if (isAppFileRequest(request, previewOrigin)) return route.continue();
    onBlocked(request.url());
    return route.abort();
  });
  await context.routeWebSocket(/.*/, (socket) => {
    onBlocked(socket.url());
    return socket.close();
  });
}
