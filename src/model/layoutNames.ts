import type * as z from 'zod';

import { layoutNameSchema } from './layoutSchema';

/** Names that differ only in letter case, Unicode composition or outer spaces count as the same name. */
function normalizeName(name: string): string {
  return name.trim().normalize().toLowerCase();
}

/** The name rules for a layout beside the custom layouts named `existingNames`. */
export function createUniqueNameSchema(existingNames: readonly string[]): z.ZodType<string, string> {
  const normalizedNames = new Set(existingNames.map(normalizeName));
  return layoutNameSchema.refine(
    (name) => !normalizedNames.has(normalizeName(name)),
    'You already have a layout with this name. Choose another.',
  );
}
