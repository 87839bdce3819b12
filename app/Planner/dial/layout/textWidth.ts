// Advance widths in Space Grotesk SemiBold, in ems, rounded up.
const LETTERS_BY_WIDTH: [number, string][] = [
  [0.26, ' I|·'],
  [0.28, 'ijl'],
  [0.3, "!',.:;`‘’"],
  [0.4, '()/[\\]r'],
  [0.46, '-f1t{}ł'],
  [0.54, '"“”z*Fs'],
  [0.58, '7ELkv?Za'],
  [0.6, '&25Tcex–'],
  [0.62, '$+3689<=>JPSV^_hnouy~ø'],
  [0.64, '#4AKRYbdgpqđ'],
  [0.68, '0CHXßBDGNOQUØ'],
  [0.8, '%…w'],
  [0.9, 'ÆmMWæ—'],
  [1.02, '@'],
];
const WIDTHS = new Map(
  LETTERS_BY_WIDTH.flatMap(([width, letters]) => [...letters].map((letter) => [letter, width])),
);
const LAST_ACCENTED_LATIN = 0x17f;
/** For what the system's own typefaces draw. */
const GUESSED_WIDTHS = { narrow: 0.65, wide: 1.05, emoji: 1.3 };

const WIDE = /^[\u1100-\u11ff\u2e80-\ud7af\uf900-\ufaff\uff00-\uffef]/;
const EMOJI = /^[\u2190-\u2bff\ud800-\udbff]/;
// Hermes has no Intl.Segmenter. This takes a flag, or a character with its marks, skin tone and joins.
const LETTER =
  /[\u{1f1e6}-\u{1f1ff}]{2}|[^](?:\p{M}|[\u{1f3fb}-\u{1f3ff}\u{e0020}-\u{e007f}]|\u200d[^])*/gu;

/** Text in the units that a reader sees, which must not be cut apart. */
export const lettersOf = (text: string): string[] => text.match(LETTER) ?? [];

/** Chinese, Japanese and Korean letters, between which a line may break. */
export const isWide = (letter: string): boolean => WIDE.test(letter);

function measuredWidth(letter: string): number | undefined {
  const isAccented = letter > '~' && letter.charCodeAt(0) <= LAST_ACCENTED_LATIN;
  return (
    WIDTHS.get(letter) ?? (isAccented ? WIDTHS.get(letter.normalize('NFD').charAt(0)) : undefined)
  );
}

/** Whether the typeface has every letter, so that `widthInEms` is more than an estimate. */
export const isMeasured = (text: string): boolean =>
  lettersOf(text).every((letter) => measuredWidth(letter) !== undefined);

export const letterWidth = (letter: string): number =>
  measuredWidth(letter) ??
  GUESSED_WIDTHS[isWide(letter) ? 'wide' : EMOJI.test(letter) ? 'emoji' : 'narrow'];

export const widthInEms = (text: string): number =>
  lettersOf(text).reduce((width, letter) => width + letterWidth(letter), 0);
