import { anyDial } from '@test/dials';
import { repeat } from '@test/plans';
import { holdsFor } from '@test/properties';
import { sceneOf, thumbOn, timesOf } from '@test/thumb';

import { pointAt } from '../layout/geometry';
import { isGrabbable, readingIn } from './dialState';
import { handleCentre } from './handles';

const BLOCKS = ['Call 12:00 12:30', 'Lunch 12:30 13:30'];
const DAILY = [['Gym', '14:00', '15:00', { recurrence: repeat('daily') }]];
const on = (blocks = BLOCKS) => thumbOn(sceneOf(blocks));
const phaseOf = (thumb) => thumb.state().phase.name;
const highlight = (thumb, title) =>
  thumb.send({ type: 'select', selection: { key: thumb.arc(title).key, isOnlyHighlighted: true } });

describe('with an arc selected', () => {
  test('it drags at once, and stays selected under its new key', () => {
    const thumb = on().select('12:15').grab('12:15').turn(-60).release();
    expect(thumb.outcome()).toBe('Call 11:00–11:30');
    expect(thumb.send({ type: 'saved', key: 'new' }).state().phase.selection.key).toBe('new');
  });

  test('a long-press on its neighbour takes the neighbour', () => {
    expect(on().select('12:15').hold('13:00').turn(120).release().outcome()).toBe(
      'Lunch 14:30–15:30',
    );
  });

  test('a swipe that begins elsewhere is left to the page', () => {
    const thumb = on().select('12:15').press('13:00');
    expect(isGrabbable(thumb.state())).toBe(false);
    expect(thumb.grab('13:00').turn(120).release().outcome()).toBe('nothing');
  });

  test('a tap on empty ring only lets go, and one on a handle does not', () => {
    const scene = sceneOf(BLOCKS);
    const thumb = thumbOn(scene).select('12:15');
    expect(phaseOf(thumb.tap(handleCentre(scene.arcs[0], 'end', scene.ring)))).toBe('selected');
    expect([thumb.tap('06:00').outcome(), phaseOf(thumb)]).toEqual(['nothing', 'idle']);
    expect(thumb.tap('06:00').outcome()).toBe('new 06:00–06:30');
  });

  test('it is let go when it leaves the dial', () => {
    const thumb = on().select('12:15');
    expect(phaseOf(thumb.send({ type: 'show', arcs: sceneOf(BLOCKS).arcs }))).toBe('selected');
    expect(phaseOf(thumb.send({ type: 'show', arcs: [] }))).toBe('idle');
  });
});

describe('a highlighted arc', () => {
  const CROWD = ['A', 'B', 'C', 'Under'].map((title) => `${title} 09:00 11:00`);

  test('drags from under a crowd, but only after a long-press', () => {
    const thumb = highlight(on([...CROWD, 'Over 09:30 10:30']), 'Under');
    const inLastLane = thumb.at('10:00', 75);
    expect(thumb.grab(inLastLane).lift()).toBe(null);
    expect(thumb.hold(inLastLane).lift().arc).toBe(thumb.arc('Under'));
    expect(thumb.send({ type: 'select' }).hold(inLastLane).lift().arc).toBe(thumb.arc('Over'));
  });

  test('swallows no tap', () => {
    expect(highlight(on(), 'Call').tap('06:00').outcome()).toBe('new 06:00–06:30');
  });
});

describe('a repeating event’s drop', () => {
  const dropped = () => on(DAILY).hold('14:30').turn(60).release();

  test('waits for its scope, and no touch does anything meanwhile', () => {
    const thumb = dropped();
    const [{ phase }, effects] = [thumb.state(), [...thumb.effects]];
    expect(effects.at(-1).type).toBe('askScope');
    thumb.tap('06:00').tap('14:30').hold('14:30').turn(120).release().hold(thumb.rim('14:30'));
    thumb
      .send({ type: 'cancel' })
      .send({ type: 'letGo' })
      .send({ type: 'adjust', drop: phase.drop });
    expect(thumb.state().phase).toBe(phase);
    expect(thumb.effects).toEqual(effects);
  });

  test('is saved with the answer, or put back with none', () => {
    const saving = dropped().send({ type: 'answer', scope: 'all' });
    expect(saving.effects.at(-1)).toMatchObject({ type: 'save', scope: 'all' });
    expect(phaseOf(saving.hold('14:30'))).toBe('saving');

    const dismissed = dropped().send({ type: 'answer', scope: null });
    expect([phaseOf(dismissed), dismissed.effects.at(-1).type]).toEqual(['idle', 'askScope']);
  });
});

test('a drag ends when its arcs change, and not while they stay', () => {
  const scene = sceneOf(BLOCKS);
  const thumb = thumbOn(scene).hold('13:00').turn(120);
  expect(phaseOf(thumb.send({ type: 'show', arcs: scene.arcs }))).toBe('dragging');
  thumb.send({ type: 'show', arcs: sceneOf(BLOCKS).arcs });
  expect(thumb.turn(30).release().outcome()).toBe('nothing');
});

test('a long-press on an all-day event opens it', () => {
  const thumb = on(['Trip 00:00 23:59']);
  expect(thumb.hold(thumb.at('09:00', 148)).outcome()).toBe('open Trip');
});

describe('a hold on the numerals', () => {
  const named = (thumb) => {
    const { arc, span } = readingIn(thumb.state());
    return `${arc?.occurrence.title ?? 'free'} ${timesOf(span)}`;
  };

  test('names each arc and gap in turn, with a tick for each arc', () => {
    const thumb = on([...BLOCKS, 'Tea 15:00 15:15']);
    const names = new Set([named(thumb.hold(thumb.rim('12:05')))]);
    for (let part = 0; part < 38; part++) names.add(named(thumb.turn(5, { steps: 1 })));
    expect([...names]).toEqual([
      'Call 12:00–12:30',
      'Lunch 12:30–13:30',
      'free 13:30–15:00',
      'Tea 15:00–15:15',
    ]);
    expect(thumb.felt()).toEqual(['lift', 'step', 'step']);
  });

  test('names every arc in one turn, covered ones too', () => {
    holdsFor(
      [anyDial],
      (scene) => {
        const onRim = (degrees) => pointAt(degrees, scene.ring.outer + 22);
        const thumb = thumbOn(scene).hold(onRim(0));
        const seen = new Set();
        for (let degrees = 0; degrees < 360; degrees++) {
          seen.add(readingIn(thumb.moveTo(onRim(degrees)).state()).arc);
        }
        expect(scene.arcs.filter((arc) => !seen.has(arc))).toEqual([]);
      },
      100,
    );
  });

  test('leaves the arc highlighted, and changes nothing', () => {
    const thumb = on();
    thumb.hold(thumb.rim('12:15')).turn(45).release();
    expect(thumb.state().phase.selection).toEqual({
      key: thumb.arc('Lunch').key,
      isOnlyHighlighted: true,
    });
    expect(thumb.outcome()).toBe('nothing');
  });

  test('keeps the arc that it named when the finger rolls off it', () => {
    const thumb = on();
    thumb.hold(thumb.rim('12:15')).turn(12).wait(200).turn(5, { steps: 2 }).release(16);
    expect(thumb.state().phase.selection.key).toBe(thumb.arc('Call').key);
  });

  test('gives way to a handle', () => {
    const scene = sceneOf(BLOCKS);
    const thumb = thumbOn(scene).select('12:15');
    expect(thumb.hold(handleCentre(scene.arcs[0], 'end', scene.ring)).lift().grip).toBe('end');
  });
});
