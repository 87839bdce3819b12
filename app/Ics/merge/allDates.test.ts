import { all, planOf, read, reasons, shown, starts, TUESDAY } from '@test/imports';
import { aContext, aPlan, repeat } from '@test/plans';
import { rrulestr } from 'rrule';

import { deleteOccurrence } from '../../Planner';

const ALL = { allDates: true };
const EVER = ['2000-01-01', '2035-01-01'];
const MONTHLY = `${TUESDAY} | RRULE:FREQ=MONTHLY;BYDAY=1TU`;
const startsEver = (plan) => all(plan, ...EVER).map(({ startAt }) => startAt);

test.each([
  ['FREQ=WEEKLY;BYDAY=TH,TU;COUNT=5', { ...repeat('weekly', { count: 5 }), days: [2, 4] }],
  ['FREQ=DAILY;BYDAY=TU,SU', { ...repeat('weekly'), days: [2, 7] }],
  ['FREQ=WEEKLY;INTERVAL=2;BYDAY=TU,SA;WKST=SU', { ...repeat('biweekly'), days: [2, 6] }],
])('%s is one series', async (rule, recurrence) => {
  const { plan, simplified } = await read(`${TUESDAY} | RRULE:${rule}`, aPlan(), ALL);
  expect([plan.events.map((event) => event.recurrence), simplified]).toEqual([[recurrence], []]);
});

test.each([
  ['20240102', 'FREQ=MONTHLY;BYDAY=1TU'],
  ['20240131', 'FREQ=MONTHLY;BYDAY=MO,TU,WE,TH,FR;BYSETPOS=-1;COUNT=50'],
  ['20270105', 'FREQ=WEEKLY;INTERVAL=2;BYDAY=TU,SU;WKST=SU'],
  ['20270105', 'FREQ=DAILY;INTERVAL=3;UNTIL=20270301T100000Z'],
  ['20270105', 'FREQ=HOURLY;INTERVAL=8;COUNT=10'],
  ['20270105', 'FREQ=WEEKLY;BYDAY=TU,FR;BYHOUR=10,14,18;BYMINUTE=0,30;COUNT=400'],
  ['19900513', 'FREQ=YEARLY;BYMONTH=5;BYDAY=2SU'],
])(
  'from %s, %s has another library’s dates, from a month back to two years ahead',
  async (day, rule) => {
    const lines = [`DTSTART:${day}T100000Z`, `RRULE:${rule}`];
    const plan = await planOf(`UID:a | ${lines.join(' | ')}`, aPlan(), { ...ALL, timeZone: 'UTC' });
    const truth = rrulestr(lines.join('\n')).between(
      new Date('2026-12-06'),
      new Date('2029-01-07'),
    );
    expect(startsEver(plan)).toEqual(truth.map((date) => date.toISOString().slice(0, 16)));
  },
);

test.each([
  ['RRULE:FREQ=WEEKLY;BYDAY=WE,FR;COUNT=3', ['05T10:00', '06T10:00', '08T10:00']],
  ['RRULE:FREQ=MONTHLY;BYMONTHDAY=7,9;COUNT=2', ['05T10:00', '07T10:00']],
  [
    'RRULE:FREQ=WEEKLY;COUNT=2 | RDATE:20270112T100000,20270114T150000',
    ['05T10:00', '12T10:00', '14T15:00'],
  ],
  [
    'RDATE;VALUE=DATE:20270107 | RDATE;VALUE=PERIOD:20270109T080000/PT1H',
    ['05T10:00', '07T10:00', '09T08:00'],
  ],
  ['RRULE:FREQ=DAILY;COUNT=3 | EXRULE:FREQ=WEEKLY;BYDAY=WE', ['05T10:00', '07T10:00']],
  ['RRULE:FREQ=DAILY;INTERVAL=2;COUNT=3 | EXDATE:20270107T100000', ['05T10:00', '09T10:00']],
])('%s', async (lines, expected) => {
  expect(starts(await planOf(`${TUESDAY} | ${lines}`, aPlan(), ALL))).toEqual(
    expected.map((start) => `01-${start}`),
  );
});

