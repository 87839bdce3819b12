import { vcalendar, vevent } from '@test/calendars';
import { all, read, shown, starts, TUESDAY } from '@test/imports';
import { aContext, aPlan, repeat } from '@test/plans';
import { RRuleTemporal } from 'rrule-temporal';

import { editOccurrence } from '../Planner/edit/edits';
import { importCalendar } from './importCalendar';

describe('a rule counts by what it means', () => {
  test.each([
    ['FREQ=WEEKLY;BYDAY=TU;WKST=SU;INTERVAL=1', repeat('weekly')],
    ['freq=weekly;interval=2;byday=tu;count=3;', repeat('biweekly', { count: 3 })],
    ['FREQ=DAILY;BYDAY=MO,TU,WE,TH,FR', repeat('weekdays')],
    ['FREQ=WEEKLY;BYDAY=SU,MO,TU,WE,TH,FR,SA', repeat('daily')],
    ['FREQ=DAILY;INTERVAL=14', repeat('biweekly')],
    ['FREQ=MONTHLY;BYMONTHDAY=5', repeat('monthly')],
    ['FREQ=YEARLY;BYMONTH=1;BYMONTHDAY=5', repeat('yearly')],
    ['FREQ=DAILY;UNTIL=20270108T095959Z', repeat('daily', { until: '2027-01-07' })],
    ['FREQ=DAILY;UNTIL=20270108', repeat('daily', { until: '2027-01-08' })],
    ['FREQ=DAILY;UNTIL=20270108;COUNT=9', repeat('daily', { until: '2027-01-08' })],
    ['', null],
  ])('%s', async (rule, recurrence) => {
    const { plan, simplified } = await read(`${TUESDAY} | RRULE:${rule}`);
    expect([plan.events[0].recurrence, simplified]).toEqual([recurrence, []]);
  });

  test.each([
    ['RRULE:FREQ=WEEKLY;BYDAY=TU,TH', 'repeats on several days'],
    ['RRULE:FREQ=WEEKLY;BYDAY=WE', 'repeats in a pattern that this app does not have'],
    ['RRULE:FREQ=MONTHLY;BYDAY=1TU', 'repeats in a pattern that this app does not have'],
    ['RRULE:FREQ=YEARLY;BYMONTHDAY=5', 'repeats in a pattern that this app does not have'],
    ['RRULE:FREQ=WEEKLY;INTERVAL=2;BYDAY=MO,TU,WE,TH,FR', 'repeats on several days'],
    ['RRULE:FREQ=OFTEN', 'its repeat cannot be read'],
    ['RDATE:20270120T100000', 'falls on a list of dates'],
  ])('%s is one event, and says why', async (line, why) => {
    const { plan, simplified } = await read(`${TUESDAY} | ${line}`);
    expect(starts(plan)).toEqual(['01-05T10:00']);
    expect(simplified).toEqual([
      { uid: 'a', title: 'A', reason: `${why}; only 5 Jan 2027 is imported` },
    ]);
  });
});

describe('instances and exclusions', () => {
  const series = `${TUESDAY} | RRULE:FREQ=WEEKLY;COUNT=4`;
  const moved =
    'UID:a | SUMMARY:B | RECURRENCE-ID:20270112T100000 | DTSTART:20270113T150000 | DURATION:PT30M';

  test('an instance is an exception, in either order, and a cancelled one does not appear', async () => {
    const cancelled = 'UID:a | RECURRENCE-ID:20270119T100000 | STATUS:CANCELLED';
    for (const events of [
      [series, moved, cancelled],
      [cancelled, moved, series],
    ]) {
      const { plan, added } = await read(events);
      expect([added, ...shown(plan)]).toEqual([
        1,
        'A 01-05T10:00 01-05T11:00',
        'B 01-13T15:00 01-13T15:30',
        'A 01-26T10:00 01-26T11:00',
      ]);
    }
  });

  test('sent without its series, it changes the one in the plan, or else stands alone once', async () => {
    const { plan } = await read(moved, (await read(series)).plan);
    expect(starts(plan)).toEqual(['01-05T10:00', '01-13T15:00', '01-19T10:00', '01-26T10:00']);

    const alone = (await read(moved, (await read(moved)).plan)).plan;
    expect(starts(alone)).toEqual(['01-13T15:00']);
    expect(shown((await read([series, moved], alone)).plan)).toEqual(shown(plan));
  });

  test('of a simplified series, an instance is its own event, and may replace the first', async () => {
    const first = moved.replace('20270112', '20270105');
    const { plan } = await read([`${TUESDAY} | RRULE:FREQ=WEEKLY;BYDAY=TU,TH`, first]);
    expect(shown(plan)).toEqual(['B 01-13T15:00 01-13T15:30']);
  });

  test.each([
    'EXDATE:20270112T100000,20270119T100000',
    'EXDATE;TZID=Europe/London:20270112T000000,20270119T000000',
    'EXDATE;VALUE=DATE:20270112 | EXDATE:20270119',
    'EXDATE;TZID=Asia/Tokyo:20270112T190000, 20270119T190000',
    'EXDATE:20270112T100000Z | exdate:20270119t100000z | EXDATE:',
  ])('%s', async (lines) => {
    const zoned = series.replaceAll(':2027', ';TZID=Europe/London:2027');
    expect(starts((await read(`${zoned} | ${lines}`)).plan)).toEqual([
      '01-05T10:00',
      '01-26T10:00',
    ]);
  });

  test('on an all-day series they name the date as written', async () => {
    const days =
      'UID:a | DTSTART:20270105 | RRULE:FREQ=DAILY;COUNT=3 | EXDATE;TZID=Asia/Tokyo:20270106T000000';
    expect(shown((await read(days)).plan)).toEqual([
      'Untitled 01-05T00:00 01-05T23:59',
      'Untitled 01-07T00:00 01-07T23:59',
    ]);
  });
});

