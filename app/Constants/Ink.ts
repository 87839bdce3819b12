import { colord, extend } from 'colord';
import a11y from 'colord/plugins/a11y';
import mix from 'colord/plugins/mix';

import { INKS, LAST_RESORT_INK, type Theme } from './Theme';

extend([a11y, mix]);

const inks = new Map<string, string>();

/** The text colour that has a contrast of 4.5 on `fill`. */
export function inkOn(fill: string): string {
  let ink = inks.get(fill);
  if (ink === undefined) {
    ink = INKS.find((candidate) => colord(fill).isReadable(candidate)) ?? LAST_RESORT_INK;
    inks.set(fill, ink);
  }
  return ink;
}

const quietened = new Map<string, string>();

/** The colour of an event that is over: paler and nearer the background, yet opaque. */
export function quieter(color: string, theme: Theme): string {
  const key = `${color}${theme.background}`;
  let quiet = quietened.get(key);
  if (quiet === undefined) {
    const faded = theme.isDark ? colord(color).desaturate(0.3) : colord(color);
    quiet = faded.mix(theme.background, theme.isDark ? 0.2 : 0.5).toHex();
    quietened.set(key, quiet);
  }
  return quiet;
}
