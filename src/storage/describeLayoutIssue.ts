import * as z from 'zod';

const MAX_QUOTED_LENGTH = 40;

const namedEntrySchema = z.object({ name: z.string().trim().min(1) });

function truncateText(text: string): string {
  const characters = [...text];
  return characters.length > MAX_QUOTED_LENGTH ? `${characters.slice(0, MAX_QUOTED_LENGTH).join('')}…` : text;
}

function describeField(fieldName: string, value: unknown): string {
  if (value === undefined) return `"${fieldName}" is missing.`;
  if (Array.isArray(value)) return `"${fieldName}" has ${value.length} entries.`;
  return `"${fieldName}" can't be ${truncateText(JSON.stringify(value))}.`;
}

/**
 * Tells the player where an imported `entry` is invalid, for example:
 * `Layout 2 ("Fighter"), control 3: "w" can't be 0.01. Make this control larger.`
 *
 * `issue` must come from a parse with `reportInput`.
 */
export function describeLayoutIssue(entry: unknown, layoutIndex: number, issue: z.core.$ZodIssue): string {
  const name = namedEntrySchema.safeParse(entry).data?.name;
  const elementIndex = issue.path.find((segment) => typeof segment === 'number');
  const fieldName = issue.path.at(-1);

  const nameText = name === undefined ? '' : ` ("${truncateText(name)}")`;
  const controlText = elementIndex === undefined ? '' : `, control ${elementIndex + 1}`;
  // An issue of a rule across several fields carries the enclosing object instead of the field's value.
  const hasFieldValue = typeof fieldName === 'string' && issue.code !== 'custom';
  const fieldText = hasFieldValue ? ` ${describeField(fieldName, issue.input)}` : '';
  return `Layout ${layoutIndex + 1}${nameText}${controlText}:${fieldText} ${issue.message}`;
}
