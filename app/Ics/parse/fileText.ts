import type { Work } from '../turns';

export const MAX_FILE_BYTES = 5 * 1024 * 1024;
export const TOO_LARGE = 'This file is over 5 MB. Export a shorter date range and import that.';
const NOT_UTF8 = 'This file is not UTF-8 text. Choose an .ics file that is saved as UTF-8.';

const LINE_FEED = 0x0a;
const CARRIAGE_RETURN = 0x0d;
/** How much is decoded or measured between two chances to pause. */
const SLICE = 16_384;

export const byteLength = (text: string): number => new TextEncoder().encode(text).length;

export function* checkTextSize(text: string): Work<void> {
  let bytes = 0;
  for (let from = 0; from < text.length;) {
    // Never between the two halves of a character.
    const to = from + SLICE + Number((text.codePointAt(from + SLICE - 1) ?? 0) > 0xffff);
    bytes += byteLength(text.slice(from, to));
    if (bytes > MAX_FILE_BYTES) throw new Error(TOO_LARGE);
    from = to;
    yield;
  }
}

/** What to tell the user of a file in which no calendar could be read. */
export function whyNotACalendar(text: string): string {
  if (!/\S/.test(text)) return 'This file is empty, so it is not a calendar.';
  const opening = text.slice(0, SLICE).replaceAll('\0', '');
  if (/^\W*BEGIN:VCALENDAR\s*$/im.test(opening)) return NOT_UTF8;
  // Google Calendar's export is a zip.
  return opening.startsWith('PK')
    ? 'This is a zip, not a calendar. Unpack it first, and choose the .ics file inside.'
    : 'This is not a calendar. Choose an .ics file.';
}

const isIndent = (byte = 0): boolean => byte === 0x20 || byte === 0x09;
const continuesCharacter = (byte = 0): boolean => byte >> 6 === 0b10;

/** RFC 5545 lets a writer fold a line inside a character, so those folds go before decoding. */
function* joinSplitCharacters(bytes: Uint8Array): Work<Uint8Array> {
  const joined = new Uint8Array(bytes.length);
  let length = 0;
  let from = 0;
  for (let at = bytes.indexOf(LINE_FEED); at >= 0; at = bytes.indexOf(LINE_FEED, at + 1)) {
    yield;
    if (!isIndent(bytes[at + 1]) || !continuesCharacter(bytes[at + 2])) continue;
    const piece = bytes.subarray(from, bytes[at - 1] === CARRIAGE_RETURN ? at - 1 : at);
    joined.set(piece, length);
    length += piece.length;
    from = at + 2;
  }
  joined.set(bytes.subarray(from), length);
  return joined.subarray(0, length + bytes.length - from);
}

/** In slices, since a phone's decoder is written in JavaScript. */
export function* decodeCalendar(file: Uint8Array): Work<string> {
  const bytes = yield* joinSplitCharacters(file);
  const decoder = new TextDecoder('utf-8', { fatal: true });
  const slices: string[] = [];
  try {
    for (let from = 0; from < bytes.length; from += SLICE) {
      const stream = from + SLICE < bytes.length;
      slices.push(decoder.decode(bytes.subarray(from, from + SLICE), { stream }));
      yield from / bytes.length;
    }
  } catch (cause) {
    throw new Error(whyNotACalendar(new TextDecoder().decode(bytes.subarray(0, SLICE))), { cause });
  }
  return slices.join('');
}
