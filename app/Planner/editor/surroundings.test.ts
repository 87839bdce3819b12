import { blocksOn } from '../../../test/familiarDay';
import { anEvent, aPlan } from '../../../test/plans';
import { toMinute, toSpan, toTimeOfDay, toTimes } from '../time/days';
import { slotAfter } from './newSlot';
import { betterStart, describeSurroundings, othersAround } from './surroundings';

const DATE = '2027-01-06';
const at = (time) => toMinute(`${DATE}T${time}`);
const from = (start, end) => ({ startMinute: at(start), endMinute: at(end) });
const PLAN = aPlan(
  blocksOn(DATE, [
    ['Holiday', '00:00', '23:59'],
    ['Office', '08:00', '13:00'],
    ['Standup', '09:00', '09:15'],
    ['Review', '09:30', '10:00'],
    ['Client call', '15:00', '16:00'],
    ['Gym', '18:00', '19:00'],
    ['A film that has a very long name', '22:00', '23:45'],
  ]),
);

test.each([
  ['16:00', '18:00', 'After Client call, before Gym', false],
  ['16:30', '17:00', '30m after Client call, 1h before Gym', false],
  ['09:15', '09:30', 'During Office, after Standup, before Review', false],
  ['06:00', '07:00', '1h before Office', false],
  ['19:00', '22:00', 'After Gym, before A film that has a ver…', false],
  ['15:30', '16:30', 'Overlaps Client call', true],
  ['15:30', '18:30', 'Overlaps Client call and 1 more', true],
])('%s to %s is "%s"', (start, end, text, isClash) => {
  const span = from(start, end);
  expect(describeSurroundings(span, othersAround(PLAN, span))).toEqual({ text, isClash });
});

test('an event is not its own neighbour, and a night meets the next morning', () => {
  const run = anEvent('Run', '2027-01-07T06:00', '07:00');
  const said = (span, own?) => describeSurroundings(span, othersAround(aPlan([run]), span, own));
  const own = { eventId: 'Run', originalStart: run.startAt };
  expect(said(toSpan(run), own).text).toBe('Nothing else on this day');
  expect(said({ startMinute: at('23:00'), endMinute: toMinute(run.endAt) }).text).toBe(
    'Around Run',
  );
});

describe('a better start', () => {
  function offered(start, end, usual?, now = '07:00') {
    const span = from(start, end);
    const habit = usual && { startAt: `2027-01-05T${usual}` };
    const better = betterStart(span, othersAround(PLAN, span), habit, at(now));
    return better && `${better.kind} ${toTimeOfDay(better.startMinute)}`;
  }

  test('ends a clash in the first gap that is long enough, on the same day', () => {
    expect(offered('09:00', '09:15')).toBe('free 09:15');
    expect(offered('09:00', '09:30')).toBe('free 10:00');
    expect(offered('12:30', '13:30')).toBe('free 13:00');
    expect(offered('23:00', '23:30')).toBeNull();
    expect(offered('16:00', '17:00')).toBeNull();
  });

  test("is the title's usual one, unless that is taken or past", () => {
    expect(offered('16:00', '17:00', '19:30')).toBe('usual 19:30');
    expect(offered('16:00', '17:00', '16:00')).toBeNull();
    expect(offered('16:00', '17:00', '18:30')).toBeNull();
    expect(offered('16:00', '17:00', '14:00', '14:30')).toBeNull();
  });
});

test.each([
  ['15:00', '16:00', '06T16:00', '06T16:30'],
  ['17:00', '17:40', '06T17:40', '06T18:00'],
  ['17:00', '18:00', '06T18:00', '06T18:30'],
  ['23:45', '24:00', '07T00:00', '07T00:30'],
  ['00:00', '23:59', '06T10:30', '06T11:00'],
])('the block after %s to %s is %s to %s', (start, end, startAt, endAt) => {
  expect(toTimes(slotAfter(PLAN, from(start, end), at('10:10')))).toEqual({
    startAt: `2027-01-${startAt}`,
    endAt: `2027-01-${endAt}`,
  });
});
