import { holdsFor } from '@test/properties';
import { anyPhone, DAY, sceneOf, thumbOn } from '@test/thumb';
import fc from 'fast-check';

import { durationOf, toTimes } from '../../time/days';
import { minuteShowing } from './follow';
import { handleCentre } from './handles';

const CENTRE = { x: 0, y: 0 };
const on = (blocks, phone?) => thumbOn(sceneOf(blocks, phone));
const gym = (phone?) => on(['Gym 14:00 15:00'], phone);

test('acceptance 5 is one gesture', () => {
  expect(gym().hold('15:00').turn(40).release().outcome()).toBe('Gym 14:00–15:40');
});

test('wherever the finger goes, the event stays valid and only the gripped part changes', () => {
  const coordinate = fc.integer({ min: -200, max: 200 });
  const anyPath = fc.array(fc.record({ x: coordinate, y: coordinate }), { maxLength: 30 });
  const anyPress = fc.constantFrom('03:05', '04:30', '05:55');
  holdsFor([anyPhone, anyPress, anyPath], (phone, press, path) => {
    const thumb = on(['Work 03:00 06:00', 'Tea 07:03 07:31', 'Late 23:00 23:59'], phone).hold(
      press,
    );
    const { grip, span: original } = thumb.lift();
    const kept = { start: (one) => one.endMinute, end: (one) => one.startMinute, body: durationOf }[
      grip
    ];
    for (const point of path) {
      const { span } = thumb.moveTo(point).lift();
      expect(durationOf(span)).toBeGreaterThanOrEqual(5);
      expect(durationOf(span)).toBeLessThanOrEqual(1440);
      expect(kept(span)).toBe(kept(original));
      expect(Number.isInteger(span.startMinute) && Number.isInteger(span.endMinute)).toBe(true);
    }
  });
});

test('a move follows the finger through the top to within half a step, and comes back exactly', () => {
  const anyTravel = fc.integer({ min: -3000, max: 3000 }).filter((one) => Math.abs(one) > 20);
  holdsFor([anyPhone, anyTravel], (phone, minutes) => {
    const thumb = on(['Gym 04:07 04:52'], phone).hold('04:30');
    const original = thumb.lift().span;
    const travel = thumb.turn(minutes).lift().span.startMinute - original.startMinute;
    expect(Math.abs(travel - minutes)).toBeLessThanOrEqual(2.5);
    expect(thumb.turn(-minutes).lift().span).toEqual(original);
  });
});

test('an end stops at five minutes and at 24 hours, and never flips', () => {
  const lengthAfter = (minutes) => durationOf(gym().hold('15:00').turn(minutes).lift().span);
  expect([-400, 180, 2000].map(lengthAfter)).toEqual([5, 240, 1440]);
});

describe('the dead zone', () => {
  test('ends when the finger rests away from the press, and travel counts from the press', () => {
    const thumb = gym().hold('14:30').turn(5);
    expect(thumb.wait(250).shown()).toBe('14:00–15:00');
    expect(thumb.wait(100).shown()).toBe('14:05–15:05');
    expect(thumb.turn(-10).shown()).toBe('13:55–14:55');
  });

  test('does not come back once the finger has left it', () => {
    expect(gym().hold('14:30').turn(30).turn(-25).shown()).toBe('14:05–15:05');
  });

  test('outlasts any wait at the press itself', () => {
    expect(gym().hold('14:30').wait(2000).turn(10).release(50).outcome()).toBe('nothing');
  });

  test('lies where the thumb had settled when the arc lifted', () => {
    const scene = sceneOf(['Gym 14:00 15:00']);
    const thumb = thumbOn(scene).press('14:25');
    thumb.send({ type: 'hold', scene, finger: { point: thumb.at('14:38'), atMs: 0 } });
    expect(thumb.wait(1000).release().outcome()).toBe('nothing');
  });
});

describe('a neighbour’s edge', () => {
  const chain = () => on(['Gym 14:00 15:00', 'Tea 15:00 16:00', 'Walk 17:00 18:00']);

  test('does not attract the arc that started against it', () => {
    for (const [minutes, times] of [
      [5, '14:05–15:05'],
      [-5, '13:55–14:55'],
      [10, '14:10–15:10'],
    ]) {
      expect(chain().hold('14:30').turn(minutes).release(400).outcome()).toBe(`Gym ${times}`);
    }
  });

  test('is felt more firmly than a step', () => {
    const thumb = chain().hold('15:30').turn(30, { steps: 1 }).turn(22, { steps: 1 });
    expect([thumb.shown(), thumb.felt()]).toEqual(['16:00–17:00', ['lift', 'step', 'flush']]);
  });

  test('leaves a mark just past its pull to an exact aim from either side', () => {
    expect([45, 75].map((minutes) => chain().hold('15:30').turn(minutes).shown())).toEqual([
      '15:45–16:45',
      '16:15–17:15',
    ]);
  });

  test('attracts across midnight, but an all-day event has none', () => {
    const blocks = ['Late 22:00 23:00', 'Trip 00:00 23:59'];
    const moved = (all) => on(all).hold('22:30').turn(119).shown();
    expect(moved([...blocks, ['Flight', 1440 + 62, 1440 + 200]])).toBe('00:02–01:02');
    expect(moved(blocks)).toBe('00:00–01:00');
  });
});

