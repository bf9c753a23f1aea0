import { expect, test } from './support';

const REQUEST_SENDERS: Record<string, (path: string) => void> = {
  fetch: (path) => void fetch(path).catch(() => undefined),
  XMLHttpRequest: (path) => {
    const request = new XMLHttpRequest();
    request.open('GET', path);
    request.send();
  },
  WebSocket: (path) => void new WebSocket(`ws://${location.host}${path}`),
  beacon: (path) => void navigator.sendBeacon(path),
};

for (const [apiName, sendRequest] of Object.entries(REQUEST_SENDERS)) {
  test(`the network guard records a request by ${apiName} to the preview`, async ({ page, blockedUrls }) => {
    await page.route('/', (route) => route.fulfill({ contentType: 'text/html', body: '' }));
    await page.goto('/');

    await page.evaluate(sendRequest, '/usage');

    await expect.poll(() => blockedUrls).toEqual([expect.stringMatching(/\/usage$/)]);
    // Otherwise the guard fails this test, as it does any other.
    blockedUrls.length = 0;
  });
}
