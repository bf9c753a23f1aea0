import { createElementAt } from '../../../test/fixtures/elements';

import { getElementCountError, getElementErrors, validateDraft } from './validateDraft';

const button = createElementAt({ x: 100, y: 60, width: 60, height: 60 });

test('a complete draft has no errors', () => {
  expect(validateDraft({ name: 'Fighter', elements: [button] }, ['Retro'])).toEqual({});
});

test.each([
  ['  ', 'Give the layout a name.'],
  ['n'.repeat(31), 'Shorten the name to 30 characters.'],
  ['retro ', 'You already have a layout with this name. Choose another.'],
])('the name "%s" gives "%s"', (name, message) => {
  expect(validateDraft({ name, elements: [button] }, ['Retro'])).toEqual({ name: message });
});

test('a draft without elements asks for one', () => {
  const errors = validateDraft({ name: 'Fighter', elements: [] }, []);

  expect(getElementCountError(errors)).toBe('Add at least one control.');
});

test("an element's errors are found at its index", () => {
  const invalidButton = { ...button, id: 'invalid', binding: null, label: '123456789' };

  const errors = validateDraft({ name: 'Fighter', elements: [button, invalidButton] }, []);

  expect([getElementErrors(errors, 0), getElementErrors(errors, 1)]).toEqual([
    undefined,
    { binding: 'Choose what this control sends.', label: 'Shorten the label to 8 characters.' },
  ]);
});
