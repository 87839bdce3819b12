import { anEvent, aPlan, repeat } from '@test/plans';
import { at, Timetable } from '@test/timetable';

import { editQuestion } from '../text/scopeText';
import { shiftSpan } from '../time/days';
import { applyMoves } from './moves';
import { scopesFor } from './scopes';

// Storage, Undo and the reminders tell what changed by the records' identity.

const SCOPES = ['this', 'following', 'all'];
const single = Timetable.of(null);
const term = Timetable.of(repeat('weekly', { count: 6 }))
  .edit('01-11', { title: 'Intro' }, 'this')
  .delete('01-18', 'this')
  .edit('01-25', at('01-25', '14:00', '15:00'), 'this')
  .edit('02-01', { location: 'B2' }, 'following');

const expectSame = (records, others) =>
  expect(records.map((record, index) => record === others[index])).not.toContain(false);

test('an edit that changes nothing gives the same plan', () => {
  for (const scope of SCOPES) {
    for (const table of [single, term]) {
      const { recurrence } = table.on('01-11');
      expect(table.edit('01-11', { ...at('01-11'), recurrence }, scope).plan).toBe(table.plan);
    }
  }
});

test('an occurrence’s own repeat, handed back, does not end its series with its part', () => {
  const changed = term.edit('01-11', { ...term.on('01-11'), notes: 'Pen' }, 'all');
  expect(changed.lines()).toEqual(term.lines());
});

test('an exception holds only what differs, and goes when nothing does', () => {
  const series = Timetable.of(repeat('weekly'));
  const moved = series.edit('01-18', { ...at('01-19'), title: 'Test' }, 'this');
  const back = moved.edit('01-19', at('01-18'), 'this');
  expect(back.plan.exceptions).toStrictEqual([
    {
      eventId: 'Maths',
      originalStart: '2027-01-18T09:00',
      kind: 'modified',
      override: { title: 'Test' },
    },
  ]);
  expect(back.edit('01-18', { title: 'Maths' }, 'this').plan.exceptions).toEqual([]);
});

test('records that an edit or a delete leaves alone stay the same records', () => {
  const { events, exceptions } = term.plan;
  for (const changed of [
    term.edit('02-08', { title: 'Revision' }, 'following'),
    term.edit('02-01', { recurrence: repeat('weekly', { count: 8 }) }, 'all'),
    term.delete('02-08', 'following'),
  ]) {
    expect(changed.plan.events[0]).toBe(events[0]);
    expect(changed.plan.exceptions).toBe(exceptions);
  }
  const retimed = term.edit('02-08', at('02-08', '11:00', '12:00'), 'all').plan;
  expectSame(retimed.exceptions, exceptions);
  const rehoused = term.edit('01-11', { location: 'B2' }, 'all').plan;
  expect(rehoused.events[1]).toBe(events[1]);
});

test('a delete leaves no record of what it took', () => {
  expect(term.delete('01-25', 'following').plan).toMatchObject({
    events: [{ recurrence: { until: '2027-01-24' } }],
    exceptions: [{ override: { title: 'Intro' } }, { kind: 'deleted' }],
  });
  expect(single.delete('01-11', 'this').plan.events).toEqual([]);
});

test('an event keeps its id, and gains no fields, when it starts or stops repeating', () => {
  const started = single.edit('01-11', { recurrence: repeat('weekly') }, 'this');
  const [event] = single.plan.events;
  const updatedAt = started.context.now;
  expect(started.plan.events).toStrictEqual([
    { ...event, recurrence: repeat('weekly'), updatedAt },
  ]);
  expect(single.edit('01-11', { notes: 'Pen' }, 'this').plan.events).toStrictEqual([
    { ...event, notes: 'Pen', updatedAt },
  ]);
  expect(started.edit('01-11', { recurrence: null }, 'all').plan.events).toStrictEqual([
    { ...event, seriesId: 'Maths', updatedAt },
  ]);
});

test('a series that stops leaves no part behind that has only cancelled days', () => {
  const series = Timetable.of(repeat('weekly')).delete('01-11', 'this');
  const { plan } = series.edit('01-18', { recurrence: null }, 'following');
  expect(plan).toMatchObject({ events: [{ recurrence: null }], exceptions: [] });
});

test('an exception on a day that the series does not have stays out of sight', () => {
  const stray = {
    eventId: 'Maths',
    originalStart: '2027-01-13T09:00',
    kind: 'modified',
    override: { title: 'Stray' },
  };
  const series = new Timetable(
    aPlan(Timetable.of(repeat('weekly', { count: 2 })).plan.events, [stray]),
  );
  expect(series.prompt('01-11').all).toBe('2 events');
  expect(
    series.edit('01-11', { recurrence: repeat('daily', { count: 3 }) }, 'all').lines(),
  ).toEqual(['01-11', '01-12', '01-13']);
});

test('an exception with only a start, or only an end, keeps it as its own time', () => {
  const own = (date, override) => ({
    eventId: 'Maths',
    originalStart: `2027-${date}T09:00`,
    kind: 'modified',
    override,
  });
  const series = new Timetable(
    aPlan(Timetable.of(repeat('weekly', { count: 3 })).plan.events, [
      own('01-18', { startAt: '2027-01-18T14:00' }),
      own('01-25', { endAt: '2027-01-25T12:00' }),
    ]),
  );
  expect(series.edit('01-11', at('01-12'), 'all').lines()).toEqual([
    '01-12',
    '01-19 14:00-15:00',
    '01-26 09:00-12:00',
  ]);
});

test('of two moves of one occurrence, the later holds', () => {
  const table = new Timetable(
    aPlan([...term.plan.events, anEvent('Gym', '2027-02-09T09:00', '10:00')], term.plan.exceptions),
  );
  const by = (date, minutes) => ({
    occurrence: table.on(date),
    to: shiftSpan(table.on(date), minutes),
  });
  const moves = [by('02-08', 60), by('02-09', 60), by('02-08', 120), by('02-09', 30)];
  expect(
    new Timetable(applyMoves(table.plan, moves, table.context)).lines('02-08', '02-10'),
  ).toEqual(['02-08 11:00-12:00 B2', '02-09 09:30-10:30 Gym single']);
});

test('a single event raises no question, and an unknown scope is refused', () => {
  const offer = scopesFor(single.plan, single.on('01-11'), at('01-12'), single.context);
  expect([offer.scopes, editQuestion(offer, 0, '24')]).toEqual([['this'], null]);
  expect(() => term.edit('01-11', at('01-12'), 'every')).toThrow('not a scope');
  expect(() => term.delete('01-11', 'every')).toThrow('not a scope');
});

test('a fault is not passed off as the reason for leaving a scope out', () => {
  const newId = () => {
    throw new Error('No random numbers');
  };
  const context = { ...term.context, newId };
  expect(() => scopesFor(term.plan, term.on('02-08'), at('02-09'), context)).toThrow('No random');
});
