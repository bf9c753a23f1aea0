import { HID_DESCRIPTOR, REPORT_IDS } from '../../modules/hid-device/src';

import { createReportDecoder } from './createReportDecoder';

const LEFT_BUTTON_PRESSED = [1, 0, 0, 0];
const MOUSE_RELEASED = [0, 0, 0, 0];

test('sums relative movement over reports', () => {
  const decoder = createReportDecoder(HID_DESCRIPTOR);

  decoder.decodeReport(REPORT_IDS.mouse, [0, 127, 0, 0]);
  decoder.decodeReport(REPORT_IDS.mouse, [0, 100, 0, 0]);

  expect(decoder.getState().pointerX).toBe(227);
});

test('does not count a repeated report as another click', () => {
  const decoder = createReportDecoder(HID_DESCRIPTOR);

  for (const payload of [LEFT_BUTTON_PRESSED, LEFT_BUTTON_PRESSED, MOUSE_RELEASED, LEFT_BUTTON_PRESSED]) {
    decoder.decodeReport(REPORT_IDS.mouse, payload);
  }

  expect(decoder.getState().mouseClickCounts).toEqual({ left: 2 });
});

test('keeps a keyboard key held during a consumer report', () => {
  const decoder = createReportDecoder(HID_DESCRIPTOR);

  decoder.decodeReport(REPORT_IDS.keyboard, [0, 0, 0x52, 0, 0, 0, 0, 0]);
  decoder.decodeReport(REPORT_IDS.consumer, [0b1]);

  expect(decoder.getState().remoteKeys).toEqual(['up', 'home']);
});

test('rejects a payload whose length differs from the descriptor', () => {
  const decoder = createReportDecoder(HID_DESCRIPTOR);

  expect(() => decoder.decodeReport(REPORT_IDS.mouse, [0, 0, 0])).toThrow(
    'report 2 has 3 payload bytes, the descriptor declares 4',
  );
});
