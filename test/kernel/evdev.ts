import fs from 'node:fs';

/** The name of an event code, such as `BTN_SOUTH`, and the event's value. */
export type InputEvent = [codeName: string, value: number];

export const EVENT_CODES_HEADER_PATH = '/usr/include/linux/input-event-codes.h';

// struct input_event of linux/input.h on a 64-bit kernel.
const EVENT_BYTE_COUNT = 24;
const TYPE_OFFSET = 16;
const CODE_OFFSET = 18;
const VALUE_OFFSET = 20;

const EV_KEY = 1;
const EV_REL = 2;
const EV_ABS = 3;
const SYN_CONFIG = 1;
const KEY_REPEAT_VALUE = 2;
const BITS_PER_BITMAP_WORD = 64;

const EVENT_TYPES_BY_PREFIX: Record<string, number> = { KEY: EV_KEY, BTN: EV_KEY, REL: EV_REL, ABS: EV_ABS };

let codeNames: Map<string, string> | undefined;

/** The header defines a range such as BTN_GAMEPAD before its first code, so the later name is kept. */
function readCodeNames(): Map<string, string> {
  const header = fs.readFileSync(EVENT_CODES_HEADER_PATH, 'utf8');
  const definitions = header.matchAll(/^#define\s+((KEY|BTN|REL|ABS)_\w+)\s+(\d\w*)/gm);
  return new Map(
    [...definitions].map(([, name = '', prefix = '', code]) => [
      `${EVENT_TYPES_BY_PREFIX[prefix]}:${Number(code)}`,
      name,
    ]),
  );
}

/** A code that the header does not name is given in hexadecimal. */
function getCodeName(type: number, code: number): string {
  codeNames ??= readCodeNames();
  return codeNames.get(`${type}:${code}`) ?? `0x${code.toString(16)}`;
}

/** SYN_CONFIG, then SYN_REPORT: a packet that evdev delivers to its readers and that changes no state. */
export function encodeMarkerPacket(): Buffer {
  const packet = Buffer.alloc(2 * EVENT_BYTE_COUNT);
  packet.writeUInt16LE(SYN_CONFIG, CODE_OFFSET);
  return packet;
}

/** Returns the key, relative and absolute events, without key repeats, which depend on elapsed time. */
export function decodeEvents(bytes: Buffer): InputEvent[] {
  const events: InputEvent[] = [];
  for (let offset = 0; offset < bytes.length; offset += EVENT_BYTE_COUNT) {
    const type = bytes.readUInt16LE(offset + TYPE_OFFSET);
    const value = bytes.readInt32LE(offset + VALUE_OFFSET);
    if (type === EV_REL || type === EV_ABS || (type === EV_KEY && value !== KEY_REPEAT_VALUE)) {
      events.push([getCodeName(type, bytes.readUInt16LE(offset + CODE_OFFSET)), value]);
    }
  }
  return events;
}

/** Decodes `capabilities/key` of sysfs: hexadecimal words, the most significant first. */
export function decodeKeyCapabilities(bitmap: string): string[] {
  const words = bitmap.split(' ').reverse();
  return words.flatMap((word, wordIndex) => {
    const bits = [...BigInt(`0x${word}`).toString(2)].reverse();
    return bits.flatMap((bit, bitIndex) =>
      bit === '1' ? [getCodeName(EV_KEY, wordIndex * BITS_PER_BITMAP_WORD + bitIndex)] : [],
    );
  });
}
