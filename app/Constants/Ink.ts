import { colord, extend } from 'colord';
import a11y from 'colord/plugins/a11y';

import { INKS } from './Theme';

extend([a11y]);

const inks = new Map<string, string>();

/** The text colour that reads best on `fill`. */
export function inkOn(fill: string): string {
  let ink = inks.get(fill);
  if (ink === undefined) {
    const color = colord(fill);
    ink = color.contrast(INKS.dark) >= color.contrast(INKS.light) ? INKS.dark : INKS.light;
    inks.set(fill, ink);
  }
  return ink;
}
