const MAX_FILE_BYTES = 5 * 1024 * 1024;

const LINE_FEED = 0x0a;
const CARRIAGE_RETURN = 0x0d;

export const TOO_LARGE = 'This file is over 5 MB. Export a shorter date range and import that.';

export function checkFileSize(bytes: number): void {
  if (bytes > MAX_FILE_BYTES) throw new Error(TOO_LARGE);
}

export const isImportable = (text: string): boolean =>
  text.length <= MAX_FILE_BYTES && new TextEncoder().encode(text).length <= MAX_FILE_BYTES;

const isIndent = (byte = 0): boolean => byte === 0x20 || byte === 0x09;
const continuesCharacter = (byte = 0): boolean => byte >> 6 === 0b10;

/** RFC 5545 lets a writer fold a line inside a character, so those folds go before decoding. */
function joinSplitCharacters(bytes: Uint8Array): Uint8Array {
  const joined = new Uint8Array(bytes.length);
  let length = 0;
  let from = 0;
  for (let at = bytes.indexOf(LINE_FEED); at >= 0; at = bytes.indexOf(LINE_FEED, at + 1)) {
    if (!isIndent(bytes[at + 1]) || !continuesCharacter(bytes[at + 2])) continue;
    const piece = bytes.subarray(from, bytes[at - 1] === CARRIAGE_RETURN ? at - 1 : at);
    joined.set(piece, length);
    length += piece.length;
    from = at + 2;
  }
  joined.set(bytes.subarray(from), length);
  return joined.subarray(0, length + bytes.length - from);
}

export const NOT_UTF8 = 'This file is not UTF-8 text. Choose an .ics file that is saved as UTF-8.';

export function decodeCalendar(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(joinSplitCharacters(bytes));
  } catch (cause) {
    // Google Calendar's export is a zip, so say that the calendar may be inside.
    throw new Error(`${NOT_UTF8} If it is a zip, unpack it first.`, { cause });
  }
}
