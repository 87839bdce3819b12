import { vcalendar, vevent, vtimezone } from '@test/calendars';
import { all, planOf, read, reasons, shown, starts, TUESDAY } from '@test/imports';
import { aContext, aPlan } from '@test/plans';

import { inZone } from '../../Planner/records/records';
import { importCalendar } from '../importCalendar';

const YEAR = ['2027-01-01', '2028-01-01'];
const inTimeZone = (timeZone) => [aPlan(), { timeZone }];

describe('zones', () => {
  test.each([
    ['"(UTC-05:00) Eastern Time (US & Canada)"', '15:00'],
    ['(GMT-08:00) Pacific Time (US & Canada)', '18:00'],
    ['"(UTC-07:00) Arizona"', '18:00'],
    ['"(UTC+01:00) Amsterdam, Berlin, Bern, Rom, Stockholm, Wien"', '09:00'],
    ['"(UTC+05:30) Chennai, Kolkata, Mumbai, New Delhi"', '05:30'],
    ['"(UTC) Coordinated Universal Time"', '11:00'],
    ['"(UTC+00:00) Dublin, Edinburgh, Lisbon, London"', '10:00'],
    ['Canberra, Melbourne, Sydney', '01:00'],
    ['Eastern Daylight Time', '15:00'],
    ['"(UTC+01:00) London, Paris"', '09:00'],
    ['tzone://Microsoft/Utc', '11:00'],
    ['GMT+05:30', '05:30'],
    ['UTC-3', '14:00'],
    ['+0200', '09:00'],
    ['Etc/GMT+5', '16:00'],
    ['GMT', '11:00'],
  ])('10:00 in July in %s is %s in London', async (tzid, time) => {
    const { plan, warnings } = await read(`UID:a | DTSTART;TZID=${tzid}:20270706T100000`);
    expect([starts(plan, ...YEAR), warnings]).toEqual([[`07-06T${time}`], []]);
  });

  test('a display name whose places are not known gives its offset, with a warning', async () => {
    const { plan, warnings } = await read(
      'UID:a | DTSTART;TZID="(UTC-03:00) Lemuria":20270105T100000',
    );
    expect([starts(plan), reasons(warnings)]).toEqual([
      ['01-05T13:00'],
      ['its time zone is read as UTC-03:00, with no summer time'],
    ]);
  });

  test.each([
    ['GMT', '07:00'],
    ['CET', '07:00'],
    ['GMT+0300', '07:00'],
    ['Home\\, sweet', '07:00'],
    ['Europe/Berlin', '09:00'],
    ['W. Europe Standard Time', '09:00'],
    ['/example.org/Europe/Berlin', '09:00'],
    ['/example.org/2019/America/Indiana/Knox', '16:00'],
    [' Europe/Berlin ', '09:00'],
  ])('defined as three hours east, 10:00 in July in %s is %s', async (tzid, time) => {
    const event = `UID:a | DTSTART;TZID="${tzid.replace('\\', '')}":20270706T100000`;
    const plan = await planOf([vtimezone(tzid, '+0300', '+0400'), event]);
    expect(starts(plan, ...YEAR)).toEqual([`07-06T${time}`]);
  });

  test.each([
    ['BYMONTH=3;BYDAY=-1SU', '03-28'],
    ['BYMONTH=3;BYDAY=5SU', '03-28'],
    ['BYMONTH=3;BYDAY=SU;BYSETPOS=2', '03-14'],
    ['BYMONTH=3;BYDAY=FR;BYMONTHDAY=23,24,25,26,27,28,29', '03-26'],
    ['BYMONTH=3;BYMONTHDAY=21', '03-21'],
    ['BYDAY=FR;BYYEARDAY=-281,-280,-279,-278,-277,-276,-275', '03-26'],
    ['BYMONTH=3;BYDAY=-1SU;UNTIL=20270328T020000Z', '03-28'],
    ['BYMONTH=3;BYDAY=-1SU;UNTIL=20270301T000000Z', undefined],
    ['BYMONTH=3;BYDAY=-1SU;COUNT=27', undefined],
  ])('summer time by %s begins on %s', async (rule, date) => {
    const zone = vtimezone('Ours', '+0000', '+0100', 2000).replace('BYMONTH=3;BYDAY=-1SU', rule);
    const daily = 'UID:a | DTSTART;TZID=Ours:20270101T100000 | RRULE:FREQ=DAILY';
    const plan = await planOf([zone, daily], ...inTimeZone('UTC'));
    expect(
      starts(plan, ...YEAR)
        .find((start) => start.endsWith('09:00'))
        ?.slice(0, 5),
    ).toBe(date);
  });

  test('a zone may list the dates of its changes', async () => {
    const zone = vtimezone('Ours', '+0000', '+0100', 2000).replace(
      'RRULE:FREQ=YEARLY;BYMONTH=3;BYDAY=-1SU',
      'RDATE:20260401T020000,20270701T020000',
    );
    const monthly = 'UID:a | DTSTART;TZID=Ours:20270615T100000 | RRULE:FREQ=MONTHLY;COUNT=2';
    const plan = await planOf([zone, monthly], ...inTimeZone('UTC'));
    expect(starts(plan, ...YEAR)).toEqual(['06-15T10:00', '07-15T09:00']);
  });

  test('each of a file’s calendars reads a name by its own definition, or else another’s', async () => {
    const calendar = (uid, ...offset) =>
      vcalendar(
        ...offset.map((one) => vtimezone('Ours', one, one)),
        vevent(`UID:${uid} | DTSTART;TZID=Ours:20270105T100000`),
      );
    const text = calendar('a', '+0300') + calendar('b', '+0100') + calendar('c');
    const { plan } = await importCalendar(text, aPlan(), aContext());
    expect(starts(plan)).toEqual(['01-05T07:00', '01-05T09:00', '01-05T09:00']);
  });

  test('a series in the file’s own zone is right for as long as it runs, in one small record', async () => {
    const weekly = (tzid) => `UID:a | DTSTART;TZID=${tzid}:20270103T100000 | RRULE:FREQ=WEEKLY`;
    const own = await planOf(
      [vtimezone('Ours', '+0100', '+0200'), weekly('Ours')],
      ...inTimeZone('America/Chicago'),
    );
    const berlin = await planOf(weekly('Europe/Berlin'), ...inTimeZone('America/Chicago'));
    expect(shown(own, '2150-01-01', '2152-01-01')).toEqual(
      shown(berlin, '2150-01-01', '2152-01-01'),
    );
    expect(JSON.stringify([own.events, own.exceptions]).length).toBeLessThan(600);
  });

  test('zoned events keep their instants when the device travels, and the others their clock', async () => {
    const plan = await planOf([
      'UID:a | SUMMARY:Flight | DTSTART;TZID=Europe/London:20270105T100000 | DTEND;TZID=America/New_York:20270105T130000',
      'UID:b | SUMMARY:Floating | DTSTART:20270106T100000 | DURATION:PT1H',
      'UID:c | SUMMARY:Day | DTSTART;VALUE=DATE:20270107',
    ]);
    expect(shown(inZone(plan, 'America/New_York'))).toEqual([
      'Flight 01-05T05:00 01-05T13:00',
      'Floating 01-06T10:00 01-06T11:00',
      'Day 01-07T00:00 01-07T23:59',
    ]);
  });

  test('an end in the hour that the clocks repeat keeps its instant', async () => {
    const night = 'UID:a | DTSTART;TZID=Europe/London:20271031T003000 | DURATION:PT2H';
    expect(shown(await planOf(night, ...inTimeZone('UTC')), ...YEAR)).toEqual([
      'Untitled 10-30T23:30 10-31T01:30',
    ]);
  });
});

