import type { Occurrence } from '../../plan';
import { byStart, occurrenceKey } from '../../repeat/occurrences';
import { clipTo, isAllDay, overlaps, type Span } from '../../time/days';
import { type Band, FULL_TURN, type Sector, thicknessOf } from './geometry';
import { assignLanes } from './lanes';
import { type Period, sectorFor } from './period';

export const MAX_LANES = 4;

/** The part of an occurrence that a period shows; its span is clipped to the period. */
export interface Arc extends Span, Sector {
  key: string;
  occurrence: Occurrence;
  /** 1 is outermost. */
  lane: number;
  /** It found no free lane, and lies over the last one. */
  overflows: boolean;
  continuesBefore: boolean;
  continuesAfter: boolean;
}

function bandOfLane(ring: Band, lane: number, lanes: number): Band {
  const thickness = thicknessOf(ring) / lanes;
  return { inner: ring.outer - (lane + 1) * thickness, outer: ring.outer - lane * thickness };
}

/**
 * The arcs of a period, in time order. Each group of overlapping events divides the ring among its
 * own lanes. All-day events take the outer lanes as thin bands, so that they never thin the day.
 */
export function layOutArcs(occurrences: readonly Occurrence[], period: Period, ring: Band): Arc[] {
  const visible = occurrences.filter((occurrence) => overlaps(occurrence, period));
  const banded = visible.filter(isAllDay).slice(0, MAX_LANES - 1);
  const room = { inner: ring.inner, outer: bandOfLane(ring, banded.length, MAX_LANES).outer };
  const roomLanes = MAX_LANES - banded.length;

  const arcOf = (occurrence: Occurrence, lane: number, band: Band): Arc => {
    const span = clipTo(occurrence, period);
    const isTimed = !isAllDay(occurrence);
    return {
      ...span,
      ...sectorFor(span, period, band),
      ...(!isTimed && { to: FULL_TURN }),
      key: occurrenceKey(occurrence),
      occurrence,
      lane: Math.min(lane + 1, MAX_LANES),
      overflows: lane >= MAX_LANES,
      continuesBefore: isTimed && occurrence.startMinute < period.startMinute,
      continuesAfter: isTimed && occurrence.endMinute > period.endMinute,
    };
  };

  const pieces = visible
    .filter((occurrence) => !banded.includes(occurrence))
    .map((occurrence) => ({ ...clipTo(occurrence, period), occurrence }))
    .sort(byStart);
  return [
    ...banded.map((occurrence, lane) => arcOf(occurrence, lane, bandOfLane(ring, lane, MAX_LANES))),
    ...assignLanes(pieces).map(({ occurrence, lane, groupLanes }) => {
      const lanes = Math.min(groupLanes, roomLanes);
      const band = bandOfLane(room, Math.min(lane, lanes - 1), lanes);
      return arcOf(occurrence, banded.length + lane, band);
    }),
  ];
}

/** Bottom to top. Where arcs share the last lane, the shorter lies on top so that each shows. */
export const inPaintOrder = (arcs: readonly Arc[]): Arc[] =>
  [...arcs].sort((a, b) => b.to - b.from - (a.to - a.from));
