// A phone's own decoder reads only UTF-8.
import { isomorphicEncode, TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { compile, type HtmlToTextOptions } from 'html-to-text';
import quotedPrintable from 'quoted-printable';

import { type Line, parseText, parseTextList } from './ical';

/** Throws if the escapes are not text in the line's character set. */
function decoded(text: string, { parameters: { encoding, charset } }: Line): string {
  if (encoding?.toUpperCase() !== 'QUOTED-PRINTABLE') return text;
  const decoder = new TextDecoder(charset, { fatal: true });
  return text.replace(/(=[\da-f]{2})+|=$/gi, (escapes) =>
    decoder.decode(isomorphicEncode(quotedPrintable.decode(escapes))),
  );
}

export const textOf = (line: Line): string => decoded(parseText(line.value), line);

export const textsOf = (line: Line): string[] =>
  parseTextList(line.value).map((text) => decoded(text, line));

const TAGS = 'a|b|i|u|p|em|strong|span|font|div|ul|ol|li|h[1-6]|table|pre|body|html|html-blob';
/** Only a line break or a closing tag shows HTML: people type `<ann@example.org>` and `a<b`. */
const MARKUP = new RegExp(`<br\\s*/?>|</(${TAGS})>`, 'i');
const NOT_A_TAG = /<(?!\/?[a-z][a-z\d-]*(:[a-z]+)?[\s/>]|!)/gi;

const PLAIN_BLOCK = { leadingLineBreaks: 1, trailingLineBreaks: 1 };
const AS_NOTES: HtmlToTextOptions = {
  wordwrap: false,
  preserveNewlines: true,
  limits: { maxDepth: 50 },
  selectors: [
    { selector: 'a', options: { hideLinkHrefIfSameAsText: true, linkBrackets: ['(', ')'] } },
    { selector: 'img', format: 'skip' },
    { selector: 'head', format: 'skip' },
    { selector: 'ul', options: { ...PLAIN_BLOCK, itemPrefix: '• ' } },
    ...['h1', 'h2', 'h3', 'h4', 'h5', 'h6', 'tr', 'td', 'th'].map((selector) => ({
      selector,
      format: 'block',
      options: PLAIN_BLOCK,
    })),
  ],
};

const htmlToText = compile(AS_NOTES);

/** Google writes formatted notes as HTML, and does not say so. */
export const withoutMarkup = (notes: string): string =>
  MARKUP.test(notes)
    ? htmlToText(notes.replace(NOT_A_TAG, '&lt;')).replaceAll('\u00a0', ' ')
    : notes;
