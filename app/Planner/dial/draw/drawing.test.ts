import { anyDial, dialOf } from '@test/dials';
import { holdsFor } from '@test/properties';
import fc from 'fast-check';

import { shiftSpan } from '../../time/days';
import { inPaintOrder } from '../layout/arcs';
import { angleOf, degreesOf, pointAt, radiusOf, toRadians, turnBetween } from '../layout/geometry';
import { widthInEms } from '../layout/textWidth';
import { isFlipped, titlesFor } from '../layout/titles';
import { handleSpread } from '../touch/grips';
import { continuesMarksPath } from './continuesMarks';
import { handPath } from './hand';
import { liftedSectors } from './lift';
import { curvePath, roundedSector, sectorPath } from './paths';

const anyScale = fc.constantFrom(1, 1.3);

/** The corners of a title's letters. */
function cornersOf({ run, angle, radius, length, fontSize, lines }) {
  const half = (fontSize * (1 + (lines - 1) * 1.2)) / 2;
  return [-1, 1].flatMap((along) =>
    [-1, 1].map((across) => {
      if (run === 'curved')
        return pointAt(angle + degreesOf((along * length) / 2, radius), radius + across * half);
      const [radial, around] = run === 'across' ? [length / 2, half] : [half, length / 2];
      const { x, y } = pointAt(angle, radius + along * radial);
      const turn = toRadians(angle);
      return { x: x + across * around * Math.cos(turn), y: y + across * around * Math.sin(turn) };
    }),
  );
}

test('every path and position is finite, which Android insists on', () => {
  const shift = fc.integer({ min: -3000, max: 3000 });
  holdsFor([anyDial, shift, anyScale], ({ arcs, period, ring }, minutes, scale) => {
    const titles = titlesFor(inPaintOrder(arcs), scale);
    const paths = [handPath(minutes % 360, ring, titles)];
    for (const arc of arcs) {
      const { whole, shown } = liftedSectors(shiftSpan(arc.occurrence, minutes), period, arc);
      titles.push(...titlesFor([{ ...arc, ...shown }], scale));
      paths.push(
        roundedSector(arc).d,
        roundedSector(shown).d,
        sectorPath(whole),
        sectorPath(arc, 1.5),
      );
      paths.push(
        continuesMarksPath(arc),
        curvePath(whole.to, whole.to + handleSpread(arc), arc.inner),
      );
    }
    for (const path of paths) expect(path).toMatch(/^[MLAZ\d .-]*$/);
    for (const { angle, radius, room, length } of titles) {
      expect([angle, radius, room, length].every(Number.isFinite)).toBe(true);
    }
  });
});

test('a title never spills out of its arc', () => {
  holdsFor([anyDial, anyScale], ({ arcs }, scale) => {
    for (const title of titlesFor(inPaintOrder(arcs), scale)) {
      const arc = arcs.find(({ key }) => key === title.key);
      if (title.run === 'curved')
        expect(widthInEms(title.text) * title.fontSize).toBeLessThan(title.room + 1e-6);
      for (const corner of cornersOf(title)) {
        expect(radiusOf(corner)).toBeGreaterThan(arc.inner);
        expect(radiusOf(corner)).toBeLessThan(arc.outer);
        expect(Math.abs(turnBetween((arc.from + arc.to) / 2, angleOf(corner)))).toBeLessThan(
          (arc.to - arc.from) / 2,
        );
      }
    }
  });
});

test('a long arc’s title curves, a narrow one’s runs across, and joined scripts stay straight', () => {
  const { arcs } = dialOf([
    'Sleep 01:00 05:00',
    'Standup 09:00 09:30',
    'اجتماع 11:00 15:00',
    'Gymnastics 18:00 19:00',
    'Pill 22:00 22:05',
  ]);
  expect(titlesFor(arcs, 1).map((title) => [title.text, title.run, isFlipped(title)])).toEqual([
    ['Sleep', 'curved', false],
    ['Standup', 'across', false],
    ['اجتماع', 'along', true],
    ['Gymnastics', 'across', true],
  ]);
});

test('the hand breaks around a title, and only there', () => {
  const { arcs, ring } = dialOf(['Work 10:00 14:00']);
  const radii = (angle) =>
    handPath(angle, ring, titlesFor(arcs, 1))
      .split(/[ML]/)
      .slice(1)
      .map((point) => Math.round(Math.hypot(...point.split(' ').map(Number))));
  expect(radii(180)).toEqual([68, 101, 119, 152]);
  expect(radii(200)).toEqual([68, 152]);
});
