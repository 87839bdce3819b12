import { TIMES_IN_TEXT } from '@Planner/text/format';
import type { ReactNode } from 'react';

const WORD_JOINER = '\u2060';
const NO_BREAK_SPACE = '\u00a0';

/** A sentence in which no time or range of times breaks across lines. */
export const withWholeTimes = (text: string): ReactNode =>
  text.replace(TIMES_IN_TEXT, (times) =>
    times.replaceAll(' ', NO_BREAK_SPACE).replace('–', `–${WORD_JOINER}`),
  );
