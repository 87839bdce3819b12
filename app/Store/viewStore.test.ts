import { toDay, toDayId, toMinute } from '@Planner/time/days';

import { useClock } from './clockStore';
import { followClock, holdView, showDay, showHalf, showNow, useView } from './viewStore';

const tickTo = (time) => useClock.setState({ minute: toMinute(`2027-01-${time}`) });
const shown = () => `${toDayId(useView.getState().day).slice(8)} ${useView.getState().half}`;

let stop;
function openAt(time) {
  tickTo(time);
  showNow();
  stop = followClock();
}
afterEach(() => stop());

test('a look at the other half lasts while the app is in use, and ends after time away', () => {
  openAt('06T09:00');
  showHalf('pm');
  tickTo('06T09:01');
  expect(shown()).toBe('06 pm');
  tickTo('06T09:30');
  expect(shown()).toBe('06 am');
});

test('a look at the morning does not leave the view on yesterday', () => {
  openAt('06T23:59');
  showHalf('am');
  tickTo('07T00:00');
  expect(shown()).toBe('07 am');
});

test.each([
  ['07', '07T08:00', '07 am'],
  ['07', '09T08:00', '09 am'],
  ['08', '07T08:00', '08 pm'],
  ['05', '07T08:00', '05 pm'],
])('left on day %s in the evening, at %s the view is on %s', (date, time, expected) => {
  openAt('06T21:00');
  showDay(toDay(`2027-01-${date}`));
  tickTo(time);
  expect(shown()).toBe(expected);
});

test('noon waits while the view is held', () => {
  openAt('06T11:59');
  const release = holdView();
  tickTo('06T12:00');
  tickTo('06T12:01');
  expect(shown()).toBe('06 am');
  release();
  expect(shown()).toBe('06 pm');
});

test('a view that was set during a hold stays as it was set', () => {
  openAt('06T11:59');
  const release = holdView();
  tickTo('06T12:00');
  showHalf('am');
  release();
  expect(shown()).toBe('06 am');
});
