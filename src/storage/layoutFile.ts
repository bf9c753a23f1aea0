import * as z from 'zod';

import type { Layout } from '../model/layout';
import { customLayoutSchema } from '../model/layoutSchema';

import { describeLayoutIssue } from './describeLayoutIssue';

const FILE_FORMAT_NAME = 'tv-gamepad-layouts';
const FILE_FORMAT_VERSION = 1;

const BYTES_PER_MEGABYTE = 1024 * 1024;
export const MAX_IMPORT_MEGABYTES = 5;
export const MAX_IMPORT_BYTES = MAX_IMPORT_MEGABYTES * BYTES_PER_MEGABYTE;
/** Below the import limit, so that a file still imports after a conversion of its line endings to CRLF. */
const MAX_EXPORT_BYTES = 4 * BYTES_PER_MEGABYTE;

const EXPORT_AGAIN_ADVICE = 'Export it again from TV Gamepad.';

/** The part that every version of the format shares. */
const headerSchema = z.looseObject({ format: z.literal(FILE_FORMAT_NAME) });

export type ExportFile = { fileName: string; text: string };

/** `failureMessage` is shown to the player. */
export type LayoutFileResult = { layouts: Layout[] } | { failureMessage: string };

function serializeLayouts(layouts: readonly Layout[]): string[] {
  const text = `${JSON.stringify({ format: FILE_FORMAT_NAME, version: FILE_FORMAT_VERSION, layouts }, null, 2)}\n`;
  if (layouts.length === 1 || new TextEncoder().encode(text).length <= MAX_EXPORT_BYTES) return [text];
  const middleIndex = Math.ceil(layouts.length / 2);
  return [layouts.slice(0, middleIndex), layouts.slice(middleIndex)].flatMap(serializeLayouts);
}

/** Replaces what file systems reserve, and what has a meaning in a file URI. */
function convertToFileNameStem(title: string): string {
  return title.replace(/[\u0000-\u001F\u007F"#%*./:<>?[\\\]^`{|}]+/g, ' ').trim() || 'Layout';
}

/** One file named after `title`, or several when one would be too large to import. */
export function createExportFiles(layouts: readonly Layout[], title: string): ExportFile[] {
  const texts = serializeLayouts(layouts);
  return texts.map((text, index) => {
    const partSuffix = texts.length > 1 ? ` ${index + 1} of ${texts.length}` : '';
    return { fileName: `${convertToFileNameStem(title)}${partSuffix}.json`, text };
  });
}

function validateLayouts(entries: readonly unknown[]): LayoutFileResult {
  const layouts: Layout[] = [];
  for (const [layoutIndex, entry] of entries.entries()) {
    const { data, error } = customLayoutSchema.safeParse(entry, {
      reportInput: true,
      error: () => EXPORT_AGAIN_ADVICE,
    });
    if (error) return { failureMessage: describeLayoutIssue(entry, layoutIndex, error.issues[0]!) };
    layouts.push(data);
  }
  return { layouts };
}

function validateDocument(document: unknown): LayoutFileResult {
  const header = headerSchema.safeParse(document);
  if (!header.success) {
    return { failureMessage: "This isn't a layout file. Choose a file that was exported from TV Gamepad." };
  }
  const { version, layouts } = header.data;
  if (typeof version === 'number' && version > FILE_FORMAT_VERSION) {
    return {
      failureMessage: 'This file is from a newer version of TV Gamepad. Update the app to import it.',
    };
  }
  if (version !== FILE_FORMAT_VERSION) {
    return { failureMessage: `This file has no valid "version". ${EXPORT_AGAIN_ADVICE}` };
  }
  if (!Array.isArray(layouts) || layouts.length === 0) {
    return { failureMessage: `This file has no layouts in it. ${EXPORT_AGAIN_ADVICE}` };
  }
  return validateLayouts(layouts);
}

/** Returns every layout of the file, or the first reason to refuse it. */
export function parseLayoutFile(bytes: Uint8Array): LayoutFileResult {
  if (bytes.length === 0) return { failureMessage: `This file is empty. ${EXPORT_AGAIN_ADVICE}` };

  let text: string;
  try {
    // Built into Hermes. It removes a byte order mark.
    text = new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    return {
      failureMessage:
        "This file isn't UTF-8 text. Choose a layout file or, if you edited one, save it as UTF-8.",
    };
  }

  let document: unknown;
  try {
    document = JSON.parse(text);
  } catch {
    return {
      failureMessage: `This file isn't valid JSON. It may be cut short, or not a layout file. ${EXPORT_AGAIN_ADVICE}`,
    };
  }
  return validateDocument(document);
}