describe('zones', () => {
  const defined = [
    'BEGIN:VTIMEZONE | TZID:Ours',
    'BEGIN:STANDARD | DTSTART:19701025T030000 | TZOFFSETFROM:+0400 | TZOFFSETTO:+0300 | RRULE:FREQ=YEARLY;BYMONTH=10;BYDAY=-1SU | END:STANDARD',
    'BEGIN:DAYLIGHT | DTSTART:19700329T020000 | TZOFFSETFROM:+0300 | TZOFFSETTO:+0400 | RRULE:FREQ=YEARLY;BYMONTH=3;BYDAY=-1SU | END:DAYLIGHT',
    'END:VTIMEZONE',
  ]
    .join(' | ')
    .replaceAll(' | ', '\r\n');

  test.each([
    ['America/New_York', '15:00'],
    ['Pacific Standard Time', '18:00'],
    ['Ours', '07:00'],
    ['/example.org/2019/Asia/Kolkata', '04:30'],
  ])('10:00 in %s is %s in London', async (tzid, time) => {
    const text = vcalendar(vevent(`UID:a | DTSTART;TZID=${tzid}:20270105T100000`), defined);
    expect(starts((await importCalendar(text, aPlan(), aContext())).plan)).toEqual([
      `01-05T${time}`,
    ]);
  });

  test('a file’s own zone holds before its first change, and beats the bare name EST', async () => {
    const lateEst = defined.replace('Ours', 'EST').replaceAll('1970', '2028');
    const text = vcalendar(lateEst, vevent('UID:a | DTSTART;TZID=EST:20270105T100000'));
    expect(starts((await importCalendar(text, aPlan(), aContext())).plan)).toEqual(['01-05T07:00']);
  });

  test.each([
    ['America/New_York', 'T090000', 'FREQ=WEEKLY', 'Europe/London'],
    ['Asia/Tokyo', 'T080000', 'FREQ=WEEKLY;BYDAY=MO,TU,WE,TH,FR', 'America/Los_Angeles'],
    ['Australia/Sydney', 'T100000', 'FREQ=DAILY', 'Europe/London'],
    ['Europe/Berlin', 'T010000', 'FREQ=MONTHLY', 'America/Chicago'],
  ])(
    'every occurrence of %s %s %s is at its true time in %s',
    async (zone, time, rule, timeZone) => {
      const lines = [`DTSTART;TZID=${zone}:20240101${time}`, `RRULE:${rule}`];
      const { plan } = await read(`UID:a | ${lines.join(' | ')}`, aPlan(), { timeZone });
      const [from, to] = ['2036-01-06', '2039-01-06'];
      const truth = new RRuleTemporal({ rruleString: lines.join('\n') })
        .between(new Date('2036-01-01'), new Date('2039-01-10'))
        .map((start) => start.withTimeZone(timeZone).toString().slice(0, 16))
        .filter((start) => start >= from && start < to);
      expect([truth.length > 30, plan.exceptions]).toEqual([true, []]);
      expect(all(plan, from, to).map(({ startAt }) => startAt)).toEqual(truth);
    },
  );
});

