import { clipTo, durationOf, overlaps, shiftSpan, type Span } from '../../time/days';
import type { Band, Sector } from '../layout/geometry';
import { type Period, sectorFor } from '../layout/period';

/** A lifted arc stands this far proud of its lane. */
const RISE = 2;

interface LiftedSectors {
  /** All of the span, running on through the top of the dial. */
  whole: Sector;
  /** The part in the period; or, once the span has left it, the part in the turn where it starts. */
  shown: Sector;
  /** Whether `shown` includes that end. */
  hasStart: boolean;
  hasEnd: boolean;
}

export function liftedSectors(span: Span, period: Period, band: Band): LiftedSectors {
  const turn = durationOf(period);
  const turns = overlaps(span, period)
    ? 0
    : Math.floor((span.startMinute - period.startMinute) / turn);
  const around = shiftSpan(period, turns * turn);
  const raised = { inner: band.inner - RISE, outer: band.outer + RISE };
  return {
    whole: sectorFor(span, around, band),
    shown: sectorFor(clipTo(span, around), around, raised),
    hasStart: span.startMinute >= around.startMinute,
    hasEnd: span.endMinute <= around.endMinute,
  };
}