describe('the touch that lifted an arc', () => {
  const scene = sceneOf(['Call 14:00 14:30', 'Tea 14:30 15:30']);
  const handle = (end) => handleCentre(scene.arcs[0], end, scene.ring);

  test.each([
    ['end', 20, '14:00–14:50'],
    ['start', -20, '13:40–14:30'],
  ])('slides out, rests, and takes the %s handle', (end, minutes, times) => {
    const thumb = thumbOn(scene).hold('14:15').slideTo(handle(end));
    expect([thumb.shown(), thumb.lift().grip]).toEqual(['14:00–14:30', 'body']);
    expect(thumb.wait(320).lift().grip).toBe(end);
    expect(thumb.turn(minutes).release().outcome()).toBe(`Call ${times}`);
  });

  test('passes over a handle without taking it', () => {
    const thumb = thumbOn(scene).hold('14:15').slideTo(handle('end')).turn(120).wait(400);
    expect(thumb.lift().grip).toBe('body');
  });

  test('takes none once a time has changed, even if it changes back', () => {
    const thumb = thumbOn(scene).hold('14:15').turn(30).turn(-30).slideTo(handle('end')).wait(400);
    expect(thumb.lift().grip).toBe('body');
  });

  test('still moves the arc when it drifts outward on the way', () => {
    const thumb = gym().hold('14:30').turn(60, { out: 55, steps: 12 });
    expect(thumb.release(400).outcome()).toBe('Gym 15:00–16:00');
  });
});

describe('the centre', () => {
  test('abandons a drag that is released there', () => {
    const thumb = gym().hold('14:30').turn(120).slideTo(CENTRE);
    expect([thumb.shown(), thumb.release().outcome()]).toEqual(['14:00–15:00', 'nothing']);
  });

  test('is a short cut to the other side, slowly or in one stride', () => {
    for (const steps of [1, 20]) {
      expect(gym().hold('14:30').slideTo('02:00', steps).release().outcome()).toBe(
        'Gym 01:30–02:30',
      );
      expect(gym().hold('14:30').slideTo('03:00', steps).release().outcome()).toBe(
        'Gym 02:30–03:30',
      );
    }
  });
});

test('a short cut through the centre stays in the half that the finger had reached', () => {
  for (const steps of [1, 20]) {
    const thumb = on(['Gym 10:30 11:30'], { format: '12' }).hold('11:00').turn(120);
    expect(thumb.slideTo('18:30', steps).release().outcome()).toBe('Gym 18:00–19:00');
  }
});

test('a short cut through the centre comes back to the day that the dial shows', () => {
  const thumb = on(['Late 22:30 23:30']).hold('23:00').turn(180).slideTo('14:00', 20);
  expect(toTimes(thumb.lift().span).startAt).toBe('2027-01-06T13:30');
});

describe('the week strip', () => {
  const strip = { monday: DAY - 2, left: -175, width: 350, bottom: -185 };
  const overDay = (column) => ({ x: -150 + column * 50, y: -210 });
  const lifted = (press = '14:30', phone?) =>
    gym(phone).hold(press).send({ type: 'findStrip', strip });
  const droppedAt = (thumb) => toTimes(thumb.release().effects.at(-1).drop.moves[0].to);

  test('takes an arc at its original times, whatever the finger crossed and whichever part it held', () => {
    const ways = [
      lifted().slideTo(overDay(4), 30),
      lifted().turn(700).slideTo(overDay(4)),
      lifted('15:00').slideTo(CENTRE).slideTo(overDay(4)),
      lifted('14:30', { format: '12', half: 'pm' }).turn(-200).slideTo(overDay(4)),
    ];
    for (const thumb of ways) {
      expect([thumb.shown(), thumb.lift().over]).toEqual(['14:00–15:00', DAY + 2]);
      expect(droppedAt(thumb)).toEqual({ startAt: '2027-01-08T14:00', endAt: '2027-01-08T15:00' });
    }
  });

  test('changes nothing on the arc’s own day', () => {
    expect(lifted().slideTo(overDay(2)).release().outcome()).toBe('nothing');
  });

  test('lets the finger come back to the ring, on the day where it began', () => {
    const thumb = lifted().turn(540).slideTo(overDay(3)).slideTo(overDay(5)).slideTo('03:30');
    expect(droppedAt(thumb).startAt).toBe('2027-01-06T03:00');
  });

  test('is nothing to a sweep', () => {
    const thumb = gym().hold('22:00').send({ type: 'findStrip', strip }).slideTo(overDay(3));
    expect(thumb.lift().over).toBe('ring');
  });
});

describe('a sweep', () => {
  test('keeps its free end under the finger, either way from its start and through midnight', () => {
    const sweep = (from, minutes) => on([]).hold(from).turn(minutes).release().outcome();
    expect([sweep('09:06', 89), sweep('09:06', -51), sweep('23:00', 150)]).toEqual([
      'new 09:00–10:35',
      'new 08:15–09:00',
      'new 23:00–01:30',
    ]);
  });

  test('says whether its length is the user’s own', () => {
    const isSwept = (minutes) =>
      on([]).hold('09:00').turn(minutes).release().effects.at(-1).isSwept;
    expect([0, 30].map(isSwept)).toEqual([false, true]);
  });

  test('begun just after a block leaves that block alone', () => {
    for (const block of ['Call 13:30 14:00', 'Work 12:00 14:00']) {
      expect(on([block]).hold('14:10').turn(50).release().outcome()).toBe('new 14:00–15:00');
    }
  });
});

test('the half follows the finger, but the day waits for the drop', () => {
  const shownAfter = (minutes) => {
    const thumb = on(['Gym 11:00 12:00'], { format: '12' }).hold('11:30').turn(minutes);
    return toTimes(thumb.lift().period).startAt.slice(8);
  };
  expect([25, 35, 900].map(shownAfter)).toEqual(['06T00:00', '06T12:00', '06T12:00']);

  const period = { startMinute: 1440, endMinute: 2880 };
  const showing = (startMinute, endMinute) => minuteShowing({ startMinute, endMinute }, period);
  expect([showing(1380, 1445), showing(2940, 2970)]).toEqual([1440, 2940]);
});
