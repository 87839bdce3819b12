import { anEvent, inCategory, repeat } from '../../../test/plans';
import { EVENT_COLORS, STARTING_CATEGORIES as CATEGORIES } from '../categories';
import { toDay, toMinute } from '../time/days';
import { withEnding, withWeekdayToggled } from './draftRepeat';
import {
  chooseCategory,
  chooseColor,
  chooseFrequency,
  openDraft,
  pickDay,
  pickEnd,
  pickStart,
  setRepeat,
  switchAllDay,
  takeHabit,
  typeTitle,
  withFields,
} from './draftState';
import { withLength } from './draftTimes';

const BLANK = anEvent('', '2027-01-06T16:00', '16:30');
const ALARM = { offsetMinutes: 15, delivery: 'alarm' };
const GYM = anEvent('Gym', '2027-01-05T18:00', '19:30', {
  ...inCategory('health'),
  location: 'Riverside',
  notes: 'Legs',
  reminder: ALARM,
});

const opened = (draft, opening = {}) =>
  openDraft(draft, { categories: CATEGORIES, nowMinute: toMinute('2027-01-06T10:10'), ...opening });
const after = (state, ...changes) => changes.reduce((now, change) => change(now), state).draft;
const take = (habit) => takeHabit(habit, CATEGORIES);
const onDay = (date) => pickDay(toDay(date));

describe('a title chip', () => {
  test('brings its category, colour, place, reminder and length, and nothing else', () => {
    expect(after(opened(BLANK), take({ ...GYM, recurrence: repeat('daily') }))).toEqual({
      ...BLANK,
      ...inCategory('health'),
      title: 'Gym',
      endAt: '2027-01-06T17:30',
      location: 'Riverside',
      reminder: ALARM,
    });
  });

  test('leaves a length that was swept or set, and a place that was typed', () => {
    expect(after(opened(BLANK, { isSwept: true }), take(GYM)).endAt).toBe(BLANK.endAt);
    const setLength = pickEnd((span) => withLength(span, 45));
    expect(
      after(opened(BLANK), setLength, withFields({ location: 'Home' }), take(GYM)),
    ).toMatchObject({ endAt: '2027-01-06T16:45', location: 'Home' });
    expect(after(opened(BLANK), switchAllDay(true), take(GYM)).endAt).toBe('2027-01-06T23:59');
  });

  test('is replaced whole by another, all day or not', () => {
    const holiday = anEvent('Holiday', '2026-08-03T00:00', '23:59');
    expect(after(opened(BLANK), take(GYM), take(holiday))).toMatchObject({
      startAt: '2027-01-06T00:00',
      endAt: '2027-01-06T23:59',
      location: '',
      reminder: null,
    });
    expect(after(opened(BLANK), take(holiday), take(GYM))).toEqual(after(opened(BLANK), take(GYM)));
  });

  test('takes its place and reminder along when another title is typed over it', () => {
    expect(after(opened(BLANK), take(GYM), typeTitle('Gym with Ana')).location).toBe('Riverside');
    expect(after(opened(BLANK), take(GYM), typeTitle('D'))).toMatchObject({
      location: '',
      reminder: null,
    });
  });
});

describe('the colour', () => {
  const inTurn = (...ids) => ids.map((id) => chooseCategory(id, CATEGORIES));

  test("follows the category's, unless it is the event's own", () => {
    expect(after(opened(BLANK), ...inTurn('health')).color).toBe(EVENT_COLORS.Green);
    const green = opened({ ...BLANK, color: EVENT_COLORS.Green });
    expect(after(green, ...inTurn('health', 'social')).color).toBe(EVENT_COLORS.Green);
  });

  test("follows again once the category's own is picked", () => {
    const picks = [EVENT_COLORS.Green, EVENT_COLORS.Indigo].map((one) =>
      chooseColor(one, CATEGORIES),
    );
    expect(after(opened(BLANK), picks[0], ...inTurn('social')).color).toBe(EVENT_COLORS.Green);
    expect(after(opened(BLANK), ...picks, ...inTurn('social')).color).toBe(EVENT_COLORS.Pink);
  });
});

