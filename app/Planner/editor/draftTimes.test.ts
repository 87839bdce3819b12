import { isAllDay, toDay, toSpan, toTimes } from '../time/days';
import { allDayOn, withDay, withEndOnNextDay, withEndTime, withStartTime } from './draftTimes';

const span = (startAt, endAt) =>
  toSpan({ startAt: `2027-01-${startAt}`, endAt: `2027-01-${endAt}` });
const at = (hours, minutes = 0) => hours * 60 + minutes;

test('a new start keeps the duration, across midnight too', () => {
  const meeting = span('06T09:00', '06T10:30');
  expect(withStartTime(meeting, at(14))).toEqual(span('06T14:00', '06T15:30'));
  expect(withStartTime(meeting, at(23))).toEqual(span('06T23:00', '07T00:30'));
  expect(withStartTime(span('06T23:00', '07T00:30'), at(8))).toEqual(span('06T08:00', '06T09:30'));
});

test('a new start leaves alone an end that was before the old one', () => {
  expect(withStartTime(span('06T10:30', '06T09:00'), at(8))).toEqual(span('06T08:00', '06T09:00'));
});

test('an end before the start never crosses midnight by itself', () => {
  const backwards = withEndTime(span('06T22:00', '06T22:30'), at(6));
  expect(backwards).toEqual(span('06T22:00', '06T06:00'));
  expect(withEndOnNextDay(backwards, true)).toEqual(span('06T22:00', '07T06:00'));
  expect(withEndOnNextDay(span('06T22:00', '07T06:00'), false)).toEqual(backwards);
});

test('a new date moves both ends of an overnight event', () => {
  expect(toTimes(withDay(span('06T22:00', '07T06:00'), toDay('2027-02-28')))).toEqual({
    startAt: '2027-02-28T22:00',
    endAt: '2027-03-01T06:00',
  });
});

test('all day is 00:00 to 23:59', () => {
  const whole = allDayOn(toDay('2027-01-06'));
  expect(whole).toEqual(span('06T00:00', '06T23:59'));
  expect(isAllDay(whole)).toBe(true);
});
