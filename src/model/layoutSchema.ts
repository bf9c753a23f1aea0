import * as z from 'zod';

import { BINDINGS, ELEMENT_TYPES, isBindingAllowed } from './bindings';
import {
  BUTTON_MODES,
  MAX_ELEMENT_COUNT,
  MAX_ELEMENT_SIZE,
  MAX_LABEL_LENGTH,
  MAX_NAME_LENGTH,
  MIN_ELEMENT_SIZE,
  type Layout,
} from './layout';

/** Absorbs the floating-point error of sums such as `x + w`. */
const BOUNDS_TOLERANCE = 1e-9;

/** Keeps a single layout far below the size limit of a layout file. */
const MAX_ELEMENT_ID_LENGTH = 64;

const OUT_OF_BOUNDS_MESSAGE = 'Move this control back inside the screen.';

/** Counts code points, so that a character outside the Basic Multilingual Plane counts once. */
function countCharacters(text: string): number {
  return [...text].length;
}

const positionSchema = z.number().min(0, OUT_OF_BOUNDS_MESSAGE).max(1, OUT_OF_BOUNDS_MESSAGE);

const sizeSchema = z
  .number()
  .min(MIN_ELEMENT_SIZE, 'Make this control larger.')
  .max(MAX_ELEMENT_SIZE, 'Make this control smaller.');

export const elementSchema = z
  .object({
    id: z.string().min(1).max(MAX_ELEMENT_ID_LENGTH),
    type: z.enum(ELEMENT_TYPES),
    x: positionSchema,
    y: positionSchema,
    w: sizeSchema,
    h: sizeSchema,
    label: z
      .string()
      .refine(
        (label) => countCharacters(label) <= MAX_LABEL_LENGTH,
        `Shorten the label to ${MAX_LABEL_LENGTH} characters.`,
      ),
    binding: z.enum(BINDINGS, 'Choose what this control sends.'),
    mode: z.enum(BUTTON_MODES).optional(),
    tapToClick: z.boolean().optional(),
  })
  .refine(({ x, y, w, h }) => Math.max(x + w, y + h) <= 1 + BOUNDS_TOLERANCE, OUT_OF_BOUNDS_MESSAGE)
  .refine(({ type, binding }) => isBindingAllowed(type, binding), {
    path: ['binding'],
    error: 'Choose something that this kind of control can send.',
  });

export const layoutNameSchema = z
  .string()
  .trim()
  .min(1, 'Give the layout a name.')
  .refine(
    (name) => countCharacters(name) <= MAX_NAME_LENGTH,
    `Shorten the name to ${MAX_NAME_LENGTH} characters.`,
  );

export const elementsSchema = z
  .array(elementSchema)
  .min(1, 'Add at least one control.')
  .max(MAX_ELEMENT_COUNT, `Remove controls until at most ${MAX_ELEMENT_COUNT} are left.`)
  .refine(
    (elements) => new Set(elements.map(({ id }) => id)).size === elements.length,
    'Give each control its own ID.',
  );

/** The editor's unsaved work, which can still break the rules for names, labels, bindings and the count. */
export const unsavedDraftSchema = z.object({
  id: z.string(),
  name: z.string(),
  elements: z.array(
    z.object({ ...elementSchema.shape, label: z.string(), binding: z.enum(BINDINGS).nullable() }),
  ),
});

export type UnsavedDraft = z.infer<typeof unsavedDraftSchema>;

/** Presets are part of the app, so only custom layouts are stored, exported and imported. */
export const customLayoutSchema = z.object({
  id: z.uuid(),
  name: layoutNameSchema,
  kind: z.literal('custom'),
  presetKey: z.null(),
  elements: elementsSchema,
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
}) satisfies z.ZodType<Layout>;