describe("a night shift's start", () => {
  const shift = anEvent('Shift', '2027-01-05T23:00', '2027-01-06T07:00');
  const fromMorning = opened(shift, { isFromMorning: true });

  test('stays in the same night when it is opened from its morning, both ways', () => {
    expect(after(fromMorning, pickStart(30))).toMatchObject({
      startAt: '2027-01-06T00:30',
      endAt: '2027-01-06T08:30',
    });
    expect(after(fromMorning, pickStart(30), pickStart(22 * 60)).startAt).toBe('2027-01-05T22:00');
  });

  test('stays on the date that was opened or picked otherwise', () => {
    expect(after(opened(shift), pickStart(30)).startAt).toBe('2027-01-05T00:30');
    expect(after(fromMorning, onDay('2027-01-09'), pickStart(30)).startAt).toBe('2027-01-09T00:30');
  });
});

describe("a copy's repeat", () => {
  const copyOf = (recurrence, date = '2027-01-08') =>
    opened(anEvent('Shift', `${date}T09:00`, '17:00', { recurrence }), { isCopy: true });
  const MON_AND_FRI = { ...repeat('weekly'), days: [1, 5] };

  test.each([repeat('weekdays'), MON_AND_FRI])('stops outside the days of %j', (recurrence) => {
    expect(after(copyOf(recurrence), onDay('2027-01-09')).recurrence).toBeNull();
    expect(after(copyOf(recurrence, '2027-01-09')).recurrence).toBeNull();
    expect(after(copyOf(recurrence), onDay('2027-01-09'), onDay('2027-01-11')).recurrence).toEqual(
      recurrence,
    );
  });

  test('of any other kind follows the new date', () => {
    const fridays = { ...repeat('weekly'), days: [5] };
    expect(after(copyOf(fridays), onDay('2027-01-09')).recurrence).toEqual(repeat('weekly'));
    expect(after(copyOf(repeat('monthly')), onDay('2027-01-09')).recurrence.freq).toBe('monthly');
  });

  test('gets its last day back when a mis-picked date is corrected', () => {
    const copy = copyOf(repeat('weekly', { until: '2027-03-19' }));
    expect(after(copy, onDay('2028-01-09')).recurrence.until).toBe('2028-01-09');
    expect(after(copy, onDay('2028-01-09'), onDay('2027-01-09')).recurrence.until).toBe(
      '2027-03-19',
    );
  });

  test('is left alone once the user has chosen one', () => {
    const copy = copyOf(repeat('weekdays'));
    expect(after(copy, setRepeat(null), onDay('2027-01-11')).recurrence).toBeNull();
    expect(after(copy, chooseFrequency('daily'), onDay('2027-01-09')).recurrence.freq).toBe(
      'daily',
    );
  });
});

describe('the repeat', () => {
  const WEDNESDAY = toDay('2027-01-06');
  const toggled = (...weekdays) =>
    weekdays.reduce((now, one) => withWeekdayToggled(now, one, WEDNESDAY), repeat('weekly'));

  test("starts on the event's own day, and never has no day", () => {
    expect(toggled(5, 1).days).toEqual([1, 3, 5]);
    expect(toggled(5, 3, 5).days).toEqual([5]);
    expect(toggled(3)).toEqual(repeat('weekly'));
    expect(toggled(5, 5)).toEqual(repeat('weekly'));
  });

  test('keeps its days only where it has any', () => {
    const several = opened({ ...BLANK, recurrence: toggled(1) });
    expect(after(several, chooseFrequency('biweekly')).recurrence.days).toEqual([1, 3]);
    expect(after(several, chooseFrequency('monthly')).recurrence).toEqual(repeat('monthly'));
    expect(withEnding(toggled(1), 'count', WEDNESDAY, 4)).toMatchObject({
      days: [1, 3],
      count: 14,
    });
  });

  test.each([
    ['daily', '2027-02-02'],
    ['weekdays', '2027-02-02'],
    ['weekly', '2027-03-24'],
    ['biweekly', '2027-06-23'],
    ['monthly', '2027-12-06'],
    ['yearly', '2036-01-06'],
  ])('%s is suggested to end on %s', (freq, until) => {
    expect(withEnding(repeat(freq), 'until', WEDNESDAY)).toEqual(repeat(freq, { until }));
  });

  test('is suggested a new last day with a new frequency, unless one was picked', () => {
    const daily = repeat('daily', { until: '2027-02-02' });
    const yearly = (options) =>
      after(opened(BLANK), setRepeat(daily, options), chooseFrequency('yearly')).recurrence.until;
    expect(yearly({ isLastDaySuggested: true })).toBe('2036-01-06');
    expect(yearly()).toBe('2027-02-02');
  });
});