describe('all-day events', () => {
  const FLAG = 'X-MICROSOFT-CDO-ALLDAYEVENT:TRUE';
  const days = (plan) => starts(plan).map((start) => start.replace('T00:00', ''));

  test.each([
    [
      `DTSTART;TZID=Asia/Tokyo:20270105T000000 | DTEND;TZID=Asia/Tokyo:20270107T000000 | ${FLAG}`,
      ['01-05', '01-06'],
    ],
    [`DTSTART:20270104T230000Z | DTEND:20270105T230000Z | ${FLAG}`, ['01-05']],
    [`DTSTART:20270105T090000Z | DTEND:20270105T100000Z | ${FLAG}`, ['01-05T04:00']],
    [
      'DTSTART;TZID=Asia/Tokyo:20270105T000000 | DTEND;TZID=Asia/Tokyo:20270106T000000',
      ['01-04T10:00'],
    ],
    ['DTSTART;VALUE=DATE:20270105T000000 | DTEND;VALUE=DATE:20270107T000000', ['01-05', '01-06']],
    ['DTSTART;VALUE=DATETIME:20270105T193000', ['01-05T19:30']],
    ['DTSTART;VALUE=DATE;TZID=Europe/London:20270105T193000', ['01-05T14:30']],
  ])('%s', async (lines, expected) => {
    expect(days(await planOf(`UID:a | ${lines}`, ...inTimeZone('America/New_York')))).toEqual(
      expected,
    );
  });

  const DAILY = 'UID:a | DTSTART;VALUE=DATE:20270105 | RRULE:FREQ=DAILY';
  test.each([
    ['20270106T230000Z', []],
    ['20270107T050000Z', []],
    ['20270107T000000Z', []],
    ['20270107T235959Z', []],
    ['20270108T045959Z', []],
    ['20270106T110000Z', [vtimezone('Ours', '+1300', '+1300')]],
    ['20270107T170000Z', [vtimezone('Ours', '+0100', '+0200')]],
  ])('%s is 7 January, as an end and as an exclusion', async (stamp, zones) => {
    const ended = await planOf([...zones, `${DAILY};UNTIL=${stamp}`]);
    const excluded = await planOf([...zones, `${DAILY};COUNT=4 | EXDATE:${stamp}`]);
    expect([days(ended), days(excluded)]).toEqual([
      ['01-05', '01-06', '01-07'],
      ['01-05', '01-06', '01-08'],
    ]);
  });

  test('a midnight in UTC is read in the zone that the calendar names', async () => {
    const event = vevent(`${DAILY};UNTIL=20270106T110000Z`);
    const text = vcalendar('X-WR-TIMEZONE:Pacific/Auckland', event);
    const { plan } = await importCalendar(text, aPlan(), aContext());
    expect(days(plan)).toEqual(['01-05', '01-06', '01-07']);
  });
});