test('a repeating long event has each of its days', async () => {
  const plan = await planOf(
    'UID:a | DTSTART:20270109 | DURATION:P2D | RRULE:FREQ=WEEKLY;COUNT=2',
    aPlan(),
    ALL,
  );
  expect(starts(plan).map((start) => start.slice(3, 5))).toEqual(['09', '10', '16', '17']);
});

test('there are at most 1,000, and the preview says where they stop', async () => {
  const { plan, warnings } = await read(`${TUESDAY} | RRULE:FREQ=HOURLY`, aPlan(), ALL);
  expect([plan.events.length, reasons(warnings)]).toEqual([
    1000,
    ['has over 1,000 dates; those from 16 Feb 2027 are left out'],
  ]);
});

test('a repeat with no dates in reach, or one that cannot be read, stays simplified', async () => {
  const { plan, simplified } = await read(
    [
      'UID:b | DTSTART:20200107T100000 | RRULE:FREQ=MONTHLY;BYDAY=1TU;COUNT=3',
      `${TUESDAY} | RRULE:FREQ=OFTEN`,
    ],
    aPlan(),
    ALL,
  );
  expect([plan.events.length, simplified.length]).toEqual([2, 2]);
});

test('they are deleted together', async () => {
  const plan = await planOf(MONTHLY, aPlan(), ALL);
  expect(deleteOccurrence(plan, all(plan)[0], 'all', aContext()).events).toEqual([]);
});

test('an instance moves or cancels one of them, in the same file or a later one', async () => {
  const instances = [
    'UID:a | RECURRENCE-ID:20270202T100000 | DTSTART:20270203T120000',
    'UID:a | RECURRENCE-ID:20270302T100000 | STATUS:CANCELLED',
  ];
  const together = await planOf([MONTHLY, ...instances], aPlan(), ALL);
  const later = await planOf(instances, await planOf(MONTHLY, aPlan(), ALL));
  for (const plan of [together, later]) {
    expect(shown(plan, '2027-02-01', '2027-04-01')).toEqual(['A 02-03T12:00 02-03T13:00']);
  }
});

describe('importing again', () => {
  const NEXT_YEAR = { now: '2028-01-06T10:00' };

  test('with the switch on replaces the one simplified event', async () => {
    const simplified = await read(MONTHLY);
    expect(simplified.hasMoreDates).toBe(true);
    expect(startsEver(await planOf(MONTHLY, simplified.plan, ALL))).toEqual(
      startsEver(await planOf(MONTHLY, aPlan(), ALL)),
    );
  });

  test.each([true, false])(
    'with the switch at %s doubles none, and adds the dates that are now in reach',
    async (allDates) => {
      let plan = await planOf(MONTHLY, aPlan(), ALL);
      plan = deleteOccurrence(plan, all(plan, ...EVER)[20], 'this', aContext());
      expect(await planOf(MONTHLY, plan, { allDates })).toBe(plan);

      const later = await read(MONTHLY, plan, { allDates, ...NEXT_YEAR });
      expect([later.added, later.simplified, startsEver(later.plan).slice(0, 24)]).toEqual([
        12,
        [],
        startsEver(plan),
      ]);
      expect(await planOf(MONTHLY, later.plan, { allDates, ...NEXT_YEAR })).toBe(later.plan);
    },
  );

  test('a changed file updates the dates in reach, and keeps those that are past', async () => {
    const plan = await planOf(
      `${MONTHLY} | LOCATION:Hall`,
      await planOf(MONTHLY, aPlan(), ALL),
      NEXT_YEAR,
    );
    const places = all(plan, ...EVER).map(({ location }) => location);
    expect(places).toEqual([...Array(11).fill(''), ...Array(26).fill('Hall')]);
  });
});
