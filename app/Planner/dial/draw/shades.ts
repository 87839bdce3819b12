import { isSameColor } from '../../categories';
import type { Arc } from '../layout/arcs';

/** 0 is the event's own colour. */
export type Shade = 0 | 1 | 2;

const SHADES: readonly Shade[] = [0, 1, 2];
/** Arcs this close read as touching: 10 minutes on the 24-hour dial. */
const TOUCHING_DEGREES = 2.5;
const EPSILON = 1e-6;

function touches(a: Arc, b: Arc): boolean {
  const apart = Math.max(a.from, b.from) - Math.min(a.to, b.to);
  const sharedThickness = Math.min(a.outer, b.outer) - Math.max(a.inner, b.inner);
  if (sharedThickness > EPSILON) return apart < TOUCHING_DEGREES + EPSILON;
  return sharedThickness > -EPSILON && apart < -EPSILON;
}

/** A shade for each arc, by key, unlike those of the arcs of its colour that it touches. */
export function shadesFor(arcs: readonly Arc[]): Map<string, Shade> {
  const shades = new Map<string, Shade>();
  for (const arc of arcs) {
    const taken = arcs
      .filter((other) => touches(arc, other))
      .filter(({ occurrence }) => isSameColor(occurrence.color, arc.occurrence.color))
      .map(({ key }) => shades.get(key));
    // In a knot that takes every shade, the gap between the arcs has to do.
    shades.set(arc.key, SHADES.find((shade) => !taken.includes(shade)) ?? 0);
  }
  return shades;
}
