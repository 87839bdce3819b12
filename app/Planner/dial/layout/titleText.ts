import { isWide, lettersOf, letterWidth, widthInEms } from './textWidth';

const ELLIPSIS = '…';
/** A title that would be cut to fewer is left out. */
const LEAST_LETTERS = 4;
const NARROWING_EMS = 0.01;
const NOT_LETTERS = /[\s!-/:-@[-`{-~·–—‘’“”…]/g;
const LOOSE_END = /[\s(,./:;·–—-]+$/;

/** The room for a title: so many lines, each so wide. */
export interface TextBox {
  ems: number;
  lines: number;
}

/** A title's lines, with the box that they were set in. */
export interface Setting<Box> {
  box: Box;
  lines: string[];
}

const letterCount = (text: string): number => lettersOf(text.replace(NOT_LETTERS, '')).length;

/** The index after the last letter that fits in `ems`, counting from `start`. */
function reachOf(letters: readonly string[], start: number, ems: number): number {
  let end = start;
  let room = ems;
  while (end < letters.length && (room -= letterWidth(letters[end] ?? '')) >= 0) end += 1;
  return end;
}

function canBreakAt(letters: readonly string[], index: number): boolean {
  const [before = '', after = ''] = [letters[index - 1], letters[index]];
  return after === ' ' || before === '-' || before === '/' || isWide(before) || isWide(after);
}

/** Fills all but the box's last line with whole words. Returns those, and where the rest begins. */
function wrap(letters: readonly string[], box: TextBox): { full: string[]; rest: number } {
  const full: string[] = [];
  let rest = 0;
  while (full.length < box.lines - 1) {
    let end = reachOf(letters, rest, box.ems);
    if (end === letters.length) break;
    while (end > rest && !canBreakAt(letters, end)) end -= 1;
    if (end === rest) break;
    full.push(letters.slice(rest, end).join(''));
    rest = letters[end] === ' ' ? end + 1 : end;
  }
  return { full, rest };
}

/** The whole words that fit in `ems`, and all the rest. Together they are still the text. */
export function breakOnce(text: string, ems: number): [string, string] {
  const letters = lettersOf(text);
  const { rest } = wrap(letters, { ems, lines: 2 });
  return rest === 0 ? [text, ''] : [letters.slice(0, rest).join(''), letters.slice(rest).join('')];
}

function wholeLines(letters: readonly string[], box: TextBox): string[] | undefined {
  const { full, rest } = wrap(letters, box);
  if (reachOf(letters, rest, box.ems) < letters.length) return undefined;
  return [...full, letters.slice(rest).join('')];
}

/** As many lines, but as even as they can be: "Dinner / with Ana", not "Dinner with / Ana". */
function evenedOut(letters: readonly string[], lines: string[]): string[] {
  if (lines.length === 1) return lines;
  const ems = Math.max(...lines.map(widthInEms)) - NARROWING_EMS;
  const narrower = wholeLines(letters, { ems, lines: lines.length });
  return narrower ? evenedOut(letters, narrower) : lines;
}

/** The whole text in the first box that holds it. */
export function setWhole<Box extends TextBox>(
  text: string,
  boxes: readonly Box[],
): Setting<Box> | undefined {
  const letters = lettersOf(text);
  const ems = widthInEms(text);
  for (const box of boxes) {
    // A break drops a space, which is narrower than an em.
    if ((box.ems + 1) * box.lines < ems) continue;
    const lines = wholeLines(letters, box);
    if (lines) return { box, lines: evenedOut(letters, lines) };
  }
  return undefined;
}

/** As much of the text's start as any box holds, and how many letters that is. */
function setStart<Box extends TextBox>(
  text: string,
  boxes: readonly Box[],
): (Setting<Box> & { shown: number }) | undefined {
  const letters = lettersOf(text);
  const whole = setWhole(text, boxes);
  if (whole) return { ...whole, shown: letters.length };
  let best: (Setting<Box> & { shown: number }) | undefined;
  for (const box of boxes) {
    const { full, rest } = wrap(letters, box);
    const end = reachOf(letters, rest, box.ems - letterWidth(ELLIPSIS));
    if (end <= (best?.shown ?? 0)) continue;
    const last = letters.slice(rest, end).join('').replace(LOOSE_END, '');
    if (last === '') continue;
    best = { box, lines: [...full, last + ELLIPSIS], shown: rest + lettersOf(last).length };
  }
  return best;
}

/** One line: as much of `head` as leaves room for an ellipsis and all of `tail`. */
function setEnds<Box extends TextBox>(
  head: readonly string[],
  tail: string,
  boxes: readonly Box[],
): Setting<Box> | undefined {
  const box = boxes.reduce((widest, other) => (other.ems > widest.ems ? other : widest));
  const end = reachOf(head, 0, box.ems - widthInEms(ELLIPSIS + tail));
  const start = head.slice(0, end).join('').replace(LOOSE_END, '');
  return start === '' ? undefined : { box, lines: [start + ELLIPSIS + tail] };
}

function sharedLength(letters: readonly string[], other: string): number {
  const others = lettersOf(other);
  const differsAt = letters.findIndex((letter, index) => letter !== others[index]);
  return differsAt === -1 ? letters.length : differsAt;
}

/**
 * The ways to cut a title that no box holds, best first. Each shows what tells it from `others`:
 * beside "Client: Birch", "Client: Acme" becomes "…Acme", and beside "Sprint 1", "Sprint 2" "Spr…2".
 */
export function cutsOf<Box extends TextBox>(
  text: string,
  boxes: readonly Box[],
  others: readonly string[],
): Setting<Box>[] {
  const start = setStart(text, boxes);
  if (!start) return [];
  const letters = lettersOf(text);
  const shownStart = letters.slice(0, start.shown).join('');
  // A longer title that begins with all of this one shows its own end instead.
  const rivals = others.filter((other) => other.startsWith(shownStart) && !other.startsWith(text));
  const cuts: (Setting<Box> | undefined)[] = rivals.length === 0 ? [start] : [];

  if (rivals.length > 0) {
    let differsAt = Math.max(...rivals.map((other) => sharedLength(letters, other)));
    if (letters[differsAt] === ' ') differsAt += 1;
    const wordAt = letters.lastIndexOf(' ', differsAt) + 1;
    const ending = setStart(ELLIPSIS + letters.slice(wordAt).join(''), boxes);
    if (wordAt > 0 && ending && wordAt + ending.shown - 1 > differsAt) cuts.push(ending);
    for (const from of [wordAt, differsAt]) {
      cuts.push(setEnds(letters.slice(0, from), letters.slice(from).join(''), boxes));
    }
    const difference = letters.slice(differsAt, differsAt + 2).join('');
    cuts.push(setEnds(letters.slice(0, differsAt), difference.trimEnd() + ELLIPSIS, boxes));
  }
  return cuts.flatMap((cut) =>
    cut && letterCount(cut.lines.join('')) >= LEAST_LETTERS ? [cut] : [],
  );
}