describe('text', () => {
  const QP = 'DESCRIPTION;ENCODING=QUOTED-PRINTABLE';
  test.each([
    [
      'DESCRIPTION:<p>See <a href="https://example.org/a">the plan</a></p><ul><li>Pen</li></ul>',
      'See the plan (https://example.org/a)\n\n• Pen',
    ],
    [
      'DESCRIPTION:<a href="https://example.org">https://example.org</a>&nbsp\\;<br>Ann <ann@example.org>\\nBye',
      'https://example.org \nAnn <ann@example.org>\nBye',
    ],
    [
      'DESCRIPTION:Join<https://example.org> if a<b and c>d &amp\\; <bring pen>',
      'Join<https://example.org> if a<b and c>d &amp; <bring pen>',
    ],
    ['DESCRIPTION:1+1=20', '1+1=20'],
    [`${QP}:Gr=C3= | =BCne=0D=0ATonne= | LOCATION:Yard`, 'Grüne\nTonne'],
    [`${QP};CHARSET=Windows-1252:Gr=FCn =80`, 'Grün €'],
    [`${QP}:Gr= |  C3=BCn`, 'Grün'],
  ])('%s', async (lines, notes) => {
    const { plan, warnings } = await read(`${TUESDAY} | ${lines}`);
    expect([plan.events[0].notes, warnings]).toEqual([notes, []]);
  });
});

describe('a moved occurrence', () => {
  const series = `${TUESDAY} | LOCATION:Hall | DESCRIPTION:Pen | RRULE:FREQ=WEEKLY;COUNT=2`;
  const moved = 'UID:a | RECURRENCE-ID:20270112T100000 | DTSTART:20270113T150000';
  const inherited = { title: 'A', location: 'Hall', notes: 'Pen', endAt: '2027-01-13T16:00' };

  test('inherits what it leaves out, with its series or after it', async () => {
    expect(all(await planOf([series, moved]))[1]).toMatchObject(inherited);
    expect(all(await planOf(moved, await planOf(series)))[1]).toMatchObject(inherited);
    expect(all(await planOf([series.replace('COUNT=2', 'BYDAY=TU,TH'), moved]))[1]).toMatchObject(
      inherited,
    );
  });

  test('clears what it gives as empty, and may leave out its start', async () => {
    const plan = await planOf([series, 'UID:a | RECURRENCE-ID:20270112T100000 | LOCATION:']);
    expect(all(plan)[1]).toMatchObject({ location: '', notes: 'Pen', startAt: '2027-01-12T10:00' });
  });
});

