import type { Work } from '../turns';
import { isStandardName, nameOf } from './ical';

const CHARACTERS_BETWEEN_PAUSES = 500;
const QUOTED_PRINTABLE = /^[^:]*;ENCODING="?QUOTED-PRINTABLE/i;

/** A quoted-printable value may break its line with "=", which need not be followed by an indent. */
const followsSoftBreak = (next: string): boolean =>
  !/^[ \t][\dA-F]{2}/.test(next) && !/^(BEGIN|END):/.test(next) && !isStandardName(nameOf(next));

/** Hands over each unfolded line, whatever the line ends, blank lines and byte-order marks. */
export function* readLines(text: string, take: (line: string) => void): Work<void> {
  const written = /[^\r\n]+/g;
  // A file whose first line ends in spaces has them on every line, folded ones included.
  let padding: string | undefined;
  let line = '';
  let endsInEquals = false;
  let pausedAt = 0;
  for (let found = written.exec(text); found; found = written.exec(text)) {
    let next = found[0].startsWith('\ufeff') ? found[0].slice(1) : found[0];
    if (padding === undefined) {
      if (next.trim() === '') continue;
      padding = next.slice(next.trimEnd().length);
      next = next.trimStart();
    }
    if (padding && next.endsWith(padding)) next = next.slice(0, -padding.length);

    if (endsInEquals && QUOTED_PRINTABLE.test(line) && followsSoftBreak(next)) {
      line = line.slice(0, -1) + next.replace(/^[ \t](?==)/, '');
    } else if (next.startsWith(' ') || next.startsWith('\t')) {
      line += next.slice(1);
    } else if (next) {
      if (line) take(line);
      line = next;
    }
    endsInEquals = next.endsWith('=');
    if (found.index < pausedAt + CHARACTERS_BETWEEN_PAUSES) continue;
    pausedAt = found.index;
    yield pausedAt / text.length;
  }
  if (line) take(line);
}
