import type * as z from 'zod';

import { MAX_NAME_LENGTH, type Layout } from './layout';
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

/** Shortens `name` as far as `suffix` needs. */
function appendSuffix(name: string, suffix: string): string {
  const keptCharacters = [...name].slice(0, MAX_NAME_LENGTH - suffix.length);
  return keptCharacters.join('').trimEnd() + suffix;
}

/** The first of "Name copy", "Name copy 2", … that is not in `existingNames`. */
export function createCopyName(name: string, existingNames: readonly string[]): string {
  const usedNames = new Set(existingNames.map(normalizeName));
  const baseName = name.replace(/ copy( \d+)?$/, '');
  let copyName = appendSuffix(baseName, ' copy');
  for (let copyNumber = 2; usedNames.has(normalizeName(copyName)); copyNumber++) {
    copyName = appendSuffix(baseName, ` copy ${copyNumber}`);
  }
  return copyName;
}

/** Renames each layout whose name is in `existingNames` or on an earlier layout to "Name (2)", "Name (3)", … */
export function renameConflictingLayouts(
  layouts: readonly Layout[],
  existingNames: readonly string[],
): Layout[] {
  const usedNames = new Set(existingNames.map(normalizeName));
  // A generated name must not displace a later layout that could keep its own name.
  const incomingNames = new Set(layouts.map(({ name }) => normalizeName(name)));
  // Keeps many layouts of one name linear in time.
  const lastNumbersByName = new Map<string, number>();

  function createNumberedName(name: string): string {
    let number = lastNumbersByName.get(name) ?? 1;
    let numberedName: string;
    do {
      number += 1;
      numberedName = appendSuffix(name, ` (${number})`);
    } while (usedNames.has(normalizeName(numberedName)) || incomingNames.has(normalizeName(numberedName)));
    lastNumbersByName.set(name, number);
    return numberedName;
  }

  return layouts.map((layout) => {
    const name = usedNames.has(normalizeName(layout.name)) ? createNumberedName(layout.name) : layout.name;
    usedNames.add(normalizeName(name));
    return { ...layout, name };
  });
}
