import { holdsFor } from '@test/properties';
import { anyChain, anyPhone, DAY, off, sceneOf, thumbError, thumbOn, timesOf } from '@test/thumb';
import fc from 'fast-check';

import { angleOf, degreesOf, middleRadius, pointAt } from '../layout/geometry';
import { minutesIn } from '../layout/period';
import { handleCentre } from './handles';

const times = (start, end) =>
  timesOf({ startMinute: DAY * 1440 + start, endMinute: DAY * 1440 + end });
const minutesPerDp = ({ ring, period }) => minutesIn(degreesOf(1, middleRadius(ring)), period);
const anyIndex = fc.nat(20);

// A quarter of an hour is 5.4 dp on the smallest dial, so two of them side by side are too close.
const isAmongSlivers = (blocks, index) =>
  [blocks[index - 1], blocks[index + 1]].some(
    (other) => other && other[2] - other[1] === 15 && blocks[index][2] - blocks[index][1] === 15,
  );

test('an aim at an arc’s middle opens it or moves it, whichever arc is selected', () => {
  holdsFor([anyPhone, anyChain(), anyIndex, thumbError], (phone, blocks, other, error) => {
    const scene = sceneOf(blocks, phone);
    const { key, from, to } = scene.arcs[other % scene.arcs.length];
    const selection = { key, isOnlyHighlighted: false };
    blocks.forEach(([title, start, end], index) => {
      if (isAmongSlivers(blocks, index)) return;
      const thumb = thumbOn(scene).send({ type: 'select', selection });
      const aim = off(thumb.at((start + end) / 2), error);
      const { arc, grip } = thumb.hold(aim).lift();
      // A quarter of an hour can be under 6 dp, and a selected neighbour keeps all of its own shape.
      if (angleOf(aim) >= from && angleOf(aim) <= to && thumb.arc(title).key !== key) {
        expect([end - start, arc.key]).toEqual([15, key]);
        return;
      }
      expect([arc.occurrence.title, grip]).toEqual([title, 'body']);
      expect(thumb.release().tap(aim).outcome()).toBe(`open ${title}`);
    });
  });
});

test('an aim at a free end of an hour’s arc, or half an hour’s on the 12-hour dial, takes it', () => {
  holdsFor([anyPhone, anyChain(), thumbError], (phone, blocks, error) => {
    const scene = sceneOf(blocks, phone);
    blocks.forEach(([title, start, end], index) => {
      if (end - start < (phone.format === '24' ? 60 : 30)) return;
      const freeEnds = [
        ['start', start, blocks[index - 1]?.[2] !== start],
        ['end', end, blocks[index + 1]?.[1] !== end],
      ].filter(([, , isFree]) => isFree);
      for (const [meant, minute] of freeEnds) {
        const thumb = thumbOn(scene);
        const { arc, grip } = thumb.hold(off(thumb.at(minute), error)).lift();
        expect([arc?.occurrence.title, grip]).toEqual([title, meant]);
      }
    });
  });
});

test('an aim at a handle takes it, however short its arc', () => {
  const lengths = [5, 10, 15, 30, 60, 240];
  holdsFor([anyPhone, anyChain(lengths), thumbError], (phone, blocks, error) => {
    const scene = sceneOf(blocks, phone);
    for (const arc of scene.arcs) {
      for (const end of ['start', 'end']) {
        const selection = { key: arc.key, isOnlyHighlighted: false };
        const thumb = thumbOn(scene).send({ type: 'select', selection });
        const lift = thumb.grab(off(handleCentre(arc, end, scene.ring), error)).lift();
        expect([lift.arc, lift.grip]).toEqual([arc, end]);
      }
    }
  });
});

test('a move aimed at a neighbour’s edge lands flush, on the grid or off it', () => {
  const anyLength = fc.constantFrom(15, 30, 45, 60, 90);
  const anyEdge = fc.integer({ min: 360, max: 420 });
  holdsFor(
    [anyPhone, anyLength, anyEdge, fc.boolean(), thumbError],
    (phone, length, edge, isAfter, error) => {
      const blocks = [
        ['Moved', 60, 60 + length],
        ['Fixed', edge, edge + 100],
      ];
      const thumb = thumbOn(sceneOf(blocks, phone)).hold(60 + length / 2);
      const start = isAfter ? edge + 100 : edge - length;
      thumb
        .turn(start - 60)
        .nudge(error)
        .release();
      expect(thumb.outcome()).toBe(`Moved ${times(start, start + length)}`);
    },
  );
});

test('in a chain, a block aimed at the end of any other lands there', () => {
  holdsFor([anyPhone, anyChain([30, 60, 90]), anyIndex, thumbError], (phone, blocks, at, error) => {
    const [, , edge] = blocks[at % blocks.length];
    const scene = sceneOf([...blocks, ['Moved', 0, 30]], phone);
    const thumb = thumbOn(scene).hold(15).turn(edge).nudge(error).release();
    expect(thumb.outcome()).toBe(`Moved ${times(edge, edge + 30)}`);
  });
});

test('an end or a sweep aimed at the next block lands flush with it', () => {
  const anyEdge = fc.integer({ min: 300, max: 600 });
  holdsFor([anyPhone, anyEdge, thumbError, thumbError], (phone, edge, pressError, error) => {
    const scene = sceneOf(['First 01:00 03:00', ['Next', edge, edge + 60]], phone);
    const resizing = thumbOn(scene);
    resizing
      .hold(off(resizing.at(180), pressError))
      .turn(edge - 180)
      .nudge(error)
      .release();
    expect(resizing.outcome()).toBe(`First ${times(60, edge)}`);

    const sweeping = thumbOn(scene)
      .hold(180 + 12)
      .turn(edge - 192)
      .nudge(error)
      .release();
    expect(sweeping.outcome()).toBe(`new ${times(180, edge)}`);
  });
});

