/** For a part of a file that the import can do without. ical.js throws on what it cannot read. */
export function orUndefined<Value>(read: () => Value): Value | undefined {
  try {
    return read();
  } catch {
    return undefined;
  }
}
