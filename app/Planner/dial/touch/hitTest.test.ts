import { anyDial } from '@test/dials';
import { holdsFor } from '@test/properties';
import { sceneOf, thumbOn } from '@test/thumb';

import { overlaps, toTimes } from '../../time/days';
import {
  angleOf,
  degreesOf,
  distanceBetween,
  middleRadius,
  pointAt,
  radiusOf,
  sectorCentre,
  sweepOf,
} from '../layout/geometry';
import { shownEnds } from './grips';
import { HANDLE_SIZE, handleAt, handleCentre, sideOf } from './handles';
import { hitTest } from './hitTest';

const on = (blocks, phone?) => thumbOn(sceneOf(blocks, phone));
const tapped = (blocks, ...times) => times.map((time) => on(blocks).tap(time).outcome());

describe('a touch on the ring', () => {
  test('is an arc’s up to its very edge, and empty just beyond', () => {
    const blocks = ['Call 10:00 10:30', 'Lunch 10:30 11:30'];
    expect(tapped(blocks, '09:58', '10:29', '10:31', '11:32')).toEqual([
      'new 09:30–10:00',
      'open Call',
      'open Lunch',
      'new 11:30–12:00',
    ]);
  });

  test('goes to a sliver from a few dp away, and no further', () => {
    const blocks = ['Lone 03:00 03:15', 'Work 09:00 12:00', 'Pill 12:00 12:05', 'Rest 12:05 15:00'];
    expect(tapped(blocks, '02:51', '03:24', '03:28', '11:52', '12:13', '11:45')).toEqual([
      'open Lone',
      'open Lone',
      'new 03:15–03:45',
      'open Pill',
      'open Pill',
      'open Work',
    ]);
  });

  test('leaves the middle of a short gap between slivers empty', () => {
    expect(tapped(['A 09:55 10:00', 'B 10:15 10:20'], '10:07')).toEqual(['new 10:00–10:15']);
  });

  test('finds every arc that is not painted over at its middle', () => {
    holdsFor([anyDial], (scene) => {
      for (const arc of scene.arcs) {
        const shares = (other) => other !== arc && other.lane === arc.lane && overlaps(other, arc);
        if (!scene.arcs.some(shares)) expect(hitTest(sectorCentre(arc), scene).arc).toBe(arc);
      }
    });
  });

  test('finds a selected or highlighted arc all over its own shape, and moves it by its middle half', () => {
    holdsFor(
      [anyDial],
      (scene) => {
        for (const arc of scene.arcs) {
          const selection = { key: arc.key, isOnlyHighlighted: true };
          const hitAt = (share) =>
            hitTest(pointAt(arc.from + sweepOf(arc) * share, middleRadius(arc)), scene, selection);
          expect([0.01, 0.99].map((share) => hitAt(share).arc)).toEqual([arc, arc]);
          expect([0.25, 0.5, 0.75].map(hitAt)).toEqual(
            Array(3).fill({ kind: 'arc', arc, grip: 'body' }),
          );
        }
      },
      100,
    );
  });

  test('takes an end in the last fifth of an hour, but not of less, nor where the period cuts it', () => {
    const grip = (block, time, phone?) => on([block], phone).hold(time).lift().grip;
    expect(['14:12', '14:15', '14:45', '14:48'].map((time) => grip('A 14:00 15:00', time))).toEqual(
      ['start', 'body', 'body', 'end'],
    );
    expect(grip('A 09:00 09:55', '09:54')).toBe('body');
    expect(grip('A 09:00 09:30', '09:29', { format: '12' })).toBe('end');
    expect(grip('A 10:00 13:00', '11:58', { format: '12' })).toBe('body');
  });
});

describe('handles', () => {
  test('lie outside the ring and apart, each with 44 dp of its own both ways', () => {
    holdsFor(
      [anyDial],
      ({ arcs, ring }) => {
        for (const arc of arcs) {
          const centres = shownEnds(arc).map((end) => {
            const centre = handleCentre(arc, end, ring);
            const [angle, radius] = [angleOf(centre), radiusOf(centre)];
            const along = (dp) =>
              pointAt(angle + sideOf(arc, end, ring) * degreesOf(dp, radius), radius);
            const out = (dp) => pointAt(angle, ring.outer + dp);
            const found = [along(-11.9), along(31.9), out(0.1), out(43.9)];
            expect(found.map((point) => handleAt(point, arc, ring))).toEqual(Array(4).fill(end));
            expect(radius - HANDLE_SIZE / 2).toBeGreaterThan(ring.outer);
            return centre;
          });
          if (centres.length === 2)
            expect(distanceBetween(...centres)).toBeGreaterThan(HANDLE_SIZE - 0.1);
        }
      },
      100,
    );
  });
});

describe('a tap’s slot', () => {
  test('starts on the nearest quarter hour', () => {
    expect(tapped([], '09:07', '09:08')).toEqual(['new 09:00–09:30', 'new 09:15–09:45']);
  });

  test('is at noon for a tap at 11:59 on the morning half', () => {
    const { span } = on([], { format: '12' }).tap('11:59').effects.at(-1);
    expect(toTimes(span).startAt).toBe('2027-01-06T12:00');
  });

  test('takes an edge within 15 minutes, on the side of the tap', () => {
    expect(tapped(['A 09:10 09:50'], '10:05', '10:08', '08:56')).toEqual([
      'new 09:50–10:20',
      'new 10:15–10:45',
      'new 08:40–09:10',
    ]);
  });

  test('shifts or shrinks to fit its gap', () => {
    expect(tapped(['A 11:05 12:00'], '10:45')).toEqual(['new 10:35–11:05']);
    expect(tapped(['A 09:00 10:00', 'B 10:20 11:00'], '10:05', '10:15')).toEqual(
      Array(2).fill('new 10:00–10:20'),
    );
  });

  test('does not make way for an all-day event or a block of four hours', () => {
    const thumb = on(['Trip 00:00 23:59', 'Shift 11:05 15:05']);
    expect(thumb.tap(thumb.at('10:45', 90)).outcome()).toBe('new 10:45–11:15');
  });

  test('overlaps the event beside it in a free lane', () => {
    const thumb = on(['A 09:00 12:00', 'B 09:00 09:30']);
    const inLaneTwo = (time) => thumb.tap(thumb.at(time, 80)).outcome();
    expect(['09:40', '10:30', '11:55'].map(inLaneTwo)).toEqual([
      'new 09:30–10:00',
      'new 10:30–11:00',
      'new 11:30–12:00',
    ]);
  });

  test('on the rim, lies over an event or, near its end, after it', () => {
    const thumb = on(['A 09:00 11:00']);
    expect(['10:00', '10:55'].map((time) => thumb.tap(thumb.rim(time)).outcome())).toEqual([
      'new 10:00–10:30',
      'new 11:00–11:30',
    ]);
  });
});
