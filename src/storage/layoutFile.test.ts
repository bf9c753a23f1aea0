import { createCustomLayout, createFullLayouts, createLayoutFileText } from '../../test/fixtures/layouts';

import { createExportFiles, MAX_IMPORT_BYTES, parseLayoutFile, type LayoutFileResult } from './layoutFile';

const fighter = createCustomLayout('Fighter');
const fighterText = createLayoutFileText([fighter]);

function parseText(text: string): LayoutFileResult {
  return parseLayoutFile(Buffer.from(text));
}

function createRefusal(messagePart: string): LayoutFileResult {
  return { failureMessage: expect.stringContaining(messagePart) };
}

describe('parseLayoutFile', () => {
  test.each([
    ['a byte order mark', `\uFEFF${fighterText}`],
    ['CRLF line endings', fighterText.replaceAll('\n', '\r\n')],
    ['an unknown field', createLayoutFileText([{ ...fighter, note: 'From a friend' }])],
  ])('reads a file with %s like a clean one', (_variation, text) => {
    expect(parseText(text)).toEqual({ layouts: [fighter] });
  });

  test.each([
    ['an empty file', '', 'This file is empty.'],
    ['a truncated file', fighterText.slice(0, 200), "This file isn't valid JSON."],
    ["another app's JSON", '{"version":1,"layouts":[]}', "This isn't a layout file."],
    ['a JSON value that is no object', 'null', "This isn't a layout file."],
    ['a newer version', '{"format":"tv-gamepad-layouts","version":2}', 'newer version of TV Gamepad'],
    ['a missing version', '{"format":"tv-gamepad-layouts"}', 'no valid "version"'],
    ['a file without layouts', createLayoutFileText([]), 'no layouts'],
  ])('names the cause for %s', (_fault, text, expectedMessage) => {
    expect(parseText(text)).toEqual(createRefusal(expectedMessage));
  });

  test('refuses a Latin-1 file instead of corrupting its names', () => {
    const bytes = Buffer.from(createLayoutFileText([createCustomLayout('Café')]), 'latin1');

    expect(parseLayoutFile(bytes)).toEqual(createRefusal('save it as UTF-8'));
  });

  test.each([
    [{ w: 0.01 }, `"w" can't be 0.01. Make this control larger.`],
    [{ x: undefined }, '"x" is missing. Export it again from TV Gamepad.'],
    [{ x: 0.99 }, 'Move this control back inside the screen.'],
    [{ type: 'slider' }, `"type" can't be "slider". Export it again from TV Gamepad.`],
    [{ binding: null }, `"binding" can't be null. Choose what this control sends.`],
    [{ binding: 'A' }, 'Choose something that this kind of control can send.'],
    [{ label: 'Nine long' }, 'Shorten the label to 8 characters.'],
  ])('names the layout and the control for the element fields %j', (fields, expectedCause) => {
    const [select, start, stick] = fighter.elements;
    const invalidLayout = {
      ...createCustomLayout('Racer'),
      elements: [select, start, { ...stick, ...fields }],
    };

    expect(parseText(createLayoutFileText([fighter, invalidLayout]))).toEqual({
      failureMessage: `Layout 2 ("Racer"), control 3: ${expectedCause}`,
    });
  });

  test('identifies a layout without a name by its position', () => {
    expect(parseText(createLayoutFileText([fighter, { ...fighter, name: undefined }]))).toEqual(
      createRefusal('Layout 2: "name" is missing.'),
    );
  });

  test('truncates a long name in the message', () => {
    expect(parseText(createLayoutFileText([{ ...fighter, name: 'x'.repeat(5000) }]))).toEqual({
      failureMessage: `Layout 1 ("${'x'.repeat(40)}…"): Shorten the name to 30 characters.`,
    });
  });
});

describe('createExportFiles', () => {
  test.each([
    ['Café ラリー', 'Café ラリー.json'],
    ['../Up/Down 100%?', 'Up Down 100.json'],
    ['???', 'Layout.json'],
  ])('names the file for the title %j %j', (title, expectedFileName) => {
    expect(createExportFiles([fighter], title).map(({ fileName }) => fileName)).toEqual([expectedFileName]);
  });

  test('writes 200 full layouts to one file', () => {
    expect(createExportFiles(createFullLayouts(200), 'All')).toHaveLength(1);
  });

  describe('with more layouts than one import accepts', () => {
    const layouts = createFullLayouts(1200);
    const files = createExportFiles(layouts, 'All');

    test('numbers the files', () => {
      expect(files.map(({ fileName }) => fileName)).toEqual(['All 1 of 2.json', 'All 2 of 2.json']);
    });

    test('keeps each file within the import limit, also with CRLF line endings', () => {
      const byteCounts = files.map(({ text }) => Buffer.byteLength(text.replaceAll('\n', '\r\n')));

      expect(Math.max(...byteCounts)).toBeLessThanOrEqual(MAX_IMPORT_BYTES);
    });

    test('writes every layout once', () => {
      expect(files.map(({ text }) => parseText(text))).toEqual([
        { layouts: layouts.slice(0, 600) },
        { layouts: layouts.slice(600) },
      ]);
    });
  });
});
