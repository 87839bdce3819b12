import { clipTo, durationOf, overlaps, shiftSpan, type Span } from '../../time/days';
import { type Band, FULL_TURN, type Point, pointAt, type Sector } from '../layout/geometry';
import { type Period, sectorFor } from '../layout/period';

/** A lifted arc stands this far proud of its lane. */
const RISE = 2;

interface Box extends Point {
  width: number;
  height: number;
}

export interface LiftedSectors {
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

/** The canvas grows in these steps, so that a resize seldom has to make a new bitmap. */
const CANVAS_SWEEPS = [30, 60, 90, 180];
const CANVAS_MARGIN = 4;

/** A box, in dp from the dial's centre, that holds a sector which begins at the top of the dial. */
export function canvasFor(sweep: number, { inner, outer }: Band): Box {
  const covered = CANVAS_SWEEPS.find((step) => step >= sweep) ?? FULL_TURN;
  const left = covered === FULL_TURN ? -outer : 0;
  const right = pointAt(Math.min(covered, 90), outer).x;
  const bottom = covered > 90 ? outer : pointAt(covered, inner).y;
  return {
    x: left - CANVAS_MARGIN,
    y: -outer - CANVAS_MARGIN,
    width: Math.ceil(right - left) + CANVAS_MARGIN * 2,
    height: Math.ceil(bottom + outer) + CANVAS_MARGIN * 2,
  };
}