describe('lengths and text', () => {
  test('a long one-off keeps all its days and is not simplified', async () => {
    const { plan, simplified } = await read([
      'UID:a | SUMMARY:Trip | DTSTART:20270105T180000 | DTEND:20270107T090000',
      'UID:b | SUMMARY:Fair | DTSTART;VALUE=DATE:20270120 | DTEND;VALUE=DATE:20270122',
    ]);
    expect([simplified, ...shown(plan)]).toEqual([
      [],
      'Trip 01-05T18:00 01-06T18:00',
      'Trip 01-06T18:00 01-07T09:00',
      'Fair 01-20T00:00 01-20T23:59',
      'Fair 01-21T00:00 01-21T23:59',
    ]);
  });

  test('a long repeating one keeps its first occurrence, and is simplified', async () => {
    const { plan, simplified } = await read(
      'UID:a | DTSTART:20270105 | DURATION:P2D | RRULE:FREQ=WEEKLY',
    );
    expect([starts(plan), simplified.length]).toEqual([['01-05T00:00', '01-06T00:00'], 1]);
  });

  test('no length is five minutes, and long text is cut between characters', async () => {
    const { plan, simplified } = await read(
      `UID:a | DTSTART:20270105T100000 | SUMMARY:${'🎂'.repeat(130)}`,
    );
    expect(plan.events).toMatchObject([{ title: '🎂'.repeat(120), endAt: '2027-01-05T10:05' }]);
    expect(simplified).toMatchObject([{ reason: 'shortened to fit: title' }]);
  });
});

describe('a known UID', () => {
  const series = `${TUESDAY} | RRULE:FREQ=DAILY;COUNT=3`;

  test('updates a series that was split, keeps the user’s style, and says what it replaces', async () => {
    const style = {
      categoryId: 'health',
      color: '#123456',
      reminder: { offsetMinutes: 5, delivery: 'alarm' },
    };
    let { plan } = await read(series);
    plan = editOccurrence(plan, all(plan)[0], style, 'all', aContext());
    expect((await read(series, plan)).overwritten).toEqual([]);
    plan = editOccurrence(plan, all(plan)[1], { title: 'Mine' }, 'following', aContext());

    const result = await read(`${series} | LOCATION:Moved`, plan);
    expect(result).toMatchObject({ added: 0, updated: 1, overwritten: ['A'] });
    expect(result.plan.events).toMatchObject([
      { id: plan.events[0].id, ...style, recurrence: { count: 3 } },
    ]);
  });

  test('takes the category, colour and reminder that the file gives', async () => {
    const own =
      'CATEGORIES:Choir,Other | COLOR:tomato | BEGIN:VALARM | ACTION:DISPLAY | TRIGGER:-PT1H | END:VALARM';
    const { plan } = await read(`${series} | ${own}`, (await read(series)).plan);
    const { id, name } = plan.categories.at(-1);
    expect([name, plan.events]).toMatchObject([
      'Choir',
      [{ categoryId: id, color: '#FF6347', reminder: { offsetMinutes: 60 } }],
    ]);
  });

  test('keeps a colour and a reminder that the user gave one occurrence', async () => {
    const own = { color: '#123456', reminder: { offsetMinutes: 5, delivery: 'alarm' } };
    let { plan } = await read(series);
    plan = editOccurrence(plan, all(plan)[1], own, 'this', aContext());
    const updated = (await read(series.replace('SUMMARY:A', 'SUMMARY:B'), plan)).plan;
    expect(all(updated)).toMatchObject([
      { reminder: null },
      { ...own, title: 'B' },
      { reminder: null },
    ]);
  });

  test('is removed, and named, by an invitation’s cancellation', async () => {
    const text = vcalendar('METHOD:CANCEL', vevent(series));
    const result = await importCalendar(text, (await read(series)).plan, aContext());
    expect([result.plan.events, result.removed]).toEqual([[], ['A']]);
  });

  test('takes the highest sequence, and names another event that it hides', async () => {
    const version = (sequence, title) =>
      `UID:a | SEQUENCE:${sequence} | SUMMARY:${title} | DTSTART:2027010${sequence}T100000`;
    const { plan, skipped } = await read([version(3, 'A'), version(1, 'Other'), version(2, 'A')]);
    expect([starts(plan), skipped.map(({ title }) => title)]).toEqual([['01-03T10:00'], ['Other']]);
  });

  test.each([
    ['an all-day series', 'DTSTART:20270105 | RRULE:FREQ=DAILY;COUNT=1'],
    ['a simplified one', 'DTSTART:20270105 | RRULE:FREQ=WEEKLY;BYDAY=TU,TH'],
  ])('of %s is not doubled by an instance sent alone', async (_name, lines) => {
    const moved = 'UID:a | RECURRENCE-ID;TZID=Asia/Tokyo:20270105T000000 | DTSTART:20270109';
    expect(starts((await read(moved, (await read(`UID:a | ${lines}`)).plan)).plan)).toEqual([
      '01-09T00:00',
    ]);
  });

  test('that is now cancelled is removed', async () => {
    expect(
      (await read(`${series} | STATUS:CANCELLED`, (await read(series)).plan)).plan.events,
    ).toEqual([]);
  });

  test.each([
    ['no UID', ''],
    ['one UID for all', 'UID:same | '],
  ])('with %s, every event comes in, once', async (_name, uid) => {
    const events = ['05', '06', '07'].map(
      (day) => `${uid}SUMMARY:Lecture | DTSTART:202701${day}T100000`,
    );
    const again = await read(events, (await read(events)).plan);
    expect([again.added, again.updated, starts(again.plan).length]).toEqual([0, 3, 3]);
  });
});

