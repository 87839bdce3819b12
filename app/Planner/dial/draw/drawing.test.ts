import { anyDial, dialOf } from '@test/dials';
import { holdsFor } from '@test/properties';
import fc from 'fast-check';

import { shiftSpan } from '../../time/days';
import { inPaintOrder } from '../layout/arcs';
import { titleSector, titlesFor } from '../layout/titles';
import { handMarkersPath, handPath } from './hand';
import { liftedSectors } from './lift';
import { curvePath, roundedSector, sectorPath } from './paths';
import { continuesMarksPath } from './seam';
import { shadesFor } from './shades';

const anyScale = fc.constantFrom(1, 1.3);

test('every path and position is finite, which Android insists on', () => {
  const shift = fc.integer({ min: -3000, max: 3000 });
  holdsFor([anyDial, shift, anyScale], ({ arcs, period, ring }, minutes, scale) => {
    const titles = titlesFor(inPaintOrder(arcs), scale);
    const paths = [
      handPath(minutes % 360, ring, titles.map(titleSector)),
      handMarkersPath(minutes % 360, ring),
    ];
    for (const arc of arcs) {
      const { whole, shown } = liftedSectors(shiftSpan(arc.occurrence, minutes), period, arc);
      titles.push(...titlesFor([{ ...arc, ...shown }], scale));
      paths.push(
        roundedSector(arc).d,
        roundedSector(shown).d,
        sectorPath(whole),
        sectorPath(arc, 1.5),
      );
      paths.push(continuesMarksPath(arc), curvePath(whole.to, whole.from, arc.inner));
    }
    for (const path of paths) expect(path).toMatch(/^[MLAZ\d .-]*$/);
    for (const { angle, radius, room, length } of titles) {
      expect([angle, radius, room, length].every(Number.isFinite)).toBe(true);
    }
  });
});

test('the hand breaks around a title, and only there', () => {
  const { arcs, ring } = dialOf(['Work 10:00 14:00']);
  const radii = (angle) =>
    handPath(angle, ring, titlesFor(arcs, 1).map(titleSector))
      .split(/[ML]/)
      .slice(1)
      .map((point) => Math.round(Math.hypot(...point.split(' ').map(Number))));
  expect(radii(180)).toEqual([68, 101, 119, 152]);
  expect(radii(200)).toEqual([68, 152]);
});

test('touching arcs of one colour take different shades, and an arc on its own keeps its colour', () => {
  const { arcs } = dialOf([
    'A 09:00 10:00',
    'B 10:00 11:00',
    'C 11:05 12:00',
    'Beside 10:30 11:30',
    'Alone 14:00 15:00',
  ]);
  const shades = shadesFor(arcs);
  expect(arcs.map(({ key, occurrence }) => `${occurrence.title} ${shades.get(key)}`)).toEqual([
    'A 0',
    'B 1',
    'Beside 0',
    'C 2',
    'Alone 0',
  ]);
});