test('a tap just after a block never takes it, and within 15 minutes starts at its end', () => {
  holdsFor([anyPhone, anyChain([30, 45, 60, 90]), thumbError], (phone, blocks, error) => {
    const scene = sceneOf(blocks, phone);
    const [, , end] = blocks.at(-1);
    const thumb = thumbOn(scene);
    const touch = off(thumb.at(end + 3.1 * minutesPerDp(scene)), error);
    const minutesAfter = minutesIn(angleOf(touch), scene.period) - end;
    const start = minutesAfter < 15.5 ? end : end + 15;
    expect(thumb.tap(touch).outcome()).toBe(`new ${times(start, start + 30)}`);
  });
});

test('away from neighbours, an exact aim at any five-minute mark gives that mark', () => {
  const anySteps = fc.integer({ min: -11, max: 60 }).filter((steps) => steps !== 0);
  const anyGrip = fc.constantFrom('start', 'body', 'end');
  holdsFor([anyPhone, anySteps, anyGrip], (phone, steps, grip) => {
    const minutes = steps * 5 * (grip === 'start' ? -1 : 1);
    const thumb = thumbOn(sceneOf([['Gym', 330, 390]], phone));
    thumb.hold({ start: 332, body: 360, end: 388 }[grip]).turn(minutes).release(400);
    const start = grip === 'end' ? 330 : 330 + minutes;
    expect(thumb.outcome()).toBe(`Gym ${times(start, grip === 'start' ? 390 : 390 + minutes)}`);
  });
});

test('moving slowly on from a neighbour’s edge, either way, passes every mark', () => {
  holdsFor(
    [anyPhone, fc.constantFrom(-1, 1)],
    (phone, way) => {
      const scene = sceneOf(['Gym 01:00 02:00', 'Tea 06:00 09:00'], phone);
      const thumb = thumbOn(scene).hold('01:30').turn(240).wait(200);
      const seen = new Set([thumb.shown()]);
      for (let dp = 0; dp < 20; dp += 0.5) {
        seen.add(thumb.turn(way * 0.5 * minutesPerDp(scene), { steps: 1, afterMs: 40 }).shown());
      }
      const marks = [0, 5, 10, 15].map((minutes) =>
        times(300 + way * minutes, 360 + way * minutes),
      );
      expect([...seen].slice(0, 4)).toEqual(marks);
    },
    100,
  );
});

test('a wobble of up to 6 dp after a long-press changes nothing', () => {
  const anyWobble = fc.array(
    thumbError.map(({ x, y }) => ({ x: x * 2, y: y * 2 })),
    { maxLength: 12 },
  );
  holdsFor([anyPhone, anyChain(), anyWobble], (phone, blocks, wobble) => {
    const [, start, end] = blocks[0];
    const thumb = thumbOn(sceneOf(blocks, phone)).hold((start + end) / 2);
    for (const error of wobble) thumb.moveTo(off(thumb.at((start + end) / 2), error));
    expect(thumb.release(50).outcome()).toBe('nothing');
    expect(thumb.state().phase.name).toBe('selected');
  });
});

test('the roll of a lifting finger changes nothing', () => {
  holdsFor([anyPhone, fc.integer({ min: 1, max: 40 }), thumbError], (phone, steps, { x, y }) => {
    const thumb = thumbOn(sceneOf(['Gym 01:00 02:00'], phone))
      .hold('01:30')
      .turn(steps * 5);
    thumb.wait(320).nudge({ x, y }).nudge({ x, y }).release(16);
    expect(thumb.outcome()).toBe(`Gym ${times(60 + steps * 5, 120 + steps * 5)}`);
  });
});

test('a roll changes nothing after a thumb that was still creeping, or had only just stopped', () => {
  const anyApproach = fc.record({
    frames: fc.integer({ min: 6, max: 20 }),
    dpPerFrame: fc.constantFrom(0, 0.1, 0.2),
  });
  holdsFor([anyPhone, anyApproach, thumbError], (phone, { frames, dpPerFrame }, error) => {
    const scene = sceneOf(['Gym 01:00 02:00'], phone);
    const creep = frames * dpPerFrame * minutesPerDp(scene);
    const thumb = thumbOn(scene).hold('01:30');
    thumb.turn(121 - creep).turn(creep, { steps: frames });
    thumb.nudge(error).nudge(error).release(16);
    expect(thumb.outcome()).toBe('Gym 03:00–04:00');
  });
});

test('a thumb that slows down and lifts at once keeps all its travel', () => {
  holdsFor([anyPhone, fc.integer({ min: 6, max: 40 })], (phone, steps) => {
    const thumb = thumbOn(sceneOf(['Gym 01:00 02:00'], phone)).hold('01:30');
    for (let frame = 1; frame <= 20; frame++) {
      thumb.moveTo(90 + steps * 5 * (1 - (1 - frame / 20) ** 2));
    }
    expect(thumb.release(16).outcome()).toBe(`Gym ${times(60 + steps * 5, 120 + steps * 5)}`);
  });
});

test('a trembling thumb still rests, and so nudges', () => {
  const anyShake = fc.integer({ min: 0, max: 359 }).map((degrees) => pointAt(degrees, 0.7));
  holdsFor([fc.array(anyShake, { minLength: 24 })], (tremor) => {
    const thumb = thumbOn(sceneOf(['Gym 01:00 02:00'])).hold('01:30');
    for (const error of tremor) thumb.moveTo(off(thumb.at('01:40'), error));
    expect(thumb.release(16).outcome()).toBe('Gym 01:10–02:10');
  });
});