describe('files as people save them', () => {
  const clean = vcalendar(
    vevent(
      `${TUESDAY.replace('SUMMARY:A', 'SUMMARY:Café\\, then work')} | RRULE:FREQ=DAILY;COUNT=2`,
    ),
  );

  test.each([
    ['a BOM', (text) => `\ufeff${text}`],
    ['LF line ends', (text) => text.replaceAll('\r', '')],
    ['CR line ends', (text) => text.replaceAll('\n', '')],
    ['blank lines', (text) => text.replaceAll('\r\n', '\r\n\r\n')],
    ['trailing spaces', (text) => text.replaceAll('\r\n', '  \r\n')],
    [
      'lower-case names',
      (text) => text.replace(/^(BEGIN:.*|END:.*|[A-Z]+:)/gm, (name) => name.toLowerCase()),
    ],
    ['folded lines', (text) => text.replace(/^(.{9})(.+)/gm, '$1\r\n\t$2')],
    [
      'trailing spaces on folded lines',
      (text) => text.replace(/^(SUMMARY|DTSTART):/gm, '$1\r\n :').replaceAll('\r\n', ' \r\n'),
    ],
    [
      'a bad line that is not needed',
      (text) => text.replace('UID', 'ORGANIZER;CN=Acme Ltd\r\nUID'),
    ],
    ['two calendars in one', (text) => `${vcalendar()}\ufeff${text}`],
  ])('%s reads like a clean file', async (_name, saved) => {
    const { plan, skipped } = await importCalendar(saved(clean), aPlan(), aContext());
    expect([skipped, ...shown(plan)]).toEqual([
      [],
      'Café, then work 01-05T10:00 01-05T11:00',
      'Café, then work 01-06T10:00 01-06T11:00',
    ]);
  });

  test.each([
    ['DTSTART:20270230T100000', 'it has a date or time that cannot be read'],
    ['DTSTART;TZID=Mars/Olympus:20270105T100000', 'its time zone, “Mars/Olympus”, is not known'],
    ['DTSTART:20270105T100000 | DTEND:20270105T090000', 'it ends before it starts'],
    [
      'DTSTART:20270105T100000 | DTEND;TZID="Open:2027',
      'it has a date or time that cannot be read',
    ],
    ['DTSTART:99991231T235800', 'its date is too far off'],
    ['LOCATION:Nowhere', 'it has no start'],
  ])('%s is skipped and named, and the rest come in', async (lines, reason) => {
    const { added, skipped } = await read([`UID:b | SUMMARY:Broken | ${lines}`, TUESDAY]);
    expect([added, skipped]).toEqual([1, [{ uid: 'b', title: 'Broken', reason }]]);
  });

  test.each(['BEGIN', 'END'])('an event without its %s is named', async (edge) => {
    const broken = vevent('UID:b | SUMMARY:Broken | DTSTART:20270105').replace(
      `${edge}:VEVENT`,
      '',
    );
    const { added, skipped } = await importCalendar(
      vcalendar(broken, vevent(TUESDAY)),
      aPlan(),
      aContext(),
    );
    expect([added, skipped]).toMatchObject([1, [{ title: 'Broken' }]]);
  });

  test.each([
    ['over 5 MB', clean + 'é'.repeat(3_000_000)],
    ['no events', vcalendar()],
    ['not a calendar', '<html>Sign in</html>'],
    ['not a calendar', ''],
    ['not a calendar', '\ufffd\ufffd\0\x10JFIF\0'],
    ['only to-dos', vcalendar('BEGIN:VTODO', 'SUMMARY:Shop', 'END:VTODO')],
    ['cut short', clean.slice(0, -20)],
    ['not UTF-8', [...clean].join('\0')],
  ])('a file that is %s is refused', (cause, text) =>
    expect(importCalendar(text, aPlan(), aContext())).rejects.toThrow(cause),
  );
});
