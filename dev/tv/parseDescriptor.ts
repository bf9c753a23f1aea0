/** `prefix` holds the tag and type bits, without the data size. */
export type ParsedItem = {
  prefix: number;
  dataByteCount: number;
  unsignedValue: number;
  signedValue: number;
};

export type InputField = {
  reportId: number;
  /** From the start of the payload, which excludes the report ID. */
  bitOffset: number;
  bitCount: number;
  count: number;
  logicalMinimum: number;
  logicalMaximum: number;
  usagePage: number;
  /** Empty for padding. */
  usages: number[];
  /** An array field lists the active usages; a variable field has one value for each usage. */
  isArray: boolean;
  isRelative: boolean;
};

// HID 1.11, section 6.2.2. Declared apart from the app's table, so that a wrong value there fails a test.
const PREFIXES = {
  input: 0x80,
  collection: 0xa0,
  usagePage: 0x04,
  logicalMinimum: 0x14,
  logicalMaximum: 0x24,
  reportSize: 0x74,
  reportId: 0x84,
  reportCount: 0x94,
  usage: 0x08,
  usageMinimum: 0x18,
  usageMaximum: 0x28,
};
const DATA_SIZE_MASK = 0x03;
const VARIABLE_FLAG = 0x02;
const RELATIVE_FLAG = 0x04;

export function extendSign(value: number, bitCount: number): number {
  return (value << (32 - bitCount)) >> (32 - bitCount);
}

export function parseItems(descriptor: ArrayLike<number>): ParsedItem[] {
  const bytes = Array.from(descriptor);
  const items: ParsedItem[] = [];
  for (let header = bytes.shift(); header !== undefined; header = bytes.shift()) {
    const sizeCode = header & DATA_SIZE_MASK;
    const dataByteCount = sizeCode === 3 ? 4 : sizeCode;
    if (bytes.length < dataByteCount) {
      throw new RangeError(`item ${items.length} needs ${dataByteCount} data bytes, ${bytes.length} remain`);
    }
    const unsignedValue = bytes.splice(0, dataByteCount).reduceRight((value, byte) => value * 256 + byte, 0);
    const signedValue = extendSign(unsignedValue, 8 * dataByteCount);
    items.push({ prefix: header & ~DATA_SIZE_MASK, dataByteCount, unsignedValue, signedValue });
  }
  return items;
}

/** The input fields of every report, padding included, in descriptor order. */
export function parseInputFields(descriptor: ArrayLike<number>): InputField[] {
  const fields: InputField[] = [];
  const globals = { reportId: 0, bitCount: 0, count: 0, logicalMinimum: 0, logicalMaximum: 0, usagePage: 0 };
  let usages: number[] = [];
  let usageMinimum = 0;

  for (const { prefix, unsignedValue, signedValue } of parseItems(descriptor)) {
    switch (prefix) {
      case PREFIXES.usagePage:
        globals.usagePage = unsignedValue;
        break;
      case PREFIXES.logicalMinimum:
        globals.logicalMinimum = signedValue;
        break;
      case PREFIXES.logicalMaximum:
        globals.logicalMaximum = signedValue;
        break;
      case PREFIXES.reportSize:
        globals.bitCount = unsignedValue;
        break;
      case PREFIXES.reportId:
        globals.reportId = unsignedValue;
        break;
      case PREFIXES.reportCount:
        globals.count = unsignedValue;
        break;
      case PREFIXES.usage:
        usages.push(unsignedValue);
        break;
      case PREFIXES.usageMinimum:
        usageMinimum = unsignedValue;
        break;
      case PREFIXES.usageMaximum:
        for (let usage = usageMinimum; usage <= unsignedValue; usage++) usages.push(usage);
        break;
      case PREFIXES.collection:
        usages = [];
        break;
      case PREFIXES.input:
        fields.push({
          ...globals,
          bitOffset: getReportBitCount(fields, globals.reportId),
          usages,
          isArray: (unsignedValue & VARIABLE_FLAG) === 0,
          isRelative: (unsignedValue & RELATIVE_FLAG) !== 0,
        });
        usages = [];
        break;
    }
  }
  return fields;
}

export function getReportBitCount(fields: readonly InputField[], reportId: number): number {
  return fields
    .filter((field) => field.reportId === reportId)
    .reduce((total, field) => total + field.bitCount * field.count, 0);
}
