import { getIn, setIn, type FormikErrors } from 'formik';
import * as z from 'zod';

import type { LayoutContent } from '../../model/layout';
import { createUniqueNameSchema } from '../../model/layoutNames';
import { elementsSchema } from '../../model/layoutSchema';

export type DraftErrors = FormikErrors<LayoutContent>;
export type ElementErrors = { label?: string; binding?: string };

/** Checks `draft` with the schemas that storage uses, and keeps the first message of each field. */
export function validateDraft(draft: LayoutContent, otherNames: readonly string[]): DraftErrors {
  const schema = z.object({ name: createUniqueNameSchema(otherNames), elements: elementsSchema });
  const issues = schema.safeParse(draft).error?.issues ?? [];
  return issues.reduce<DraftErrors>((errors, { path, message }) => {
    const fieldName = path.join('.');
    return getIn(errors, fieldName) === undefined ? setIn(errors, fieldName, message) : errors;
  }, {});
}

export function getElementErrors({ elements }: DraftErrors, index: number): ElementErrors | undefined {
  const elementErrors = Array.isArray(elements) ? elements[index] : undefined;
  return typeof elementErrors === 'object' ? elementErrors : undefined;
}

/** The error about the number of elements. */
export function getElementCountError({ elements }: DraftErrors): string | undefined {
  return typeof elements === 'string' ? elements : undefined;
}
