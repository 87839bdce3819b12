// Advance widths in Space Grotesk SemiBold, in ems, rounded up.
const LETTERS_BY_WIDTH: [number, string][] = [
  [0.3, " !',.:;I`ijl|‘’·"],
  [0.45, '()/[\\]r-1fł'],
  [0.55, '"t{}“”*FLsvz'],
  [0.6, '&257?ETZacekx–'],
  [0.65, '#$+034689<=>ACJKPRSVXY^_bdghnopquy~ßøđ'],
  [0.7, 'BDGHNOQUØ'],
  [0.9, '%w…ÆMWm—æ'],
  [1.05, '@'],
];
const WIDTHS = new Map(
  LETTERS_BY_WIDTH.flatMap(([width, letters]) => [...letters].map((letter) => [letter, width])),
);
const LAST_ACCENTED_LATIN = 0x17f;
const FIRST_WIDE_SCRIPT = 0x1100;

function measuredWidth(letter: string): number | undefined {
  const isAccented = letter > '~' && letter.charCodeAt(0) <= LAST_ACCENTED_LATIN;
  return (
    WIDTHS.get(letter) ?? (isAccented ? WIDTHS.get(letter.normalize('NFD').charAt(0)) : undefined)
  );
}

/** Whether the typeface has every letter, so that `widthInEms` is more than an estimate. */
export const isMeasured = (text: string): boolean =>
  [...text].every((letter) => measuredWidth(letter) !== undefined);

export function widthInEms(text: string): number {
  let width = 0;
  for (const letter of text) {
    width += measuredWidth(letter) ?? (letter.charCodeAt(0) >= FIRST_WIDE_SCRIPT ? 1.1 : 0.65);
  }
  return width;
}

/** Measured text, shortened with an ellipsis if it is wider than `ems`. */
export function shortenedTo(text: string, ems: number): string {
  if (widthInEms(text) <= ems) return text;
  let room = ems - widthInEms('…');
  let length = 0;
  while ((room -= widthInEms(text.charAt(length))) >= 0) length += 1;
  return `${text.slice(0, length).trimEnd()}…`;
}
