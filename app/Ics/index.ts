// The stable entry point to calendar files. The app loads it on first use, never at launch.
import { decodeCalendar as decoding } from './parse/fileText';
import { inTurns, type Pacing } from './turns';

export { exportCalendar, exportFiles } from './export/exportCalendar';
export { importCalendar } from './importCalendar';
export { MAX_FILE_BYTES, TOO_LARGE } from './parse/fileText';

/** Rejects, in the user's words, if the bytes are not UTF-8. */
export const decodeCalendar = (bytes: Uint8Array, pacing?: Pacing): Promise<string> =>
  inTurns(decoding(bytes), pacing);
