import { TIMES_IN_TEXT } from '@Planner/text/format';
import type { ReactNode } from 'react';

/** By style, so that text which is searched for or copied has no hidden characters. */
export const withWholeTimes = (text: string): ReactNode =>
  text.split(TIMES_IN_TEXT).map((part, index) =>
    index % 2 === 0 ? (
      part
    ) : (
      <span key={index} style={{ whiteSpace: 'nowrap' }}>
        {part}
      </span>
    ),
  );
