import { instantOf } from '@Planner/time/zones';
import { anEvent, aPlan, repeat } from '@test/plans';
import { press, renderApp } from '@test/renderApp';

const mockLoaded = [];
const mockNoting = (name) => (mockLoaded.push(name), jest.requireActual(name));
jest.mock('ical.js', () => mockNoting('ical.js'));
jest.mock('moment-timezone/data/packed/latest.json', () =>
  mockNoting('moment-timezone/data/packed/latest.json'),
);

test('calendar-file code and the zones’ history load on first use, not at launch', async () => {
  const daily = { recurrence: repeat('daily'), reminder: { offsetMinutes: 5, delivery: 'alarm' } };
  await renderApp({ plan: aPlan([anEvent('Walk', '2015-01-06T12:00', '12:30', daily)]) });
  await press('Agenda', 'tab');
  await press('Settings', 'tab');
  expect(mockLoaded).toEqual([]);

  await press(/^Export \.ics/);
  instantOf(0, 'Europe/London');
  expect(mockLoaded).toEqual(['ical.js', 'moment-timezone/data/packed/latest.json']);
});
