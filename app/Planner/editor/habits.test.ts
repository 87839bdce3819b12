import fc from 'fast-check';

import { blocksOn, FAMILIAR_DAY } from '../../../test/familiarDay';
import { anEvent, aPlan, repeat } from '../../../test/plans';
import { addDays, dayOf, shiftSpan, toDay, toMinute, toSpan, toTimes } from '../time/days';
import { historyFor, suggestHabits } from './habits';

const TODAY = '2027-01-06';

function habitsAt(events, startAt, typed = '') {
  const [plan, minute] = [aPlan(events), toMinute(startAt)];
  return suggestHabits(plan, historyFor(plan, dayOf(minute), toDay(TODAY)), minute, typed);
}
const titlesAt = (...given) => habitsAt(...given).map(({ title }) => title);
const once = (title, date = '2027-01-05') => anEvent(title, `${date}T09:00`, '10:00');

test('with no history there is nothing to offer', () => {
  expect(titlesAt([], `${TODAY}T09:00`)).toEqual([]);
  expect(titlesAt([], `${TODAY}T09:00`, 'a')).toEqual([]);
});

test('the first chip lays out a familiar day in order, however early or late it runs', () => {
  const yesterday = blocksOn('2027-01-05');
  const lateBy = fc.integer({ min: -24, max: 36 }).map((steps) => steps * 5);
  fc.assert(
    fc.property(lateBy, (minutes) => {
      const [first, ...rest] = blocksOn(TODAY).map((block) => ({
        ...block,
        ...toTimes(shiftSpan(toSpan(block), minutes)),
      }));
      let events = [...yesterday, first];
      for (const [nth, block] of rest.entries()) {
        const [chip] = habitsAt(events, block.startAt);
        expect(chip).toMatchObject({ title: block.title, endAt: yesterday[nth + 1].endAt });
        events = [...events, block];
      }
    }),
    { seed: 1, numRuns: 20 },
  );
});

test('far from the block before, the time of day decides', () => {
  const events = [...blocksOn('2027-01-05'), ...blocksOn(TODAY, FAMILIAR_DAY.slice(0, 1))];
  expect(titlesAt(events, `${TODAY}T19:00`)[0]).toBe('Dinner');
});

test('a block follows another across its usual gap', () => {
  const day = [
    ['Call', '15:00', '16:00'],
    ['Gym', '18:00', '19:00'],
  ];
  const events = [
    ...blocksOn('2027-01-05', day),
    ...blocksOn('2027-01-04', [['Tea', '16:00', '16:30']]),
    ...blocksOn(TODAY, day.slice(0, 1)),
  ];
  expect(titlesAt(events, `${TODAY}T16:00`)[0]).toBe('Gym');
});

test("a Saturday is offered last Saturday's blocks before the week's", () => {
  const week = [4, 5, 6, 7, 8].map((date) => once('Standup', `2027-01-0${date}`));
  const events = [once('Market', '2027-01-02'), ...week];
  expect(titlesAt(events, '2027-01-09T09:00')).toEqual(['Market', 'Standup']);
  expect(titlesAt(events, '2027-01-11T09:00')).toEqual(['Standup', 'Market']);
});

test("two earlier Wednesdays outweigh the week's other days", () => {
  const others = ['2026-12-31', '2027-01-01', '2027-01-04', '2027-01-05'];
  const events = [
    ...['2026-12-23', '2026-12-30'].map((date) => once('Lab', date)),
    ...others.map((date) => once('Shift', date)),
  ];
  expect(titlesAt(events, `${TODAY}T09:00`)).toEqual(['Lab', 'Shift']);
});

test('what the day already has gives way, and all-day events wait to be typed', () => {
  const events = [
    anEvent('Standup', '2026-12-01T09:00', '09:15', { recurrence: repeat('daily') }),
    anEvent('Holiday', '2027-01-05T00:00', '23:59'),
    once('Email'),
  ];
  expect(titlesAt(events, `${TODAY}T09:00`)).toEqual(['Email', 'Standup']);
  expect(titlesAt(events, `${TODAY}T09:00`, 'ho')).toEqual(['Holiday']);
});

test('one odd day does not set the length', () => {
  const lunch = (date, end) => blocksOn(date, [['Lunch', '12:00', end]]);
  const events = [
    ...['2026-12-31', '2027-01-01', '2027-01-04'].flatMap((date) => lunch(date, '13:00')),
    ...lunch('2027-01-05', '12:20'),
  ];
  expect(habitsAt(events, `${TODAY}T12:00`)[0].endAt).toMatch(/13:00$/);
});

test('habits outlast a long break, and reach a day far ahead', () => {
  expect(titlesAt(blocksOn('2026-06-03'), `${TODAY}T12:30`)[0]).toBe('Lunch');
  const events = [...blocksOn('2027-01-05'), once('Dentist', '2028-05-05')];
  expect(titlesAt(events, '2027-09-01T12:30')[0]).toBe('Lunch');
});

test('letters match the start of any word of any title, whatever its case, accents or age', () => {
  const events = [
    once('Chemistry', '2019-03-01'),
    once('Lunch', '2020-03-01'),
    once('Organic chemistry'),
    once('CHORES', '2027-01-04'),
    once('Chores'),
    once('Café', '2021-03-01'),
    once('週次会議', '2021-03-01'),
  ];
  const typed = (letters) => titlesAt(events, `${TODAY}T09:00`, letters);
  expect(typed(' ch')).toEqual(['Chores', 'Chemistry', 'Organic chemistry']);
  expect(typed('cafe')).toEqual(['Café']);
  expect(typed('会議')).toEqual(['週次会議']);
  expect(typed('.*')).toEqual([]);
});

test('opening reads only the days nearby, however large the plan', () => {
  let titlesRead = 0;
  const years = Array.from({ length: 3000 }, (_, nth) =>
    Object.defineProperty(once(`Old ${nth}`, addDays('2026-11-01', -nth)), 'title', {
      get() {
        titlesRead++;
        return `Old ${nth}`;
      },
    }),
  );
  const events = [...years, ...blocksOn('2027-01-05')];
  expect(titlesAt(events, `${TODAY}T07:00`)).toHaveLength(6);
  expect(titlesRead).toBe(0);
  expect(titlesAt(events, `${TODAY}T07:00`, 'old 2999')).toEqual(['Old 2999']);
});
