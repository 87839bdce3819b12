import { anyDial, dialOf, minuteAt } from '@test/dials';
import { holdsFor } from '@test/properties';

import { overlaps } from '../../time/days';
import { middleRadius, pointAt, sectorCentre, sectorLength } from '../layout/geometry';
import { gripOnLift, gripOnSelected, handleSpread } from './grips';
import { hitTest } from './hitTest';

function hit({ arcs, period, ring, at }, time, radius) {
  const found = hitTest(at(time, radius), arcs, period, ring);
  return found.arc?.occurrence.title ?? found.minute ?? found.kind;
}

test('empty ring gives the nearest five minutes, the top is the day’s start, and the hub is nothing', () => {
  const dial = dialOf([]);
  expect([hit(dial, '09:02'), hit(dial, '09:03', 175), hit(dial, '23:59')]).toEqual(
    ['09:00', '09:05', '00:00'].map(minuteAt),
  );
  expect(hit(dial, '09:00', 30)).toBe('none');
});

test('a sliver is widened, over empty ring and over a longer neighbour', () => {
  const dial = dialOf([
    'Lone 03:00 03:05',
    'Work 09:00 12:00',
    'Pill 12:00 12:05',
    'Rest 12:05 15:00',
  ]);
  const times = ['02:25', '03:40', '11:45', '12:20', '11:30'];
  expect(times.map((time) => hit(dial, time))).toEqual(['Lone', 'Lone', 'Pill', 'Pill', 'Work']);
});

test('the middle of a 30-minute gap adds an event, at any depth', () => {
  const dial = dialOf(['A 09:55 10:00', 'B 10:30 10:35']);
  for (const radius of [70, 110, 150]) expect(hit(dial, '10:15', radius)).toBe(minuteAt('10:15'));
  expect([hit(dial, '10:07'), hit(dial, '10:23')]).toEqual(['A', 'B']);
});

test('every arc that is not painted over is found at its middle', () => {
  holdsFor([anyDial], ({ arcs, period, ring }) => {
    for (const arc of arcs) {
      if (arcs.some((other) => other !== arc && other.lane === arc.lane && overlaps(other, arc)))
        continue;
      expect(hitTest(sectorCentre(arc), arcs, period, ring).arc).toBe(arc);
    }
  });
});

test('on every arc the middle moves the body, and each handle that shows takes its end', () => {
  holdsFor([anyDial], ({ arcs }) => {
    for (const arc of arcs) {
      const on = (angle) => pointAt(angle, middleRadius(arc));
      const third = (arc.to - arc.from) / 3;
      for (const angle of [arc.from + third + 0.01, arc.to - third - 0.01]) {
        expect([gripOnLift(arc, on(angle)), gripOnSelected(arc, on(angle))]).toEqual([
          'body',
          'body',
        ]);
      }
      if (!arc.continuesBefore)
        expect(gripOnSelected(arc, on(arc.from - handleSpread(arc)))).toBe('start');
      if (!arc.continuesAfter)
        expect(gripOnSelected(arc, on(arc.to + handleSpread(arc)))).toBe('end');
      const takesEnd = sectorLength(arc) >= 66 && !arc.continuesAfter;
      expect(gripOnLift(arc, on(arc.to - 0.01))).toBe(takesEnd ? 'end' : 'body');
    }
  });
});

test('beside a selected arc, a touch at the rim is its neighbour’s and not its handle’s', () => {
  const { arcs, at } = dialOf(['A 10:00 10:30']);
  expect([110, 145].map((radius) => gripOnSelected(arcs[0], at('11:30', radius)))).toEqual([
    'end',
    null,
  ]);
});

test('a touch away from a selected arc takes nothing', () => {
  const { arcs, at } = dialOf(['A 14:00 15:00']);
  expect([gripOnSelected(arcs[0], at('18:00')), gripOnSelected(arcs[0], at('14:30', 20))]).toEqual([
    null,
    null,
  ]);
});
