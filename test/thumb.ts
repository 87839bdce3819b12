import fc from 'fast-check';

import { layOutArcs } from '../app/Planner/dial/layout/arcs';
import { middleRadius, pointAt, ringFor } from '../app/Planner/dial/layout/geometry';
import { angleAt, periodOf } from '../app/Planner/dial/layout/period';
import { IDLE, liftIn } from '../app/Planner/dial/touch/dialState';
import { REST_MS } from '../app/Planner/dial/touch/drag';
import { step } from '../app/Planner/dial/touch/machine';
import { occurrencesOnDay } from '../app/Planner/repeat/occurrences';
import { toDay, toTimeOfDay, toWallClock } from '../app/Planner/time/days';
import { anEvent, aPlan } from './plans';

export const DAY = toDay('2027-01-06');
const MIDNIGHT = DAY * 1440;
const FRAME_MS = 16;

/** Takes `HH:mm`, or minutes from midnight. */
const minuteOf = (time) =>
  MIDNIGHT + (typeof time === 'number' ? time : +time.slice(0, 2) * 60 + +time.slice(3));

export const timesOf = ({ startMinute, endMinute }) =>
  `${toTimeOfDay(startMinute)}–${toTimeOfDay(endMinute)}`;

/** Blocks are lines such as `Gym 14:00 15:00`, or `[title, start, end, more]`. */
export function sceneOf(blocks, { size = 370, format = '24', half = 'am' } = {}) {
  const plan = aPlan(
    blocks.map((block) => {
      const [title, start, end, more] = typeof block === 'string' ? block.split(' ') : block;
      return anEvent(title, toWallClock(minuteOf(start)), toWallClock(minuteOf(end)), more);
    }),
  );
  const [period, ring] = [periodOf(DAY, half, format), ringFor(size)];
  const arcs = layOutArcs(occurrencesOnDay(plan, DAY), period, ring);
  return { plan, format, period, ring, arcs };
}

/** A thumb on the state machine, with a clock of its own. Places are times or points. */
export function thumbOn(scene) {
  let [state, nowMs, point] = [IDLE, 0, { x: 0, y: 0 }];
  let timers = [];
  const effects = [];
  const send = (event) => {
    const next = step(state, event);
    state = next.state;
    effects.push(...next.effects);
    timers.push(...next.effects.filter(({ type }) => type === 'awaitRest'));
    return thumb;
  };
  const at = (time, radius = middleRadius(scene.ring)) =>
    pointAt(angleAt(minuteOf(time), scene.period), radius);
  const pointOf = (place) => (typeof place === 'object' ? place : at(place));
  const finger = () => ({ point, atMs: nowMs });

  const thumb = {
    at,
    rim: (time) => at(time, scene.ring.outer + 22),
    arc: (title) => scene.arcs.find(({ occurrence }) => occurrence.title === title),
    send,
    effects,
    state: () => state,
    lift: () => liftIn(state),
    shown: () => timesOf(liftIn(state).span),
    felt: () => effects.flatMap(({ haptic }) => haptic ?? []),
    wait(ms) {
      nowMs += ms;
      const due = timers.filter(({ sinceMs }) => sinceMs + REST_MS <= nowMs);
      timers = timers.filter((timer) => !due.includes(timer));
      for (const { sinceMs } of due) send({ type: 'rest', sinceMs });
      return thumb;
    },
    press(place) {
      point = pointOf(place);
      return send({ type: 'press', scene, point });
    },
    tap: (place) => thumb.press(place).send({ type: 'tap', scene }),
    hold: (place) => thumb.press(place).wait(350).send({ type: 'hold', scene, finger: finger() }),
    grab: (place) => thumb.press(place).send({ type: 'grab', scene, finger: finger() }),
    select: (place) => thumb.hold(place).release(),
    moveTo(place, afterMs = FRAME_MS) {
      thumb.wait(afterMs);
      point = pointOf(place);
      return send({ type: 'move', finger: finger(), inWindow: point });
    },
    /** Goes in a straight line. */
    slideTo(place, steps = 8) {
      const [from, to] = [point, pointOf(place)];
      for (let part = 1; part <= steps; part++) {
        const along = (axis) => from[axis] + ((to[axis] - from[axis]) * part) / steps;
        thumb.moveTo({ x: along('x'), y: along('y') });
      }
      return thumb;
    },
    /** Goes round by so many minutes, and out by so many dp. */
    turn(minutes, { out = 0, steps = Math.ceil(Math.abs(minutes) / 60) + 3, afterMs } = {}) {
      const [angle, radius] = [
        (Math.atan2(point.x, -point.y) * 180) / Math.PI,
        Math.hypot(point.x, point.y),
      ];
      const degrees = angleAt(scene.period.startMinute + minutes, scene.period);
      for (let part = 1; part <= steps; part++) {
        thumb.moveTo(
          pointAt(angle + (degrees * part) / steps, radius + (out * part) / steps),
          afterMs,
        );
      }
      return thumb;
    },
    nudge: ({ x, y }, afterMs?) => thumb.moveTo({ x: point.x + x, y: point.y + y }, afterMs),
    release: (afterMs = 200) => thumb.wait(afterMs).send({ type: 'release', atMs: nowMs }),
    /** What the last touch came to, such as `Gym 14:00–15:40`, `new 09:00–09:30` or `open Gym`. */
    outcome() {
      const last = effects.findLast(({ type }) => type !== 'haptic' && type !== 'awaitRest');
      if (!last) return 'nothing';
      if (last.type === 'open') return `open ${last.occurrence.title}`;
      if (last.type === 'create') return `new ${timesOf(last.span)}`;
      const [{ occurrence, to }] = last.drop.moves;
      return `${occurrence.title} ${timesOf(to)}`;
    },
  };
  return thumb;
}

/** Anywhere within 3 dp. */
export const thumbError = fc
  .tuple(fc.integer({ min: 0, max: 359 }), fc.constantFrom(0, 1, 2, 2.5, 3, 3, 3))
  .map(([degrees, length]) => pointAt(degrees, length));

export const off = (point, error) => ({ x: point.x + error.x, y: point.y + error.y });

/** Either dial on a phone of 320 to 430 dp, where the dial is 280 to 410. */
export const anyPhone = fc.record({
  size: fc.integer({ min: 280, max: 410 }),
  format: fc.constantFrom('12', '24'),
});

/** A morning of blocks, most of them back to back, as `[title, start, end]` in minutes. */
export const anyChain = (lengths = [15, 30, 45, 60, 90, 120]) =>
  fc
    .array(fc.tuple(fc.constantFrom(0, 0, 0, 30, 60, 90), fc.constantFrom(...lengths)), {
      minLength: 2,
      maxLength: 10,
      size: 'max',
    })
    .map((pairs) => {
      let end = 60;
      return pairs
        .map(([gap, length], index) => [`B${index}`, end + gap, (end += gap + length)])
        .filter(([, , until]) => until <= 660);
    });