describe('what is lost is a warning, and the event comes in', () => {
  const alarm = (lines, action = 'DISPLAY') =>
    `BEGIN:VALARM | ACTION:${action} | ${lines} | END:VALARM`;
  test.each([
    [alarm('TRIGGER:20270105T093000Z'), 30, undefined],
    [alarm('TRIGGER;RELATED=END:-PT75M'), 15, undefined],
    [alarm('TRIGGER;VALUE=DATE-TIME:19760401T005545Z', 'NONE'), undefined, undefined],
    [`${alarm('TRIGGER:-PT5M')} | ${alarm('TRIGGER:-PT5M', 'AUDIO')}`, 5, undefined],
    [
      `${alarm('TRIGGER:-PT5M')} | ${alarm('TRIGGER:-PT1H')}`,
      5,
      'a second alarm, 60 min before, is left out',
    ],
    [
      `${alarm('TRIGGER:-P2D')} | ${alarm('TRIGGER:PT0S')}`,
      0,
      'an alarm more than a day before is left out',
    ],
    [alarm('TRIGGER:PT9H'), undefined, 'an alarm after its start is left out'],
    [alarm('TRIGGER:-PT5M', 'EMAIL'), undefined, 'an alarm by email is left out'],
    [alarm('TRIGGER:soon'), undefined, 'an alarm that cannot be read is left out'],
    [alarm('TRIGGER:-PT5M | ring twice'), 5, 'a damaged line is left out: “ring twice”'],
    [
      'ACTION:DISPLAY | TRIGGER:-PT5M | END:VALARM',
      undefined,
      'an alarm that cannot be read is left out',
    ],
    ['BEGIN:VALARM | TRIGGER:-PT5M', 5, undefined],
    ['DESCRIPTION:Coat | Tutor: Dr Who', undefined, 'a damaged line is left out: “Tutor: Dr Who”'],
    ['DESCRIPTION:Coat | End: at five', undefined, 'a damaged line is left out: “End: at five”'],
    [
      'DESCRIPTION;ENCODING=QUOTED-PRINTABLE:Gr=FCn',
      undefined,
      'a damaged line is left out: “Gr=FCn”',
    ],
  ])('%s', async (lines, offsetMinutes, reason) => {
    const { plan, warnings, skipped, simplified } = await read(
      `UID:a | SUMMARY:A | ${lines} | DTSTART:20270105T100000 | DTEND:20270105T110000`,
    );
    expect([shown(plan), plan.events[0].reminder?.offsetMinutes, skipped, simplified]).toEqual([
      ['A 01-05T10:00 01-05T11:00'],
      offsetMinutes,
      [],
      [],
    ]);
    expect(warnings).toEqual(reason ? [{ uid: 'a', title: 'A', reason }] : []);
  });

  test('one bad exclusion spares the others on its line', async () => {
    const { plan, warnings } = await read(
      `${TUESDAY} | RRULE:FREQ=DAILY;COUNT=3 | EXDATE:2027xx,20270106T100000`,
    );
    expect([starts(plan), reasons(warnings)]).toEqual([
      ['01-05T10:00', '01-07T10:00'],
      [expect.stringContaining('“2027xx”')],
    ]);
  });
});

test.each([
  'RRULE:FREQ=DAILY;UNTIL=20270101',
  'RRULE:FREQ=WEEKLY;BYDAY=TU,TH;UNTIL=20270105T090000',
])('a start is an occurrence, despite %s', async (rule) => {
  const { plan, simplified } = await read(`${TUESDAY} | ${rule}`);
  expect([starts(plan), simplified]).toEqual([['01-05T10:00'], []]);
});

test.each([
  ['it is cancelled, and is not in your plan', vcalendar('METHOD:CANCEL', vevent('UID:a'))],
  ['all its dates are excluded or cancelled', vcalendar(vevent(`${TUESDAY} | EXDATE:20270105`))],
])('a file with nothing to import says that %s', async (reason, text) => {
  expect(reasons((await importCalendar(text, aPlan(), aContext())).skipped)).toEqual([reason]);
});
