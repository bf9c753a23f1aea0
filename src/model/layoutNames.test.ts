import * as fc from 'fast-check';

import { createCustomLayout } from '../../test/fixtures/layouts';

import { createCopyName, createUniqueNameSchema, renameConflictingLayouts } from './layoutNames';

function getNamesAfterRenaming(incomingNames: string[], existingNames: string[]): string[] {
  const layouts = incomingNames.map((name) => createCustomLayout(name));
  return renameConflictingLayouts(layouts, existingNames).map(({ name }) => name);
}

describe('createUniqueNameSchema', () => {
  test.each([
    ['letter case', 'CAFÉ'],
    ['outer spaces', ' Café '],
    ['Unicode composition', 'Cafe\u0301'],
  ])('rejects a name that differs from an existing one only in %s', (_difference, name) => {
    expect(createUniqueNameSchema(['Café']).safeParse(name).success).toBe(false);
  });

  test('accepts an unused name', () => {
    expect(createUniqueNameSchema(['Café']).parse('Cafe')).toBe('Cafe');
  });
});

describe('createCopyName', () => {
  test('appends "copy"', () => {
    expect(createCopyName('Classic', [])).toBe('Classic copy');
  });

  test('numbers the copy of a copy', () => {
    expect(createCopyName('Fighter copy', ['Fighter', 'Fighter copy'])).toBe('Fighter copy 2');
  });

  test('shortens a name of 30 characters without splitting a surrogate pair', () => {
    expect(createCopyName('🎮'.repeat(30), [])).toBe(`${'🎮'.repeat(25)} copy`);
  });

  test('stays valid and unique over repeated duplication of any name', () => {
    const nameArbitrary = fc
      .string({ unit: 'binary', minLength: 1, maxLength: 30, size: 'max' })
      .filter((name) => name === name.trim());

    fc.assert(
      fc.property(nameArbitrary, (name) => {
        const names = [name];
        while (names.length <= 12) {
          const copyName = createCopyName(name, names);
          expect(createUniqueNameSchema(names).parse(copyName)).toBe(copyName);
          names.push(copyName);
        }
      }),
    );
  });
});

describe('renameConflictingLayouts', () => {
  test('numbers a name that exists in another letter case', () => {
    expect(getNamesAfterRenaming(['FIGHTER', 'Racer'], ['Fighter'])).toEqual(['FIGHTER (2)', 'Racer']);
  });

  test('numbers incoming layouts that share a name', () => {
    expect(getNamesAfterRenaming(['Pad', 'Pad', 'Pad'], [])).toEqual(['Pad', 'Pad (2)', 'Pad (3)']);
  });

  test('skips a number that a later incoming layout has', () => {
    expect(getNamesAfterRenaming(['Pad', 'Pad (2)'], ['Pad'])).toEqual(['Pad (3)', 'Pad (2)']);
  });

  test('keeps long names distinct when they shorten to the same text', () => {
    const names = [`${'x'.repeat(29)}a`, `${'x'.repeat(29)}b`];

    expect(getNamesAfterRenaming(names, names)).toEqual([`${'x'.repeat(26)} (2)`, `${'x'.repeat(26)} (3)`]);
  });
});
