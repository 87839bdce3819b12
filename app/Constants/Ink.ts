import type { Shade } from '@Planner/dial/draw/shades';
import { type Colord, colord, extend } from 'colord';
import a11y from 'colord/plugins/a11y';
import mix from 'colord/plugins/mix';

import { DARKEST, INKS, LIGHTEST, type Theme } from './Theme';

extend([a11y, mix]);

const inks = new Map<string, string>();

/** The text colour that has a contrast of 4.5 on `fill`. */
export function inkOn(fill: string): string {
  let ink = inks.get(fill);
  if (ink === undefined) {
    ink = INKS.find((candidate) => colord(fill).isReadable(candidate)) ?? DARKEST;
    inks.set(fill, ink);
  }
  return ink;
}

/** The colours of one arc. Its ink reads on both the fill and the elapsed part. */
export interface ArcPaint {
  fill: string;
  elapsed: string;
  ink: string;
}

/** How far each shade is mixed with white or, for a negative share, with black. */
const SHADES = { ofDeep: [0, 0.36, 0.18], ofPale: [0, -0.17, -0.085] };
const PALE_LUMINANCE = 0.6;
/** What is over keeps this much of each shade's colour against the background. */
const PAST_STRENGTHS = { dark: [0.24, 0.42, 0.33], light: [0.45, 0.22, 0.33] };
/** Greyer too, so that it is not taken for a light shade of what is still to come. */
const GREYED_SHARE = 0.3;
/** A running arc's elapsed part takes the first of these that its title reads on. */
const ELAPSED_STRENGTHS = [0.45, 0.55, 0.65, 0.75, 0.85];

function shadeOf(color: Colord, shade: Shade): Colord {
  const share = SHADES[color.luminance() < PALE_LUMINANCE ? 'ofDeep' : 'ofPale'][shade] ?? 0;
  return share === 0 ? color : color.mix(share > 0 ? LIGHTEST : DARKEST, Math.abs(share));
}

const faded = (color: Colord, strength: number, theme: Theme): string =>
  colord(theme.background).mix(color.mix(color.grayscale(), GREYED_SHARE), strength).toHex();

function pastPaint(color: Colord, shade: Shade, theme: Theme): ArcPaint {
  const strength = PAST_STRENGTHS[theme.isDark ? 'dark' : 'light'][shade] ?? 0;
  const fill = faded(color, strength, theme);
  const ink = colord(fill).isReadable(theme.onPast) ? theme.onPast : inkOn(fill);
  return { fill, elapsed: fill, ink };
}

function livePaint(color: Colord, shade: Shade, theme: Theme): ArcPaint {
  const fill = shadeOf(color, shade);
  const ink = inkOn(fill.toHex());
  const elapsed = ELAPSED_STRENGTHS.map((strength) => faded(fill, strength, theme)).find(
    (candidate) => colord(candidate).isReadable(ink),
  );
  return { fill: fill.toHex(), elapsed: elapsed ?? fill.toHex(), ink };
}

const paints = new Map<string, ArcPaint>();

/** Opaque, so that arcs which share the last lane do not show through each other. */
export function paintFor(color: string, shade: Shade, isPast: boolean, theme: Theme): ArcPaint {
  const key = `${color} ${shade} ${isPast} ${theme.isDark}`;
  let paint = paints.get(key);
  if (paint === undefined) {
    paint = (isPast ? pastPaint : livePaint)(colord(color), shade, theme);
    paints.set(key, paint);
  }
  return paint;
}
